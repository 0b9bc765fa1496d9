import { statSync } from 'node:fs';

import { validateCoaching } from '@/scripts/validate/validate-coaching';
import { validateForced } from '@/scripts/validate/validate-forced';
import { validateOximeterPackets } from '@/scripts/validate/validate-oximeter-packets';
import { validateOximetry } from '@/scripts/validate/validate-oximetry';
import { validateReference } from '@/scripts/validate/validate-reference';
import { validateSlow } from '@/scripts/validate/validate-slow';
import { validateSyringe } from '@/scripts/validate/validate-syringe';
import type { ValidationCheck } from '@/scripts/validate/validation-check';

type Validator = (directory: string) => ValidationCheck[];

const VALIDATORS: Record<string, Validator> = {
  'Forced spirometry': validateForced,
  'Live coaching': validateCoaching,
  'Slow spirometry': validateSlow,
  'Syringe strokes': validateSyringe,
  'Reference values': validateReference,
  Oximetry: validateOximetry,
  'Oximeter packets': validateOximeterPackets,
};

/** A missing or malformed file fails its own section, and the other sections still run. */
function runValidator(validate: Validator, directory: string): ValidationCheck[] {
  try {
    return validate(directory);
  } catch (error) {
    return [{ label: 'Input', summary: 'the section did not run', failures: [String(error)] }];
  }
}

function printCheck({ label, summary, failures }: ValidationCheck): void {
  console.log(`  ${failures.length === 0 ? 'pass' : 'FAIL'}  ${label.padEnd(36)} ${summary}`);
  failures.forEach((failure) => console.log(`          ${failure}`));
}

const directory = process.argv.at(2);
if (!directory || !statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
  console.error('Usage: npm run validate -- <directory>');
  console.error(`<directory> must be an existing directory, received ${directory ?? 'nothing'}`);
  process.exit(1);
}

const checks = Object.entries(VALIDATORS).flatMap(([title, validate]) => {
  console.log(`\n${title}`);
  const sectionChecks = runValidator(validate, directory);
  sectionChecks.forEach(printCheck);
  return sectionChecks;
});
const passedCount = checks.filter(({ failures }) => failures.length === 0).length;
console.log(`\n${passedCount} of ${checks.length} checks passed`);
process.exitCode = passedCount === checks.length ? 0 : 1;
