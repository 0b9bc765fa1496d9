import { act, screen } from '@testing-library/react-native';

import { getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import type { Trial } from '@/src/records/trial';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import { rememberFakeDevices } from '@/test/fakes/device/remember-fake-devices';
import type { SimulatorSettings } from '@/test/fakes/device/simulator-settings';
import { createMemoryStore } from '@/test/fakes/memory-store';
import { advanceTime, pressButton } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

const STEP_MS = 10_000;
const TRIAL_TIMEOUT_MS = 100_000;

type TestOptions = {
  session?: Partial<Session>;
  /** The trials that the session already has, numbered in order. */
  trials?: Trial[];
  simulator?: Partial<SimulatorSettings>;
  seed?: (writer: RecordWriter) => void;
  onRender?: () => void;
};

/** A store with one patient and both simulated devices remembered. */
export async function createPairedStore(patient: Patient = buildPatient()) {
  const store = await createMemoryStore();
  rememberFakeDevices(store);
  store.runTransaction((writer) => {
    writer.saveLocalCopy('clinician', buildClinician());
    writer.saveLocalCopy('patient', patient);
  });
  return store;
}

/** Opens the test screen on an in-progress session, with the spirometer connected. */
export async function renderSpirometryTest({
  session: overrides,
  trials = [],
  simulator = {},
  seed,
  onRender,
}: TestOptions = {}) {
  const now = new Date().toISOString();
  const session = buildSession({
    status: 'in_progress',
    deviceSerial: null,
    startedAt: now,
    ...overrides,
  });
  const sessionId = session.id;
  const app = await renderApp({
    store: await createPairedStore(),
    route: { name: 'SpirometryTest', params: { sessionId } },
    onRender,
    seed(writer) {
      seed?.(writer);
      writer.saveRecord('session', session);
      trials.forEach((trial, offset) =>
        writer.saveRecord('trial', {
          ...trial,
          sessionId,
          recordedAt: now,
          id: `trial-${offset + 1}`,
          index: offset + 1,
        }),
      );
    },
  });
  const { deviceLink } = app.services;
  deviceLink.updateSettings(simulator);
  return {
    ...app,
    deviceLink,
    getTrials: () => listTrials(app.store.database, sessionId),
    getSession: () => getRecord(app.store.database, 'session', sessionId),
  };
}

export function buildSessionAtAge(ageYears: number): Partial<Session> {
  return { demographics: { ...buildSession().demographics, ageYears } };
}

/** Starts a trial and reports a layout, without which neither the curves nor the dandelion mount. */
export async function startVisibleTrial() {
  await pressButton(/^Start trial/);
  const nativeEvent = { layout: { x: 0, y: 0, width: 330, height: 260 } };
  await act(async () => {
    screen.getAllByTestId('live-display').forEach(({ props }) => props.onLayout({ nativeEvent }));
  });
}

export async function waitForTrialEnd(stepMs = STEP_MS) {
  for (let elapsedMs = 0; screen.queryByText('Cancel trial'); elapsedMs += stepMs) {
    if (elapsedMs >= TRIAL_TIMEOUT_MS) throw new Error(`The trial did not end in ${elapsedMs} ms`);
    await advanceTime(stepMs);
  }
}

/** Presses a button that starts a trial, and runs the simulator until that trial ends. */
export async function recordTrial(buttonName: string | RegExp = /^Start trial/) {
  await pressButton(buttonName);
  await waitForTrialEnd();
}

/** Accepts three trials, which finishes the session. */
export async function recordThreeTrials() {
  await recordTrial();
  await recordTrial('Accept and blow again');
  await recordTrial('Accept and blow again');
  await pressButton('Accept and finish');
}
