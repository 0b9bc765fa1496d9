import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import type { BdTest } from '@/src/records/bd-test';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';

/** The records that one report describes. sessions follows listReportedSessionIds. */
type ReportSource = { patient: Patient; bdTest: BdTest | null; sessions: Session[] };

const PATIENT_FIELDS = ['id', 'firstName', 'lastName', 'patientIdNo', 'dob', 'studyCode'] as const;
const BD_TEST_FIELDS = [
  'drug',
  'doseMcg',
  'waitMin',
  'dosedAt',
  'verdict',
  'comment',
  'closedAt',
] as const;

/** The report of an open bronchodilator test omits its post session. */
export function listReportedSessionIds(session: Session, bdTest: BdTest | null): string[] {
  if (bdTest === null) return [session.id];
  const { preId, postId, closedAt } = bdTest;
  return postId !== null && closedAt !== null ? [preId, postId] : [preId];
}

/** Every change to the measurement of a finished session appends a correction. */
function listSessionValues({ id, patientId, type, comment, corrections }: Session): unknown[] {
  return [id, patientId, type, comment, corrections.map(({ correctedAt }) => correctedAt)];
}

/**
 * Differs whenever a PDF of source would be outdated. Reports store the result, so a change to the
 * hashed fields marks every earlier report as outdated.
 */
export function hashReportSource({ patient, bdTest, sessions }: ReportSource): string {
  const values = [
    PATIENT_FIELDS.map((field) => patient[field]),
    bdTest && BD_TEST_FIELDS.map((field) => bdTest[field]),
    sessions.map(listSessionValues),
  ];
  return bytesToHex(sha256(JSON.stringify(values)));
}
