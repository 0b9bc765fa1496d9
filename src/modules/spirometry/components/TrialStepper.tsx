import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { FlowTrial } from '@/src/modules/spirometry/flow-trial';
import type { ManoeuvreDefinition } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { formatDecision } from '@/src/shared/presentation/spirometry/trial-messages';
import {
  colors,
  PRESSED_OPACITY,
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
} from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

/** Eight touch targets do not fit across a phone, so a longer test takes two rows. */
const MAX_BUTTONS_PER_ROW = 4;

type TrialStepperProps = {
  definition: ManoeuvreDefinition;
  trials: readonly FlowTrial[];
  trialLimit: number;
  currentIndex: number;
  onSelect?: (trialId: string) => void;
};

type DecisionMarker = { icon: IconName; tone: Tone };

type StepProps = Pick<TrialStepperProps, 'onSelect'> & {
  index: number;
  trial: FlowTrial | undefined;
  marker: DecisionMarker | null;
  isCurrent: boolean;
  style: ViewStyle;
};

function getDecisionMarker(
  definition: ManoeuvreDefinition,
  trials: readonly FlowTrial[],
  trial: FlowTrial | undefined,
): DecisionMarker | null {
  if (!trial || trial.accepted === null) return null;
  if (!trial.accepted) return { icon: 'close', tone: 'neutral' };
  return definition.assessQuality(trial, trials) !== 'acceptable'
    ? { icon: 'priority-high', tone: 'warning' }
    : { icon: 'check', tone: 'success' };
}

function Step({ index, trial, marker, isCurrent, style, onSelect }: StepProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const tint = marker && {
    backgroundColor: tones[marker.tone].background,
    borderColor: colors.transparent,
  };
  const undecidedColor = isCurrent ? 'primary' : 'textSecondary';
  const color = marker ? tones[marker.tone].foreground : undecidedColor;
  const pill = (
    <View style={[styles.pill, tint, isCurrent && styles.current]}>
      <Typography variant="badge" color={color}>
        {index}
      </Typography>
      {marker && <Icon name={marker.icon} size="small" color={color} />}
    </View>
  );
  if (!trial || !onSelect)
    return (
      <View aria-hidden style={[styles.step, style]}>
        {pill}
      </View>
    );

  const state = marker?.tone === 'warning' ? t('review.acceptedWithFault') : formatDecision(trial);
  return (
    <ActionPressable
      role="button"
      aria-label={t('review.trialButton', { index, state })}
      onPress={() => onSelect(trial.id)}
      style={({ pressed }) => [styles.step, style, styles.button, pressed && styles.pressed]}
    >
      {pill}
    </ActionPressable>
  );
}

export function TrialStepper({
  definition,
  trials,
  trialLimit,
  currentIndex,
  onSelect,
}: TrialStepperProps): ReactElement {
  const indexes = Array.from({ length: trialLimit }, (_, offset) => offset + 1);
  const isWrapping = onSelect !== undefined && trials.length > MAX_BUTTONS_PER_ROW;
  return (
    <Row gap="none" isWrapping={isWrapping}>
      {indexes.map((index) => (
        <Step
          key={index}
          index={index}
          trial={trials.at(index - 1)}
          marker={getDecisionMarker(definition, trials, trials.at(index - 1))}
          isCurrent={index === currentIndex}
          style={isWrapping ? styles.wrappedStep : styles.inlineStep}
          onSelect={onSelect}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { justifyContent: 'center', minHeight: sizes.touchTarget },
  inlineStep: { flex: 1 },
  wrappedStep: { width: `${100 / MAX_BUTTONS_PER_ROW}%` },
  button: { minWidth: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: spacing.extraLarge,
    marginHorizontal: spacing.tiny / 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
  pressed: { opacity: PRESSED_OPACITY },
});
