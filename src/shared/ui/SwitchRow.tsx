import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { colors, PRESSED_OPACITY } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Row } from '@/src/shared/ui/Row';

type SwitchRowProps = {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The label toggles too, because the platform's switch is smaller than a touch target. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row>
      <ActionPressable
        accessible={false}
        focusable={false}
        onPress={() => onChange(!isOn)}
        style={({ pressed }) => [styles.label, pressed && styles.pressed]}
      >
        <ListRow title={label} subtitle={hint} />
      </ActionPressable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.card}
        ios_backgroundColor={colors.outline}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  switch: { alignSelf: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
