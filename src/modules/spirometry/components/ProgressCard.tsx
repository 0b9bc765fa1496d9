import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  SessionProgress,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { canAddTrial } from '@/src/modules/spirometry/review-actions';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { colors, radii, spacing } from '@/src/shared/theme/tokens';
import { Card } from '@/src/shared/ui/Card';
import { Checkbox } from '@/src/shared/ui/Checkbox';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

type ProgressCardProps = {
  state: TestState;
  progress: SessionProgress;
  /** progress counts an undecided trial as accepted. */
  isPreview?: boolean;
  onWaiverChange: (isPlateauWaived: boolean) => void;
};

export function ProgressCard({
  state,
  progress,
  isPreview,
  onWaiverChange,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const { session, trials } = state;
  const { title, fraction, grade, findings, requests, isComplete, safetyWarning } = progress;
  const isOpen = session.status === 'in_progress';
  const needsTrial = canAddTrial(state) && !isComplete && !safetyWarning;
  const sentences = needsTrial ? [...findings, ...requests] : [...findings];
  if (isOpen && isComplete) sentences.push(t('progress.complete'));

  return (
    <Card padding="compact">
      <Typography variant="bodyStrong">
        {isPreview ? t('progress.ifAccepted', { title }) : title}
      </Typography>
      <Row gap="compact">
        <View aria-hidden style={styles.track}>
          <View style={[styles.fill, { width: `${100 * Math.min(1, fraction)}%` }]} />
        </View>
        {grade && (
          <Typography variant="smallLabel" color={isComplete ? 'success' : 'textSecondary'}>
            {t(needsTrial ? 'progress.gradeSoFar' : 'progress.grade', { grade })}
          </Typography>
        )}
      </Row>
      {sentences.length > 0 && <Typography variant="secondary">{sentences.join(' ')}</Typography>}
      {isOpen && trials.length === MAX_TRIAL_COUNT && (
        <Typography variant="label">
          {t('progress.trialLimit', { trialLimit: MAX_TRIAL_COUNT })}
        </Typography>
      )}
      {progress.isPlateauWaiverOffered && (
        <Checkbox
          label={t('progress.waiver')}
          hint={t('progress.waiverHint')}
          isChecked={session.isPlateauWaived}
          onChange={onWaiverChange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
