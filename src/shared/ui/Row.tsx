import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from '@/src/shared/ui/Stack';

type RowProps = StackProps & { isWrapping?: boolean };

/** Lays its children out horizontally, each at its own width. */
export function Row({
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      {...stackProps}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrapping: { flexWrap: 'wrap' } });
