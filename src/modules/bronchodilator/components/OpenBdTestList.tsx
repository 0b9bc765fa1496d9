import type { ReactElement } from 'react';

import { OpenBdTestCard } from '@/src/modules/bronchodilator/components/OpenBdTestCard';
import { useOpenBdTests } from '@/src/modules/bronchodilator/use-open-bd-tests';

/** One card for each open test of patientId, or of every patient. */
export function OpenBdTestList({ patientId }: { patientId?: string }): ReactElement[] {
  return useOpenBdTests()
    .filter((bdTest) => patientId === undefined || bdTest.patientId === patientId)
    .map((bdTest) => <OpenBdTestCard key={bdTest.id} bdTest={bdTest} />);
}
