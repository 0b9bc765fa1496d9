import type { ComponentType, ReactElement } from 'react';

import { OximetryView } from '@/panel/src/results/OximetryView';
import { SpirometryView } from '@/panel/src/results/SpirometryView';
import { TestFrame } from '@/panel/src/results/TestFrame';
import { SessionDetailsLoader } from '@/panel/src/sessions/SessionDetailsLoader';
import type { Patient } from '@/src/records/patient';
import type { Session, SessionType } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

const VIEWS: Record<SessionType, ComponentType<{ details: SessionDetails }>> = {
  forced: SpirometryView,
  bd_pre: SpirometryView,
  bd_post: SpirometryView,
  slow: SpirometryView,
  peak: SpirometryView,
  oximetry: OximetryView,
};

export type SessionViewProps = { session: Session; patient: Patient };

export function SessionView({ session, patient }: SessionViewProps): ReactElement {
  const View = VIEWS[session.type];
  return (
    <SessionDetailsLoader sessionId={session.id}>
      {(details) => (
        <TestFrame test={{ bdTest: null, sessions: [details] }} patient={patient}>
          <View details={details} />
        </TestFrame>
      )}
    </SessionDetailsLoader>
  );
}
