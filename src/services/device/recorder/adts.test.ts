import { ADTS_FRAME, buildAdtsStream } from '@test/factories/adts';

import { parseAdts } from './adts';

it('reads the format and payload of a frame', () => {
  expect(parseAdts(ADTS_FRAME, 1)).toMatchObject({
    format: { objectType: 2, sampleRate: 44_100, channelCount: 1 },
    frames: [Uint8Array.of(1, 2, 3)],
    nextOffset: null,
  });
});

it('stops at the last whole frame within maxDurationSec', () => {
  expect(parseAdts(buildAdtsStream(100), 1)?.nextOffset).toBe(43 * ADTS_FRAME.length);
});

it('drops a frame that termination cut short', () => {
  expect(parseAdts(buildAdtsStream(3).slice(0, -1), 1)?.frames).toHaveLength(2);
});

it('keeps the frames after bytes that are not audio', () => {
  const bytes = Uint8Array.of(0, 0, ...ADTS_FRAME, 0, 0, 0, ...ADTS_FRAME);

  expect(parseAdts(bytes, 1)?.frames).toHaveLength(2);
});

it('returns null for an empty file', () => {
  expect(parseAdts(new Uint8Array(), 1)).toBeNull();
});
