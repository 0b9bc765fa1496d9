import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { findRestWarning } from '@/src/clinical/oximetry/exercise-safety';
import type { RecordingProgress } from '@/src/modules/oximetry/recording-progress';
import type { RecordingStep, StepName } from '@/src/modules/oximetry/recording-step';
import { playHaptic } from '@/src/shared/feedback/haptics';
import { type PhraseKey, usePatientPhrase } from '@/src/shared/feedback/patient-language';
import { useSpokenPrompt } from '@/src/shared/feedback/use-spoken-prompt';
import { formatMinutesSeconds } from '@/src/shared/format/dates';
import { formatSpo2, formatSpo2Target } from '@/src/shared/presentation/oximetry/oximetry-format';
import { tones } from '@/src/shared/theme/tokens';
import { Card } from '@/src/shared/ui/Card';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';
import { useAnnouncement } from '@/src/shared/ui/use-announcement';

/** A step with an alertTone needs the clinician's attention. */
const STEP_DISPLAYS: Record<StepName, { phrase: PhraseKey; alertTone?: 'warning' | 'danger' }> = {
  waiting: { phrase: 'oximetry.spotCheck' },
  recording: { phrase: 'oximetry.spotCheck' },
  rest: { phrase: 'sitToStand.rest' },
  ready: { phrase: 'sitToStand.ready' },
  confirming: { phrase: 'sitToStand.wait', alertTone: 'warning' },
  exercise: { phrase: 'sitToStand.exercise' },
  exercise_ending: { phrase: 'sitToStand.exerciseEnding' },
  stop_advised: { phrase: 'sitToStand.stopAdvised', alertTone: 'danger' },
  recovery: { phrase: 'sitToStand.recovery' },
  ended: { phrase: 'sitToStand.finished' },
  stopped: { phrase: 'sitToStand.endedEarly' },
  disconnected: { phrase: 'sitToStand.disconnected', alertTone: 'danger' },
  backgrounded: { phrase: 'sitToStand.endedEarly', alertTone: 'warning' },
  interrupted: { phrase: 'sitToStand.endedEarly', alertTone: 'warning' },
};

type StepCardProps = { step: RecordingStep; progress: RecordingProgress };

function RestWarningText({ context, samples }: RecordingProgress): ReactElement | null {
  const { t } = useTranslation('oximetry');
  const warning = findRestWarning(samples, context.spo2Target);
  if (!warning) return null;

  return (
    <Typography variant="bodyStrong">
      {t(`restWarning.${warning.code}`, {
        value: formatSpo2(warning.spo2Percent, context.spo2Target),
        target: formatSpo2Target(context.spo2Target),
      })}
    </Typography>
  );
}

/** Shows the current step, and its instruction in the patient's language. */
export function StepCard({ step: { name, remainingS }, progress }: StepCardProps): ReactElement {
  const { t } = useTranslation('oximetry');
  const { phrase, alertTone } = STEP_DISPLAYS[name];
  const { text, englishText } = usePatientPhrase(phrase);
  const title = t(`step.${name}`);
  const backgroundColor = alertTone && tones[alertTone].background;

  useSpokenPrompt(phrase, progress.context.protocol === 'sit_to_stand' && name !== 'waiting');
  useAnnouncement(alertTone && title);
  useEffect(() => {
    if (name !== 'waiting') playHaptic(alertTone ? 'error' : 'prompt');
  }, [name, alertTone]);

  return (
    <Card
      variant="tinted"
      padding="compact"
      gap="none"
      style={backgroundColor && { backgroundColor, borderColor: backgroundColor }}
    >
      <Row justify="space-between">
        <Typography role="heading" variant="value" color={alertTone ?? 'primary'}>
          {title}
        </Typography>
        {remainingS !== null && !alertTone && (
          <Typography role="timer" variant="value">
            {t('live.timeLeft', { time: formatMinutesSeconds(remainingS) })}
          </Typography>
        )}
      </Row>
      {name === 'confirming' && <RestWarningText {...progress} />}
      {name === 'stop_advised' && (
        <Typography variant="bodyStrong">{t('live.stopReason')}</Typography>
      )}
      <Typography>{text}</Typography>
      {englishText ? (
        <Typography variant="caption" color="text">
          {englishText}
        </Typography>
      ) : null}
      {name === 'waiting' && <Typography variant="secondary">{t('live.waitingHint')}</Typography>}
    </Card>
  );
}
