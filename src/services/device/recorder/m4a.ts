/** Wraps AAC frames, unchanged, in the smallest MPEG-4 container (ISO/IEC 14496-12) that plays. */

import { type AacAudio, type AacFormat, SAMPLES_PER_FRAME } from './adts';

type Bytes = Uint8Array<ArrayBuffer>;

const BOX_HEADER_BYTES = 8;
const TRACK_ID = 1;
const ONE_16_16 = 0x0001_0000;
const ONE_8_8 = 0x0100;
const IDENTITY_MATRIX = [ONE_16_16, 0, 0, 0, ONE_16_16, 0, 0, 0, 0x4000_0000];
const UNDETERMINED_LANGUAGE = 0x55c4;
// The first 32 bits of most boxes hold a version, which is always 0 here, and these flags.
const NO_FLAGS = 0;
const TRACK_ENABLED_IN_MOVIE = 3;
const DATA_IN_THIS_FILE = 1;

export function buildM4a(audio: AacAudio): Bytes {
  const fileType = buildBox('ftyp', [encodeText('M4A '), encode32([0]), encodeText('M4A isom')]);
  const firstFrameOffset = fileType.length + BOX_HEADER_BYTES;
  return joinBytes([fileType, buildBox('mdat', audio.frames), buildMovie(audio, firstFrameOffset)]);
}

function buildMovie(audio: AacAudio, firstFrameOffset: number): Bytes {
  const duration = audio.frames.length * SAMPLES_PER_FRAME;
  const timing = encode32([NO_FLAGS, 0, 0, audio.format.sampleRate, duration]);
  const movieHeader = buildBox('mvhd', [
    timing,
    encode32([ONE_16_16]), // Rate
    encode16([ONE_8_8, 0]), // Volume
    encode32([0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, TRACK_ID + 1]),
  ]);
  const trackHeader = buildBox('tkhd', [
    encode32([TRACK_ENABLED_IN_MOVIE, 0, 0, TRACK_ID, 0, duration, 0, 0, 0]),
    encode16([ONE_8_8, 0]), // Volume
    encode32([...IDENTITY_MATRIX, 0, 0]),
  ]);
  const dataReference = buildBox('url ', [encode32([DATA_IN_THIS_FILE])]);
  const media = buildBox('mdia', [
    buildBox('mdhd', [timing, encode16([UNDETERMINED_LANGUAGE, 0])]),
    buildBox('hdlr', [encode32([NO_FLAGS, 0]), encodeText('soun'), new Uint8Array(13)]),
    buildBox('minf', [
      buildBox('smhd', [encode32([NO_FLAGS, 0])]),
      buildBox('dinf', [buildBox('dref', [encode32([NO_FLAGS, 1]), dataReference])]),
      buildSampleTable(audio, firstFrameOffset),
    ]),
  ]);
  return buildBox('moov', [movieHeader, buildBox('trak', [trackHeader, media])]);
}

/** Describes one chunk that holds every frame. */
function buildSampleTable({ format, frames }: AacAudio, firstFrameOffset: number): Bytes {
  const frameSizes = encode32(frames.map((frame) => frame.length));
  return buildBox('stbl', [
    buildBox('stsd', [encode32([NO_FLAGS, 1]), buildSampleEntry(format)]),
    buildBox('stts', [encode32([NO_FLAGS, 1, frames.length, SAMPLES_PER_FRAME])]),
    buildBox('stsc', [encode32([NO_FLAGS, 1, 1, frames.length, 1])]),
    buildBox('stsz', [encode32([NO_FLAGS, 0, frames.length]), frameSizes]),
    buildBox('stco', [encode32([NO_FLAGS, 1, firstFrameOffset])]),
  ]);
}

function buildSampleEntry(format: AacFormat): Bytes {
  const { objectType, sampleRateIndex, sampleRate, channelCount } = format;
  // Each descriptor (ISO/IEC 14496-1) starts with its tag and its length.
  const descriptors = [
    Uint8Array.of(3, 25, 0, 0, 0), // ES_Descriptor
    Uint8Array.of(4, 17, 0x40, 0x15, ...new Uint8Array(11)), // DecoderConfigDescriptor: AAC audio
    Uint8Array.of(5, 2), // DecoderSpecificInfo
    encode16([(objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3)]),
    Uint8Array.of(6, 1, 2), // SLConfigDescriptor
  ];
  return buildBox('mp4a', [
    encode16([0, 0, 0, 1, 0, 0, 0, 0, channelCount, 16, 0, 0, sampleRate, 0]),
    buildBox('esds', [encode32([NO_FLAGS]), ...descriptors]),
  ]);
}

function buildBox(type: string, contents: Uint8Array[]): Bytes {
  const body = joinBytes(contents);
  return joinBytes([encode32([BOX_HEADER_BYTES + body.length]), encodeText(type), body]);
}

function joinBytes(chunks: Uint8Array[]): Bytes {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function encodeText(text: string): Bytes {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

function encode16(values: number[]): Bytes {
  const view = new DataView(new ArrayBuffer(2 * values.length));
  values.forEach((value, index) => view.setUint16(2 * index, value));
  return new Uint8Array(view.buffer);
}

function encode32(values: number[]): Bytes {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  values.forEach((value, index) => view.setUint32(4 * index, value));
  return new Uint8Array(view.buffer);
}
