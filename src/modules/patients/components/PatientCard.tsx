import type { ReactElement, ReactNode } from 'react';

import { formatCurrentAge, formatPatientId } from '@/src/modules/patients/patient-labels';
import type { Patient } from '@/src/records/patient';
import { formatFullName, formatInitials } from '@/src/shared/format/patient-text';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { Avatar } from '@/src/shared/ui/Avatar';
import { ListCard } from '@/src/shared/ui/ListCard';
import { useNow } from '@/src/shared/ui/use-now';

type PatientCardProps = {
  patient: Patient;
  onPress: () => void;
  trailing?: ReactNode;
  /** The accessibility labels of trailing. */
  trailingLabels?: string[];
};

export function PatientCard({
  patient,
  onPress,
  trailing,
  trailingLabels = [],
}: PatientCardProps): ReactElement {
  const now = useNow();
  const title = formatFullName(patient);
  const subtitle = [formatPatientId(patient), formatCurrentAge(patient, now)].join(SEPARATOR);
  return (
    <ListCard
      title={title}
      subtitle={subtitle}
      aria-label={[title, subtitle, ...trailingLabels].join(', ')}
      leading={<Avatar initials={formatInitials(patient)} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
