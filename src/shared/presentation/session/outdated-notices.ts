import { findDetailsMismatch } from '@/src/clinical/session/correction-offers';
import { ALGORITHM_VERSION } from '@/src/clinical/session/create-session';
import { diffTests } from '@/src/clinical/session/diff-tests';
import { reviseTest, type Revision } from '@/src/clinical/session/revise-test';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import type { TestDetails } from '@/src/records/test-details';
import { DEFAULT_UNITS, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { NoticeModel } from '@/src/shared/presentation/display-models';
import {
  describeOutcomeChanges,
  listValueChanges,
} from '@/src/shared/presentation/session/value-changes';

const translate = getTranslator('corrections');

/** One line for each reported value, grade, conclusion or verdict that revision would change. */
export function describeRevisionEffect(
  test: TestDetails,
  revision: Revision,
  units: Units,
): string[] {
  return describeOutcomeChanges(diffTests(test, reviseTest(test, revision)), units);
}

/** Null when the current rules give the stored result, or a later version of the app stored it. */
export function describeOutdatedResult(test: TestDetails, units: Units): string | null {
  const isComparable = test.sessions.every(
    ({ session }) =>
      session.status !== 'in_progress' && session.algorithmVersion <= ALGORITHM_VERSION,
  );
  const changes = isComparable ? describeRevisionEffect(test, {}, units) : [];
  return changes.length > 0 ? translate('outdated.message', { changes: changes.join('; ') }) : null;
}

export function describeDetailsMismatch(session: Session, patient: Patient): string | null {
  const differences = listValueChanges(
    { session, ...findDetailsMismatch(session, patient) },
    DEFAULT_UNITS,
  ).map(({ label, before, after }) =>
    translate('mismatch.difference', {
      label: label.toLowerCase(),
      testValue: before,
      patientValue: after,
    }),
  );
  if (differences.length === 0) return null;
  return translate('mismatch.message', { differences: differences.join('; ') });
}

/** For the report and the panel. The phone shows the same texts with an action each. */
export function buildOutdatedNotices(
  test: TestDetails,
  patient: Patient,
  units: Units,
): NoticeModel[] {
  return [
    describeOutdatedResult(test, units),
    describeDetailsMismatch(test.sessions[0].session, patient),
  ]
    .filter((text) => text !== null)
    .map((text) => ({ text, tone: 'warning' }));
}
