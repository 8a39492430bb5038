import { Stack } from 'expo-router';

import { useStackOptions } from './useStackOptions';

export function AccountStack() {
  return <Stack screenOptions={useStackOptions()} />;
}
