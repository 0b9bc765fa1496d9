import { useMemo, type ReactElement } from 'react';

import { findLatestChange } from '@/src/clinical/trend/compare-tests';
import { TrendCard } from '@/src/modules/trends/components/TrendCard';
import { readTestHistory } from '@/src/modules/trends/trends-repository';
import { summarizeChange } from '@/src/shared/presentation/trend/present-change';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';

const CHANGE_ICONS = { warning: 'trending-down', neutral: 'timeline' } as const;

/** The latest change, above the trend. */
export function TrendSection({ patientId }: { patientId: string }): ReactElement {
  const history = useLocalQuery(readTestHistory, patientId);
  const change = useMemo(() => findLatestChange(history), [history]);
  const notice = change && summarizeChange(change);

  return (
    <>
      {notice && (
        <Banner tone={notice.tone} icon={CHANGE_ICONS[notice.tone]} message={notice.text} />
      )}
      <TrendCard patientId={patientId} history={history} latestChange={change} />
    </>
  );
}
