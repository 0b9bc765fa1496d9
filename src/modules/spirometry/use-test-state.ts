import { useMemo } from 'react';

import { selectSessionValues } from '@/src/clinical/forced/select-reported-values';
import type { Database } from '@/src/lib/database/database-driver';
import { findSessionBdTest } from '@/src/modules/sessions/session-pairs';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import type { FlowTrial } from '@/src/modules/spirometry/flow-trial';
import type { TestState } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { findLastFvcL } from '@/src/modules/spirometry/trials-repository';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Session } from '@/src/records/session';
import { filterTrialsByKind, type Trial } from '@/src/records/trial';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useUnits } from '@/src/shared/store/use-units';

function findBaselineTrial(database: Database, session: Session): ForcedTrial | null {
  if (session.type !== 'bd_post') return null;
  const bdTest = findSessionBdTest(database, session);
  const pre = bdTest && findSessionDetails(database, bdTest.preId);
  return pre && selectSessionValues(pre).bestTrial;
}

export function useTestState(
  session: Session,
  trials: Trial[],
  trialKind: FlowTrial['kind'],
): TestState {
  const units = useUnits();
  const baselineTrial = useLocalQuery(findBaselineTrial, session);
  const lastFvcL = useLocalQuery(findLastFvcL, session.patientId);
  return useMemo(
    () => ({
      session,
      trials: filterTrialsByKind(trials, trialKind),
      baselineTrial,
      lastFvcL,
      units,
    }),
    [session, trials, trialKind, baselineTrial, lastFvcL, units],
  );
}
