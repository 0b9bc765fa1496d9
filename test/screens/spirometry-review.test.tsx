import { screen } from '@testing-library/react-native';

import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { buildForcedTrial, buildPeakFlowTrial } from '@/test/builders/trial-builder';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { generatePeakFlow } from '@/test/fakes/signals/peak-flow';
import { generateSlowFlow } from '@/test/fakes/signals/slow-flow';
import { pressButton, pressControl } from '@/test/screens/support/actions';
import {
  recordThreeTrials,
  recordTrial,
  renderSpirometryTest,
} from '@/test/screens/support/spirometry';

const UNDECIDED_TRIAL = buildForcedTrial({ accepted: null });

describe('forced trial review', () => {
  it('acceptance check 4: FVC 3.50, 3.45 and 3.40 L give grade A and an FVC of 3.50', async () => {
    const flowQueue = [3.5, 3.45, 3.4].map((fvcL) =>
      generateForcedFlow({ fvcL, fev1L: 0.8 * fvcL }),
    );
    const { navigation } = await renderSpirometryTest({ simulator: { flowQueue } });

    await recordThreeTrials();

    expect(navigation.getCurrentRoute()?.name).toBe('SpirometryResult');
    expect(screen.getByLabelText('Grade A')).toBeVisible();
    expect(screen.getByLabelText(/^FVC\b.*Best 3\.50/)).toBeVisible();
  });

  it('acceptance check 5: a BEV of 0.25 L with an FVC of 3.0 L is unacceptable, with the BEV code', async () => {
    const flowQueue = [generateForcedFlow({ fvcL: 3, fev1L: 2.4, bevL: 0.25 })];
    await renderSpirometryTest({ simulator: { flowQueue } });

    await recordTrial();

    expect(screen.getByText('Unacceptable')).toBeVisible();
    expect(screen.getByText('BEV')).toBeVisible();
    expect(screen.getByText('FVC · unusable')).toBeVisible();
  });

  it('shows the advice and the volume-time chart for EARLY_TERMINATION', async () => {
    await renderSpirometryTest({
      trials: [buildForcedTrial({ accepted: null, errorCodes: ['EARLY_TERMINATION'] })],
    });

    expect(screen.getByText(/^Say: “Keep blowing until I tell you to stop/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Volume-time' })).toBeChecked();
  });

  it('leads with the count of acceptable blows, followed by the grade', async () => {
    await renderSpirometryTest({ trials: [UNDECIDED_TRIAL] });

    const [first, second] = screen.getAllByText(/acceptable blows|^Grade/);

    expect(first).toHaveTextContent('1 of 3 acceptable blows if accepted');
    expect(second).toHaveTextContent('Grade E so far');
  });

  it('requests no further blow for an unrepeatable FVC at 8 trials', async () => {
    await renderSpirometryTest({
      trials: [...buildEqualTrials({}, 7), buildForcedTrial({ fvcL: 4.2 })],
    });

    expect(screen.getByText(/FVC is not repeatable/)).not.toHaveTextContent(/needs/);
  });

  it('shows repeatability guidance at grade A when FVCs up to 1.0 L differ by over 0.100 L', async () => {
    const trials = [1, 0.88, 0.87].map((fvcL) => buildForcedTrial({ fvcL, fev1L: 0.7 }));
    await renderSpirometryTest({ trials });

    expect(screen.getByText('Grade A so far')).toBeVisible();
    expect(screen.getByText(/FVC is not repeatable.* at least 0\.90 L/)).toBeVisible();
    expect(screen.queryByText('Finish test')).toBeNull();
  });

  it('advises stopping when FEV1 falls below 80% of the first', async () => {
    await renderSpirometryTest({
      trials: [buildForcedTrial({ fev1L: 2.5 }), buildForcedTrial({ fev1L: 1.99, accepted: null })],
    });

    expect(screen.getByText('Stopping is advised')).toBeVisible();
    expect(screen.getByText('Accept and finish')).toBeVisible();
  });

  it('offers no further blow with the eighth trial', async () => {
    await renderSpirometryTest({
      trials: [...buildEqualTrials({ accepted: false }, 7), UNDECIDED_TRIAL],
    });
    expect(screen.queryByText(/^Repeat$|blow again/)).toBeNull();

    await pressButton('Accept');

    expect(screen.getByText('The limit of 8 trials has been reached.')).toBeVisible();
    expect(screen.queryByText(/^Start trial/)).toBeNull();
  });
});

describe('the clinician’s decisions', () => {
  it.each([
    ['Accept and blow again', { accepted: true, isRepeated: false }, true],
    ['Accept', { accepted: true, isRepeated: false }, false],
    ['Repeat', { accepted: false, isRepeated: true }, true],
    ['Reject', { accepted: false, isRepeated: false }, false],
  ])('"%s" stores %j, and starts a trial: %s', async (buttonName, expected, startsTrial) => {
    const { getTrials, deviceLink } = await renderSpirometryTest({ trials: [UNDECIDED_TRIAL] });

    await pressButton(buttonName);

    expect(getTrials()).toMatchObject([expected]);
    expect(deviceLink.isStreaming('spirometer')).toBe(startsTrial);
  });

  it('regrades when a reopened trial is rejected', async () => {
    await renderSpirometryTest({ trials: buildEqualTrials() });

    await pressButton('Trial 2: Accepted');
    await pressButton('Reject');

    expect(screen.getByText('Grade B so far')).toBeVisible();
  });

  it('restores FEV1 when a cough is dismissed, and keeps the finding', async () => {
    const { getTrials } = await renderSpirometryTest({
      trials: [buildForcedTrial({ accepted: null, errorCodes: ['COUGH'] })],
    });

    await pressControl('checkbox', 'Dismiss “Cough in the first second”');

    expect(screen.getByText('FEV1 · acceptable')).toBeVisible();
    expect(getTrials()).toMatchObject([
      { accepted: null, findings: [{ code: 'COUGH', isDismissed: true }] },
    ]);
  });

  it('does not offer to dismiss BEV', async () => {
    await renderSpirometryTest({
      trials: [buildForcedTrial({ accepted: null, errorCodes: ['BEV'] })],
    });

    expect(screen.queryByText(/^Dismiss/)).toBeNull();
  });

  it.each([
    ['I saw a leak', 'LEAK'],
    ['The mouthpiece was obstructed', 'OBSTRUCTED_MOUTHPIECE'],
  ])('"%s" adds the code %s', async (label, code) => {
    const { getTrials } = await renderSpirometryTest({ trials: [UNDECIDED_TRIAL] });

    await pressControl('checkbox', label);

    expect(getTrials()).toMatchObject([{ errorCodes: [code], fvcStatus: 'usable' }]);
  });

  it('grades repeatable FVCs without a plateau once confirmed, and leaves the trials unchanged', async () => {
    const { getTrials } = await renderSpirometryTest({
      trials: buildEqualTrials({ errorCodes: ['NO_PLATEAU'] }),
    });
    expect(screen.getByText('Grade U so far')).toBeVisible();

    await pressControl('checkbox', 'Patient cannot hold a plateau');

    expect(screen.getByText('Grade A')).toBeVisible();
    expect(getTrials()[0]).toMatchObject({ fvcStatus: 'usable' });
  });

  it('starts no trial when the decision cannot be stored', async () => {
    const { store, deviceLink } = await renderSpirometryTest({ trials: [UNDECIDED_TRIAL] });
    setStoreReadOnly(store, true);

    await pressButton('Accept and blow again');

    expect(screen.getByText(/could not be saved on the phone/)).toBeVisible();
    expect(deviceLink.isStreaming('spirometer')).toBe(false);
  });
});

describe('slow spirometry', () => {
  it('reports the largest VC of three trials', async () => {
    const flowQueue = [3.1, 3.3, 3.2].map((vcL) => generateSlowFlow({ vcL }));
    const { getSession } = await renderSpirometryTest({
      session: { type: 'slow' },
      simulator: { flowQueue },
    });

    await recordThreeTrials();

    expect(getSession().summary.vcL).toBeCloseTo(3.3, 2);
  });

  it('labels a trial without stable tidal breathing as VC only', async () => {
    const flowQueue = [generateSlowFlow({ vcL: 3.2, tidalBreathCount: 1 })];
    await renderSpirometryTest({ session: { type: 'slow' }, simulator: { flowQueue } });

    await recordTrial();

    expect(screen.getByText('VC only')).toBeVisible();
  });
});

describe('peak flow', () => {
  const session = { type: 'peak' } as const;

  it('reports the best of three blows', async () => {
    const flowQueue = [6, 6.5, 6.25].map((pefLps) => generatePeakFlow({ pefLps }));
    const { getSession } = await renderSpirometryTest({ session, simulator: { flowQueue } });

    await recordThreeTrials();

    expect(getSession().summary.pefLps).toBeCloseTo(6.5, 2);
  });

  it('flags blows that differ by more than 40 L/min', async () => {
    await renderSpirometryTest({
      session,
      trials: [6, 7].map((pefLps) => buildPeakFlowTrial({ pefLps })),
    });

    expect(screen.getByText(/differ by 60 L\/min, more than 40 L\/min/)).toBeVisible();
  });

  it('offers a fourth blow when the three are flagged', async () => {
    await renderSpirometryTest({
      session,
      trials: [6, 7, 7].map((pefLps) => buildPeakFlowTrial({ pefLps })),
    });

    expect(screen.getByText('Start trial 4')).toBeVisible();
  });

  it('offers a fourth blow once one of three equal blows is rejected', async () => {
    await renderSpirometryTest({ session, trials: [1, 2, 3].map(() => buildPeakFlowTrial()) });
    expect(screen.queryByText('Start trial 4')).toBeNull();

    await pressButton('Trial 1: Accepted');
    await pressButton('Reject');

    expect(screen.getByText('Start trial 4')).toBeVisible();
  });
});
