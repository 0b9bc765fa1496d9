import { once } from 'node:events';

import express, { json, Router, type Express } from 'express';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import {
  createCompanionState,
  deleteResource,
  storeMessage,
  storeReminder,
  type CompanionState,
} from '@/dev/companion/companion-state';
import { FUNCTION_SECRETS } from '@/dev/emulators/function-settings';

export type CompanionService = { app: Express; state: CompanionState; close: () => Promise<void> };

function createDeliveryRouter(state: CompanionState): Router {
  return Router()
    .use((request, response, next) => {
      if (request.get('Authorization') !== `Bearer ${FUNCTION_SECRETS.COMPANION_SECRET}`) {
        return response.sendStatus(401);
      }
      state.idempotencyKeys.push(request.get('Idempotency-Key') ?? '');
      return state.isFailing ? response.sendStatus(503) : next();
    })
    .put('/:ownerId/reminders/:id', json(), ({ body, params }, response) => {
      storeReminder(state, { ...body, ...params });
      response.sendStatus(204);
    })
    .put('/:ownerId/messages/:id', json(), ({ body, params }, response) => {
      storeMessage(state, { ...body, ...params });
      response.sendStatus(204);
    })
    .delete<{ id: string }>(
      ['/:id', '/:ownerId/patients/:id', '/:ownerId/reminders/:id'],
      ({ params }, response) => {
        deleteResource(state, params.id);
        response.sendStatus(204);
      },
    );
}

/** Starts the service's side of docs/companion-contract.md. It keeps its state in memory. */
export async function startCompanionService(): Promise<CompanionService> {
  const state = createCompanionState();
  const app = express().use('/clinicians', createDeliveryRouter(state));
  const server = app.listen(PORTS.companion, LOOPBACK_HOST);
  await once(server, 'listening');

  async function close(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { app, state, close };
}
