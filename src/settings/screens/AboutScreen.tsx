import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { openWebPage } from '@/trials/externalLinks';

import { LogoHeading } from '../components/LogoHeading';
import { SettingsPage } from '../components/SettingsPage';

const PRIVACY_TOPICS = [
  { key: 'phone', icon: 'cellphone-lock', tone: 'accent' },
  { key: 'server', icon: 'cloud-outline', tone: 'blue' },
  { key: 'people', icon: 'account-heart-outline', tone: 'plum' },
] as const;

const CREDITS = [
  { key: 'trials', url: 'https://clinicaltrials.gov' },
  { key: 'towns', url: 'https://www.geonames.org' },
  { key: 'conditions', url: null },
  { key: 'benefits', url: null },
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <SettingsPage title={t('about.title')}>
      <LogoHeading
        title={t('common:appName')}
        subtitle={t('about.version', { version: Constants.expoConfig?.version ?? '' })}
      />
      <Notice message={t('about.disclaimer')} />
      <Section title={t('about.privacyTitle')}>
        <ListCard>
          {PRIVACY_TOPICS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`about.privacy.${key}.title`)}
              subtitle={t(`about.privacy.${key}.text`)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('about.creditsTitle')}>
        <ListCard>
          {CREDITS.map(({ key, url }) => (
            <ListRow
              key={key}
              title={t(`about.credits.${key}.title`)}
              subtitle={t(`about.credits.${key}.text`)}
              onPress={url ? () => openWebPage(url) : undefined}
            />
          ))}
        </ListCard>
      </Section>
    </SettingsPage>
  );
}
