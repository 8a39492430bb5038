import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PageTitle } from '@/components/PageTitle';
import { Section } from '@/components/Section';
import { toCalendarDate } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { RecordAttachments } from '@/questions/components/RecordAttachments';
import { RecordDetail } from '@/records/RecordDetail';
import { usePatient } from '@/session/PatientContext';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { AsNeededRow } from '../components/AsNeededRow';
import { CyclePrompt } from '../components/CyclePrompt';
import { MoveCycleButton } from '../components/MoveCycleButton';
import { PhaseList } from '../components/PhaseList';
import { RecentDosesSection } from '../components/RecentDosesSection';
import { StopButton } from '../components/StopButton';
import { findCycleToConfirm, listCycles } from '../cycles';
import { describeMedication, getMedicationTitle } from '../descriptions';
import type { Medication } from '../repository';
import { isAvailableAsNeeded, isCurrent } from '../schedule';

export function MedicationScreen({ medicationId }: { medicationId: string }) {
  const { t } = useTranslation('medications');
  return (
    <RecordDetail
      table="medications"
      recordId={medicationId}
      title={t('title')}
      editHref={`/medications/${medicationId}/edit`}
    >
      {(medication) => <MedicationDetails medication={medication} />}
    </RecordDetail>
  );
}

function MedicationDetails({ medication }: { medication: Medication }) {
  const { t } = useTranslation('medications');
  const canEdit = usePatient().canWrite('medications');
  const now = useNow();
  const today = toCalendarDate(now);
  const { id, phases, instructions, active } = medication;
  const nextCycle = listCycles(phases).find(({ startDate }) => startDate >= today);
  // CyclePrompt has a button of its own.
  const canMoveCycle = canEdit && active && !findCycleToConfirm(phases, today);
  return (
    <>
      <PageTitle
        title={getMedicationTitle(medication, today)}
        subtitle={describeMedication(medication, today)}
      >
        <SyncBadge record={medication} />
      </PageTitle>
      {!!instructions && <Notice tone="plum" icon="text-box-outline" message={instructions} />}
      {canEdit && <CyclePrompt medication={medication} today={today} />}
      {isAvailableAsNeeded(medication, today) && (
        <ListCard>
          <AsNeededRow medication={medication} now={now} />
        </ListCard>
      )}
      {!medication.asNeeded && (
        <Section title={t('schedule.title')}>
          <PhaseList phases={phases} today={active ? today : null} showsTotal={active} />
          {canMoveCycle && nextCycle && (
            <MoveCycleButton medication={medication} cycle={nextCycle} />
          )}
        </Section>
      )}
      <RecentDosesSection medicationId={id} now={now} />
      <RecordAttachments parentType="medication" parentId={id} canEdit={canEdit} />
      {canEdit &&
        (isCurrent(medication, today) ? (
          <StopButton medication={medication} today={today} />
        ) : (
          <Button
            label={t('restart')}
            icon="restart"
            variant="plain"
            onPress={() => router.push(`/medications/${id}/edit`)}
          />
        ))}
    </>
  );
}
