import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createDeletionRequest } from '@/src/records/deletion-request';
import {
  getDocumentPath,
  SERVER_UPDATED_AT,
  type ServerDocument,
} from '@/src/records/server-documents';
import { buildAccountRecords } from '@/test/builders/account-records';
import { OWNER_ID } from '@/test/builders/patient-builder';
import { buildAccountDocuments } from '@/test/emulator/support/account-documents';

/** A project of its own, in which no function is triggered. */
const PROJECT_ID = 'demo-spirolume-rules';

export const OTHER_ID = 'clinician-2';
export const RECORDS = buildAccountRecords();
export const DOCUMENTS = {
  ...buildAccountDocuments(RECORDS),
  deletionRequest: {
    path: getDocumentPath('deletionRequest', OWNER_ID),
    data: createDeletionRequest(OWNER_ID, '2026-06-01T10:00:00.000Z'),
  },
};

export type Kind = keyof typeof DOCUMENTS;
export type Caller = 'owner' | 'other' | 'signedOut';

export const KINDS = Object.keys(DOCUMENTS) as Kind[];

/** These have no timestamp, and are written in one commit with their parent. */
const COMMIT_PARENTS: Partial<Record<Kind, Kind>> = {
  trial: 'session',
  result: 'session',
  chunk: 'report',
};

export const serverFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, PROJECT_ID));
export const clients = {} as Record<Caller, Firestore>;

/** Before each test, the server holds every document of DOCUMENTS but the deletion request. */
export function setUpRulesEnvironment(): void {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for each refused request.
    setLogLevel('error');
    const firestore = { rules: readFileSync('firestore.rules', 'utf8') };
    environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore });
    Object.assign(clients, {
      owner: environment.authenticatedContext(OWNER_ID).firestore(),
      other: environment.authenticatedContext(OTHER_ID).firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    });
  });

  beforeEach(async () => {
    const batch = serverFirestore.batch();
    Object.values(DOCUMENTS).forEach(({ path, data }) =>
      batch.set(serverFirestore.doc(path), data),
    );
    await batch.delete(serverFirestore.doc(DOCUMENTS.deletionRequest.path)).commit();
  });

  afterAll(() => environment.cleanup());
}

export function addTimestamp({ path, data }: ServerDocument): ServerDocument {
  return { path, data: { [SERVER_UPDATED_AT]: serverTimestamp(), ...data } };
}

export function commitDocuments(caller: Caller, documents: ServerDocument[]): Promise<void> {
  const batch = writeBatch(clients[caller]);
  documents.forEach(({ path, data }) => batch.set(doc(clients[caller], path), data));
  return batch.commit();
}

/** Writes the document of kind with changes, as a phone would. */
export function writeDocument(caller: Caller, kind: Kind, changes: object = {}): Promise<void> {
  const document = { path: DOCUMENTS[kind].path, data: { ...DOCUMENTS[kind].data, ...changes } };
  const parentKind = COMMIT_PARENTS[kind];
  if (!parentKind) return commitDocuments(caller, [addTimestamp(document)]);
  // Another caller writes the child alone, so that its own rule is the one that refuses.
  const parents = caller === 'owner' ? [addTimestamp(DOCUMENTS[parentKind])] : [];
  return commitDocuments(caller, [...parents, document]);
}

export async function createDocument(
  caller: Caller,
  kind: Kind,
  changes: object = {},
): Promise<void> {
  await serverFirestore.doc(DOCUMENTS[kind].path).delete();
  const parentKind = COMMIT_PARENTS[kind];
  if (parentKind && caller === 'owner')
    await serverFirestore.doc(DOCUMENTS[parentKind].path).delete();
  await writeDocument(caller, kind, changes);
}

export async function updateOnServer(
  kind: Kind,
  changes: Record<string, string | boolean>,
): Promise<void> {
  await serverFirestore.doc(DOCUMENTS[kind].path).update(changes);
}
