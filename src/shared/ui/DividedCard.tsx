import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/src/shared/theme/tokens';
import { Card } from '@/src/shared/ui/Card';

/** A card with a line between its children: ListRow, KeyValueRow, SwitchRow or Checkbox. */
export function DividedCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card gap="none" style={styles.card}>
      {rows.map((row, rowIndex) => (
        <View key={row.key} style={rowIndex > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.tiny },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
