import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';

import { useLiveRecord } from '@/panel/src/data/use-live-records';
import { NotFoundPage } from '@/panel/src/layout/NotFoundPage';
import { Page } from '@/panel/src/layout/Page';
import { PatientLoader } from '@/panel/src/patients/PatientLoader';
import { BronchodilatorView } from '@/panel/src/results/BronchodilatorView';
import { SessionView } from '@/panel/src/results/SessionView';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { COLLECTIONS } from '@/src/records/server-documents';
import { sessionSchema, type Session } from '@/src/records/session';
import { formatDateTime } from '@/src/shared/format/dates';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { getTestTitle } from '@/src/shared/presentation/labels';

function SessionOverview({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('panel');
  const { patientId, bdPairId, startedAt } = session;
  const View = bdPairId ? BronchodilatorView : SessionView;

  return (
    <PatientLoader patientId={patientId}>
      {(patient) => (
        <Page
          title={bdPairId ? t('result.bdTest') : getTestTitle(session)}
          subtitle={<Link to={`/patients/${patientId}`}>{formatIdentityLine(patient)}</Link>}
          action={<time className="secondary">{formatDateTime(startedAt)}</time>}
        >
          <View session={session} patient={patient} />
        </Page>
      )}
    </PatientLoader>
  );
}

export function SessionPage(): ReactElement {
  const { sessionId = null } = useParams();
  const sessionState = useLiveRecord(COLLECTIONS.session, sessionId, sessionSchema);

  return (
    <LiveContent state={sessionState}>
      {(session) =>
        session ? <SessionOverview session={session} /> : <NotFoundPage subject="session" />
      }
    </LiveContent>
  );
}
