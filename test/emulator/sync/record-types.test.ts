import { startMailCatcher } from '@/dev/mail/mail-catcher';
import { SYNCED_RECORD_TYPES, type StoredRecords } from '@/src/lib/database/record-types';
import { buildAccountRecords, storeAccountRecords } from '@/test/builders/account-records';
import { buildAccountDocuments } from '@/test/emulator/support/account-documents';
import {
  closeConnections,
  createTestAccount,
  type TestAccount,
} from '@/test/emulator/support/accounts';
import { setUpCompanionService } from '@/test/emulator/support/companion-lifecycle';
import { createPhone } from '@/test/emulator/support/phone';
import { readServerDocument } from '@/test/emulator/support/server-data';
import { waitUntil } from '@/test/emulator/support/wait-until';

const companion = setUpCompanionService();
let account: TestAccount;
let records: StoredRecords;

beforeAll(async () => {
  const mailCatcher = await startMailCatcher();
  account = await createTestAccount({ clinician: null });
  records = buildAccountRecords(account.uid);
  const { store, upload } = await createPhone(account);
  store.runTransaction((writer) => storeAccountRecords(writer, records));
  await upload();
  await companion.waitForDelivery(records);
  await waitUntil(() => mailCatcher.messages.length);
  await mailCatcher.close();
});

afterAll(closeConnections);

it('uploads every record type to its collection', async () => {
  for (const { path } of Object.values(buildAccountDocuments(records))) {
    expect([path, await readServerDocument(path)]).toMatchObject([path, { ownerId: account.uid }]);
  }
});

it('restores every record type on a second phone', async () => {
  const { pull, findRecord } = await createPhone(account);

  await pull();

  expect(
    SYNCED_RECORD_TYPES.filter((recordType) => !findRecord(recordType, records[recordType].id)),
  ).toEqual([]);
});
