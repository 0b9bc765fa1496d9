import type { ReactElement } from 'react';

import { findLatestChange, type TestHistory } from '@/src/clinical/trend/compare-tests';
import { summarizeChange } from '@/src/shared/presentation/trend/present-change';
import { Banner } from '@/src/shared/ui/Banner';

export function LatestChange({ history }: { history: TestHistory }): ReactElement | null {
  const change = findLatestChange(history);
  if (change === null) return null;
  const { tone, text } = summarizeChange(change);
  return (
    <Banner tone={tone} icon={tone === 'warning' ? 'trending-down' : 'timeline'} message={text} />
  );
}
