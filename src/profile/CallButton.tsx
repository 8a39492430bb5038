import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';

import { toDialString } from './phoneNumbers';

interface CallButtonProps extends Pick<ButtonProps, 'label' | 'tone'> {
  /** As the user typed it. */
  phoneNumber: string;
}

export function CallButton({ phoneNumber, ...buttonProps }: CallButtonProps) {
  const { t } = useTranslation('help');
  const call = useMutation({
    mutationFn: () => Linking.openURL(`tel:${toDialString(phoneNumber)}`),
  });
  return (
    <>
      <Button {...buttonProps} icon="phone" onPress={call.mutate} />
      {call.isError && (
        <Notice tone="red" icon="phone-off" message={t('callFailed', { phoneNumber })} />
      )}
    </>
  );
}
