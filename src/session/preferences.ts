import type { LocalSetting } from '@/db/localSettings';
import type { Services } from '@/services/types';
import { type Appearance, useAppearance } from '@/theme/useTheme';

export const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export const IS_APP_LOCK_ENABLED: LocalSetting<boolean> = {
  key: 'isAppLockEnabled',
  defaultValue: false,
};

// Not a LocalSetting: it also applies while no account's database is open.
const APPEARANCE_KEY = 'appearance';

export async function restoreAppearance(services: Services): Promise<void> {
  const storedValue = await services.secureStorage.getItem(APPEARANCE_KEY);
  applyAppearance(services, APPEARANCES.find((value) => value === storedValue) ?? 'system');
}

export async function saveAppearance(services: Services, appearance: Appearance): Promise<void> {
  await services.secureStorage.setItem(APPEARANCE_KEY, appearance);
  applyAppearance(services, appearance);
}

function applyAppearance(services: Services, appearance: Appearance): void {
  services.setNativeAppearance(appearance);
  useAppearance.setState({ appearance });
}
