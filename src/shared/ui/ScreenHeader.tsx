import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEPARATOR } from '@/src/shared/presentation/labels';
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

/** Wraps between fields, so that a date of birth or an ID stays on one line. */
function Subtitle({ text }: { text: string }): ReactElement {
  const fields = text.split(SEPARATOR);

  return (
    <Row accessible role="group" aria-label={text} gap="none" isWrapping>
      {fields.map((field, index) => (
        <Typography key={index} variant="caption">
          {index < fields.length - 1 ? field + SEPARATOR : field}
        </Typography>
      ))}
    </Row>
  );
}

export function ScreenHeader({
  title,
  subtitle,
  header = 'back',
  onBack,
  action,
  gutterWidth,
}: ScreenHeaderProps & { gutterWidth: number }): ReactElement {
  const isLarge = header === 'large';
  const rowStyle = isLarge ? [styles.largeRow, { paddingHorizontal: gutterWidth }] : styles.barRow;

  return (
    <View style={!isLarge && styles.divider}>
      <Row style={[styles.row, rowStyle]}>
        {!isLarge && <BackButton kind={header} onPress={onBack} />}
        <Stack gap="none" flex={1}>
          <Typography role="heading" variant={isLarge ? 'title' : 'cardTitle'} numberOfLines={3}>
            {title}
          </Typography>
          {subtitle ? <Subtitle text={subtitle} /> : null}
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
  },
  barRow: {
    paddingLeft: spacing.compact,
    paddingRight: spacing.medium,
    paddingVertical: spacing.small,
  },
  largeRow: { minHeight: sizes.control + spacing.medium, paddingTop: spacing.medium },
});
