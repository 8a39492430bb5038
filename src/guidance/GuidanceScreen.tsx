import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TabHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { useConditions } from '@/conditions/hooks/useConditions';
import { useProfile } from '@/profile/useProfile';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { requestSync } from '@/sync/syncStatus';
import { spacing } from '@/theme/tokens';

import { ConditionBadges } from './ConditionBadges';
import { countSavedTrials } from './repository';
import { ToolCard } from './ToolCard';

export function GuidanceScreen() {
  const { t } = useTranslation(['guidance', 'common']);
  const patient = usePatient();
  const role = useProfile().data?.role;
  const audience = patient.isSelf && role !== 'carer' ? 'patient' : 'carer';
  const { data: savedTrialCount = 0 } = useLocalQuery(['savedTrialCount'], countSavedTrials);
  const { data: conditions = [] } = useConditions();
  const offlineBadge = !useIsOnline() && (
    <Badge tone="amber" icon="wifi-off" label={t('common:needsInternet.title')} />
  );

  return (
    <Screen header={<TabHeader title={t('title')} />} onRefresh={requestSync}>
      <ToolCard
        href="/trials"
        icon="flask-outline"
        tone="accent"
        title={t('trials.title')}
        subtitle={t('trials.subtitle')}
        description={t(`trials.${audience}`)}
        badges={offlineBadge}
      >
        {savedTrialCount > 0 && (
          <ListRow
            leading={<Icon name="bookmark" color="accent" />}
            title={t('trials.saved', { count: savedTrialCount })}
            onPress={() => router.push('/trials/saved')}
          />
        )}
      </ToolCard>
      <ToolCard
        href="/benefits"
        icon="hand-heart-outline"
        tone="blue"
        title={t('benefits.title')}
        subtitle={t('benefits.subtitle')}
        description={t(`benefits.${audience}`)}
        badges={offlineBadge}
      />
      {patient.canRead('conditions') && (
        <ToolCard
          href="/conditions"
          icon="clipboard-pulse-outline"
          tone="green"
          title={t('conditions.title')}
          subtitle={t('conditions.subtitle')}
          description={t(patient.isSelf ? 'conditions.own' : 'conditions.shared')}
          badges={conditions.length > 0 && <ConditionBadges conditions={conditions} />}
        />
      )}
      <AppText variant="secondary" color="muted" style={{ padding: spacing.xs }}>
        {t('disclaimer')}
      </AppText>
    </Screen>
  );
}
