import { isBdTestInProgress } from '@/src/clinical/bronchodilator/wait';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import { isOwnOpenBdTest } from '@/src/modules/sessions/own-bd-tests';
import type { Session } from '@/src/records/session';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useNow } from '@/src/shared/ui/use-now';

function isOpenOnOtherDevice(database: Database, bdTestId: string | null, now: Date): boolean {
  const bdTest = bdTestId === null ? null : findRecord(database, 'bdTest', bdTestId);
  return (
    bdTest !== null && isBdTestInProgress(bdTest, now) && !isOwnOpenBdTest(database, bdTest.id)
  );
}

/**
 * Whether session belongs to a bronchodilator test in progress on another phone. Such a test is not
 * corrected here, because its post session may not have uploaded yet.
 */
export function useIsOpenOnOtherDevice({ bdPairId }: Session): boolean {
  return useLocalQuery(isOpenOnOtherDevice, bdPairId, useNow());
}
