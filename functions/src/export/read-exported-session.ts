import type { DocumentData, Query } from 'firebase-admin/firestore';
import { z, type ZodType } from 'zod';

import { firestore } from '@/functions/src/firebase-admin';
import { applyExpiry } from '@/src/clinical/bronchodilator/wait';
import { bdTestSchema, type BdTest } from '@/src/records/bd-test';
import { forcedTrialSchema } from '@/src/records/forced-trial';
import { patientSchema } from '@/src/records/patient';
import { resultSchema, type Result } from '@/src/records/result';
import {
  getDocumentPath,
  getResultsPath,
  getTrialsPath,
  isTombstone,
} from '@/src/records/server-documents';
import { sessionSchema, type Session } from '@/src/records/session';
import { slowTrialSchema } from '@/src/records/slow-trial';

/** The only fields of a patient that the export reads. */
export const exportedPatientSchema = patientSchema.pick({
  patientIdNo: true,
  studyCode: true,
});

/** The fields of a forced, slow or peak flow trial, without the samples. */
const exportedTrialSchema = z
  .object({ ...forcedTrialSchema.shape, ...slowTrialSchema.shape })
  .omit({ kind: true, flowSamples: true, volumeSamples: true })
  .partial();

export type ExportedTrial = z.infer<typeof exportedTrialSchema>;

export type ExportedSession = {
  session: Session;
  patient: z.infer<typeof exportedPatientSchema>;
  results: Result[];
  trials: ExportedTrial[];
  bdTest: BdTest | null;
  /** The results of the pre session. Empty unless session is a post session. */
  preResults: Result[];
};

async function readRecords<Value>(query: Query, schema: ZodType<Value>): Promise<Value[]> {
  return (await query.get()).docs.map((snapshot) => schema.parse(snapshot.data()));
}

function readResults(sessionId: string, ownerId: string): Promise<Result[]> {
  const query = firestore.collection(getResultsPath(sessionId)).where('ownerId', '==', ownerId);
  return readRecords(query, resultSchema);
}

/** The one trial of an oximetry session holds only samples. */
async function readTrials({ id, oximetryContext }: Session): Promise<ExportedTrial[]> {
  if (oximetryContext !== null) return [];
  const fields = Object.keys(exportedTrialSchema.shape);
  const query = firestore.collection(getTrialsPath(id)).orderBy('index');
  return readRecords(query.select(...fields), exportedTrialSchema);
}

/** The rules do not check that bdPairId, or the test's preId, belongs to the session's owner. */
async function readBdTest({ bdPairId, ownerId }: Session): Promise<BdTest | null> {
  if (bdPairId === null) return null;
  const snapshot = await firestore.doc(getDocumentPath('bdTest', bdPairId)).get();
  if (snapshot.get('ownerId') !== ownerId || isTombstone(snapshot.data())) return null;
  return applyExpiry(bdTestSchema.parse(snapshot.data()), new Date());
}

/** Rejects with a ZodError if one of the session's documents is malformed. */
export async function readExportedSession(
  sessionData: DocumentData,
  patientData: DocumentData,
): Promise<ExportedSession> {
  const session = sessionSchema.parse(sessionData);
  const patient = exportedPatientSchema.parse(patientData);
  const [results, trials, bdTest] = await Promise.all([
    readResults(session.id, session.ownerId),
    readTrials(session),
    readBdTest(session),
  ]);
  const preResults =
    bdTest?.postId === session.id ? await readResults(bdTest.preId, session.ownerId) : [];
  return { session, patient, results, trials, bdTest, preResults };
}
