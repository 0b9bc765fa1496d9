import { z } from 'zod';

import { SIT_TO_STAND_DURATION_S } from '@/src/clinical/oximetry/sit-to-stand';
import {
  MAX_OXYGEN_FLOW_LPM,
  OXIMETRY_MAX_DURATION_S,
  OXIMETRY_MIN_DURATION_S,
  type OximetryContext,
  OXIMETRY_PROTOCOLS,
} from '@/src/records/oximetry';
import { SPO2_TARGETS, type Spo2Target } from '@/src/records/patient';
import { buildDecimalSchema, buildIntegerSchema } from '@/src/shared/format/field-schemas';

const DEFAULT_DURATION_S = 60;
const MIN_OXYGEN_FLOW_LPM = 0.1;

export const DURATION_RANGE_S = { min: OXIMETRY_MIN_DURATION_S, max: OXIMETRY_MAX_DURATION_S };

const choicesSchema = z.object({
  protocol: z.enum(OXIMETRY_PROTOCOLS),
  spo2Target: z.enum(SPO2_TARGETS),
});

/** The text of a hidden field is replaced before validation, so it never blocks the form. */
export const setupFormSchema = choicesSchema
  .extend({ plannedDurationS: z.string(), isOnOxygen: z.boolean(), oxygenFlowLpm: z.string() })
  .transform(({ protocol, spo2Target, plannedDurationS, isOnOxygen, oxygenFlowLpm }) => ({
    protocol,
    spo2Target,
    plannedDurationS:
      protocol === 'sit_to_stand' ? String(SIT_TO_STAND_DURATION_S) : plannedDurationS,
    oxygenFlowLpm: isOnOxygen ? oxygenFlowLpm : null,
  }))
  .pipe(
    choicesSchema.extend({
      plannedDurationS: buildIntegerSchema({
        ...DURATION_RANGE_S,
        unit: 'seconds',
        unitAliases: ['secs', 'sec', 's'],
      }),
      oxygenFlowLpm: buildDecimalSchema({
        min: MIN_OXYGEN_FLOW_LPM,
        max: MAX_OXYGEN_FLOW_LPM,
        unit: 'L/min',
        unitAliases: ['lpm', 'L'],
      }).nullable(),
    }),
  )
  .transform((fields): OximetryContext => ({
    ...fields,
    exercise: null,
    repetitionCount: null,
    partialReason: null,
  }));

export type SetupFormValues = z.input<typeof setupFormSchema>;

export function getDefaultSetupValues(
  spo2Target: Spo2Target,
  oxygenFlowLpm: number | null,
): SetupFormValues {
  return {
    protocol: 'spot_check',
    plannedDurationS: String(DEFAULT_DURATION_S),
    isOnOxygen: oxygenFlowLpm !== null,
    oxygenFlowLpm: String(oxygenFlowLpm ?? ''),
    spo2Target,
  };
}
