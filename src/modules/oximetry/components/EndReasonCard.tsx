import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isExerciseShortened } from '@/src/clinical/oximetry/sit-to-stand';
import {
  type Exercise,
  EXERCISE_END_REASONS,
  type ExerciseEndReason,
} from '@/src/records/oximetry';
import { Card } from '@/src/shared/ui/Card';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { Field } from '@/src/shared/ui/Field';

type EndReasonCardProps = {
  exercise: Exercise | null;
  error?: string;
  onChange: (endReason: ExerciseEndReason) => void;
};

/** Renders nothing unless exercise ended early. */
export function EndReasonCard({
  exercise,
  error,
  onChange,
}: EndReasonCardProps): ReactElement | null {
  const { t } = useTranslation('oximetry');
  if (!exercise || !isExerciseShortened(exercise)) return null;

  return (
    <Card padding="compact">
      <Field label={t('live.endReasonQuestion')} error={error}>
        <ChipGroup
          label={t('live.endReasonQuestion')}
          options={EXERCISE_END_REASONS.map((value) => ({ value, label: t(`endReason.${value}`) }))}
          value={exercise.endReason}
          onChange={onChange}
        />
      </Field>
    </Card>
  );
}
