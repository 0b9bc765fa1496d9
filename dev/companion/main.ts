// Stands in for the service behind the patients' companion app. The emulators must be running.
import { startCompanionService } from '@/dev/companion/companion-service';
import { createPageRouter } from '@/dev/companion/page-router';

void startCompanionService().then(({ app, state }) => app.use(createPageRouter(state)));
