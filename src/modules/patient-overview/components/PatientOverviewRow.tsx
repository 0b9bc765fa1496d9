import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LLN_Z } from '@/src/clinical/reference/reference-types';
import { usePatientOverview } from '@/src/modules/patient-overview/use-patient-overview';
import { PatientCard } from '@/src/modules/patients/components/PatientCard';
import { formatRelativeDate } from '@/src/shared/format/dates';
import { formatDecimal } from '@/src/shared/format/numbers';
import { Badge } from '@/src/shared/ui/Badge';
import { Typography } from '@/src/shared/ui/Typography';

type PatientOverviewRowProps = { patientId: string; onPress: () => void };

export function PatientOverviewRow({
  patientId,
  onPress,
}: PatientOverviewRowProps): ReactElement | null {
  const { t } = useTranslation('patients');
  const overview = usePatientOverview(patientId);
  if (overview === null) return null;

  const { patient, hasDuplicateId, lastTestAt, fev1PctPred, fev1Z } = overview;
  const date = lastTestAt === null ? null : formatRelativeDate(lastTestAt);
  const percent = formatDecimal(fev1PctPred, 0);
  const isLow = fev1Z !== null && fev1Z < LLN_Z;
  const labels: string[] = [date === null ? t('list.noTests') : t('list.lastTestLabel', { date })];
  if (fev1PctPred !== null)
    labels.push(t(isLow ? 'list.lowFev1Label' : 'list.fev1Label', { percent }));
  if (hasDuplicateId) labels.push(t('list.duplicateId'));

  return (
    <PatientCard
      patient={patient}
      onPress={onPress}
      trailingLabels={labels}
      trailing={
        <>
          {hasDuplicateId && <Badge tone="danger" label={t('list.duplicateId')} />}
          {fev1PctPred !== null && (
            <Badge
              tone={isLow ? 'warning' : 'success'}
              label={t(isLow ? 'list.lowFev1' : 'list.fev1', { percent })}
            />
          )}
          <Typography variant="caption">{date ?? t('list.noTests')}</Typography>
        </>
      }
    />
  );
}
