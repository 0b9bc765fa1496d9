import { inferRefSet } from '@/panel/src/patients/infer-ref-set';
import { buildSession } from '@/test/builders/session-builder';

it("keeps the clinician's reference set when a newer home test has the default", () => {
  const sessions = [
    buildSession({ isSupervised: false, refSet: 'GLI' }),
    buildSession({ refSet: 'GLI_GLOBAL' }),
    buildSession({ refSet: 'ERS' }),
  ];

  expect(inferRefSet(sessions)).toBe('GLI_GLOBAL');
});
