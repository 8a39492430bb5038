import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

import { summariseAreas } from '../areas';
import { Avatar } from './Avatar';
import { BadgeRow } from './BadgeRow';
import { PermissionBadge } from './PermissionBadge';
import { useSharedPatients } from '../hooks/useSharedPatients';

export function SharedDiariesSection() {
  const { t } = useTranslation(['sharing', 'common']);
  const patients = useSharedPatients().data ?? [];
  if (patients.length === 0) return null;
  return (
    <Section title={t('sharedDiaries.title')}>
      <ListCard>
        {patients.map(({ id, displayName, areas, permission }) => {
          const name = displayName ?? t('common:unnamedPerson');
          return (
            <ListRow
              key={id}
              title={t('diaryOf', { name })}
              subtitle={summariseAreas(areas)}
              leading={<Avatar name={name} tone="blue" />}
              onPress={() => router.push(`/shared-diaries/${id}`)}
            >
              <BadgeRow>
                <PermissionBadge permission={permission} />
              </BadgeRow>
            </ListRow>
          );
        })}
      </ListCard>
    </Section>
  );
}
