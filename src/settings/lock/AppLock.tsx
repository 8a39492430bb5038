import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import { OwnDataScope } from '@/session/PatientContext';
import { IS_APP_LOCK_ENABLED } from '@/session/preferences';
import { useSession } from '@/session/sessionStore';
import { useLocalSetting } from '@/session/useLocalSetting';

import { LockScreen } from './LockScreen';
import { trackSystemScreens } from './systemScreens';
import { useLockTimeout } from './useLockTimeout';

/** Hides children while the session is locked. They stay mounted, so recordings and forms continue. */
export function AppLock({ children }: PropsWithChildren) {
  const { t } = useTranslation('settings');
  const services = useServices();
  const trackedServices = useMemo(() => trackSystemScreens(services), [services]);
  const [isEnabled] = useLocalSetting(IS_APP_LOCK_ENABLED);
  const isLocked = useSession((session) => session.isLocked);
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <ServicesContext value={trackedServices}>{children}</ServicesContext>
      </View>
      {isEnabled && <BackgroundCover />}
      {isLocked && (
        <View role="dialog" aria-modal aria-label={t('lock.title')} style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

/** Keeps the diary out of the iOS app switcher, and out of the first frame after a timeout. */
function BackgroundCover() {
  const { isInForeground } = useLockTimeout();
  if (isInForeground) return null;
  return (
    <View testID="background-cover" style={StyleSheet.absoluteFill}>
      <OwnDataScope>
        <ScreenFrame />
      </OwnDataScope>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
