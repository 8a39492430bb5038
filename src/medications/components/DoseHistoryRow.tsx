import { useState } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatDate, joinDetails } from '@/i18n/format';
import { usePatient } from '@/session/PatientContext';

import { describeDose } from '../descriptions';
import { type Dose, getDoseState } from '../doses';
import { DOSE_ICONS } from './DoseRow';
import { DoseSheet } from './DoseSheet';

export function DoseHistoryRow({ dose, now }: { dose: Dose; now: number }) {
  const canRecord = usePatient().canWrite('medications');
  // An id instead of a flag, because a virtualised list reuses this component for other doses.
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const day = `${formatDate(dose.date, 'weekday')} ${formatDate(dose.date, 'dayMonth')}`;
  return (
    <>
      <ListRow
        leading={<IconTile {...DOSE_ICONS[getDoseState(dose, now)]} />}
        title={joinDetails(day, dose.dose)}
        subtitle={describeDose(dose, now)}
        onPress={canRecord ? () => setOpenDoseId(dose.id) : undefined}
      />
      <DoseSheet
        dose={dose.id === openDoseId ? dose : undefined}
        now={now}
        onClose={() => setOpenDoseId(null)}
      />
    </>
  );
}
