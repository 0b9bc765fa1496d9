import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, type CardVariant } from '@/src/shared/ui/Card';
import { ListRow, type ListRowProps } from '@/src/shared/ui/ListRow';

type ListCardProps = ListRowProps & { variant?: CardVariant };

export function ListCard({
  variant,
  onPress,
  'aria-label': ariaLabel,
  ...rowProps
}: ListCardProps): ReactElement {
  return (
    <Card variant={variant} onPress={onPress} aria-label={ariaLabel} style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
