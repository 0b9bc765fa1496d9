import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getLastTrialTime } from '@/src/clinical/bronchodilator/create-bd-test';
import { DOSE_PRESETS } from '@/src/clinical/bronchodilator/presets';
import {
  DRUG_MAX_LENGTH,
  LONGEST_WAIT_MIN,
  MAX_DOSE_MCG,
  SHORTEST_WAIT_MIN,
  type BdTest,
  type Dose,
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
import { resolveDoseTime } from '@/src/shared/forms/dose-time';
import { getTranslator } from '@/src/shared/i18n/i18n';

export const DOSE_UNIT = 'µg';
export const WAIT_UNIT = 'min';

type DoseFormValues = Record<keyof Dose, string>;
export type DoseForm = UseFormReturn<DoseFormValues, unknown, Dose>;

const translate = getTranslator('bronchodilator');

/**
 * The dose lies between the last pre trial and the first post trial. Until the post test, blank text
 * is the moment of submission. An unchanged time keeps the stored seconds.
 */
function buildDosedAtSchema(
  { dosedAt, closedAt }: BdTest,
  sessions: SessionDetails[],
): z.ZodType<string, string> {
  const earliest = getLastTrialTime(sessions[0]);
  const waitEndedAt = sessions.at(1)?.trials.at(0)?.recordedAt ?? closedAt;
  return makeOptional(buildTimeSchema()).transform((timeLocal, context) => {
    if (timeLocal === null && waitEndedAt === null) return new Date().toISOString();
    if (dosedAt !== null && timeLocal === formatTime(dosedAt)) return dosedAt;
    const latest = new Date(waitEndedAt ?? Date.now());
    const instant = timeLocal === null ? null : resolveDoseTime(timeLocal, earliest, latest);
    if (instant !== null) return instant.toISOString();
    const message = translate('dose.timeOutOfRange', {
      earliest: formatTime(earliest),
      latest: formatTime(latest),
    });
    context.issues.push({ code: 'custom', input: timeLocal, message });
    return z.NEVER;
  });
}

function normalizeDrugName(name: string): string {
  return DOSE_PRESETS.find(({ drug }) => drug === name.toLowerCase())?.drug ?? name;
}

/** sessions is the pre session, followed by any post session. */
export function buildDoseSchema(
  bdTest: BdTest,
  sessions: SessionDetails[],
): z.ZodType<Dose, DoseFormValues> {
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
    dosedAt: buildDosedAtSchema(bdTest, sessions),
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
