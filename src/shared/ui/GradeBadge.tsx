import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '@/src/records/session';
import { GRADE_TONES } from '@/src/shared/presentation/labels';
import { radii, tones } from '@/src/shared/theme/tokens';
import { Typography } from '@/src/shared/ui/Typography';

type GradeBadgeProps = { grade: Grade; size?: 'small' | 'large' };

export function GradeBadge({ grade, size = 'small' }: GradeBadgeProps): ReactElement {
  const { t } = useTranslation('ui');
  const { foreground, background } = tones[GRADE_TONES[grade]];

  return (
    <View
      accessible
      role="img"
      aria-label={t('grade', { grade })}
      style={[styles.square, styles[size], { backgroundColor: background }]}
    >
      <Typography variant={size === 'large' ? 'largeValue' : 'section'} color={foreground}>
        {grade}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 40, minHeight: 40, borderRadius: radii.control },
  large: { width: 60, minHeight: 60, borderRadius: radii.card },
});
