import type { ReactElement } from 'react';

import { readTestHistory } from '@/src/modules/trends/trends-repository';
import type { Session } from '@/src/records/session';
import { presentChanges } from '@/src/shared/presentation/trend/present-change';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useUnits } from '@/src/shared/store/use-units';
import { Banner } from '@/src/shared/ui/Banner';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { TableCard } from '@/src/shared/ui/results/TableCard';

/** sessions are those of one test: a single session, or a pre and a post session. */
export function ChangeCard({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const history = useLocalQuery(readTestHistory, sessions[0].patientId);
  const { notice, tables } = presentChanges(sessions, history, useUnits());

  return (
    <>
      {notice && <Banner tone={notice.tone} message={notice.text} />}
      <DeferredSections>
        {tables.map((model, index) => (
          <TableCard key={index} {...model} />
        ))}
      </DeferredSections>
    </>
  );
}
