import type { ReactElement } from 'react';

import { ComparisonView } from '@/src/modules/bronchodilator/components/ComparisonView';
import { DoseStep } from '@/src/modules/bronchodilator/components/DoseStep';
import { WaitStep } from '@/src/modules/bronchodilator/components/WaitStep';
import { describeWait } from '@/src/modules/bronchodilator/wait-text';
import { DeletedTestView } from '@/src/modules/results/components/DeletedTestView';
import { UnfinishedTestView } from '@/src/modules/results/components/UnfinishedTestView';
import { useSessionDetails } from '@/src/modules/sessions/use-session-details';
import type { BdTest } from '@/src/records/bd-test';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';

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

/** Derives its step from the stored records, so it can be opened at any point of the test. */
export function BronchodilatorTestScreen({
  route,
}: RootScreenProps<'BronchodilatorTest'>): ReactElement {
  const bdTest = useRecord('bdTest', route.params.bdTestId);

  if (bdTest === null) return <DeletedTestView />;
  if (bdTest.closedAt === null) return <OpenTestView key={bdTest.id} bdTest={bdTest} />;
  return <ComparisonView bdTest={bdTest} />;
}
