// Stands in for the service behind the patients' companion app. The emulators must be running.
import { startCompanionService } from '@/dev/companion/companion-service';
import { createPageRouter } from '@/dev/companion/page-router';
import { runScheduledRetry } from '@/dev/companion/run-scheduled-retry';

const RETRY_INTERVAL_MS = 15_000;

void startCompanionService().then(({ app, state }) => {
  app.use(createPageRouter(state));
  setInterval(() => runScheduledRetry().catch(console.error), RETRY_INTERVAL_MS);
});
