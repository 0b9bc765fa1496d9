import { Agent } from 'node:http';

import XMLHttpRequest from 'xhr2';

const nodeFetch = globalThis.fetch;

// The emulator closes a socket after each response without announcing it. A request that reuses
// the socket fails, and WebChannel then waits up to 15 s, so neither transport keeps one alive.
function fetchWithoutKeepAlive(input: RequestInfo | URL, options?: RequestInit) {
  const request = new Request(input, options);
  request.headers.set('connection', 'close');
  return nodeFetch(request);
}

XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// Firestore streams through fetch, and sends transactions through XMLHttpRequest, which Node lacks.
Object.assign(globalThis, { XMLHttpRequest, fetch: fetchWithoutKeepAlive });
