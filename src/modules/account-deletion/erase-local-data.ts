import { deleteAccountDatabase } from '@/src/modules/auth/account-database';
import { removeStoredAccount } from '@/src/modules/auth/stored-account';
import type { Services } from '@/src/shared/services/services';

/** Idempotent. It keeps the Firebase sign-in, which sending the request needs. */
export async function eraseLocalData(services: Services, uid: string): Promise<void> {
  await removeStoredAccount(services.secureStorage);
  await deleteAccountDatabase(services, uid);
  services.reportFiles.deleteStoredPdfs();
  await services.notifications.cancelAll();
}
