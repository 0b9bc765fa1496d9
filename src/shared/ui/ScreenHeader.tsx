import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { colors, sizes, spacing } from '@/src/shared/theme/tokens';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('ui');

const BACK_ICONS = { back: 'chevron-left', close: 'close' } as const;
const NO_BREAK_SPACE = '\u00a0';
const NO_BREAK_HYPHEN = '\u2011';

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

/** Joins the words of each field after the first, so that a date of birth or an ID stays on one line. */
function preventFieldBreaks(subtitle: string): string {
  const [firstField, ...otherFields] = subtitle.split(SEPARATOR);
  const unbrokenFields = otherFields.map((field) =>
    field.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', NO_BREAK_HYPHEN),
  );
  return [firstField, ...unbrokenFields].join(SEPARATOR);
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
          {subtitle ? (
            <Typography variant="caption">{preventFieldBreaks(subtitle)}</Typography>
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
  },
  barRow: {
    paddingLeft: spacing.compact,
    paddingRight: spacing.medium,
    paddingVertical: spacing.small,
  },
  largeRow: { minHeight: sizes.control + spacing.medium, paddingTop: spacing.medium },
});
