import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { parseAdts } from './adts';
import { buildM4a } from './m4a';
import { PART_DURATION_SEC, type Recorder, type Take } from '../../recorder';
import { deleteIfPresent } from '../fileStorage';

const BIT_RATE = 64_000;
const SILENCE_DB = -160;
// Three times a part's nominal size, because an encoder may exceed the bit rate.
const MAX_PART_BYTES = 3 * (BIT_RATE / 8) * PART_DURATION_SEC;

/**
 * A take is one ADTS stream, which is cut into M4A parts. Recording M4A directly would leave an
 * unplayable file if the app were terminated, and Android cannot start the next part while locked.
 * ADTS is not stored as it is, because Android's player cannot seek in it.
 */
export const recorder: Recorder = {
  async isPermissionDenied() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  startTake,
  async readPart(takeName, cursor) {
    const file = new File(Paths.document, takeName);
    const audio = file.exists ? parseAdts(readBytesFrom(file, cursor), PART_DURATION_SEC) : null;
    if (!audio) return null;
    return {
      bytes: buildM4a(audio),
      mimeType: 'audio/mp4',
      durationSec: audio.durationSec,
      nextCursor: audio.nextOffset === null ? null : cursor + audio.nextOffset,
    };
  },
  deleteTake: async (takeName) => deleteIfPresent(new File(Paths.document, takeName)),
};

async function startTake(maxDurationSec: number, onEnd: () => void): Promise<Take> {
  const continuesInBackground = await requestBackgroundRecording();
  await setAudioModeAsync({
    allowsRecording: true,
    allowsBackgroundRecording: continuesInBackground,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });

  // A reused recorder can overwrite its previous file on iOS.
  const audioRecorder = new AudioModule.AudioRecorder({
    directory: 'document',
    extension: '.aac',
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: BIT_RATE,
    isMeteringEnabled: true,
    // iOS takes the container from the extension.
    ...(Platform.OS === 'ios'
      ? RecordingPresets.HIGH_QUALITY.ios
      : { outputFormat: 'aac_adts', audioEncoder: 'aac' }),
  });
  try {
    await audioRecorder.prepareToRecordAsync();
    audioRecorder.record({ forDuration: maxDurationSec });
  } catch (error) {
    audioRecorder.release();
    throw error;
  }
  const subscription = audioRecorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) onEnd();
  });

  const file = new File(audioRecorder.uri!);
  return {
    name: `${file.parentDirectory.name}/${file.name}`,
    continuesInBackground,
    getStatus: () => ({
      durationSec: audioRecorder.currentTime,
      levelDb: audioRecorder.getStatus().metering ?? SILENCE_DB,
      isInterrupted: !audioRecorder.isRecording,
    }),
    resume() {
      // The library resumes only from its own paused state, which an interruption may not have set.
      if (audioRecorder.getStatus().isRecording) audioRecorder.pause();
      audioRecorder.record();
    },
    async stop() {
      subscription.remove();
      try {
        await audioRecorder.stop();
      } finally {
        audioRecorder.release();
      }
    },
  };
}

/** From Android 13, recording in the background needs permission to show its notification. */
async function requestBackgroundRecording(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < 33) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

function readBytesFrom(file: File, offset: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(Math.min(file.size - offset, MAX_PART_BYTES));
  } finally {
    handle.close();
  }
}
