import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toViewProps, type StackProps } from '@/src/shared/ui/Stack';

type RowProps = StackProps & { isWrapping?: boolean };

/** Lays its children out horizontally, each at its own width. */
export function Row({
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: RowProps): ReactElement {
  const rowStyle = [styles.row, isWrapping && styles.wrapping, style];
  return <View {...toViewProps({ ...stackProps, align, style: rowStyle })} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrapping: { flexWrap: 'wrap' } });
