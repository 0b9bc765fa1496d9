import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/src/shared/theme/tokens';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const BACK_ICONS = { back: 'chevron-left', close: 'close' } as const;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** A tab root has the large title. A pushed screen has a back or a close button. */
  header?: 'large' | 'back' | 'close';
  /** Replaces navigation.goBack. */
  onBack?: () => void;
  /** Shown at the right of the title. */
  action?: ReactNode;
};

function BackButton({
  kind,
  onPress,
}: {
  kind: 'back' | 'close';
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();

  return (
    <IconButton
      variant="outlined"
      icon={BACK_ICONS[kind]}
      label={t(kind)}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

export function ScreenHeader({
  title,
  subtitle,
  header = 'back',
  onBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const isLarge = header === 'large';

  return (
    <View style={!isLarge && styles.divider}>
      <Row gap="compact" style={[styles.row, isLarge && styles.largeRow]}>
        {!isLarge && <BackButton kind={header} onPress={onBack} />}
        <Stack gap="none" flex={1}>
          <Typography role="heading" variant={isLarge ? 'title' : 'cardTitle'} numberOfLines={2}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant={isLarge ? 'secondary' : 'caption'}>{subtitle}</Typography>
          ) : null}
        </Stack>
        {action}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingLeft: spacing.compact,
    paddingRight: spacing.medium,
    paddingTop: spacing.small,
    paddingBottom: spacing.small,
  },
  largeRow: {
    minHeight: sizes.control + spacing.medium,
    paddingLeft: spacing.large,
    paddingRight: spacing.large,
    paddingTop: spacing.medium,
    paddingBottom: 0,
  },
});
