import type { ReactElement } from 'react';

import { ComparisonView } from '@/src/modules/bronchodilator/components/ComparisonView';
import { DoseStep } from '@/src/modules/bronchodilator/components/DoseStep';
import { WaitStep } from '@/src/modules/bronchodilator/components/WaitStep';
import { describeWait } from '@/src/modules/bronchodilator/wait-text';
import { DeletedTestView } from '@/src/modules/results/components/DeletedTestView';
import { UnfinishedTestView } from '@/src/modules/results/components/UnfinishedTestView';
import { isOwnOpenBdTest } from '@/src/modules/sessions/own-bd-tests';
import { useSessionDetails } from '@/src/modules/sessions/use-session-details';
import type { BdTest } from '@/src/records/bd-test';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';

function OpenTestView({ bdTest }: { bdTest: BdTest }): ReactElement {
  const latestSession = useRecord('session', bdTest.postId ?? bdTest.preId);
  const pre = useSessionDetails(bdTest.preId);
  const waitText = describeWait(bdTest);

  if (latestSession?.status === 'in_progress')
    return <UnfinishedTestView session={latestSession} />;
  if (pre === null) return <DeletedTestView />;
  if (waitText === null) return <DoseStep bdTest={bdTest} pre={pre} />;
  return <WaitStep bdTest={bdTest} pre={pre} waitText={waitText} />;
}

/**
 * Derives its step from the stored records, so it can be opened at any point of the test. An open
 * test of another phone shows as a comparison in progress.
 */
export function BdTestView({ bdTestId }: { bdTestId: string }): ReactElement {
  const bdTest = useRecord('bdTest', bdTestId);
  const canContinue = useLocalQuery(isOwnOpenBdTest, bdTestId);

  if (bdTest === null) return <DeletedTestView />;
  if (canContinue) return <OpenTestView key={bdTest.id} bdTest={bdTest} />;
  return <ComparisonView bdTest={bdTest} />;
}
