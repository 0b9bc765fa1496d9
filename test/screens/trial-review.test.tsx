import { screen } from '@testing-library/react-native';

import { getRecord } from '@/src/lib/database/record-rows';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import type { SessionDetails } from '@/src/records/session-details';
import { buildBdTest } from '@/test/builders/bd-test-builder';
import {
  buildEqualTrials,
  buildForcedDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import {
  buildForcedTrial,
  buildMeasuredTrial,
  buildPeakFlowTrial,
  buildSlowTrial,
} from '@/test/builders/trial-builder';
import { pressButton, pressControl, typeText } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { createPairedStore } from '@/test/screens/support/spirometry';

async function renderReview(details: SessionDetails) {
  const sessionId = details.session.id;
  const app = await renderApp({
    store: await createPairedStore(),
    route: { name: 'TrialReview', params: { sessionId } },
    seed: (writer) => storeSessionDetails(writer, details),
  });
  return { ...app, getDetails: () => findSessionDetails(app.store.database, sessionId)! };
}

async function saveReview(reason = 'Second opinion') {
  await pressButton('Save changes');
  await typeText('Reason', reason);
  await pressButton('Save review');
}

it('draws the curve of an excluded trial', async () => {
  const excludedTrial = buildMeasuredTrial({ fvcL: 3.9, fev1L: 3 }, { accepted: false });
  await renderReview(buildForcedDetails({ trials: [buildForcedTrial(), excludedTrial] }));

  await pressButton('Trial 2: Rejected');

  expect(screen.getByLabelText(/^Flow-volume.*FVC 3\.90 L/)).toBeVisible();
});

it('previews the grade of a changed decision', async () => {
  await renderReview(buildForcedDetails({ trials: buildEqualTrials() }));

  await pressControl('radio', 'Rejected');

  expect(screen.getByText('Grade B')).toBeVisible();
});

it('stores nothing when the changes are discarded', async () => {
  const { getDetails } = await renderReview(buildForcedDetails({ trials: buildEqualTrials() }));
  const expected = getDetails();
  await pressControl('radio', 'Rejected');

  await pressButton('Close');
  await pressButton('Discard');

  expect(getDetails()).toEqual(expected);
});

it('disables saving once a repeated trial has its stored decision again', async () => {
  await renderReview(
    buildForcedDetails({ trials: [buildForcedTrial({ accepted: false, isRepeated: true })] }),
  );

  await pressControl('radio', 'Accepted');
  await pressControl('radio', 'Rejected');

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

it('keeps the changes after an empty reason', async () => {
  const { getDetails } = await renderReview(buildForcedDetails({ trials: buildEqualTrials() }));
  await pressControl('checkbox', 'I saw a leak');
  await saveReview(' ');
  expect(getDetails().session.grade).toBe('A');

  await typeText('Reason', 'Leak at the lips');
  await pressButton('Save review');

  expect(getDetails().session.grade).toBe('B');
});

it('saves the plateau confirmation', async () => {
  const trials = buildEqualTrials({ errorCodes: ['NO_PLATEAU'] });
  const { getDetails } = await renderReview(buildForcedDetails({ trials }));

  await pressControl('checkbox', 'Patient cannot hold a plateau');
  await saveReview();

  expect(getDetails().session).toMatchObject({ isPlateauWaived: true, grade: 'A' });
});

it('saves a decision on an undecided home trial', async () => {
  const trials = [buildForcedTrial({ accepted: null, errorCodes: ['NO_PLATEAU'] })];
  const { getDetails } = await renderReview(
    buildForcedDetails({ trials, session: { isSupervised: false } }),
  );

  await pressControl('radio', 'Accepted');
  await saveReview();

  expect(getDetails().session).toMatchObject({ isSupervised: false, summary: { fev1L: 2.8 } });
});

it.each([
  ['vcL', buildSlowDetails({ trials: [4.5, 4].map((vcL) => buildSlowTrial({ vcL })) })],
  [
    'pefLps',
    buildPeakFlowDetails({ trials: [4.5, 4].map((pefLps) => buildPeakFlowTrial({ pefLps })) }),
  ],
] as const)(
  'reports the next largest %s after the best trial is rejected',
  async (field, details) => {
    const { getDetails } = await renderReview(details);

    await pressControl('radio', 'Rejected');
    await saveReview();

    expect(getDetails().session.summary[field]).toBe(4);
  },
);

it('recalculates the verdict when a post-bronchodilator trial is rejected', async () => {
  const bdTest = buildBdTest({
    postId: 'post',
    closedAt: '2026-06-01T10:00:00.000Z',
    verdict: 'positive',
  });
  const pre = buildForcedDetails({
    session: { id: bdTest.preId, type: 'bd_pre', bdPairId: bdTest.id },
    trials: buildEqualTrials(),
  });
  const post = buildForcedDetails({
    session: { id: 'post', type: 'bd_post', bdPairId: bdTest.id },
    trials: [buildForcedTrial({ fev1L: 3.4 }), ...buildEqualTrials()],
  });
  const { store } = await renderApp({
    store: await createPairedStore(),
    route: { name: 'TrialReview', params: { sessionId: bdTest.preId } },
    seed(writer) {
      [pre, post].forEach((details) => storeSessionDetails(writer, details));
      writer.saveRecord('bdTest', bdTest);
    },
  });

  await pressControl('radio', 'Post');
  await pressControl('radio', 'Rejected');
  await saveReview();

  expect(getRecord(store.database, 'bdTest', bdTest.id).verdict).toBe('negative');
});
