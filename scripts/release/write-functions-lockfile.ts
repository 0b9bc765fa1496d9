// A predeploy step in firebase.json.
import { writeFileSync } from 'node:fs';

import { buildFunctionsLockfile } from '@/scripts/release/functions-lockfile';

writeFileSync('functions/package-lock.json', JSON.stringify(buildFunctionsLockfile(), null, 2));
