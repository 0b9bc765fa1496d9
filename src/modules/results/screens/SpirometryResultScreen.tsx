import type { ReactElement } from 'react';

import { ResultLayout } from '@/src/modules/results/components/ResultLayout';
import { SpirometrySections } from '@/src/modules/results/components/SpirometrySections';
import type { RootScreenProps } from '@/src/shared/navigation/routes';

export function SpirometryResultScreen({
  route,
}: RootScreenProps<'SpirometryResult'>): ReactElement {
  return (
    <ResultLayout sessionId={route.params.sessionId}>
      {(content) => <SpirometrySections {...content} />}
    </ResultLayout>
  );
}
