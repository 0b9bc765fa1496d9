export { assignRole } from '@/functions/src/accounts/assign-role';
export { getAccountStatus } from '@/functions/src/accounts/get-account-status';
export {
  pushMessage,
  pushReminder,
  retryCompanionDeliveries,
} from '@/functions/src/companion/delivery-triggers';
export { receiveCompanionEvent } from '@/functions/src/companion/receive-companion-event';
export { unlinkCompanion } from '@/functions/src/companion/unlink-companion';
export { exportSessions } from '@/functions/src/export/export-sessions';
export { sendQueuedMail } from '@/functions/src/mail/send-queued-mail';
export { updateSearchKeys } from '@/functions/src/patients/update-search-keys';
export { sendReport } from '@/functions/src/reports/send-report';
export { sendSupportRequest } from '@/functions/src/support/send-support-request';
export {
  deletePatientData,
  deleteReportData,
  deleteSessionData,
} from '@/functions/src/deletion/tombstone-triggers';
export { processDeletion } from '@/functions/src/deletion/process-deletion';
export { retryDeletions } from '@/functions/src/deletion/retry-deletions';
