import { FORCED_MANOEUVRE } from '@/src/modules/spirometry/manoeuvres/forced-manoeuvre';
import type { ManoeuvreDefinition } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { PEAK_FLOW_MANOEUVRE } from '@/src/modules/spirometry/manoeuvres/peak-flow-manoeuvre';
import { SLOW_MANOEUVRE } from '@/src/modules/spirometry/manoeuvres/slow-manoeuvre';
import type { SessionType } from '@/src/records/session';

export function selectManoeuvre(sessionType: SessionType): ManoeuvreDefinition {
  if (sessionType === 'slow') return SLOW_MANOEUVRE;
  if (sessionType === 'peak') return PEAK_FLOW_MANOEUVRE;
  return FORCED_MANOEUVRE;
}
