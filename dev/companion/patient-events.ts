import { randomUUID } from 'node:crypto';

import { DEV_PROJECT_ID, LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import { FUNCTION_SECRETS } from '@/dev/emulators/function-settings';
import type { CompanionEvent, HomeTestEvent } from '@/functions/src/companion/companion-event';
import { FUNCTIONS_REGION } from '@/src/records/server-region';
import { FLOW_SAMPLE_RATE_HZ } from '@/src/records/trial-fields';

const EVENT_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/receiveCompanionEvent`;

export function buildLinkEvent(patientId: string): CompanionEvent {
  return { type: 'link', eventId: randomUUID(), patientId };
}

export function buildMessageEvent(
  patientId: string,
  text: string,
  writtenAt = new Date().toISOString(),
): CompanionEvent {
  return { type: 'message', eventId: randomUUID(), patientId, text, writtenAt };
}

/** Each recording is the flow of one trial. */
export function buildHomeTestEvent(patientId: string, recordings: number[][]): HomeTestEvent {
  return {
    type: 'home_test',
    eventId: randomUUID(),
    patientId,
    startedAt: new Date().toISOString(),
    deviceSerial: 'HOME-0001',
    sampleRateHz: FLOW_SAMPLE_RATE_HZ,
    trials: recordings.map((flowSamples) => ({ flowSamples })),
  };
}

/** Sends event to receiveCompanionEvent in the Functions emulator. */
export async function postEvent(
  event: object,
  secret = FUNCTION_SECRETS.COMPANION_SECRET,
): Promise<{ httpStatus: number; status?: string; error?: string; message?: string }> {
  const response = await fetch(EVENT_URL, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(event),
  });
  return { httpStatus: response.status, ...(await response.json()) };
}
