import { act } from '@testing-library/react-native';

import type { OximetryContext } from '@/src/records/oximetry';
import { buildOximetryContext } from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import type { SimulatorSettings } from '@/test/fakes/device/simulator-settings';
import { createFakeServices } from '@/test/fakes/fake-services';
import { advanceTime } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { createPairedStore } from '@/test/screens/support/spirometry';

/** The simulator sends its first reading after 1 s, and the countdown needs 5 s of signal. */
const LEAD_IN_S = 6;

const patient = buildPatient();

export const SETUP_ROUTE = {
  name: 'OximetrySetup',
  params: { patientId: patient.id, location: 'office' },
} as const;

/** Runs the timers synchronously, so that React renders once and not for each sample. */
export async function advanceSeconds(durationS: number) {
  act(() => jest.advanceTimersByTime(durationS * 1000));
  await advanceTime(0);
}

export async function renderSetup(settings: Partial<SimulatorSettings> = {}) {
  const services = createFakeServices();
  services.deviceLink.updateSettings(settings);
  return renderApp({ services, store: await createPairedStore(), route: SETUP_ROUTE });
}

type RecordingOptions = Partial<SimulatorSettings> & { protocol?: OximetryContext['protocol'] };

/** Opens the live screen and runs it until second elapsedS. A spot check lasts 60 s. */
export async function renderRecording(
  elapsedS: number,
  { protocol = 'spot_check', ...settings }: RecordingOptions = {},
) {
  const services = createFakeServices();
  services.deviceLink.updateSettings(settings);
  const params = {
    ...SETUP_ROUTE.params,
    context: buildOximetryContext({ protocol, exercise: null }),
  };
  const app = await renderApp({
    services,
    store: await createPairedStore(),
    route: { name: 'OximetryLive', params },
  });
  await advanceSeconds(LEAD_IN_S + elapsedS);
  return app;
}
