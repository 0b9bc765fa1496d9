const SYNC_WORD = [0xaa, 0x55];
/** The sync word, the group and the length. The length counts the type, the data and the CRC. */
const HEADER_LENGTH = 4;
/** A reading is the longest known frame, at 12 bytes. This limit also bounds the buffer. */
const FRAME_LENGTH_RANGE = { min: HEADER_LENGTH + 2, max: 32 };
const CRC_POLYNOMIAL = 0x8c;

export type Pc60Frame = { group: number; type: number; data: number[] };

/** CRC-8/MAXIM. It is 0 over bytes that end with their own CRC. */
function calculateCrc(bytes: number[]): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 1 ? (crc >> 1) ^ CRC_POLYNOMIAL : crc >> 1;
    }
  }
  return crc;
}

/** Returns null when bytes do not start with a frame header. */
function readFrameLength(bytes: number[]): number | null {
  if (bytes[0] !== SYNC_WORD[0] || bytes[1] !== SYNC_WORD[1]) return null;
  const frameLength = HEADER_LENGTH + bytes[3];
  const { min, max } = FRAME_LENGTH_RANGE;
  return frameLength >= min && frameLength <= max ? frameLength : null;
}

/** A frame can span notifications. After garbage or a CRC failure, it advances by one byte. */
export function createPc60FrameReader(): (notification: DataView) => Pc60Frame[] {
  const buffer: number[] = [];

  return (notification) => {
    const frames: Pc60Frame[] = [];
    for (let offset = 0; offset < notification.byteLength; offset++) {
      buffer.push(notification.getUint8(offset));
    }
    while (buffer.length >= HEADER_LENGTH) {
      const frameLength = readFrameLength(buffer);
      if (frameLength !== null && frameLength > buffer.length) break;
      if (frameLength !== null && calculateCrc(buffer.slice(0, frameLength)) === 0) {
        const bytes = buffer.splice(0, frameLength);
        frames.push({ group: bytes[2], type: bytes[4], data: bytes.slice(5, -1) });
      } else {
        buffer.shift();
      }
    }
    return frames;
  };
}
