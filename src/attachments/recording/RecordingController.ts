import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import { showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { recordings } from '@/db/schema/recordings';
import { t } from '@/i18n';
import { PART_DURATION_SEC, type Take } from '@/services/recorder';

import { type FileContext, getStore } from '../context';
import { showErrorDialog, showLimitToast } from '../messages';
import { stopPlayback } from '../playback/playback';
import { countFreeSlots, type OwnedParent } from '../repository';
import { saveFullParts, saveTake } from './saveTake';
import { LEVEL_INTERVAL_SEC, toLevel, WAVEFORM_BAR_COUNT } from './waveform';

// Gives the recorder time to write the end of a part to its file.
const PART_FLUSH_DELAY_SEC = 10;

export interface ActiveRecording {
  parent: OwnedParent;
  /** The recording stops here, because its parts will then have filled the record. */
  maxDurationSec: number;
  continuesInBackground: boolean;
  durationSec: number;
  isInterrupted: boolean;
  /** The latest input levels, oldest first. */
  recentLevels: number[];
}

export const useActiveRecording = create<{ recording: ActiveRecording | null }>(() => ({
  recording: null,
}));

interface RunningTake {
  take: Take;
  timer: ReturnType<typeof setInterval>;
  levels: number[];
  fullPartCount: number;
}

/** Runs the account's one recording, whichever screen is open, and tells the user each outcome. */
export class RecordingController {
  private readonly mutex = new Mutex();
  private running: RunningTake | null = null;

  constructor(private readonly context: FileContext) {}

  /** Resolves to whether a recording into parent is now running. */
  startRecording(parent: OwnedParent, title: string): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const { recording } = useActiveRecording.getState();
      if (recording) {
        const isSameParent = recording.parent.parentId === parent.parentId;
        if (!isSameParent) showToast(t('attachments:recording.alreadyRunning'), 'refusal');
        return isSameParent;
      }
      try {
        return await this.startTake(parent, title);
      } catch {
        showErrorDialog(
          t('attachments:recording.startFailedTitle'),
          t('attachments:recording.startFailedMessage'),
        );
        return false;
      }
    });
  }

  resumeRecording(): void {
    this.running?.take.resume();
  }

  /** Resolves once the recording, if there is one, has been saved. */
  stopRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const stopped = await this.stopTake();
      if (!stopped) return;
      try {
        const partCount = await saveTake(this.context, stopped.take.name, stopped.levels);
        if (partCount === 0) showToast(t('attachments:recording.tooShort'), 'refusal');
        else showToast(t('attachments:recording.saved', { count: partCount }));
      } catch {
        void this.offerRetry();
      }
    });
  }

  /** Stops without using the database, which is closing. A kept take is recovered later. */
  abandonRecording({ deletesTake }: { deletesTake: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const stopped = await this.stopTake();
      if (stopped && deletesTake) {
        await this.context.services.recorder.deleteTake(stopped.take.name);
      }
    });
  }

  /** Saves the takes that termination of the app, or a lack of space, left unsaved. */
  recoverRecordings(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        for (const { takeName } of await this.context.database.db.select().from(recordings)) {
          if (takeName === this.running?.take.name) continue;
          const partCount = await saveTake(this.context, takeName);
          if (partCount > 0) showToast(t('attachments:recording.recovered'));
        }
      } catch {
        void this.offerRetry();
      }
    });
  }

  private async startTake(parent: OwnedParent, title: string): Promise<boolean> {
    const { recorder } = this.context.services;
    const store = getStore(this.context, parent.ownerId);
    const maxDurationSec = PART_DURATION_SEC * (await countFreeSlots(store, parent.parentId));
    if (maxDurationSec === 0) {
      showLimitToast();
      return false;
    }
    if (!(await recorder.requestPermission())) {
      showToast(t('attachments:recording.needsMicrophone'), 'refusal');
      return false;
    }

    stopPlayback();
    const take = await recorder.startTake(maxDurationSec, () => void this.stopRecording());
    try {
      const progress = { savedPartCount: 0, cursor: 0 };
      await store.db
        .insert(recordings)
        .values({ takeName: take.name, ...parent, title, ...progress });
    } catch (error) {
      await take.stop();
      await recorder.deleteTake(take.name);
      throw error;
    }
    const timer = setInterval(() => this.updateStatus(), LEVEL_INTERVAL_SEC * 1_000);
    this.running = { take, timer, levels: [], fullPartCount: 0 };
    useActiveRecording.setState({
      recording: {
        parent,
        maxDurationSec,
        continuesInBackground: take.continuesInBackground,
        durationSec: 0,
        isInterrupted: false,
        recentLevels: Array<number>(WAVEFORM_BAR_COUNT).fill(0),
      },
    });
    this.context.onChange();
    return true;
  }

  private updateStatus(): void {
    const { running } = this;
    const { recording } = useActiveRecording.getState();
    if (!running || !recording) return;
    const status = running.take.getStatus();
    // An interrupted recorder can report 0.
    const durationSec = Math.max(status.durationSec, recording.durationSec);
    const level = status.isInterrupted ? 0 : toLevel(status.levelDb);
    running.levels[Math.floor(durationSec / LEVEL_INTERVAL_SEC)] = level;
    const recentLevels = [...recording.recentLevels.slice(1), level];
    useActiveRecording.setState({
      recording: { ...recording, durationSec, isInterrupted: status.isInterrupted, recentLevels },
    });

    if (durationSec >= recording.maxDurationSec) {
      void this.stopRecording();
    } else if (
      durationSec - PART_FLUSH_DELAY_SEC >=
      (running.fullPartCount + 1) * PART_DURATION_SEC
    ) {
      running.fullPartCount += 1;
      // A part that cannot be saved now stays in the take, and stopRecording reports the failure.
      this.mutex
        .runExclusive(() => saveFullParts(this.context, running.take.name, running.levels))
        .catch(() => {});
    }
  }

  private async stopTake(): Promise<RunningTake | null> {
    const { running } = this;
    if (!running) return null;
    this.running = null;
    clearInterval(running.timer);
    // What was captured is in storage even if the recorder has failed.
    await running.take.stop().catch(() => {});
    useActiveRecording.setState({ recording: null });
    return running;
  }

  private async offerRetry(): Promise<void> {
    const choice = await showDialog({
      title: t('attachments:recording.saveFailedTitle'),
      message: t('attachments:recording.saveFailedMessage'),
      choices: [{ value: 'retry', label: t('common:retry') }],
    });
    if (choice) await this.recoverRecordings();
  }
}
