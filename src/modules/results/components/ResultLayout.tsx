import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportActions } from '@/src/modules/reports/components/ReportActions';
import { ReportSendList } from '@/src/modules/reports/components/ReportSendList';
import {
  CommentField,
  type CommentFieldHandle,
} from '@/src/modules/results/components/CommentField';
import { DeletedTestView } from '@/src/modules/results/components/DeletedTestView';
import { DeleteTestButton } from '@/src/modules/results/components/DeleteTestButton';
import { DownloadState } from '@/src/modules/results/components/DownloadState';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { TestDetailsCard } from '@/src/modules/results/components/TestDetailsCard';
import { UnfinishedTestView } from '@/src/modules/results/components/UnfinishedTestView';
import { useHasActiveReport } from '@/src/modules/results/use-has-active-report';
import { useSessionDetails } from '@/src/modules/sessions/use-session-details';
import { SyncStateIcon } from '@/src/modules/sync/components/SyncStateIcon';
import type { SessionDetails } from '@/src/records/session-details';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Button } from '@/src/shared/ui/Button';

type ResultLayoutProps = {
  sessionId: string;
  /** Defaults to the name of the session's test. */
  title?: string;
  children: (details: SessionDetails) => ReactNode;
};

/** Everything that result screens share, around the sections that children renders. */
export function ResultLayout({ sessionId, title, children }: ResultLayoutProps): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<RootNavigation>();
  const session = useRecord('session', sessionId);
  const details = useSessionDetails(sessionId);
  const hasActiveReport = useHasActiveReport(sessionId);
  const commentRef = useRef<CommentFieldHandle>(null);

  if (session === null) return <DeletedTestView />;
  if (session.status === 'in_progress' && session.type !== 'oximetry') {
    return <UnfinishedTestView session={session} />;
  }

  const headerProps = { title: title ?? getTestTitle(session), patientId: session.patientId };
  if (details === null) {
    return (
      <PatientScreenLayout {...headerProps}>
        <DownloadState sessionId={sessionId} />
      </PatientScreenLayout>
    );
  }
  return (
    <PatientScreenLayout
      {...headerProps}
      action={<SyncStateIcon sessionId={sessionId} />}
      footer={
        <ReportActions
          sessionId={sessionId}
          onBeforeAction={() => commentRef.current?.flushComment()}
        />
      }
    >
      {hasActiveReport && <ReportSendList sessionId={sessionId} />}
      {children(details)}
      <TestDetailsCard session={session} />
      <CommentField key={sessionId} ref={commentRef} session={session} />
      {!hasActiveReport && <ReportSendList sessionId={sessionId} />}
      <Button
        label={t('correction.title')}
        variant="secondary"
        onPress={() => navigation.navigate('CorrectDetails', { sessionId })}
      />
      <DeleteTestButton session={session} />
    </PatientScreenLayout>
  );
}
