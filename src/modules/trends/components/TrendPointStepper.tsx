import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';

import type { TrendResult } from '@/src/clinical/trend/build-trend';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { describeTrendPoint, type TrendModel } from '@/src/shared/presentation/trend/present-trend';
import { colors, radii, sizes, spacing } from '@/src/shared/theme/tokens';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('trends');

type TrendPointStepperProps = {
  model: TrendModel;
  point: TrendResult;
  onSelect: (sessionId: string) => void;
  onOpen: () => void;
};

/** Shows point as text. Its arrows reach points that overlap, and every point with a screen reader. */
export function TrendPointStepper({
  model: { points, unit },
  point,
  onSelect,
  onOpen,
}: TrendPointStepperProps): ReactElement {
  const index = points.indexOf(point);
  const description = describeTrendPoint(point, unit);

  function selectPoint(nextPoint: TrendResult): void {
    onSelect(nextPoint.id);
    const { title, subtitle } = describeTrendPoint(nextPoint, unit);
    AccessibilityInfo.announceForAccessibility(`${title}, ${subtitle}`);
  }

  return (
    <Row gap="none">
      <IconButton
        isRepeatable
        icon="chevron-left"
        label={t('point.previous')}
        isDisabled={index === 0}
        onPress={() => selectPoint(points[index - 1])}
      />
      <Pressable
        role="button"
        aria-label={t('point.openLabel', description)}
        onPress={onOpen}
        style={({ pressed }) => [styles.value, pressed && styles.pressed]}
      >
        <Typography variant="label" color="primary" align="center">
          {description.title}
        </Typography>
        <Typography variant="caption" align="center">
          {description.subtitle}
        </Typography>
      </Pressable>
      <IconButton
        isRepeatable
        icon="chevron-right"
        label={t('point.next')}
        isDisabled={index === points.length - 1}
        onPress={() => selectPoint(points[index + 1])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.tiny,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  pressed: { backgroundColor: colors.tintStrong },
});
