import type { FlowListener } from '@/src/lib/bluetooth/device-link';
import { parseFlowPacket } from '@/src/lib/bluetooth/spirometer-profile';

const SAMPLE_INDEX_MASK = 0xffff;
/** The index wraps, so a packet more than half its range behind is in fact ahead. */
const MAX_DUPLICATE_LAG = 0x7fff;

/**
 * Returns a packet handler that emits each sample of one stream exactly once, in order.
 * One lost or duplicated packet near peak flow would move FVC by about 0.5 L.
 */
export function createFlowDecoder(
  streamId: number,
  { onSamples, onFailure }: FlowListener,
): (bytes: DataView) => void {
  let sampleCount = 0;

  return (bytes) => {
    const packet = parseFlowPacket(bytes);
    if (!packet) return onFailure('malformed_packet');
    if (packet.streamId !== streamId) return;

    const sampleLag = (sampleCount - packet.firstSampleIndex) & SAMPLE_INDEX_MASK;
    if (sampleLag > Math.min(sampleCount, MAX_DUPLICATE_LAG)) return onFailure('packet_lost');
    const isDuplicate = sampleLag > 0;
    if (isDuplicate) return;
    if (packet.failure) return onFailure(packet.failure);

    sampleCount += packet.flowSamplesLps.length;
    onSamples(packet.flowSamplesLps);
  };
}
