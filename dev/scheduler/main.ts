// Stands in for Cloud Scheduler. The emulators must be running.
import { setTimeout as sleep } from 'node:timers/promises';

import {
  runScheduledFunction,
  type ScheduledFunction,
} from '@/dev/scheduler/run-scheduled-function';
import { retryCompanionDeliveries, retryDeletions, sendQueuedMail } from '@/functions/src';

const INTERVAL_MS = 15_000;

async function runPeriodically(scheduledFunction: ScheduledFunction): Promise<void> {
  for (;;) {
    await sleep(INTERVAL_MS);
    await runScheduledFunction(scheduledFunction).catch(console.error);
  }
}

[retryCompanionDeliveries, sendQueuedMail, retryDeletions].forEach(runPeriodically);
