import { DEV_HOST, PORTS } from '@/dev/addresses';
import { TEST_LOGINS } from '@/dev/test-logins';

const { investigator, empty } = TEST_LOGINS;

console.log(`
Spirolume is starting. Ctrl-C stops everything.

  Browser preview and development build  http://${DEV_HOST}:${PORTS.metro}

  Login with sample patients             ${investigator.email} / ${investigator.password}
  Login without patients                 ${empty.email} / ${empty.password}
`);
