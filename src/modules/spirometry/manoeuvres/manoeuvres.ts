import { FORCED_MANOEUVRE } from '@/src/modules/spirometry/manoeuvres/forced-manoeuvre';
import type { ManoeuvreDefinition } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { PEAK_FLOW_MANOEUVRE } from '@/src/modules/spirometry/manoeuvres/peak-flow-manoeuvre';
import { SLOW_MANOEUVRE } from '@/src/modules/spirometry/manoeuvres/slow-manoeuvre';
import type { SessionType } from '@/src/records/session';

/** Null for a test that does not use the spirometer. */
export const MANOEUVRES: Record<SessionType, ManoeuvreDefinition | null> = {
  forced: FORCED_MANOEUVRE,
  bd_pre: FORCED_MANOEUVRE,
  bd_post: FORCED_MANOEUVRE,
  slow: SLOW_MANOEUVRE,
  peak: PEAK_FLOW_MANOEUVRE,
  oximetry: null,
};
