import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EXERCISE_END_REASONS, type ExerciseEndReason } from '@/src/records/oximetry';
import { Card } from '@/src/shared/ui/Card';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { Field } from '@/src/shared/ui/Field';

type EndReasonCardProps = {
  endReason?: ExerciseEndReason | null;
  error?: string;
  onChange: (endReason: ExerciseEndReason) => void;
};

export function EndReasonCard({
  endReason = null,
  error,
  onChange,
}: EndReasonCardProps): ReactElement {
  const { t } = useTranslation('oximetry');

  return (
    <Card padding="compact">
      <Field label={t('live.endReasonQuestion')} error={error}>
        <ChipGroup
          label={t('live.endReasonQuestion')}
          options={EXERCISE_END_REASONS.map((value) => ({ value, label: t(`endReason.${value}`) }))}
          value={endReason}
          onChange={onChange}
        />
      </Field>
    </Card>
  );
}
