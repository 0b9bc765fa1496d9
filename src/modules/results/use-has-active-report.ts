import { useState } from 'react';

import { listReports } from '@/src/modules/reports/reports-repository';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

/** Whether an email of the session's report is unsent, or was requested since the screen mounted. */
export function useHasActiveReport(sessionId: string): boolean {
  const [mountedAt] = useState(() => new Date().toISOString());
  return useLocalQuery(listReports, sessionId).some(
    ({ sendState, requestedAt }) => sendState !== 'sent' || requestedAt >= mountedAt,
  );
}
