import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import type { TableRowModel } from '@/src/shared/presentation/display-models';
import { colors, radii, spacing } from '@/src/shared/theme/tokens';
import type { TableLayout } from '@/src/shared/ui/results/table-layout';
import { Row } from '@/src/shared/ui/Row';
import { Stack, type StackProps } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const EMPHASIS_COLORS = { strong: 'text', warning: 'warning', highlight: 'primary' } as const;

type TableRowProps = {
  row: TableRowModel;
  columns: string[];
  labelWidth: TableLayout['labelWidth'];
  columnStyles: Record<number, TextStyle>;
};

/** Phones have no table semantics, so a row is read as one item that names each column. */
function describeRow({ label, unit, cells, note }: TableRowModel, columns: string[]): string {
  const cellTexts = cells.map(
    (cell, index) => `${columns[index]} ${cell.accessibilityLabel ?? cell.text}`,
  );
  return [unit ? `${label} (${unit})` : label, ...cellTexts, note].filter(Boolean).join(', ');
}

export function TableRow({ row, columns, labelWidth, columnStyles }: TableRowProps): ReactElement {
  const isHighlighted = row.cells.every(({ emphasis }) => emphasis === 'highlight');
  const groupProps = {
    accessible: true,
    role: 'group',
    'aria-label': describeRow(row, columns),
    gap: 'none',
    style: styles.row,
  } satisfies StackProps;
  const label = (
    <Typography variant="badge" style={{ width: labelWidth }}>
      {row.label}
      {row.unit ? <Typography variant="caption"> {row.unit}</Typography> : null}
    </Typography>
  );
  const cells = row.cells.map(({ text, emphasis }, columnIndex) => (
    <Typography
      key={columnIndex}
      variant={emphasis ? 'cellStrong' : 'cell'}
      color={emphasis && EMPHASIS_COLORS[emphasis]}
      align="right"
      style={columnStyles[columnIndex]}
    >
      {text}
    </Typography>
  ));
  const highlight = isHighlighted && <View style={styles.highlight} />;

  if (labelWidth !== null && !row.note)
    return (
      <Row {...groupProps}>
        {highlight}
        {label}
        {cells}
      </Row>
    );
  return (
    <Stack {...groupProps}>
      {highlight}
      {labelWidth === null && label}
      <Row gap="none">
        {labelWidth !== null && label}
        {cells}
      </Row>
      {row.note ? <Typography variant="caption">{row.note}</Typography> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 7, borderTopWidth: 1, borderTopColor: colors.border },
  // Extends into the card's padding, so that the columns stay aligned.
  highlight: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: -spacing.small,
    right: -spacing.small,
    borderRadius: radii.control,
    backgroundColor: colors.tintStrong,
  },
});
