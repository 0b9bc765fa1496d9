import type { ReactElement } from 'react';

import { useTestHistory } from '@/panel/src/patients/use-test-history';
import { ResultTable } from '@/panel/src/results/ResultTable';
import { Banner } from '@/panel/src/ui/Banner';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import type { Session } from '@/src/records/session';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { presentChanges } from '@/src/shared/presentation/trend/present-change';

/** sessions are those of one test: a single session, or a pre and a post session. */
export function ChangeCard({ sessions }: { sessions: readonly Session[] }): ReactElement {
  return (
    <LiveContent state={useTestHistory(sessions[0].patientId)}>
      {(history) => {
        const { notice, tables } = presentChanges(sessions, history, DEFAULT_UNITS);
        return (
          <>
            {notice && <Banner {...notice} />}
            {tables.map((model, index) => (
              <ResultTable key={index} {...model} />
            ))}
          </>
        );
      }}
    </LiveContent>
  );
}
