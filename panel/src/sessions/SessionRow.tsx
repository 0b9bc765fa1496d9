import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useLiveRecord } from '@/panel/src/data/use-live-records';
import { Badge } from '@/panel/src/ui/Badge';
import { GradeBadge } from '@/panel/src/ui/GradeBadge';
import { patientSchema } from '@/src/records/patient';
import { COLLECTIONS } from '@/src/records/server-documents';
import type { Session } from '@/src/records/session';
import { formatDateTime } from '@/src/shared/format/dates';
import { formatFullName } from '@/src/shared/format/patient-text';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildSessionListEntry } from '@/src/shared/presentation/session/list-entry';

type SessionRowProps = { session: Session; hasPatientCell: boolean };

function PatientCell({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation(['ui', 'panel']);
  const { data: patient } = useLiveRecord(COLLECTIONS.patient, patientId, patientSchema);

  if (patient === undefined) return <td className="secondary">{t('loading')}</td>;
  if (patient === null) return <td className="secondary">{t('panel:notFound.title')}</td>;
  return (
    <td className="user-text">
      <strong>{formatFullName(patient)}</strong>
      <p className="caption">{t('patientId', { patientIdNo: patient.patientIdNo })}</p>
    </td>
  );
}

export function SessionRow({ session, hasPatientCell }: SessionRowProps): ReactElement {
  const { t } = useTranslation('panel');
  const [now] = useState(() => new Date());
  const { title, values, grade } = buildSessionListEntry(session, DEFAULT_UNITS, now);

  return (
    <tr>
      {hasPatientCell && <PatientCell patientId={session.patientId} />}
      <th scope="row">
        <div className="row">
          <Link to={`/sessions/${session.id}`} className="row-link">
            {title}
          </Link>
          {session.status === 'abandoned' && <Badge label={t('flag.abandoned')} tone="neutral" />}
          {session.oximetryContext?.partialReason && (
            <Badge label={t('flag.partial')} tone="neutral" />
          )}
        </div>
      </th>
      <td className="single-line">{formatDateTime(session.startedAt)}</td>
      <td>
        <div className="row">
          {t(`location.${session.location}`)}
          {!session.isSupervised && <Badge label={t('flag.unsupervised')} tone="warning" />}
        </div>
      </td>
      <td className="single-line">
        {values.map(({ label, value }) => (
          <p key={label}>
            <span className="caption">{label}</span> <strong>{value}</strong>
          </p>
        ))}
      </td>
      <td>{grade && <GradeBadge grade={grade} />}</td>
    </tr>
  );
}
