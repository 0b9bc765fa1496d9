import { companionSecret, companionUrl } from '@/functions/src/companion/companion-settings';

const REQUEST_TIMEOUT_MS = 10_000;

export type CompanionRequest = {
  method: 'PUT' | 'DELETE';
  /** The clinician whose data the request changes. */
  ownerId: string;
  /** Relative to the clinician's resource. */
  path: string;
  revision?: number;
  body?: object;
};

export class CompanionStatusError extends Error {
  constructor(
    requestLine: string,
    readonly httpStatus: number,
  ) {
    super(`${requestLine} returned status ${httpStatus}`);
  }
}

/** Rejects unless the companion service responds with a 2xx status within the timeout. */
export async function sendCompanionRequest(request: CompanionRequest): Promise<void> {
  const { method, ownerId, path, revision = 0, body } = request;
  const resourcePath = `/clinicians/${ownerId}${path}`;
  const response = await fetch(`${companionUrl.value()}${resourcePath}`, {
    method,
    headers: {
      Authorization: `Bearer ${companionSecret.value()}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': `${method}:${resourcePath}:${revision}`,
    },
    body: JSON.stringify(body),
    // A redirect would send patient data to a URL other than COMPANION_URL.
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new CompanionStatusError(`${method} ${resourcePath}`, response.status);
}
