import type { Units } from '@/src/shared/format/units';
import { unitsPreference } from '@/src/shared/store/clinic-preferences';
import { usePreference } from '@/src/shared/store/use-preference';

export function useUnits(): Units {
  return usePreference(unitsPreference);
}
