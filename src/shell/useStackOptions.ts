import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme/useTheme';

type GetScreenOptions = (screen: { route: { name: string } }) => NativeStackNavigationOptions;

/**
 * A route named new or edit slides up. It is not a native modal, which on iOS would cover the
 * app's toasts and dialogs.
 */
export function useStackOptions(): GetScreenOptions {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return ({ route }) => {
    const animation = /\/(new|edit)$/.test(route.name) ? 'slide_from_bottom' : 'default';
    return {
      headerShown: false,
      contentStyle: { backgroundColor: colors.page },
      animation: isMotionReduced ? 'none' : animation,
      animationDuration: 250,
    };
  };
}
