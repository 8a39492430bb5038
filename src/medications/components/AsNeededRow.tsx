import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { toCalendarDate } from '@/dates/calendar';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { describeLastTaken, getMedicationTitle } from '../descriptions';
import { getLastTakenAt } from '../doseRepository';
import { buildAsNeededDose } from '../doses';
import type { Medication } from '../repository';
import { useDoseActions } from '../useDoseActions';
import { TakenAtForm } from './TakenAtForm';

interface AsNeededRowProps {
  medication: Medication;
  now: number;
  /** False on the medication's own screen, which already names it. */
  linksToMedication?: boolean;
}

export function AsNeededRow({ medication, now, linksToMedication }: AsNeededRowProps) {
  const { t } = useTranslation('medications');
  const canRecord = usePatient().canWrite('medications');
  const { takeDoses } = useDoseActions();
  const [isRecording, setIsRecording] = useState(false);
  const { data: lastTakenAt } = useLocalQuery(['lastTakenAt', medication.id], (store) =>
    getLastTakenAt(store, medication.id),
  );
  const today = toCalendarDate(now);
  const title = getMedicationTitle(medication, today);
  const lastTakenText = lastTakenAt === undefined ? '' : describeLastTaken(lastTakenAt, today);

  function takeDose(takenAt: number) {
    setIsRecording(false);
    takeDoses([buildAsNeededDose(medication, takenAt)], takenAt);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="medical-bag" tone="plum" />}
        title={linksToMedication ? title : lastTakenText}
        subtitle={linksToMedication ? lastTakenText : null}
        onPress={linksToMedication ? () => router.push(`/medications/${medication.id}`) : undefined}
        trailing={
          canRecord && (
            <Button
              label={t('asNeeded.record')}
              accessibilityLabel={t('asNeeded.recordLabel', { title })}
              variant="tinted"
              isCompact
              onPress={() => setIsRecording(true)}
            />
          )
        }
      />
      {isRecording && (
        <Sheet title={title} onClose={() => setIsRecording(false)}>
          {!!medication.instructions && <AppText>{medication.instructions}</AppText>}
          <Notice tone="plum" icon="history" message={lastTakenText} />
          <TakenAtForm
            defaultTakenAt={now}
            actions={[{ label: t('dose.take'), onSubmit: takeDose }]}
          />
        </Sheet>
      )}
    </>
  );
}
