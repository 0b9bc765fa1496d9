import {
  MODERATE_LIMIT_Z,
  SEVERE_LIMIT_Z,
} from '@/src/clinical/interpretation/interpret-spirometry';
import { LLN_Z } from '@/src/clinical/reference/reference-types';
import { RESULT_UNITS, type ResultParam } from '@/src/records/result';
import type { SessionType } from '@/src/records/session';
import { formatDecimal } from '@/src/shared/format/numbers';
import {
  convertToUnit,
  getDecimalCount,
  type DisplayUnit,
  type Units,
} from '@/src/shared/format/units';
import { formatNearLimits } from '@/src/shared/presentation/format-near-limits';

const RATIO_DECIMAL_COUNT = 2;
const FEV1_Z_LIMITS = { lower: [LLN_Z, SEVERE_LIMIT_Z], upper: [MODERATE_LIMIT_Z] };

export function getFlowUnit(sessionType: SessionType, units: Units): DisplayUnit {
  return sessionType === 'peak' ? units.peakFlow : units.flow;
}

/** Returns null for a ratio. */
export function getDisplayUnit(
  param: ResultParam,
  sessionType: SessionType,
  units: Units,
): DisplayUnit | null {
  if (RESULT_UNITS[param] === 'L') return units.volume;
  if (RESULT_UNITS[param] === 'L/s') return getFlowUnit(sessionType, units);
  return null;
}

export function formatParameterValue(
  value: number | null,
  unit: DisplayUnit | null,
  extraDecimalCount = 0,
): string {
  if (value === null || unit === null)
    return formatDecimal(value, RATIO_DECIMAL_COUNT + extraDecimalCount);
  return formatDecimal(convertToUnit(value, unit), getDecimalCount(unit) + extraDecimalCount);
}

export function formatZScore(z: number | null, param: ResultParam): string {
  return formatNearLimits(z, 2, param === 'FEV1' ? FEV1_Z_LIMITS : { lower: [LLN_Z] });
}
