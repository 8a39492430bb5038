export const FRAMES_PER_SEC = 44_100 / 1_024;

/** One frame of AAC-LC at 44.1 kHz in mono, whose payload is the bytes 1, 2 and 3. */
export const ADTS_FRAME = Uint8Array.of(0xff, 0xf1, 0x50, 0x40, 0x01, 0x5f, 0xfc, 1, 2, 3);

export function buildAdtsStream(frameCount: number) {
  return new Uint8Array(Buffer.alloc(frameCount * ADTS_FRAME.length, ADTS_FRAME));
}
