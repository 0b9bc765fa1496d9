import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { type FlowTrial, hasFault } from '@/src/modules/spirometry/flow-trial';
import { formatDecision } from '@/src/shared/presentation/trial-messages';
import {
  colors,
  PRESSED_OPACITY,
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
} from '@/src/shared/theme/tokens';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

type TrialStepperProps = {
  trials: readonly FlowTrial[];
  trialLimit: number;
  currentIndex: number;
  onSelect?: (trialId: string) => void;
};

type StepProps = Pick<TrialStepperProps, 'onSelect'> & {
  index: number;
  trial: FlowTrial | undefined;
  isCurrent: boolean;
};

function getDecisionMarker(trial: FlowTrial | undefined): { icon: IconName; tone: Tone } | null {
  if (!trial || trial.accepted === null) return null;
  if (!trial.accepted) return { icon: 'close', tone: 'neutral' };
  return hasFault(trial)
    ? { icon: 'priority-high', tone: 'warning' }
    : { icon: 'check', tone: 'success' };
}

function Step({ index, trial, isCurrent, onSelect }: StepProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const marker = getDecisionMarker(trial);
  const tint = marker && {
    backgroundColor: tones[marker.tone].background,
    borderColor: colors.transparent,
  };
  const pill = (
    <View style={[styles.pill, tint, isCurrent && styles.current]}>
      {marker ? (
        <Icon name={marker.icon} size="small" color={tones[marker.tone].foreground} />
      ) : (
        <Typography variant="badge" color={isCurrent ? 'primary' : 'textSecondary'}>
          {index}
        </Typography>
      )}
    </View>
  );
  if (!trial)
    return (
      <View aria-hidden style={styles.step}>
        {pill}
      </View>
    );

  const state = marker?.tone === 'warning' ? t('review.acceptedWithFault') : formatDecision(trial);
  return (
    <Pressable
      role="button"
      aria-label={t('review.trialButton', { index, state })}
      disabled={!onSelect}
      onPress={() => onSelect?.(trial.id)}
      style={({ pressed }) => [styles.step, pressed && styles.pressed]}
    >
      {pill}
    </Pressable>
  );
}

export function TrialStepper({
  trials,
  trialLimit,
  currentIndex,
  onSelect,
}: TrialStepperProps): ReactElement {
  const indexes = Array.from({ length: trialLimit }, (_, offset) => offset + 1);
  return (
    <Row gap="none">
      {indexes.map((index) => (
        <Step
          key={index}
          index={index}
          trial={trials.at(index - 1)}
          isCurrent={index === currentIndex}
          onSelect={onSelect}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  pill: {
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
