import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useSession } from '@/session/sessionStore';

import { isSystemScreenOpen } from './systemScreens';

const LOCK_TIMEOUT_MS = millisecondsInMinute;
// Finite, or a camera that was left open would keep the app unlocked.
const SYSTEM_SCREEN_TIMEOUT_MS = 15 * millisecondsInMinute;

/** Locks the session when the app returns from the background after the timeout. */
export function useLockTimeout(): { isInForeground: boolean } {
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => {
    let backgroundPeriod: { startedAt: number; timeoutMs: number } | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        const timeoutMs = isSystemScreenOpen() ? SYSTEM_SCREEN_TIMEOUT_MS : LOCK_TIMEOUT_MS;
        backgroundPeriod ??= { startedAt: Date.now(), timeoutMs };
      } else if (state === 'active' && backgroundPeriod) {
        const elapsedMs = Date.now() - backgroundPeriod.startedAt;
        // elapsedMs is negative if the phone's clock was set back.
        if (elapsedMs < 0 || elapsedMs >= backgroundPeriod.timeoutMs) {
          Keyboard.dismiss();
          useSession.setState({ isLocked: true });
        }
        backgroundPeriod = null;
      }
      setIsInForeground(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  return { isInForeground };
}
