import { type Coach, createCoach } from '@/src/clinical/signal/coach';
import { type BlowCoachOptions, coachUntilBlow } from '@/src/clinical/signal/coach-until-blow';

/** Ends when the blow stops: peak flow needs neither a full expiration nor a last inspiration. */
export function createPeakFlowCoach(options: BlowCoachOptions): Coach {
  return createCoach('inhaleFully', (recording, state) => {
    if (!state.expiration) return coachUntilBlow(recording, state, options);
    const { phaseIndex, plateauProgress } = state.expiration;
    const isBlowing = phaseIndex === recording.phases.length - 1 && plateauProgress < 1;
    return { prompt: isBlowing ? 'blastOut' : 'done' };
  });
}
