import { useTranslation } from 'react-i18next';

import { revokeShareLink } from '@/api/generated/sdk.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { ErrorNotice } from '@/components/ErrorNotice';
import { PageTitle } from '@/components/PageTitle';
import { goBack, StackHeader } from '@/components/screen/headers';
import { QueryState } from '@/components/states';
import { formatDateRange, formatDateTime } from '@/i18n/format';

import { joinAreaNames } from '../areas';
import { OpenedCountBadge } from '../components/OpenedCountBadge';
import { OwnDataScreen } from '../components/OwnDataScreen';
import { ShareLinkCard } from '../components/ShareLinkCard';
import { selectItem, useShareLinks } from '../hooks/queries';
import { useRevocation } from '../hooks/useRevocation';
import { useSummaryPreview } from '../hooks/useSummaryPreview';

export function ShareLinkScreen({ linkId }: { linkId: string }) {
  const { t } = useTranslation('sharing');
  const query = selectItem(useShareLinks(), linkId);
  const preview = useSummaryPreview();
  const revocation = useRevocation({
    textKey: 'linkRevocation',
    sendRequest: () => revokeShareLink({ path: { linkId } }),
    onRevoked: goBack,
  });

  return (
    <OwnDataScreen header={<StackHeader title={t('summaries.screenTitle')} />}>
      {!revocation.isRevoked && (
        <QueryState query={query}>
          {(link) => (
            <>
              <PageTitle
                title={link.label ?? t('link.title')}
                subtitle={formatDateRange(link.rangeFrom, link.rangeTo)}
              >
                <OpenedCountBadge count={link.openedCount} />
              </PageTitle>
              <ShareLinkCard link={link} />
              <AppText variant="secondary" color="muted">
                {t('link.warning')}
              </AppText>
              <ListCard>
                <DetailRow
                  label={t('link.expiry')}
                  value={formatDateTime(new Date(link.expiresAt))}
                />
                <DetailRow label={t('link.areas')} value={joinAreaNames(link.areas)} />
              </ListCard>
              <ErrorNotice error={preview.error} />
              <Button
                label={t('summaries.preview')}
                icon="file-eye-outline"
                variant="tinted"
                isLoading={preview.isPending}
                onPress={() => preview.mutate(link)}
              />
              <Button
                label={t('linkRevocation.action')}
                variant="plain"
                tone="red"
                isLoading={revocation.isPending}
                onPress={revocation.confirmRevocation}
              />
            </>
          )}
        </QueryState>
      )}
    </OwnDataScreen>
  );
}
