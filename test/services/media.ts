import type { Sound, SoundStatus } from '@/services/audioPlayer';
import type { DocumentViewer } from '@/services/documentViewer';
import type { FilePicker } from '@/services/filePicker';
import type { ImageEncoder } from '@/services/imageEncoder';

import type { FakeFileStorage } from './fileStorage';

export function createMockFilePicker(): jest.Mocked<FilePicker> {
  return {
    requestCameraPermission: jest.fn().mockResolvedValue(true),
    takePhoto: jest.fn().mockResolvedValue([]),
    pickImages: jest.fn().mockResolvedValue([]),
    pickPdfs: jest.fn().mockResolvedValue([]),
  };
}

/** By default its output is a copy of its input. */
export function createMockImageEncoder(storage: FakeFileStorage): jest.Mocked<ImageEncoder> {
  return {
    encodeJpeg: jest.fn(async (uri, _settings) =>
      storage.addTemporaryFile(await storage.readTemporaryFile(uri)),
    ),
  };
}

export function createMockDocumentViewer(): jest.Mocked<DocumentViewer> {
  return { openPdf: jest.fn().mockResolvedValue(true) };
}

class FakeSound implements Sound {
  status: SoundStatus = { state: 'paused', positionSec: 0 };
  rate = 1;
  isReleased = false;

  constructor(
    readonly uri: string,
    private readonly onStatus: (status: SoundStatus) => void,
  ) {}

  updateStatus(changes: Partial<SoundStatus>) {
    this.status = { ...this.status, ...changes };
    this.onStatus(this.status);
  }

  play = () => this.updateStatus({ state: 'playing' });
  pause = () => this.updateStatus({ state: 'paused' });
  seekTo = async (positionSec: number) => this.updateStatus({ positionSec });
  setRate = (rate: number) => void (this.rate = rate);
  release = () => void (this.isReleased = true);
}

export function createFakeAudioPlayer() {
  const sounds: FakeSound[] = [];
  return {
    sounds,
    async loadSound(uri: string, onStatus: (status: SoundStatus) => void) {
      const sound = new FakeSound(uri, onStatus);
      sounds.push(sound);
      return sound;
    },
  };
}
