// Starts the servers of the dev entry. The emulators must already be running.
// Arguments are passed to `expo start`.
import concurrently from 'concurrently';

import { DEV_HOST, LOOPBACK_HOST, PORTS } from '@/dev/addresses';

const metroOptions = process.argv.slice(2).join(' ');
const metroHost = DEV_HOST === LOOPBACK_HOST ? 'localhost' : 'lan';

const { result } = concurrently(
  [
    {
      name: 'metro',
      // The seed comes first, so the test logins exist once the app is served.
      command: `tsx dev/seed/main.ts && expo start dev --dev-client --host ${metroHost} --port ${PORTS.metro} ${metroOptions}`,
      env: { REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
    },
    { name: 'mail', command: 'tsx dev/mail/main.ts' },
    { name: 'pdf', command: 'tsx dev/pdf/main.ts' },
    { name: 'companion', command: 'tsx dev/companion/main.ts' },
    { name: 'scheduler', command: 'tsx dev/scheduler/main.ts' },
    { name: 'panel', command: `vite dev/panel --host ${LOOPBACK_HOST} --port ${PORTS.panel}` },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
