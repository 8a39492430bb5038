import { create } from 'zustand';

import type { Sound, SoundStatus } from '@/services/audioPlayer';

import type { FileContext } from '../context';
import { getAttachmentUri } from '../files/localFiles';
import type { Attachment } from '../repository';

// The order in which the speed button steps through them.
const RATES = [1, 1.25, 1.5, 2, 0.75];
// An attachment's duration is rounded to whole seconds.
const END_TOLERANCE_SEC = 0.5;

export interface Playback {
  attachmentId: string;
  state: SoundStatus['state'] | 'loading';
  positionSec: number;
  durationSec: number;
  /** Why the file could not be loaded. */
  error?: unknown;
}

/** One voice note plays at a time. The rate carries over to the next. */
export const usePlayback = create<{ playback: Playback | null; rate: number }>(() => ({
  playback: null,
  rate: 1,
}));

let sound: Sound | null = null;
// Lets a load that finishes late see that it has been superseded.
let generation = 0;

/** Plays attachment, or pauses it if it is playing. */
export async function togglePlayback(context: FileContext, attachment: Attachment): Promise<void> {
  const { playback } = usePlayback.getState();
  if (playback?.attachmentId !== attachment.id || playback.state === 'failed') {
    return startPlayback(context, attachment);
  }
  if (playback.state === 'loading') return stopPlayback();
  if (playback.state === 'playing') return sound?.pause();

  const remainingSec = playback.durationSec - playback.positionSec;
  if (playback.state === 'finished' || remainingSec <= END_TOLERANCE_SEC) await seekPlayback(0);
  sound?.play();
}

export async function seekPlayback(targetSec: number): Promise<void> {
  const { playback } = usePlayback.getState();
  if (!playback || !sound) return;
  const positionSec = Math.min(Math.max(targetSec, 0), playback.durationSec);
  updatePlayback({ positionSec });
  await sound.seekTo(positionSec);
}

export function selectNextRate(): void {
  const rate = RATES[(RATES.indexOf(usePlayback.getState().rate) + 1) % RATES.length]!;
  usePlayback.setState({ rate });
  sound?.setRate(rate);
}

export function stopPlayback(): void {
  generation += 1;
  sound?.release();
  sound = null;
  usePlayback.setState({ playback: null });
}

async function startPlayback(context: FileContext, attachment: Attachment): Promise<void> {
  stopPlayback();
  const ownGeneration = generation;
  const isCurrent = () => generation === ownGeneration;
  const durationSec = attachment.durationSec ?? 0;
  usePlayback.setState({
    playback: { attachmentId: attachment.id, state: 'loading', positionSec: 0, durationSec },
  });
  try {
    const uri = await getAttachmentUri(context, attachment);
    if (!isCurrent()) return;
    const loadedSound = await context.services.audioPlayer.loadSound(uri, updatePlayback);
    if (!isCurrent()) return loadedSound.release();
    sound = loadedSound;
    sound.setRate(usePlayback.getState().rate);
    sound.play();
  } catch (error) {
    if (isCurrent()) updatePlayback({ state: 'failed', error });
  }
}

function updatePlayback(changes: Partial<Playback>): void {
  usePlayback.setState(({ playback }) => ({ playback: playback && { ...playback, ...changes } }));
}
