import { startCompanionService, type CompanionService } from '@/dev/companion/companion-service';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '@/dev/emulators/function-settings';
import type { StoredRecords } from '@/src/lib/database/record-types';
import { waitUntil } from '@/test/emulator/support/wait-until';

/** Runs the companion stand-in during the tests of the calling file. */
export function setUpCompanionService() {
  let service: CompanionService;

  function setFailing(isFailing: boolean): void {
    service.state.isFailing = isFailing;
  }

  beforeAll(async () => {
    Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS);
    service = await startCompanionService();
  });
  afterEach(() => setFailing(false));
  afterAll(() => service.close());

  return {
    setFailing,
    getState: () => service.state,
    hasReminder: (reminderId: string) => service.state.reminders.has(reminderId),
    waitForDelivery: ({ reminder, message }: StoredRecords) =>
      waitUntil(
        () => service.state.reminders.has(reminder.id) && service.state.messages.has(message.id),
      ),
  };
}
