import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageState } from '@/panel/src/data/page-state';
import { useLiveRecord } from '@/panel/src/data/use-live-records';
import { ComparisonView } from '@/panel/src/results/ComparisonView';
import { SessionView, type SessionViewProps } from '@/panel/src/results/SessionView';
import { SpirometryView } from '@/panel/src/results/SpirometryView';
import { TestFrame } from '@/panel/src/results/TestFrame';
import { SessionDetailsLoader } from '@/panel/src/sessions/SessionDetailsLoader';
import { Banner } from '@/panel/src/ui/Banner';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { SegmentedControl } from '@/panel/src/ui/SegmentedControl';
import { compareSessions, type Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { applyExpiry } from '@/src/clinical/bronchodilator/wait';
import { bdTestSchema, type BdTest } from '@/src/records/bd-test';
import type { Patient } from '@/src/records/patient';
import { COLLECTIONS } from '@/src/records/server-documents';
import { getTestTitle } from '@/src/shared/presentation/labels';

const COMPARISON_TAB = 'comparison';

type BronchodilatorTabsProps = Pick<Comparison, 'bdTest' | 'pre' | 'post'> & { patient: Patient };

function BronchodilatorTabs({ bdTest, pre, post, patient }: BronchodilatorTabsProps): ReactElement {
  const { t } = useTranslation(['panel', 'comparison']);
  // COMPARISON_TAB, or the id of the session to show.
  const [tab, setTab] = usePageState('bronchodilatorTab', COMPARISON_TAB);
  const sessions = post ? [pre, post] : [pre];
  const shownDetails = sessions.find(({ session }) => session.id === tab);
  const options = [
    { value: COMPARISON_TAB, label: t('result.comparison') },
    { value: pre.session.id, label: t('comparison:table.pre') },
    ...(post ? [{ value: post.session.id, label: t('comparison:table.post') }] : []),
  ];

  return (
    <TestFrame test={{ bdTest, sessions }} patient={patient}>
      <SegmentedControl label={t('result.view')} options={options} value={tab} onChange={setTab} />
      {shownDetails ? (
        <SpirometryView key={tab} details={shownDetails} />
      ) : (
        <ComparisonView comparison={compareSessions(bdTest, pre, post)} />
      )}
    </TestFrame>
  );
}

/** The post session of an open test is still on its phone. */
function PairLoader(props: { bdTest: BdTest; patient: Patient }): ReactElement {
  const { preId, postId, closedAt } = props.bdTest;
  return (
    <SessionDetailsLoader sessionId={preId}>
      {(pre) =>
        postId && closedAt ? (
          <SessionDetailsLoader sessionId={postId}>
            {(post) => <BronchodilatorTabs {...props} pre={pre} post={post} />}
          </SessionDetailsLoader>
        ) : (
          <BronchodilatorTabs {...props} pre={pre} post={null} />
        )
      }
    </SessionDetailsLoader>
  );
}

/** A session can reach the server before its bronchodilator test, or outlive it. */
export function BronchodilatorView({ session, patient }: SessionViewProps): ReactElement {
  const { t } = useTranslation('panel');
  const [openedAt] = useState(() => new Date());
  const bdTestState = useLiveRecord(COLLECTIONS.bdTest, session.bdPairId, bdTestSchema);
  const singleSession = (
    <>
      <Banner tone="info" text={t('result.noComparison', { title: getTestTitle(session) })} />
      <SessionView session={session} patient={patient} />
    </>
  );

  return (
    <LiveContent state={bdTestState}>
      {(bdTest) =>
        bdTest ? (
          <PairLoader bdTest={applyExpiry(bdTest, openedAt)} patient={patient} />
        ) : (
          singleSession
        )
      }
    </LiveContent>
  );
}
