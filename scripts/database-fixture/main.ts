// Writes test/fixtures/database-<version>.sqlite. Run it once for each release:
// npx tsx scripts/database-fixture/main.ts
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';

import { version } from '@/package.json';
import { createLocalStore } from '@/src/lib/database/local-store';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { refSetPreference } from '@/src/shared/store/clinic-preferences';
import { buildAccountRecords, storeAccountRecords } from '@/test/builders/account-records';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import {
  buildEqualTrials,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import { storeBdTest } from '@/test/builders/stored-bd-test';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildMeasuredTrial, buildSlowTrial } from '@/test/builders/trial-builder';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

function storeInProgressSession(writer: RecordWriter): void {
  const session = buildSession({ id: 'in-progress', status: 'in_progress' });
  const trial = buildMeasuredTrial({ fev1L: 2.8, fvcL: 3.5 });
  writer.saveRecord('session', session);
  writer.saveRecord('trial', { ...trial, sessionId: session.id, index: 1, accepted: null });
}

/** Stores every record type, every session type, a tombstone and a preference. Nothing is synced. */
function storeFixtureRecords(writer: RecordWriter): void {
  const { bdTest, ...accountRecords } = buildAccountRecords();
  const slowTrials = [buildSlowTrial()];
  storeAccountRecords(writer, accountRecords);
  storeBdTest(writer, { preTrials: buildEqualTrials(), postTrials: buildEqualTrials() });
  storeSessionDetails(writer, buildSlowDetails({ session: { id: 'slow' }, trials: slowTrials }));
  storeSessionDetails(writer, buildPeakFlowDetails({ session: { id: 'peak' } }));
  storeSessionDetails(writer, buildOximetryDetails({ session: { id: 'oximetry' } }));
  storeInProgressSession(writer);
  writer.saveRecord('patient', buildPatient({ id: 'deleted-patient' }));
  writer.deleteRecord('patient', 'deleted-patient');
  writer.savePreference(refSetPreference, 'ERS');
}

async function createFixture(): Promise<void> {
  const sqlJsDatabase = await openSqlJsDatabase();
  const database = drizzle(sqlJsDatabase);
  migrate(database, { migrationsFolder: 'src/lib/database/migrations' });
  const { ownerId } = buildPatient();
  createLocalStore({ database, ownerId, createId: randomUUID }).runTransaction(storeFixtureRecords);
  // The flag refuses to overwrite: the fixture of a released version must never change.
  writeFileSync(`test/fixtures/database-${version}.sqlite`, sqlJsDatabase.export(), { flag: 'wx' });
}

void createFixture();
