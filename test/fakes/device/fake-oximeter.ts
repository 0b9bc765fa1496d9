import type { OximeterConnection } from '@/src/lib/bluetooth/device-link';
import type { FakeConnection } from '@/test/fakes/device/fake-connection';
import { getRecordedReading, getScenarioReading } from '@/test/fakes/device/oximetry-scenarios';
import type { SettingsState } from '@/test/fakes/device/simulator-settings';

export const FAKE_OXIMETER = {
  id: 'simulated-oximeter',
  kind: 'oximeter',
  name: 'Simulated oximeter',
  driverId: 'plx',
  rssiDbm: -72,
} as const;

/** Late enough for the partial recording to have a summary. */
const DISCONNECT_TIME_S = 25;

export function createFakeOximeter(
  settings: SettingsState,
  connection: FakeConnection,
): OximeterConnection {
  const { id, kind, name, rssiDbm } = FAKE_OXIMETER;

  return {
    device: {
      id,
      kind,
      name,
      serial: 'SIM-O-0001',
      firmware: '1.0.0',
      lastCalibration: null,
      serviceIntervalDays: null,
    },
    readLevels: async () => ({ batteryPercent: 64, rssiDbm }),
    disconnect: connection.disconnect,
    startOximetryStream({ onReading, onDisconnect }) {
      const { oximetryQueue, oximetryRateHz } = settings.getState();
      const recording = oximetryQueue.at(0);
      settings.updateState({ oximetryQueue: oximetryQueue.slice(1) });

      function onTick(tickIndex: number): void {
        const elapsedS = tickIndex / oximetryRateHz;
        if (recording) return onReading(getRecordedReading(recording, elapsedS));

        const { oximetryScenario } = settings.getState();
        if (oximetryScenario === 'disconnect' && elapsedS >= DISCONNECT_TIME_S) {
          return connection.dropConnection();
        }
        onReading(getScenarioReading(oximetryScenario, elapsedS));
      }

      return connection.startStream({ intervalMs: 1000 / oximetryRateHz, onTick, onDisconnect });
    },
  };
}
