import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { TabHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { useProfile } from '@/profile/useProfile';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { requestSync } from '@/sync/syncStatus';
import { spacing } from '@/theme/tokens';

import { getGuidanceCounts } from './repository';
import { ToolCard } from './ToolCard';

export function GuidanceScreen() {
  const { t } = useTranslation(['guidance', 'common']);
  const patient = usePatient();
  const role = useProfile().data?.role;
  const audience = patient.isSelf && role !== 'carer' ? 'patient' : 'carer';
  const { savedTrialCount = 0, conditionCount = 0 } =
    useLocalQuery(['guidanceCounts'], getGuidanceCounts).data ?? {};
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
        description={t(`trials.${audience}`)}
      >
        {savedTrialCount > 0 && (
          <Badge
            tone="accent"
            icon="bookmark"
            label={t('trials.saved', { count: savedTrialCount })}
          />
        )}
        {offlineBadge}
      </ToolCard>
      <ToolCard
        href="/benefits"
        icon="hand-heart-outline"
        tone="green"
        title={t('benefits.title')}
        description={t(`benefits.${audience}`)}
      >
        {offlineBadge}
      </ToolCard>
      {patient.canRead('conditions') && (
        <ToolCard
          href="/conditions"
          icon="clipboard-pulse-outline"
          tone="blue"
          title={t('conditions.title')}
          description={t(patient.isSelf ? 'conditions.own' : 'conditions.shared')}
        >
          {conditionCount > 0 && (
            <Badge tone="blue" label={t('conditions.recorded', { count: conditionCount })} />
          )}
        </ToolCard>
      )}
      <AppText variant="secondary" color="muted" style={{ padding: spacing.xs }}>
        {t('disclaimer')}
      </AppText>
    </Screen>
  );
}
