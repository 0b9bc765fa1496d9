import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '@/src/records/session';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { GRADE_TONES } from '@/src/shared/presentation/labels';
import { radii, tones } from '@/src/shared/theme/tokens';
import { toneStyles } from '@/src/shared/ui/token-styles';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('ui');

type GradeBadgeProps = { grade: Grade; size?: 'small' | 'large' };

export function GradeBadge({ grade, size = 'small' }: GradeBadgeProps): ReactElement {
  const tone = GRADE_TONES[grade];

  return (
    <View
      accessible
      role="img"
      aria-label={t('grade', { grade })}
      style={[styles.square, styles[size], toneStyles[tone]]}
    >
      <Typography
        variant={size === 'large' ? 'largeValue' : 'section'}
        color={tones[tone].foreground}
      >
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
