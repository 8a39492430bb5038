import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TrialSite } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { GroupedList } from '@/components/screen/GroupedList';
import { StackHeader } from '@/components/screen/headers';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { QueryState } from '@/components/states';
import { joinDetails } from '@/i18n/format';
import { spacing } from '@/theme/tokens';

import { ContactDetails } from '../components/ContactDetails';
import { isOpenStatus, StatusBadge } from '../components/TrialBadges';
import { formatSiteDistance } from '../distances';
import { useTrial } from '../hooks/serverQueries';
import { useSearchOptions } from '../hooks/useSearchOptions';

export function SitesScreen({ trialId }: { trialId: string }) {
  const { t } = useTranslation('trials');
  const town = useSearchOptions().data?.town;
  const query = useTrial(trialId);
  const sites = query.data?.sites ?? [];
  return (
    <ScreenFrame header={<StackHeader title={t('sites.title')} />}>
      <GroupedList
        items={sites.map((site, index) => ({ ...site, id: String(index) }))}
        getGroupTitle={(site) => t(isOpenStatus(site.status) ? 'sites.open' : 'sites.notOpen')}
        renderItem={(site) => <SiteRow site={site} />}
        header={
          <Button
            icon="map-marker-outline"
            variant="tinted"
            isCompact
            label={town ? t('sites.distancesFrom', { town: town.name }) : t('sites.chooseTown')}
            onPress={() => router.push('/trials/location')}
          />
        }
        emptyState={
          <QueryState query={query}>
            {() => <AppText color="muted">{t('sites.none')}</AppText>}
          </QueryState>
        }
      />
    </ScreenFrame>
  );
}

function SiteRow({ site }: { site: TrialSite }) {
  const { t } = useTranslation('trials');
  const { facility, city, country, distanceKm } = site;
  return (
    <ListRow
      title={facility ?? t('sites.unnamed')}
      subtitle={joinDetails(
        city,
        country,
        typeof distanceKm === 'number' && formatSiteDistance(distanceKm),
      )}
    >
      <Column gap="sm" style={styles.siteDetails}>
        <StatusBadge status={site.status} />
        {site.contacts.map((contact, index) => (
          <ContactDetails key={index} contact={contact} />
        ))}
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({ siteDetails: { paddingTop: spacing.xs } });
