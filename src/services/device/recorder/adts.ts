/** ADTS (ISO/IEC 13818-7) puts a header on each AAC frame, so any prefix of a stream is valid. */

export const SAMPLES_PER_FRAME = 1_024;

const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000,
];
const HEADER_BYTES = 7;
const CRC_BYTES = 2;

export interface AacFormat {
  objectType: number;
  sampleRateIndex: number;
  sampleRate: number;
  channelCount: number;
}

export interface AacAudio {
  format: AacFormat;
  /** Without their headers. */
  frames: Uint8Array[];
}

interface Frame {
  format: AacFormat;
  payload: Uint8Array;
  endOffset: number;
}

/**
 * Reads the complete frames in the first maxDurationSec of bytes, or returns null if there is none.
 * nextOffset is where the following frame starts, or null if no complete frame follows.
 */
export function parseAdts(
  bytes: Uint8Array,
  maxDurationSec: number,
): (AacAudio & { durationSec: number; nextOffset: number | null }) | null {
  let frame = findFrame(bytes, 0);
  if (!frame) return null;
  const { format } = frame;
  const frameDurationSec = SAMPLES_PER_FRAME / format.sampleRate;
  const maxFrameCount = Math.floor(maxDurationSec / frameDurationSec);

  const frames = [];
  let offset = 0;
  while (frame && frames.length < maxFrameCount) {
    frames.push(frame.payload);
    offset = frame.endOffset;
    frame = findFrame(bytes, offset);
  }
  const durationSec = frames.length * frameDurationSec;
  return { format, frames, durationSec, nextOffset: frame ? offset : null };
}

/** Skips bytes that start no frame, such as a tag, so that the audio after them is kept. */
function findFrame(bytes: Uint8Array, startOffset: number): Frame | null {
  for (let offset = startOffset; offset + HEADER_BYTES <= bytes.length; offset++) {
    const frame = readFrame(bytes, offset);
    if (frame) return frame.endOffset <= bytes.length ? frame : null;
  }
  return null;
}

function readFrame(bytes: Uint8Array, offset: number): Frame | null {
  const header = new DataView(bytes.buffer, bytes.byteOffset + offset, HEADER_BYTES);
  const readBits = (firstBit: number, bitCount: number) =>
    (header.getUint32(Math.floor(firstBit / 8)) << (firstBit % 8)) >>> (32 - bitCount);

  const hasSyncWord = readBits(0, 12) === 0xfff;
  const hasCrc = readBits(15, 1) === 0;
  const objectType = readBits(16, 2) + 1;
  const sampleRateIndex = readBits(18, 4);
  const channelCount = readBits(23, 3);
  const endOffset = offset + readBits(30, 13);

  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  const payloadOffset = offset + HEADER_BYTES + (hasCrc ? CRC_BYTES : 0);
  if (!hasSyncWord || !sampleRate || endOffset < payloadOffset) return null;
  return {
    format: { objectType, sampleRateIndex, sampleRate, channelCount },
    payload: bytes.subarray(payloadOffset, endOffset),
    endOffset,
  };
}
