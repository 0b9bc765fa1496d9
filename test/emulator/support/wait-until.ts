import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves with the first truthy value of readValue. The default timeout covers a cold function. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  timeoutMs = 45_000,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`readValue returned no truthy value within timeoutMs ${timeoutMs}: ${readValue}`);
}
