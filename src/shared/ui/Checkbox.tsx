import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESSED_OPACITY, sizes, spacing } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { FieldError } from '@/src/shared/ui/FieldError';
import { Icon } from '@/src/shared/ui/Icon';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export type CheckboxProps = {
  label: string;
  hint?: string;
  error?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function Checkbox({ label, hint, error, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <View>
      <ActionPressable
        role="checkbox"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Icon
          name={isChecked ? 'check-box' : 'check-box-outline-blank'}
          size="large"
          color={isChecked ? 'primary' : 'outline'}
        />
        <Stack gap="none" flex={1}>
          <Typography>{label}</Typography>
          {hint ? <Typography variant="caption">{hint}</Typography> : null}
        </Stack>
      </ActionPressable>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
