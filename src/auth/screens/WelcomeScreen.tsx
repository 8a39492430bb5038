import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { spacing } from '@/theme/tokens';

const FEATURES = [
  { key: 'diary', icon: 'notebook', tone: 'blue' },
  { key: 'trackers', icon: 'chart-line', tone: 'plum' },
  { key: 'guidance', icon: 'compass', tone: 'amber' },
  { key: 'sharing', icon: 'account-heart', tone: 'accent' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <Screen
      footer={
        <>
          <Button label={t('welcome.signIn')} onPress={() => router.push('/sign-in')} />
          <AppText variant="secondary" color="muted" isCentered>
            {t('welcome.noPassword')}
          </AppText>
        </>
      }
    >
      <Column style={styles.introduction}>
        <Image
          aria-hidden
          source={require('../../../assets/splash-icon.png')}
          style={styles.logo}
        />
        <AppText role="heading" variant="value">
          {t('common:appName')}
        </AppText>
        <AppText color="muted" isCentered>
          {t('welcome.purpose')}
        </AppText>
      </Column>
      <ListCard>
        {FEATURES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`welcome.${key}.title`)}
            subtitle={t(`welcome.${key}.subtitle`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', padding: spacing.md, paddingTop: 4 * spacing.lg },
  logo: { width: 96, height: 96, marginBottom: spacing.xs },
});
