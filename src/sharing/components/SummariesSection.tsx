import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { revokeShareLink } from '@/api/generated/sdk.gen';
import type { ShareLinkDetails } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatDate } from '@/i18n/format';

import { summariseAreas } from '../areas';
import { BadgeRow } from './BadgeRow';
import { OpenedCountBadge } from './OpenedCountBadge';
import { useRevocation } from '../hooks/useRevocation';

export function SummariesSection({ links }: { links: ShareLinkDetails[] }) {
  const { t } = useTranslation('sharing');
  return (
    <Section title={t('summaries.title')}>
      <ListCard>
        {links.length === 0 && (
          <ListRow
            title={t('summaries.emptyTitle')}
            subtitle={t('summaries.emptyMessage')}
            leading={<IconTile icon="stethoscope" tone="blue" />}
          />
        )}
        {links.map((link) => (
          <ShareLinkRow key={link.id} link={link} />
        ))}
      </ListCard>
      <Button
        label={t('summaries.create')}
        icon="file-document-plus-outline"
        variant="tinted"
        onPress={() => router.push('/summaries/new')}
      />
    </Section>
  );
}

function ShareLinkRow({ link }: { link: ShareLinkDetails }) {
  const { t } = useTranslation('sharing');
  const name = link.label ?? summariseAreas(link.areas);
  const revocation = useRevocation({
    textKey: 'linkRevocation',
    sendRequest: () => revokeShareLink({ path: { linkId: link.id } }),
  });
  return (
    <ListRow
      title={name}
      subtitle={t('summaries.expires', { date: formatDate(new Date(link.expiresAt), 'dayMonth') })}
      leading={<IconTile icon="qrcode" tone="blue" />}
      onPress={() => router.push(`/summaries/${link.id}`)}
      trailing={
        <Button
          label={t('linkRevocation.shortAction')}
          accessibilityLabel={t('linkRevocation.shortActionLabel', { name })}
          variant="plain"
          tone="red"
          isCompact
          isLoading={revocation.isPending || revocation.isRevoked}
          onPress={revocation.confirmRevocation}
        />
      }
    >
      <BadgeRow>
        <OpenedCountBadge count={link.openedCount} />
      </BadgeRow>
    </ListRow>
  );
}
