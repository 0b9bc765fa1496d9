import type { ReactElement } from 'react';

import { buildOverviewMarks } from '@/src/modules/patient-overview/overview-marks';
import { findPatientOverview } from '@/src/modules/patient-overview/overview-repository';
import { PatientCard } from '@/src/modules/patients/components/PatientCard';
import type { RefSet } from '@/src/records/session';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Badge } from '@/src/shared/ui/Badge';
import { Typography } from '@/src/shared/ui/Typography';

type PatientOverviewRowProps = {
  patientId: string;
  refSet: RefSet;
  now: Date;
  onPress: () => void;
};

export function PatientOverviewRow({
  patientId,
  refSet,
  now,
  onPress,
}: PatientOverviewRowProps): ReactElement | null {
  const overview = useLocalQuery(findPatientOverview, patientId, refSet);
  if (overview === null) return null;
  const marks = buildOverviewMarks(overview, now);

  return (
    <PatientCard
      patient={overview.patient}
      onPress={onPress}
      trailingLabels={marks.map(({ accessibilityLabel }) => accessibilityLabel)}
      trailing={marks.map(({ text, tone }) =>
        tone ? (
          <Badge key={text} tone={tone} label={text} />
        ) : (
          <Typography key={text} variant="caption">
            {text}
          </Typography>
        ),
      )}
    />
  );
}
