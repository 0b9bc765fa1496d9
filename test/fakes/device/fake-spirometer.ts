import type {
  FlowListener,
  Manoeuvre,
  SpirometerConnection,
  Unsubscribe,
} from '@/src/lib/bluetooth/device-link';
import { toCalendarDate } from '@/src/shared/format/dates';
import type { FakeConnection } from '@/test/fakes/device/fake-connection';
import { generatePatientFlow } from '@/test/fakes/device/simulated-patient';
import { generateSyringeFlow } from '@/test/fakes/device/simulated-syringe';
import type { SettingsState } from '@/test/fakes/device/simulator-settings';
import { generateTidalBreaths, prependBaseline } from '@/test/fakes/signals/flow-segments';

export const FAKE_SPIROMETER = {
  id: 'simulated-spirometer',
  kind: 'spirometer',
  driverId: 'spirolume',
  name: 'Simulated spirometer',
  rssiDbm: -54,
} as const;

const PACKET_INTERVAL_MS = 80;
const PACKET_SAMPLE_COUNT = 8;
/** A link fault happens this many samples after peak flow. */
const LINK_FAULT_OFFSET = 50;
const DAY_MS = 86_400_000;

type Playback = {
  flowSamplesLps: number[];
  linkFault?: 'disconnect' | 'lost_packet';
  isUnsupported?: boolean;
};

/** Takes the queued recording and the fault that this trial uses out of the settings. */
function takePlayback(settings: SettingsState, manoeuvre: Manoeuvre, seed: number): Playback {
  const { flowQueue, lungs, nextFault, syringeScenario } = settings.getState();
  if (nextFault === 'unsteady_baseline') {
    settings.updateState({ nextFault: 'none' });
    return { flowSamplesLps: generateTidalBreaths(1, 0.5) };
  }
  const isLinkFault = nextFault === 'disconnect' || nextFault === 'lost_packet';
  const fault = isLinkFault || nextFault === 'none' ? undefined : nextFault;
  if (flowQueue.length > 0 || nextFault !== 'none') {
    settings.updateState({ flowQueue: flowQueue.slice(1), nextFault: 'none' });
  }
  const generateFlow = (): number[] =>
    manoeuvre === 'syringe'
      ? generateSyringeFlow(syringeScenario)
      : generatePatientFlow({ lungs, manoeuvre, seed, fault });
  return {
    flowSamplesLps: prependBaseline(flowQueue.at(0) ?? generateFlow()),
    isUnsupported: manoeuvre === 'syringe' && syringeScenario === 'unsupported',
    linkFault: isLinkFault ? nextFault : undefined,
  };
}

function startPlayback(
  settings: SettingsState,
  connection: FakeConnection,
  createPlayback: () => Playback,
  listener: FlowListener,
): Unsubscribe {
  let playback: Playback | undefined;
  let sampleIndex = 0;
  let isActive = true;

  function stopPlayback(): void {
    isActive = false;
    stopStream();
  }

  function sendPacket(): void {
    // A stream that stops before its first packet consumes neither a recording nor a fault.
    playback ??= createPlayback();
    const { flowSamplesLps, linkFault, isUnsupported } = playback;
    if (isUnsupported) {
      stopPlayback();
      listener.onFailure('unsupported_command');
    } else if (
      !linkFault ||
      sampleIndex < flowSamplesLps.indexOf(Math.max(...flowSamplesLps)) + LINK_FAULT_OFFSET
    ) {
      const { zeroOffsetLps } = settings.getState();
      listener.onSamples(
        Array.from(
          { length: PACKET_SAMPLE_COUNT },
          () => (flowSamplesLps[sampleIndex++] ?? 0) + zeroOffsetLps,
        ),
      );
    } else if (linkFault === 'disconnect') {
      connection.dropConnection();
    } else {
      stopPlayback();
      listener.onFailure('packet_lost');
    }
  }

  const stopStream = connection.startStream({
    intervalMs: PACKET_INTERVAL_MS,
    onTick() {
      const { flowSpeed } = settings.getState();
      for (let packetCount = 0; packetCount < flowSpeed && isActive; packetCount++) sendPacket();
    },
    onDisconnect() {
      stopPlayback();
      listener.onFailure('disconnected');
    },
  });
  return stopPlayback;
}

export function createFakeSpirometer(
  settings: SettingsState,
  connection: FakeConnection,
  getNextSeed: () => number,
): SpirometerConnection {
  const { id, kind, name, rssiDbm } = FAKE_SPIROMETER;
  const calibrationAgeDays = settings.getState().isCalibrationOverdue ? 400 : 12;
  let stopPlayback: Unsubscribe | undefined;

  return {
    device: {
      id,
      kind,
      name,
      serial: 'SIM-S-0001',
      firmware: '1.0.0',
      lastCalibration: toCalendarDate(Date.now() - calibrationAgeDays * DAY_MS),
      serviceIntervalDays: 365,
    },
    readLevels: async () => ({ batteryPercent: settings.getState().batteryPercent, rssiDbm }),
    disconnect: connection.disconnect,
    startFlowStream(manoeuvre, listener) {
      stopPlayback?.();
      const createPlayback = (): Playback => takePlayback(settings, manoeuvre, getNextSeed());
      stopPlayback = startPlayback(settings, connection, createPlayback, listener);
      return stopPlayback;
    },
  };
}
