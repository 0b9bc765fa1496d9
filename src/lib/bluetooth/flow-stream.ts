import { openControlPoint } from '@/src/lib/bluetooth/control-point';
import type {
  FlowFailure,
  FlowListener,
  Manoeuvre,
  SpirometerConnection,
} from '@/src/lib/bluetooth/device-link';
import { createFlowDecoder } from '@/src/lib/bluetooth/flow-decoder';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';
import {
  FLOW_UUID,
  OPCODES,
  SPIROMETER_SERVICE_UUID,
} from '@/src/lib/bluetooth/spirometer-profile';

const PACKET_TIMEOUT_MS = 1000;
const STREAM_ID_COUNT = 256;

const START_OPCODES: Record<Manoeuvre, number> = {
  forced: OPCODES.start,
  slow: OPCODES.start,
  peak: OPCODES.start,
  syringe: OPCODES.startUncorrected,
};

type FlowStream = {
  manoeuvre: Manoeuvre;
  listener: FlowListener;
  /** Undefined while the sensor is being zeroed. */
  decodePacket?: (bytes: DataView) => void;
  packetTimer?: ReturnType<typeof setTimeout>;
};

/** Subscribes to a spirometer, and returns the function that starts each trial's stream. */
export function openFlowChannel(client: GattClient): SpirometerConnection['startFlowStream'] {
  const sendCommand = openControlPoint(client);
  let activeStream: FlowStream | null = null;
  let streamId = 0;

  client.monitor(SPIROMETER_SERVICE_UUID, FLOW_UUID, (bytes) =>
    activeStream?.decodePacket?.(bytes),
  );
  client.addCloseListener(() => {
    if (activeStream) failStream(activeStream, 'disconnected');
  });

  function stopStream(stream: FlowStream): void {
    if (stream !== activeStream) return;
    activeStream = null;
    clearTimeout(stream.packetTimer);
    // A failed stop is harmless: later packets carry a streamId that no decoder accepts.
    void sendCommand([OPCODES.stop]);
  }

  function failStream(stream: FlowStream, failure: FlowFailure): void {
    if (stream !== activeStream) return;
    stopStream(stream);
    stream.listener.onFailure(failure);
  }

  function restartPacketTimer(stream: FlowStream): void {
    clearTimeout(stream.packetTimer);
    stream.packetTimer = setTimeout(() => failStream(stream, 'timeout'), PACKET_TIMEOUT_MS);
  }

  async function startStream(stream: FlowStream): Promise<void> {
    const zeroFailure = await sendCommand([OPCODES.zero]);
    if (zeroFailure) return failStream(stream, zeroFailure);
    if (stream !== activeStream) return;

    // The decoder comes first, because packets can arrive before the response to start.
    streamId = (streamId + 1) % STREAM_ID_COUNT;
    stream.decodePacket = createFlowDecoder(streamId, {
      onSamples(flowSamplesLps) {
        restartPacketTimer(stream);
        stream.listener.onSamples(flowSamplesLps);
      },
      onFailure: (failure) => failStream(stream, failure),
    });
    const startFailure = await sendCommand([START_OPCODES[stream.manoeuvre], streamId]);
    if (startFailure) return failStream(stream, startFailure);
    if (stream === activeStream) restartPacketTimer(stream);
  }

  return (manoeuvre, listener) => {
    if (activeStream) stopStream(activeStream);
    const stream = { manoeuvre, listener };
    activeStream = stream;
    void startStream(stream);
    return () => stopStream(stream);
  };
}
