import type { ReactElement } from 'react';

import { BdTestView } from '@/src/modules/bronchodilator/components/BdTestView';
import type { RootScreenProps } from '@/src/shared/navigation/routes';

export function BronchodilatorTestScreen({
  route,
}: RootScreenProps<'BronchodilatorTest'>): ReactElement {
  return <BdTestView bdTestId={route.params.bdTestId} />;
}
