import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Grant } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

import { summariseAreas } from '../areas';
import { Avatar } from './Avatar';
import { BadgeRow } from './BadgeRow';
import { PermissionBadge } from './PermissionBadge';

export function CarersSection({ grants }: { grants: Grant[] }) {
  const { t } = useTranslation('sharing');
  return (
    <Section title={t('carers.title')}>
      <ListCard>
        {grants.length === 0 && (
          <ListRow
            title={t('carers.emptyTitle')}
            subtitle={t('carers.emptyMessage')}
            leading={<IconTile icon="account-heart-outline" />}
          />
        )}
        {grants.map((grant) => (
          <ListRow
            key={grant.id}
            title={grant.carerName ?? grant.carerEmail}
            subtitle={summariseAreas(grant.areas)}
            leading={<Avatar name={grant.carerName} tone="accent" />}
            onPress={() => router.push(`/carers/${grant.id}`)}
          >
            <BadgeRow>
              {grant.status === 'invited' && (
                <Badge tone="amber" icon="clock-outline" label={t('carers.invited')} />
              )}
              <PermissionBadge permission={grant.permission} />
            </BadgeRow>
          </ListRow>
        ))}
      </ListCard>
      <Button
        label={t('carers.invite')}
        icon="account-plus-outline"
        onPress={() => router.push('/carers/new')}
      />
    </Section>
  );
}
