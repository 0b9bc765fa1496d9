import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TableModel } from '@/src/shared/presentation/display-models';
import { spacing } from '@/src/shared/theme/tokens';
import { Card } from '@/src/shared/ui/Card';
import { calculateTableLayout, MIN_COLUMN_GAP } from '@/src/shared/ui/results/table-layout';
import { TableRow } from '@/src/shared/ui/results/TableRow';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';
import { useContentWidth } from '@/src/shared/ui/use-content-width';

function TableGrid({ table }: { table: TableModel }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = useContentWidth();
  const layout = calculateTableLayout(table, width, fontScale);
  const columnStyles = StyleSheet.create(
    Object.fromEntries(
      layout.columnWidths.map((columnWidth, index) => [index, { width: columnWidth }]),
    ),
  );

  const grid = (
    <View style={{ width: layout.width }}>
      <Row gap="none" align="flex-end" justify="flex-end" style={styles.headings}>
        {table.columns.map((heading, columnIndex) => (
          <Typography
            key={columnIndex}
            variant="captionStrong"
            align="right"
            style={[styles.heading, columnStyles[columnIndex]]}
          >
            {heading}
          </Typography>
        ))}
      </Row>
      {table.rows.map((row) => (
        <TableRow
          key={row.label}
          row={row}
          columns={table.columns}
          labelWidth={layout.labelWidth}
          columnStyles={columnStyles}
        />
      ))}
    </View>
  );

  if (layout.width <= width) return grid;
  return (
    <ScrollView horizontal persistentScrollbar>
      {grid}
    </ScrollView>
  );
}

export function TableCard({ title, table }: { title?: string; table: TableModel }): ReactElement {
  return (
    <Card padding="compact" gap="tiny">
      {title ? (
        <Typography role="heading" variant="bodyStrong">
          {title}
        </Typography>
      ) : null}
      <TableGrid table={table} />
      {table.footnote ? <Typography variant="caption">{table.footnote}</Typography> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: spacing.tiny },
  heading: { paddingLeft: MIN_COLUMN_GAP },
});
