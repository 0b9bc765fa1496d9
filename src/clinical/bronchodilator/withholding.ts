import { addHours } from 'date-fns/addHours';

import type { BdTest, PriorDose } from '@/src/records/bd-test';
import {
  BRONCHODILATOR_CLASSES,
  type BronchodilatorClass,
  type Medication,
  type PreTestCheck,
} from '@/src/records/pre-test-check';
import type { Session } from '@/src/records/session';

/** ATS/ERS 2019. Where it gives a range (SABA 4-6 h, LAMA 36-48 h), this is the lower end. */
export const WITHHOLDING_HOURS: Record<BronchodilatorClass, number> = {
  saba: 4,
  sama: 12,
  laba: 24,
  ultra_laba: 36,
  lama: 36,
};

/** International non-proprietary names, which are not translated. */
export const CLASS_DRUGS: Record<BronchodilatorClass, readonly string[]> = {
  saba: ['salbutamol', 'terbutaline', 'fenoterol'],
  sama: ['ipratropium'],
  laba: ['formoterol', 'salmeterol'],
  ultra_laba: ['indacaterol', 'vilanterol', 'olodaterol'],
  lama: ['tiotropium', 'umeclidinium', 'glycopyrronium', 'aclidinium'],
};

/** The medications that may still act in a test that is not on usual treatment. */
export function listUnwithheldMedications({
  purpose,
  medications,
}: Pick<PreTestCheck, 'purpose' | 'medications'>): Medication[] {
  if (purpose === 'usual_treatment' || medications === null) return [];
  return medications.filter(
    ({ drugClass, hoursSinceDose }) =>
      hoursSinceDose !== null && hoursSinceDose < WITHHOLDING_HOURS[drugClass],
  );
}

/** A combination takes its longest time, and an unknown drug that of the longer short-acting class. */
function getWithholdingHours(drug: string): number {
  const hours = BRONCHODILATOR_CLASSES.filter((drugClass) =>
    CLASS_DRUGS[drugClass].some((name) => drug.toLowerCase().includes(name)),
  ).map((drugClass) => WITHHOLDING_HOURS[drugClass]);
  return hours.length > 0 ? Math.max(...hours) : WITHHOLDING_HOURS.sama;
}

/**
 * Returns the latest dose of bdTests whose withholding time includes startedAt. The test that
 * bdPairId names is excluded.
 */
export function findPriorDose(
  bdTests: readonly BdTest[],
  { startedAt, bdPairId }: Pick<Session, 'startedAt' | 'bdPairId'>,
): PriorDose | null {
  const doses = bdTests
    .flatMap(({ id, drug, doseMcg, dosedAt }) =>
      dosedAt === null || id === bdPairId ? [] : { drug, doseMcg, dosedAt },
    )
    .filter(
      ({ drug, dosedAt }) =>
        dosedAt <= startedAt && new Date(startedAt) < addHours(dosedAt, getWithholdingHours(drug)),
    )
    .sort((left, right) => Date.parse(right.dosedAt) - Date.parse(left.dosedAt));
  return doses.at(0) ?? null;
}

export function isAfterBronchodilator({
  type,
  priorDose,
}: Pick<Session, 'type' | 'priorDose'>): boolean {
  return type === 'bd_post' || priorDose !== null;
}
