import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { TrialRecord } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { formatDate } from '@/i18n/format';
import { useServices } from '@/services/ServicesContext';

import { AboutSection } from '../components/AboutSection';
import { ComparisonSection } from '../components/ComparisonSection';
import { ContactDetails } from '../components/ContactDetails';
import { SaveButton } from '../components/SaveButton';
import { isOpenStatus, TrialBadges } from '../components/TrialBadges';
import { describeCountries, describeLocation, describeSiteCount } from '../descriptions';
import { openWebPage, showLinkFailure } from '../externalLinks';
import { useSavedTrial } from '../hooks/savedTrials';
import { useTrial } from '../hooks/serverQueries';
import { useSearchOptions } from '../hooks/useSearchOptions';
import type { SearchOptions } from '../searchOptions';

export function TrialScreen({ trialId }: { trialId: string }) {
  const { t } = useTranslation('trials');
  const { shareSheet } = useServices();
  const options = useSearchOptions().data;
  const query = useTrial(trialId);
  const trial = query.data;
  const savedTrial = useSavedTrial(trialId);
  const reference = trial ?? savedTrial;

  function shareTrial({ title, registryUrl }: TrialRecord) {
    shareSheet.shareText(`${title}\n${registryUrl ?? trialId}`).catch(showLinkFailure);
  }

  return (
    <Screen
      header={
        <StackHeader title={t('trial.title')}>
          {trial && (
            <IconButton
              icon="share-variant-outline"
              label={t('trial.share')}
              onPress={() => shareTrial(trial)}
            />
          )}
        </StackHeader>
      }
      footer={reference && <SaveButton trial={reference} />}
      onRefresh={query.refetch}
    >
      {trial && (
        <TrialBadges trial={trial}>
          {trial.isObservational && <Badge label={t('trial.observational')} />}
          {trial.sex !== 'ALL' && <Badge label={t(`trial.sexes.${trial.sex}`)} />}
        </TrialBadges>
      )}
      {reference && (
        <AppText role="heading" aria-level={2} variant="section" selectable>
          {reference.title}
        </AppText>
      )}
      <QueryState query={query}>
        {(loadedTrial) => options && <TrialContent trial={loadedTrial} options={options} />}
      </QueryState>
    </Screen>
  );
}

function TrialContent({ trial, options }: { trial: TrialRecord; options: SearchOptions }) {
  const { t } = useTranslation('trials');
  const { trialId, registryUrl, updatedOn } = trial;
  return (
    <>
      {!isOpenStatus(trial.status) && <Notice tone="amber" message={t('trial.notOpen')} />}
      <AppText variant="secondary" color="muted">
        {t('confirm', { context: options.textContext })}
      </AppText>
      <ComparisonSection trial={trial} options={options} />
      <ListCard>
        {trial.criteria.length > 0 && (
          <ListRow
            leading={<IconTile icon="text-box-outline" tone="muted" size={32} />}
            title={t('criteria.title')}
            onPress={() => router.push(`/trials/${trialId}/criteria`)}
          />
        )}
        <ListRow
          leading={<IconTile icon="hospital-building" tone="muted" size={32} />}
          title={describeSiteCount(trial.siteCount)}
          subtitle={
            trial.nearestSite
              ? t('sites.nearest', { site: describeLocation(trial) })
              : describeCountries(trial.countries)
          }
          onPress={
            trial.sites.length > 0 ? () => router.push(`/trials/${trialId}/sites`) : undefined
          }
        />
      </ListCard>
      <AboutSection trial={trial} />
      {trial.contacts.length > 0 && (
        <Section title={t('trial.contacts')}>
          <Card>
            {trial.contacts.map((contact, index) => (
              <ContactDetails key={index} contact={contact} />
            ))}
          </Card>
        </Section>
      )}
      {registryUrl !== null && (
        <Button
          icon="open-in-new"
          variant="tinted"
          label={t('trial.registry')}
          onPress={() => openWebPage(registryUrl)}
        />
      )}
      <AppText variant="secondary" color="muted" selectable>
        {t('trial.source', { trialId, name: trial.sourceName })}{' '}
        {updatedOn !== null && t('trial.updated', { date: formatDate(updatedOn) })}
      </AppText>
    </>
  );
}
