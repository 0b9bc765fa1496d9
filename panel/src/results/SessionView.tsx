import type { ReactElement } from 'react';

import { OximetryView } from '@/panel/src/results/OximetryView';
import { SpirometryView } from '@/panel/src/results/SpirometryView';
import { SessionDetailsLoader } from '@/panel/src/sessions/SessionDetailsLoader';

export function SessionView({ sessionId }: { sessionId: string }): ReactElement {
  return (
    <SessionDetailsLoader sessionId={sessionId}>
      {(details) =>
        details.session.type === 'oximetry' ? (
          <OximetryView details={details} />
        ) : (
          <SpirometryView details={details} />
        )
      }
    </SessionDetailsLoader>
  );
}
