import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, sizes, spacing, textStyles } from '@/src/shared/theme/tokens';
import { InputFrame } from '@/src/shared/ui/InputFrame';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

export type FramedInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** A unit, shown after the text. */
  suffix?: string;
  /** An IconButton. */
  trailing?: ReactNode;
};

/** A text input without a visible label. Forms use TextField. */
export function FramedInput({
  isInvalid,
  leading,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FramedInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      <Row style={[styles.row, !trailing && styles.endPadding]}>
        {leading}
        <TextInput
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? <Typography variant="secondary">{suffix}</Typography> : null}
        {trailing}
      </Row>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.compact },
  endPadding: { paddingRight: spacing.compact },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.compact,
    color: colors.text,
  },
  multiline: {
    minHeight: 2 * sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    textAlignVertical: 'top',
  },
});
