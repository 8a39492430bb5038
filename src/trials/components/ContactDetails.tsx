import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrialContact } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import type { Action } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme/tokens';

import { composeEmail, dialNumber } from '../externalLinks';

export function ContactDetails({ contact }: { contact: TrialContact }) {
  const { t } = useTranslation('trials');
  const { name, phone, phoneExtension: extension, email } = contact;
  return (
    <View>
      {!!name && <AppText>{name}</AppText>}
      {!!phone && (
        <ContactLink
          icon="phone-outline"
          label={extension ? t('trial.extension', { phone, extension }) : phone}
          hint={t('trial.call')}
          onPress={() => dialNumber(phone)}
        />
      )}
      {!!email && (
        <ContactLink
          icon="email-outline"
          label={email}
          hint={t('trial.email')}
          onPress={() => composeEmail(email)}
        />
      )}
    </View>
  );
}

function ContactLink({ icon, label, hint, onPress }: Action & { icon: IconName; hint: string }) {
  return (
    <Touchable role="link" accessibilityHint={hint} onPress={onPress} style={styles.link}>
      <Icon name={icon} color="accent" size={20} />
      <AppText variant="secondaryLabel" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1, minWidth: 0 },
});
