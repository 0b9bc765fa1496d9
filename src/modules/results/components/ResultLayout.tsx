import { useRef, type ReactElement, type ReactNode, type Ref } from 'react';

import { OutdatedCopyBanner } from '@/src/modules/reports/components/OutdatedCopyBanner';
import { ReportActions } from '@/src/modules/reports/components/ReportActions';
import { ReportSendList } from '@/src/modules/reports/components/ReportSendList';
import {
  CommentField,
  type CommentFieldHandle,
} from '@/src/modules/results/components/CommentField';
import { CorrectionButton } from '@/src/modules/results/components/CorrectionButton';
import { DeletedTestView } from '@/src/modules/results/components/DeletedTestView';
import { DeleteTestButton } from '@/src/modules/results/components/DeleteTestButton';
import { HistoryCard } from '@/src/modules/results/components/HistoryCard';
import {
  DetailsMismatchBanner,
  RecalculationBanner,
} from '@/src/modules/results/components/OutdatedBanners';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { StoredResultSummary } from '@/src/modules/results/components/StoredResultSummary';
import { TestDetailsCard } from '@/src/modules/results/components/TestDetailsCard';
import { UnfinishedTestView } from '@/src/modules/results/components/UnfinishedTestView';
import { useHasActiveReport } from '@/src/modules/results/use-has-active-report';
import { isResumable } from '@/src/modules/sessions/open-session';
import { useTestDetails } from '@/src/modules/sessions/use-session-details';
import { SyncStateIcon } from '@/src/modules/sync/components/SyncStateIcon';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';
import type { Units } from '@/src/shared/format/units';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useUnits } from '@/src/shared/store/use-units';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';

export type ResultContent = {
  details: SessionDetails;
  /** Null while the other session of a bronchodilator test is not downloaded. */
  test: TestDetails | null;
  units: Units;
  /** The test details, history, comment and actions. Render them last, so that they mount last. */
  commonSections: ReactElement;
};

type ContentProps = {
  /** Defaults to the name of the session's test. */
  title?: string;
  children: (content: ResultContent) => ReactNode;
};

type ResultBodyProps = Pick<ContentProps, 'children'> & {
  session: Session;
  commentRef: Ref<CommentFieldHandle>;
};

function ResultBody({ session, commentRef, children }: ResultBodyProps): ReactElement {
  const sessionId = session.id;
  const { details, test } = useTestDetails(session);
  const hasActiveReport = useHasActiveReport(sessionId);
  const units = useUnits();
  if (details === null) return <StoredResultSummary session={session} />;

  const commonSections = (
    <DeferredSections>
      <TestDetailsCard session={session} />
      <HistoryCard sessions={(test?.sessions ?? [details]).map((entry) => entry.session)} />
      <CommentField ref={commentRef} session={session} />
      {!hasActiveReport && <ReportSendList sessionId={sessionId} />}
      <CorrectionButton session={session} routeName="CorrectDetails" />
      <DeleteTestButton session={session} />
    </DeferredSections>
  );
  return (
    <>
      {test && <RecalculationBanner test={test} units={units} />}
      <DetailsMismatchBanner session={session} />
      <OutdatedCopyBanner sessionId={sessionId} />
      {hasActiveReport && <ReportSendList sessionId={sessionId} />}
      {children({ details, test, units, commonSections })}
    </>
  );
}

function EndedTestLayout({
  session,
  title,
  children,
}: ContentProps & { session: Session }): ReactElement {
  const sessionId = session.id;
  const isDownloaded = useRecord('sessionResults', sessionId) !== null;
  const commentRef = useRef<CommentFieldHandle>(null);

  return (
    <PatientScreenLayout
      title={title ?? getTestTitle(session)}
      patientId={session.patientId}
      scrollResetKey={session.corrections.at(-1)?.correctedAt}
      action={<SyncStateIcon sessionId={sessionId} />}
      footer={
        isDownloaded && (
          <ReportActions
            sessionId={sessionId}
            onBeforeAction={() => commentRef.current?.flushComment()}
          />
        )
      }
    >
      <DeferredSections>
        <ResultBody session={session} commentRef={commentRef}>
          {children}
        </ResultBody>
      </DeferredSections>
    </PatientScreenLayout>
  );
}

/** Everything that result screens share, around the sections that children renders. */
export function ResultLayout({
  sessionId,
  ...contentProps
}: ContentProps & { sessionId: string }): ReactElement {
  const session = useRecord('session', sessionId);
  if (session === null) return <DeletedTestView />;
  if (isResumable(session)) return <UnfinishedTestView session={session} />;
  return <EndedTestLayout key={sessionId} session={session} {...contentProps} />;
}
