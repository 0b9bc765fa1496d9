import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, PRESSED_OPACITY, sizes, spacing } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Icon } from '@/src/shared/ui/Icon';
import { Typography } from '@/src/shared/ui/Typography';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Truncates the subtitle. By default it wraps. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Stacked and right-aligned. It may hold a control only when the row has no onPress. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
};

/** A row inside a card. ListCard is a row that is a card of its own. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleLineCount,
  leading,
  trailing,
  hasChevron,
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="bodyStrong" color={titleColor}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color="outline" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <ActionPressable
      role="button"
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </ActionPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.compact,
  },
  text: { flex: 1 },
  trailing: { alignItems: 'flex-end', gap: spacing.tiny, maxWidth: '45%' },
  pressed: { opacity: PRESSED_OPACITY },
});
