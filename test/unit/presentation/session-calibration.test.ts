import { buildProvenanceNotices } from '@/src/shared/presentation/session/provenance-notices';
import { buildSession } from '@/test/builders/session-builder';

it.each([
  ['failed', [/failed its last calibration check/]],
  ['overdue', [/calibration check was overdue/]],
  ['not_checked_today', []],
  [null, []],
] as const)('for calibration state %s builds the notices %s', (calibrationState, patterns) => {
  const notices = buildProvenanceNotices(buildSession({ calibrationState }));

  expect(notices.map(({ text }) => text)).toEqual(
    patterns.map((pattern) => expect.stringMatching(pattern)),
  );
});
