import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '@/dev/emulators/function-settings';

export type ScheduledFunction = { run: (event: { scheduleTime: string }) => unknown };

/** The emulators have no scheduler, so this runs scheduledFunction in the calling process. */
export async function runScheduledFunction(scheduledFunction: ScheduledFunction): Promise<void> {
  Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS);
  await scheduledFunction.run({ scheduleTime: new Date().toISOString() });
}
