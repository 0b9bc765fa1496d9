import type { ReactElement } from 'react';

import { createBdTest } from '@/src/clinical/bronchodilator/create-bd-test';
import { BdTestView } from '@/src/modules/bronchodilator/components/BdTestView';
import { DoseStep } from '@/src/modules/bronchodilator/components/DoseStep';
import { DeletedTestView } from '@/src/modules/results/components/DeletedTestView';
import { useSessionDetails } from '@/src/modules/sessions/use-session-details';
import type { RootScreenProps } from '@/src/shared/navigation/routes';

/** The dose step for a forced result. Nothing is stored before the dose, so leaving changes nothing. */
export function GiveBronchodilatorScreen({
  route,
}: RootScreenProps<'GiveBronchodilator'>): ReactElement {
  const pre = useSessionDetails(route.params.sessionId);

  if (pre === null) return <DeletedTestView />;
  if (pre.session.bdPairId !== null) return <BdTestView bdTestId={pre.session.bdPairId} />;
  return <DoseStep bdTest={createBdTest(pre.session)} pre={pre} />;
}
