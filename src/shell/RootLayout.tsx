import '@/i18n';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogHost } from '@/components/overlays/DialogHost';
import { ToastHost } from '@/components/overlays/ToastHost';
import { useServices } from '@/services/ServicesContext';
import { restoreSession } from '@/session/lifecycle';
import { restoreAppearance } from '@/session/preferences';
import { useSession } from '@/session/sessionStore';
import { useTheme } from '@/theme/useTheme';

import { createQueryClient } from './queryClient';
import { useStackOptions } from './useStackOptions';

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  const { scheme } = useTheme();
  const isLocked = useSession((session) => session.isLocked);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <DialogHost>
            <RootStack />
          </DialogHost>
          {!isLocked && <ToastHost />}
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack() {
  const services = useServices();
  const { account, isExpired, isLocked } = useSession();
  const screenOptions = useStackOptions();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () =>
      Promise.all([
        restoreSession(services),
        restoreAppearance(services),
        MaterialCommunityIcons.loadFont(),
      ]).finally(SplashScreen.hide),
    staleTime: 'static',
    gcTime: 0,
    throwOnError: true,
  });

  if (!startup.isSuccess) return null;
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={account === null || isExpired || isLocked}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
