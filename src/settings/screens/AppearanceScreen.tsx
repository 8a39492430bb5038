import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Column } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { useServices } from '@/services/ServicesContext';
import { APPEARANCES, saveAppearance } from '@/session/preferences';
import { type Appearance, useAppearance } from '@/theme/useTheme';

import { SettingsPage } from '../components/SettingsPage';

const TILES = {
  system: { icon: 'cellphone', tone: 'accent' },
  light: { icon: 'white-balance-sunny', tone: 'amber' },
  dark: { icon: 'weather-night', tone: 'plum' },
} as const;

export function AppearanceScreen() {
  const { t } = useTranslation('settings');
  const services = useServices();
  const { appearance } = useAppearance();
  const mutation = useMutation({
    mutationFn: (value: Appearance) => saveAppearance(services, value),
  });
  return (
    <SettingsPage title={t('appearance.title')}>
      <Column role="radiogroup" aria-label={t('appearance.title')}>
        {APPEARANCES.map((value) => (
          <OptionCard
            key={value}
            {...TILES[value]}
            label={t(`appearance.${value}.label`)}
            description={t(`appearance.${value}.description`)}
            isSelected={value === appearance}
            onPress={() => mutation.mutate(value)}
          />
        ))}
      </Column>
      <ErrorNotice error={mutation.error} />
      <AppText variant="secondary" color="muted">
        {t('appearance.textSize')}
      </AppText>
    </SettingsPage>
  );
}
