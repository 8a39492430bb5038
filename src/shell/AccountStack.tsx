import { Stack } from 'expo-router';

import { AttachmentsHost } from '@/attachments/AttachmentsHost';
import { ReminderScheduler } from '@/reminders/components/ReminderScheduler';
import { HealthStoreImporter } from '@/wearables/components/HealthStoreImporter';

import { useStackOptions } from './useStackOptions';

/** The account's screens, and the work that continues whichever of them is open. */
export function AccountStack() {
  const screenOptions = useStackOptions();
  return (
    <>
      <AttachmentsHost />
      <Stack screenOptions={screenOptions} />
      <ReminderScheduler />
      <HealthStoreImporter />
    </>
  );
}
