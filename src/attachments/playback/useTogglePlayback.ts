import { showToast } from '@/components/overlays/toast';
import { t } from '@/i18n';

import { useFileContext } from '../context';
import { useActiveRecording } from '../recording/RecordingController';
import type { Attachment } from '../repository';
import { togglePlayback } from './playback';

/** The function returns false if it refused, which it does because playing would end a recording. */
export function useTogglePlayback(): (attachment: Attachment) => boolean {
  const context = useFileContext();
  return (attachment) => {
    if (useActiveRecording.getState().recording) {
      showToast(t('attachments:player.busyRecording'), 'refusal');
      return false;
    }
    void togglePlayback(context, attachment);
    return true;
  };
}
