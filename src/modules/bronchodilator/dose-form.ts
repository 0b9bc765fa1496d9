import { z } from 'zod';

import { DOSE_PRESETS } from '@/src/clinical/bronchodilator/presets';
import { resolveDoseTime } from '@/src/modules/bronchodilator/dose-time';
import {
  DRUG_MAX_LENGTH,
  LONGEST_WAIT_MIN,
  MAX_DOSE_MCG,
  SHORTEST_WAIT_MIN,
  type BdTest,
} from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import { formatTime } from '@/src/shared/format/dates';
import {
  buildDecimalSchema,
  buildIntegerSchema,
  buildTextSchema,
  buildTimeSchema,
  makeOptional,
} from '@/src/shared/format/field-schemas';
import { getTranslator } from '@/src/shared/i18n/i18n';

export const DOSE_UNIT = 'µg';
export const WAIT_UNIT = 'min';

export type Dose = Pick<BdTest, 'drug' | 'doseMcg' | 'waitMin'> & { dosedAt: string };
export type DoseFormValues = Record<keyof Dose, string>;

const translate = getTranslator('bronchodilator');

/** Blank text is the moment of submission. An unchanged time keeps the stored seconds. */
function buildDosedAtSchema({ dosedAt }: BdTest, preEndedAt: Date): z.ZodType<string, string> {
  return makeOptional(buildTimeSchema()).transform((timeLocal, context) => {
    if (timeLocal === null) return new Date().toISOString();
    if (dosedAt !== null && timeLocal === formatTime(dosedAt)) return dosedAt;
    const instant = resolveDoseTime(timeLocal, preEndedAt, new Date());
    if (instant !== null) return instant.toISOString();
    const message = translate('dose.timeOutOfRange', { earliest: formatTime(preEndedAt) });
    context.issues.push({ code: 'custom', input: timeLocal, message });
    return z.NEVER;
  });
}

function normalizeDrugName(name: string): string {
  return DOSE_PRESETS.find(({ drug }) => drug === name.toLowerCase())?.drug ?? name;
}

export function buildDoseSchema(
  bdTest: BdTest,
  pre: SessionDetails,
): z.ZodType<Dose, DoseFormValues> {
  const preEndedAt = new Date(pre.trials.at(-1)?.recordedAt ?? pre.session.startedAt);
  return z.object({
    drug: buildTextSchema({
      maxLength: DRUG_MAX_LENGTH,
      requiredMessage: translate('dose.drugRequired'),
    }).transform(normalizeDrugName),
    doseMcg: buildDecimalSchema({
      min: 1,
      max: MAX_DOSE_MCG,
      unit: DOSE_UNIT,
      unitAliases: ['mcg', 'ug', 'micrograms'],
    }),
    waitMin: buildIntegerSchema({
      min: SHORTEST_WAIT_MIN,
      max: LONGEST_WAIT_MIN,
      unit: WAIT_UNIT,
      unitAliases: ['mins', 'minutes'],
    }),
    dosedAt: buildDosedAtSchema(bdTest, preEndedAt),
  });
}

export function getDoseFormValues({ drug, doseMcg, waitMin, dosedAt }: BdTest): DoseFormValues {
  return {
    drug,
    doseMcg: String(doseMcg),
    waitMin: String(waitMin),
    dosedAt: dosedAt === null ? '' : formatTime(dosedAt),
  };
}
