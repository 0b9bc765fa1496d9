import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/shared/theme/tokens';
import { Typography } from '@/src/shared/ui/Typography';

type KeyValueRowProps = { label: string; value: string };

/** A value that does not fit beside its label moves below it. */
export function KeyValueRow({ label, value }: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Typography variant="smallLabel">{label}</Typography>
      <Typography variant="cell">{value}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    paddingVertical: spacing.small,
  },
});
