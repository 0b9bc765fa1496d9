import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import { spacing } from '@/src/shared/theme/tokens';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { KeyValueRow } from '@/src/shared/ui/KeyValueRow';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

type KeyValueCardProps = {
  title?: string;
  rows: readonly KeyValueModel[];
  /** Stacked puts each value below its label, for values that are sentences. */
  layout?: 'inline' | 'stacked';
};

function StackedRow({ label, value }: KeyValueModel): ReactElement {
  return (
    <Stack accessible gap="none" style={styles.row}>
      <Typography variant="smallLabel">{label}</Typography>
      <Typography variant="secondary">{value}</Typography>
    </Stack>
  );
}

/** Renders nothing without rows. */
export function KeyValueCard({
  title,
  rows,
  layout = 'inline',
}: KeyValueCardProps): ReactElement | null {
  if (rows.length === 0) return null;
  const RowComponent = layout === 'inline' ? KeyValueRow : StackedRow;

  return (
    <DividedCard>
      {title ? (
        <Typography role="heading" variant="bodyStrong" style={styles.row}>
          {title}
        </Typography>
      ) : null}
      {rows.map((row, rowIndex) => (
        <RowComponent key={rowIndex} {...row} />
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.small } });
