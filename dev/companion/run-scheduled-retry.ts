import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '@/dev/emulators/function-settings';
import { retryCompanionDeliveries } from '@/functions/src/companion/delivery-triggers';

/** The emulators have no scheduler, so this runs the scheduled function in the calling process. */
export async function runScheduledRetry(): Promise<void> {
  Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS);
  await retryCompanionDeliveries.run({ scheduleTime: new Date().toISOString() });
}
