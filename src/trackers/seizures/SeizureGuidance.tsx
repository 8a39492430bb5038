import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { EmergencyCallButton } from '@/profile/EmergencyCallButton';
import { useProfile } from '@/profile/useProfile';
import { NotesSection } from '@/records/NotesSection';
import { usePatient } from '@/session/PatientContext';
import { spacing } from '@/theme/tokens';

const FIRST_AID_STEPS = [
  { key: 'stay', icon: 'check-circle-outline', tone: 'green' },
  { key: 'cushion', icon: 'check-circle-outline', tone: 'green' },
  { key: 'avoid', icon: 'close-circle-outline', tone: 'red' },
] as const;

/** The emergency call and the seizure plan appear once isProlonged, or sooner on request. */
export function SeizureGuidance({ isProlonged }: { isProlonged: boolean }) {
  const { t } = useTranslation('trackers');
  const [isHelpRequested, setIsHelpRequested] = useState(false);

  useEffect(() => {
    if (!isProlonged) return;
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
    AccessibilityInfo.announceForAccessibility(t('timer.emergencyTitle'));
  }, [isProlonged, t]);

  return (
    <>
      {isProlonged || isHelpRequested ? (
        <>
          {/* First, so that large text does not push it off the screen. */}
          <EmergencyCallButton />
          {isProlonged && (
            <Notice
              tone="red"
              icon="alert-outline"
              title={t('timer.emergencyTitle')}
              message={t('timer.emergencyMessage')}
            />
          )}
          <SeizurePlanSection />
        </>
      ) : (
        <Button
          label={t('timer.showHelp')}
          icon="phone"
          variant="tinted"
          tone="red"
          onPress={() => setIsHelpRequested(true)}
        />
      )}
      <Section title={t('timer.firstAid.title')}>
        <Card>
          {FIRST_AID_STEPS.map(({ key, icon, tone }) => (
            <View key={key} style={styles.step}>
              <Icon name={icon} color={tone} size={24} />
              <AppText>{t(`timer.firstAid.${key}`)}</AppText>
            </View>
          ))}
        </Card>
      </Section>
    </>
  );
}

function SeizurePlanSection() {
  const { t } = useTranslation('trackers');
  const { isSelf } = usePatient();
  // The profile is the signed-in account's, so for a carer it holds the wrong person's plan.
  const ownPlan = useProfile().data?.seizurePlan ?? t('timer.noPlan');
  return (
    <NotesSection title={t('timer.plan')} notes={isSelf ? ownPlan : t('timer.planForCarer')} />
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
});
