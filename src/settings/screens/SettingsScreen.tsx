import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useProfile } from '@/profile/useProfile';
import { useAccount } from '@/session/AccountContext';
import { Avatar } from '@/sharing/components/Avatar';
import { useAppearance } from '@/theme/useTheme';

import { LinkRow } from '../components/LinkRow';
import { SettingsPage } from '../components/SettingsPage';
import { AppLockRow } from '../lock/AppLockRow';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'dataExport', 'help', 'reminders']);
  const { email } = useAccount();
  const { appearance } = useAppearance();
  const displayName = useProfile().data?.displayName ?? email;
  return (
    <SettingsPage title={t('title')}>
      <ListCard>
        <ListRow
          leading={<Avatar name={displayName} tone="accent" />}
          title={displayName}
          subtitle={t('profile.subtitle')}
          onPress={() => router.push('/settings/profile/edit')}
        />
        <LinkRow
          href="/help/edit"
          icon="medical-bag"
          tone="red"
          title={t('help:editor.title')}
          subtitle={t('helpDetailsSubtitle')}
        />
      </ListCard>
      <Section title={t('sections.phone')}>
        <ListCard>
          <LinkRow href="/reminders" icon="bell-outline" tone="plum" title={t('reminders:title')} />
          <LinkRow
            href="/connections"
            icon="watch"
            tone="blue"
            title={t('connections.title')}
            subtitle={t('connections.subtitle')}
          />
          <LinkRow
            href="/settings/appearance"
            icon="theme-light-dark"
            tone="amber"
            title={t('appearance.title')}
            subtitle={t(`appearance.${appearance}.label`)}
          />
          <AppLockRow />
        </ListCard>
      </Section>
      <Section title={t('sections.account')}>
        <ListCard>
          <LinkRow
            href="/settings/export"
            icon="tray-arrow-down"
            tone="green"
            title={t('dataExport:title')}
            subtitle={t('dataExport:subtitle')}
          />
          <LinkRow
            href="/settings/sign-out"
            icon="logout"
            tone="muted"
            title={t('signOut.title')}
            subtitle={email}
          />
          <LinkRow
            href="/settings/delete-account"
            icon="trash-can-outline"
            tone="red"
            title={t('deletion.title')}
          />
        </ListCard>
      </Section>
      <ListCard>
        <LinkRow
          href="/settings/about"
          icon="information-outline"
          tone="muted"
          title={t('about.title')}
        />
      </ListCard>
    </SettingsPage>
  );
}
