import { z } from 'zod';

import { formatDecimal } from '@/src/shared/format/numbers';

export const FLOW_UNITS = ['L/s', 'L/min'] as const;
export const VOLUME_UNITS = ['L', 'mL'] as const;

export const unitsSchema = z.object({
  flow: z.enum(FLOW_UNITS),
  /** The peak flow test has its own unit, because peak flow meters read in L/min. */
  peakFlow: z.enum(FLOW_UNITS),
  volume: z.enum(VOLUME_UNITS),
});

export type Units = z.infer<typeof unitsSchema>;
export type DisplayUnit = Units[keyof Units];

export const DEFAULT_UNITS: Units = { flow: 'L/s', peakFlow: 'L/min', volume: 'L' };

const UNIT_FORMATS: Record<DisplayUnit, { factor: number; decimalCount: number }> = {
  L: { factor: 1, decimalCount: 2 },
  mL: { factor: 1000, decimalCount: 0 },
  'L/s': { factor: 1, decimalCount: 2 },
  'L/min': { factor: 60, decimalCount: 0 },
};

export function getDecimalCount(unit: DisplayUnit): number {
  return UNIT_FORMATS[unit].decimalCount;
}

/** Converts storedValue, which is in L or L/s, to unit. */
export function convertToUnit(storedValue: number, unit: DisplayUnit): number {
  return storedValue * UNIT_FORMATS[unit].factor;
}

/** Formats storedValue, which is in L or L/s, without the unit symbol: "3.50". */
export function formatInUnit(storedValue: number | null, unit: DisplayUnit): string {
  const value = storedValue === null ? null : convertToUnit(storedValue, unit);
  return formatDecimal(value, getDecimalCount(unit));
}

/** Formats storedValue, which is in L or L/s, with the unit symbol: "3.50 L". */
export function formatQuantity(storedValue: number | null, unit: DisplayUnit): string {
  const text = formatInUnit(storedValue, unit);
  return storedValue === null ? text : `${text} ${unit}`;
}
