import { PART_DURATION_SEC, type Recorder, type Take } from '@/services/recorder';

import { deleteBlobs, readBlob, writeBlob } from './blobStore';

const MIME_TYPE = 'audio/webm';
const FLUSH_INTERVAL_MS = 1_000;

const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true });
const closeMicrophone = (stream: MediaStream) =>
  stream.getTracks().forEach((track) => track.stop());

/** WebM cannot be cut, so each part has a MediaRecorder of its own, and a cursor is a part's index. */
export const recorder: Recorder = {
  isPermissionDenied: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state === 'denied',
  async requestPermission() {
    try {
      closeMicrophone(await openMicrophone());
      return true;
    } catch {
      return false;
    }
  },
  startTake,
  async readPart(takeName, cursor) {
    const audio = await readBlob(`${takeName}/${cursor}/audio`);
    const duration = await readBlob(`${takeName}/${cursor}/duration`);
    if (!audio || !duration) return null;
    return {
      bytes: new Uint8Array(await audio.arrayBuffer()),
      mimeType: MIME_TYPE,
      durationSec: Math.min(Number(await duration.text()), PART_DURATION_SEC),
      nextCursor: (await readBlob(`${takeName}/${cursor + 1}/duration`)) ? cursor + 1 : null,
    };
  },
  deleteTake: deleteBlobs,
};

async function startTake(): Promise<Take> {
  const stream = await openMicrophone();
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 8_192 });
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const name = `takes/${crypto.randomUUID()}`;
  const startedAt = Date.now();
  let partIndex = 0;
  let stopPart = recordPart(stream, `${name}/${partIndex}`);
  const partTimer = setInterval(() => {
    void stopPart();
    partIndex += 1;
    stopPart = recordPart(stream, `${name}/${partIndex}`);
  }, PART_DURATION_SEC * 1_000);

  return {
    name,
    continuesInBackground: true,
    getStatus: () => ({
      durationSec: (Date.now() - startedAt) / 1_000,
      levelDb: measureLevelDb(analyser),
      isInterrupted: false,
    }),
    resume() {},
    async stop() {
      clearInterval(partTimer);
      await stopPart();
      closeMicrophone(stream);
      await audioContext.close();
    },
  };
}

/** Stores the audio so far every second. Returns a function that stops and stores the rest. */
function recordPart(stream: MediaStream, directory: string): () => Promise<void> {
  const mediaRecorder = new MediaRecorder(stream, {
    mimeType: MIME_TYPE,
    audioBitsPerSecond: 64_000,
  });
  const startedAt = Date.now();
  const chunks: Blob[] = [];
  let lastWrite = Promise.resolve();
  mediaRecorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    const durationSec = (Date.now() - startedAt) / 1_000;
    lastWrite = lastWrite.then(async () => {
      await writeBlob(`${directory}/audio`, new Blob(chunks));
      await writeBlob(`${directory}/duration`, new Blob([String(durationSec)]));
    });
  };
  const stopEvent = new Promise((resolve) => mediaRecorder.addEventListener('stop', resolve));
  mediaRecorder.start(FLUSH_INTERVAL_MS);
  return async () => {
    mediaRecorder.stop();
    await stopEvent;
    await lastWrite;
  };
}

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}
