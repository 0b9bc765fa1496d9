import { screen } from '@testing-library/react-native';

import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { unitsPreference } from '@/src/shared/store/clinic-preferences';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import {
  buildForcedDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import {
  advanceTime,
  changeAppState,
  pressButton,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { renderResult } from '@/test/screens/support/results';

describe('a result', () => {
  it("shows the interpretation under the patient's identity", async () => {
    await renderResult();

    expect(screen.getByText('Marta Nowak · 12 Aug 1968 · ID 40217')).toBeVisible();
    expect(screen.getByText('Mild obstruction')).toBeVisible();
  });

  it('shows its stored conclusion until it is recalculated', async () => {
    const details = buildForcedDetails();
    await renderResult({
      ...details,
      session: { ...details.session, interpretation: 'normal', algorithmVersion: 1 },
    });
    expect(screen.getByRole('heading', { name: 'Within normal limits' })).toBeVisible();

    await pressButton('Recalculate');

    expect(screen.getByRole('heading', { name: 'Mild obstruction' })).toBeVisible();
    expect(screen.getByText('Recalculated with the current rules')).toBeVisible();
  });

  it('draws both curves of a forced session', async () => {
    await renderResult();

    expect(screen.getByLabelText(/^Flow-volume chart of 3 trials/)).toBeVisible();
    expect(screen.getByLabelText(/^Volume-time chart of 3 trials/)).toBeVisible();
  });

  it('follows the units setting', async () => {
    const { store } = await renderResult();
    const units = { ...DEFAULT_UNITS, volume: 'mL' } as const;

    await writeRecords(store, (writer) => writer.savePreference(unitsPreference, units));

    expect(screen.getByLabelText(/^FVC \(mL\), Best 3120, Pred/)).toBeVisible();
  });

  it('shows the fallback from ERS to GLI for a patient over 70', async () => {
    const patient = buildPatient({ dob: '1950-01-01' });

    await renderResult(buildForcedDetails({ patient, session: { refSet: 'ERS' } }), [patient]);

    expect(screen.getByText(/^ERS\/ECSC .* GLI-2012 was used/)).toBeVisible();
  });

  it('shows the largest VC of a slow session with its trace', async () => {
    await renderResult(buildSlowDetails());

    expect(screen.getByText('VC 3.20 L')).toBeVisible();
    expect(screen.getByLabelText(/^Volume-time trace/)).toBeVisible();
  });

  it('shows the best peak flow of 6.5 L/s as 390 L/min', async () => {
    await renderResult(buildPeakFlowDetails());

    expect(screen.getByText('PEF 390 L/min')).toBeVisible();
  });

  it('shows its local sync state as text', async () => {
    await renderResult();

    expect(screen.getByText('Saved on this phone')).toBeVisible();
  });
});

describe('a result that is not on the phone', () => {
  function renderMissingResult() {
    return renderApp({
      route: { name: 'SpirometryResult', params: { sessionId: 'session-1' } },
      seed: (writer) => writer.saveLocalCopy('session', buildSession()),
    });
  }

  it('offers a retry when it cannot be downloaded', async () => {
    await renderMissingResult();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('appears when its details arrive', async () => {
    const { store } = await renderMissingResult();

    await writeRecords(store, (writer) => storeSessionDetails(writer, buildForcedDetails()));

    expect(screen.getByText('Mild obstruction')).toBeVisible();
  });
});

describe('the comment', () => {
  /** The second change is still waiting for its debounced write. */
  async function typeComment() {
    await typeText('Comment', 'G');
    await typeText('Comment', 'Good effort');
  }

  it.each([
    ['a pause', () => advanceTime(1000)],
    ['leaving the screen', () => pressButton('Back')],
    ['backgrounding the app', () => changeAppState('background')],
  ])('is saved by %s', async (_, runAction) => {
    const { findSession } = await renderResult();
    await typeComment();

    await runAction();

    expect(findSession()?.comment).toBe('Good effort');
  });

  it('is merged with a line that arrives during typing', async () => {
    const { store, findSession } = await renderResult();
    await typeComment();
    await writeRecords(store, (writer) =>
      writer.saveLocalCopy('session', { ...findSession()!, comment: 'G\nUsed a nose clip' }),
    );

    await advanceTime(1000);

    expect(findSession()?.comment?.split('\n').sort()).toEqual(['Good effort', 'Used a nose clip']);
  });

  it('is in a PDF that is exported straight after typing', async () => {
    const { services } = await renderResult();
    await typeComment();

    await pressButton('Export PDF');

    expect(services.reportFiles.printPdf.mock.calls[0][0]).toContain('Good effort');
  });

  it('asks before leaving when its write has failed', async () => {
    const { store } = await renderResult();
    setStoreReadOnly(store, true);
    await typeComment();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Good effort');
  });

  it('shows the number of characters above 2000', async () => {
    await renderResult();

    await typeText('Comment', 'x'.repeat(2003));

    expect(screen.getByText('Not saved: remove 3 characters.')).toBeVisible();
  });
});

describe('deleting a result', () => {
  it('keeps the session when the confirmation is cancelled', async () => {
    const { findSession } = await renderResult();

    await pressButton('Delete test');
    await pressButton('Cancel');

    expect(findSession()).not.toBeNull();
  });

  it('removes the session and leaves the screen when confirmed', async () => {
    const { findSession, navigation } = await renderResult();

    await pressButton('Delete test');
    await pressButton('Delete');

    expect(findSession()).toBeNull();
    expect(navigation.getCurrentRoute()?.name).toBe('PatientList');
  });
});
