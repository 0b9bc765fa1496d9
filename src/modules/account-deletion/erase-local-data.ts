import { deleteAccountDatabase } from '@/src/modules/auth/account-database';
import { removeSignedOutAccount } from '@/src/modules/auth/signed-out-accounts';
import { removeStoredAccount } from '@/src/modules/auth/stored-account';
import type { Services } from '@/src/shared/services/services';

/** Idempotent. It keeps the Firebase sign-in, which sending the request needs. */
export async function eraseLocalData(services: Services, uid: string): Promise<void> {
  await removeStoredAccount(services.secureStorage);
  await deleteAccountDatabase(services, uid);
  await removeSignedOutAccount(services.secureStorage, uid);
  services.reportFiles.deleteStoredPdfs();
  await services.notifications.cancelAll();
}
