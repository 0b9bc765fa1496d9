import { type ReactElement, useState } from 'react';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { Field, type FieldProps } from '@/src/shared/ui/Field';
import { FramedInput, type FramedInputProps } from '@/src/shared/ui/FramedInput';
import { IconButton } from '@/src/shared/ui/IconButton';

const t = getTranslator('ui');

export type TextFieldProps = FieldProps & FramedInputProps;

/** Takes the props of TextInput. With secureTextEntry it has a button that shows the text. */
export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = secureTextEntry && (
    <IconButton
      icon={isRevealed ? 'visibility-off' : 'visibility'}
      label={t(isRevealed ? 'hideCharacters' : 'showCharacters')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <Field label={label} hint={hint} error={error}>
      <FramedInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        isInvalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={trailing ?? revealButton}
      />
    </Field>
  );
}
