import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { NotFoundState, QueryState } from '@/components/states';
import { DraftNotice } from '@/records/DraftNotice';
import { usePatient } from '@/session/PatientContext';
import { requestSync } from '@/sync/syncStatus';

import { ConditionRow } from '../components/ConditionRow';
import { DiagnosisSection } from '../components/DiagnosisSection';
import { useConditions } from '../hooks/useConditions';

export function ConditionsScreen() {
  const { t } = useTranslation('conditions');
  const { isSelf, canRead } = usePatient();
  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={
        isSelf && (
          <Button label={t('add')} icon="plus" onPress={() => router.push('/conditions/new')} />
        )
      }
      onRefresh={requestSync}
    >
      {isSelf && (
        <>
          <DraftNotice tables={['conditions']} getMessage={() => t('draft')} />
          <DiagnosisSection />
        </>
      )}
      {canRead('conditions') ? <ConditionsSection /> : <NotFoundState />}
    </Screen>
  );
}

function ConditionsSection() {
  const { t } = useTranslation('conditions');
  const { isSelf } = usePatient();
  const query = useConditions();
  return (
    <Section title={t('list.title')}>
      <QueryState query={query}>
        {(conditions) =>
          conditions.length === 0 ? (
            <EmptyState
              icon="clipboard-pulse-outline"
              tone="green"
              title={t('list.emptyTitle')}
              message={isSelf ? t('list.emptyOwn') : t('list.emptyShared')}
            />
          ) : (
            <ListCard>
              {conditions.map((condition) => (
                <ConditionRow key={condition.id} condition={condition} />
              ))}
            </ListCard>
          )
        }
      </QueryState>
    </Section>
  );
}
