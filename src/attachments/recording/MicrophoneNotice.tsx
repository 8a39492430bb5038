import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

export function MicrophoneNotice() {
  const { t } = useTranslation('attachments');
  return (
    <Notice
      tone="amber"
      icon="microphone-off"
      message={t('recording.needsMicrophone')}
      action={{ label: t('openSettings'), onPress: openSettings }}
    />
  );
}
