import { createHash, timingSafeEqual } from 'node:crypto';

import { onRequest, type Request } from 'firebase-functions/https';

import { applyEvent } from '@/functions/src/companion/apply-event';
import {
  companionEventSchema,
  type CompanionEvent,
} from '@/functions/src/companion/companion-event';
import { companionSecret } from '@/functions/src/companion/companion-settings';
import { EventRefusal } from '@/functions/src/companion/event-refusal';

/** Eight trials of 90 s fit, also with unrounded samples. */
const MAX_BODY_BYTES = 2 * 1024 * 1024;

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Compares digests, because timingSafeEqual needs inputs of equal length. */
function hasValidSecret(request: Request): boolean {
  const token = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  return token !== undefined && timingSafeEqual(hashText(token), hashText(companionSecret.value()));
}

function parseRequest(request: Request): CompanionEvent {
  if (!hasValidSecret(request)) {
    throw new EventRefusal('wrong_secret', 'Authorization must be "Bearer <COMPANION_SECRET>"');
  }
  if (request.method !== 'POST') {
    throw new EventRefusal('wrong_method', `method must be POST, received ${request.method}`);
  }
  // rawBody is undefined in a request without a body.
  if (request.rawBody?.length > MAX_BODY_BYTES) {
    throw new EventRefusal('body_too_large', `body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  const result = companionEventSchema.safeParse(request.body);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new EventRefusal('malformed_body', `${['body', ...path].join('.')}: ${message}`);
  }
  return result.data;
}

export const receiveCompanionEvent = onRequest(
  { secrets: [companionSecret] },
  async (request, response) => {
    try {
      response.json({ status: await applyEvent(parseRequest(request)) });
    } catch (error) {
      if (!(error instanceof EventRefusal)) throw error;
      response.status(error.httpStatus).json({ error: error.code, message: error.message });
    }
  },
);
