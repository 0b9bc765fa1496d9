export { assignRole } from '@/functions/src/accounts/assign-role';
export {
  pushMessage,
  pushReminder,
  retryCompanionDeliveries,
} from '@/functions/src/companion/delivery-triggers';
export { receiveCompanionEvent } from '@/functions/src/companion/receive-companion-event';
