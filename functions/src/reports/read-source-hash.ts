import type { ZodType } from 'zod';

import { firestore } from '@/functions/src/firebase-admin';
import { bdTestSchema } from '@/src/records/bd-test';
import { patientSchema } from '@/src/records/patient';
import { hashReportSource, listReportedSessionIds } from '@/src/records/report-source';
import { getDocumentPath } from '@/src/records/server-documents';
import { sessionSchema, type Session } from '@/src/records/session';

async function readRecord<Value>(path: string, schema: ZodType<Value>): Promise<Value | null> {
  return schema.safeParse((await firestore.doc(path).get()).data()).data ?? null;
}

function readSession(sessionId: string): Promise<Session | null> {
  return readRecord(getDocumentPath('session', sessionId), sessionSchema);
}

/** Returns null if the session or its patient is deleted or malformed. */
export async function readSourceHash(sessionId: string): Promise<string | null> {
  const session = await readSession(sessionId);
  if (session === null) return null;
  const { patientId, bdPairId } = session;
  const [patient, bdTest] = await Promise.all([
    readRecord(getDocumentPath('patient', patientId), patientSchema),
    bdPairId === null ? null : readRecord(getDocumentPath('bdTest', bdPairId), bdTestSchema),
  ]);
  if (patient === null) return null;
  const sessions = await Promise.all(listReportedSessionIds(session, bdTest).map(readSession));
  return hashReportSource({ patient, bdTest, sessions: sessions.filter((item) => item !== null) });
}
