// Usage: tsx serve.ts [--production]
// Starts the servers of the dev entry. The emulators must already be running.
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { DEV_HOST, LOOPBACK_HOST, PORTS } from '@/dev/addresses';

const METRO_HOST = DEV_HOST === LOOPBACK_HOST ? 'localhost' : 'lan';
const PANEL_ARGUMENTS = `dev/panel --host ${LOOPBACK_HOST} --port ${PORTS.panel}`;

const DEVELOPMENT_COMMANDS = {
  app: `expo start dev --dev-client --host ${METRO_HOST} --port ${PORTS.metro}`,
  panel: `vite ${PANEL_ARGUMENTS}`,
};

/** Static bundles with production React, for tests and benchmarks. */
const PRODUCTION_COMMANDS = {
  app: 'npm run export --workspace dev && tsx dev/preview/main.ts',
  panel: `vite build dev/panel --logLevel error && vite preview ${PANEL_ARGUMENTS}`,
};

const { values } = parseArgs({ options: { production: { type: 'boolean' } } });
const commands = values.production ? PRODUCTION_COMMANDS : DEVELOPMENT_COMMANDS;

const { result } = concurrently(
  [
    {
      name: 'app',
      // The seed comes first, so the test logins exist once the app is served.
      command: `tsx dev/seed/main.ts && ${commands.app}`,
      env: { REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
    },
    { name: 'mail', command: 'tsx dev/mail/main.ts' },
    { name: 'pdf', command: 'tsx dev/pdf/main.ts' },
    { name: 'companion', command: 'tsx dev/companion/main.ts' },
    { name: 'scheduler', command: 'tsx dev/scheduler/main.ts' },
    { name: 'panel', command: commands.panel },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
