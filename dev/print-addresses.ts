import { DEV_HOST, LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import { TEST_LOGINS } from '@/dev/test-logins';

const { investigator, empty } = TEST_LOGINS;

console.log(`
Spirolume is starting. Ctrl-C stops everything.

  Browser preview and development build  http://${DEV_HOST}:${PORTS.metro}
  Online panel                           http://${LOOPBACK_HOST}:${PORTS.panel}
  Mail inbox                             http://${DEV_HOST}:${PORTS.mailInbox}
  Companion stand-in                     http://${LOOPBACK_HOST}:${PORTS.companion}

  Login with sample patients             ${investigator.email} / ${investigator.password}
  Login without patients                 ${empty.email} / ${empty.password}
`);
