import { Button } from '@/components/Button';

import { MicrophoneNotice } from '../recording/MicrophoneNotice';
import { RecordingPanel } from '../recording/RecordingPanel';
import { useVoiceRecorder } from '../recording/useVoiceRecorder';
import type { Parent } from '../repository';

interface RecordingControlProps extends Parent {
  /** The text of the button that starts recording. */
  label: string;
  /** Names the saved voice note. */
  title?: string;
}

/** A button that records into a parent, and becomes the timer, level meter and Stop button. */
export function RecordingControl({ label, ...target }: RecordingControlProps) {
  const { recordingParentId, isMicrophoneDenied, startRecording } = useVoiceRecorder();
  if (recordingParentId === target.parentId) return <RecordingPanel />;
  return (
    <>
      <Button
        label={label}
        icon="microphone"
        variant="tinted"
        isDisabled={isMicrophoneDenied}
        onPress={() => startRecording(target)}
      />
      {isMicrophoneDenied && <MicrophoneNotice />}
    </>
  );
}
