import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { usePatient } from '@/session/PatientContext';

const TABS = [
  {
    name: 'diary',
    icon: 'notebook-outline',
    areas: ['treatments', 'appointments', 'medications', 'questions'],
  },
  {
    name: 'trackers',
    icon: 'chart-box-outline',
    areas: ['symptoms', 'seizures', 'mood', 'customTrackers', 'wearables'],
  },
  { name: 'guidance', icon: 'compass-outline', areas: ['conditions'] },
] as const;

/** Tells a carer which tab holds each granted area, since Home shows only some of them. */
export function SharedAreasSection() {
  const { t } = useTranslation(['home', 'common', 'sharing']);
  const { canRead } = usePatient();
  return (
    <Section title={t('sharedWithYou')}>
      <ListCard>
        {TABS.filter(({ areas }) => areas.some(canRead)).map(({ name, icon, areas }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="blue" />}
            title={t(`common:tabs.${name}`)}
            subtitle={areas
              .filter(canRead)
              .map((area) => t(`sharing:areas.${area}.name`))
              .join(', ')}
            onPress={() => router.navigate(`/${name}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
