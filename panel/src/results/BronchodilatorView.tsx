import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveRecord } from '@/panel/src/data/use-live-records';
import { ComparisonView } from '@/panel/src/results/ComparisonView';
import { SessionView } from '@/panel/src/results/SessionView';
import { SessionDetailsLoader } from '@/panel/src/sessions/SessionDetailsLoader';
import { Banner } from '@/panel/src/ui/Banner';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { SegmentedControl } from '@/panel/src/ui/SegmentedControl';
import { compareSessions } from '@/src/clinical/bronchodilator/compare-sessions';
import { bdTestSchema, type BdTest } from '@/src/records/bd-test';
import { COLLECTIONS } from '@/src/records/server-documents';
import type { Session } from '@/src/records/session';
import { getTestTitle } from '@/src/shared/presentation/labels';

const COMPARISON_TAB = 'comparison';

function ComparisonLoader({ bdTest }: { bdTest: BdTest }): ReactElement {
  const { preId, postId } = bdTest;

  return (
    <SessionDetailsLoader sessionId={preId}>
      {(pre) =>
        postId ? (
          <SessionDetailsLoader sessionId={postId}>
            {(post) => <ComparisonView comparison={compareSessions(bdTest, pre, post)} />}
          </SessionDetailsLoader>
        ) : (
          <ComparisonView comparison={compareSessions(bdTest, pre, null)} />
        )
      }
    </SessionDetailsLoader>
  );
}

function BronchodilatorTabs({ bdTest }: { bdTest: BdTest }): ReactElement {
  const { t } = useTranslation(['panel', 'comparison']);
  // COMPARISON_TAB, or the id of the session to show.
  const [tab, setTab] = useState(COMPARISON_TAB);
  const options = [
    { value: COMPARISON_TAB, label: t('result.comparison') },
    { value: bdTest.preId, label: t('comparison:table.pre') },
    ...(bdTest.postId ? [{ value: bdTest.postId, label: t('comparison:table.post') }] : []),
  ];

  return (
    <>
      <SegmentedControl label={t('result.view')} options={options} value={tab} onChange={setTab} />
      {tab === COMPARISON_TAB ? (
        <ComparisonLoader bdTest={bdTest} />
      ) : (
        <SessionView sessionId={tab} />
      )}
    </>
  );
}

/** A bronchodilator test is uploaded when it is closed, which is after its pre session. */
export function BronchodilatorView({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('panel');
  const bdTestState = useLiveRecord(COLLECTIONS.bdTest, session.bdPairId, bdTestSchema);
  const singleSession = (
    <>
      <Banner tone="info" text={t('result.noComparison', { title: getTestTitle(session) })} />
      <SessionView sessionId={session.id} />
    </>
  );

  return (
    <LiveContent state={bdTestState}>
      {(bdTest) => (bdTest ? <BronchodilatorTabs bdTest={bdTest} /> : singleSession)}
    </LiveContent>
  );
}
