import { useFileCleanup } from './files/useFileCleanup';
import { RecordingBanner } from './recording/RecordingBanner';
import { useRecordingController } from './recording/useVoiceRecorder';
import { useUploadQueue } from './transfer/useUploadQueue';

/** Runs the account's recording, uploads and file clean-up. Render it just before the navigator. */
export function AttachmentsHost() {
  useRecordingController();
  useUploadQueue();
  useFileCleanup();
  return <RecordingBanner />;
}
