import { and, desc, eq, isNotNull, ne, notExists, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import { bdTests, sessions } from '@/src/lib/database/tables';
import { hasDuplicateIdNo } from '@/src/modules/patients/patients-repository';
import type { BdTest } from '@/src/records/bd-test';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';

type SessionColumns = { startedAt: string; fev1PctPred: number | null; fev1Z: number | null };

export type PatientOverview = {
  patient: Patient;
  hasDuplicateId: boolean;
  /** The start of the latest completed session of any type. */
  lastTestAt: string | null;
  /** fev1PctPred and fev1Z come from the latest completed session that has them. */
  fev1PctPred: number | null;
  fev1Z: number | null;
};

/** With a bdTest, session is its pre session. */
export type HistoryEntry = { session: Session; bdTest: BdTest | null; post: Session | null };

function findLastCompletedSession(
  database: Database,
  patientId: string,
  condition?: SQL,
): SessionColumns | undefined {
  const { startedAt, fev1PctPred, fev1Z } = sessions;
  return database
    .select({ startedAt, fev1PctPred, fev1Z })
    .from(sessions)
    .where(and(eq(sessions.status, 'completed'), eq(sessions.patientId, patientId), condition))
    .orderBy(desc(startedAt))
    .limit(1)
    .get();
}

export function findPatientOverview(database: Database, patientId: string): PatientOverview | null {
  const patient = findRecord(database, 'patient', patientId);
  if (patient === null) return null;
  const lastSession = findLastCompletedSession(database, patientId);
  const fev1Session =
    lastSession?.fev1PctPred === null
      ? findLastCompletedSession(database, patientId, isNotNull(sessions.fev1PctPred))
      : lastSession;
  return {
    patient,
    hasDuplicateId: hasDuplicateIdNo(database, patient.patientIdNo, patientId),
    lastTestAt: lastSession?.startedAt ?? null,
    fev1PctPred: fev1Session?.fev1PctPred ?? null,
    fev1Z: fev1Session?.fev1Z ?? null,
  };
}

function readHistoryEntry(database: Database, session: Session): HistoryEntry {
  const { type, bdPairId } = session;
  const bdTest = type === 'bd_pre' && bdPairId ? findRecord(database, 'bdTest', bdPairId) : null;
  const post = bdTest?.postId ? findRecord(database, 'session', bdTest.postId) : null;
  return { session, bdTest, post };
}

/** Newest first. A post session has an entry of its own only if no bronchodilator test refers to it. */
export function listHistoryEntries(
  database: Database,
  patientId: string,
  limit: number,
): HistoryEntry[] {
  const referringBdTest = database
    .select({ id: bdTests.id })
    .from(bdTests)
    .where(
      and(
        eq(bdTests.id, sql`json_extract(${sessions.record}, '$.bdPairId')`),
        eq(sessions.id, sql`json_extract(${bdTests.record}, '$.postId')`),
      ),
    );
  return database
    .select({ record: sessions.record })
    .from(sessions)
    .where(
      and(
        eq(sessions.patientId, patientId),
        or(ne(sessions.type, 'bd_post'), notExists(referringBdTest)),
      ),
    )
    .orderBy(desc(sessions.startedAt))
    .limit(limit)
    .all()
    .map((row) => readHistoryEntry(database, row.record));
}
