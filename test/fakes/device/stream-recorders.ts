import type {
  FlowFailure,
  Manoeuvre,
  OximeterConnection,
  OximeterReading,
  SpirometerConnection,
} from '@/src/lib/bluetooth/device-link';

/** Starts a flow stream and collects everything that it reports. */
export function recordFlow(connection: SpirometerConnection, manoeuvre: Manoeuvre = 'forced') {
  const flowSamplesLps: number[] = [];
  const failures: FlowFailure[] = [];
  const stopStream = connection.startFlowStream(manoeuvre, {
    onSamples: (samples) => flowSamplesLps.push(...samples),
    onFailure: (failure) => failures.push(failure),
  });
  return { flowSamplesLps, failures, stopStream };
}

/** Starts an oximetry stream and collects everything that it reports. */
export function recordOximetry(connection: OximeterConnection) {
  const readings: OximeterReading[] = [];
  const onDisconnect = jest.fn();
  const stopStream = connection.startOximetryStream({
    onReading: (reading) => readings.push(reading),
    onDisconnect,
  });
  return { readings, onDisconnect, stopStream };
}
