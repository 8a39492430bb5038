import { Stack } from 'expo-router';

import { ReminderScheduler } from '@/reminders/components/ReminderScheduler';

import { useStackOptions } from './useStackOptions';

/** The account's screens, and the work that continues whichever of them is open. */
export function AccountStack() {
  const screenOptions = useStackOptions();
  return (
    <>
      <Stack screenOptions={screenOptions} />
      <ReminderScheduler />
    </>
  );
}
