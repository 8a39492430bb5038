import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { toCalendarDate } from '@/dates/calendar';
import { formatDate, formatTime } from '@/i18n/format';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { describeDose, getDoseTitle } from '../descriptions';
import { type Dose, getDoseState, isOverdue } from '../doses';
import { useDoseActions } from '../useDoseActions';
import { DOSE_ICONS } from './DoseRow';
import { TakenAtForm } from './TakenAtForm';

interface DoseSheetProps {
  /** The sheet is closed while this is undefined. */
  dose: Dose | undefined;
  /** The unrecorded doses at the same time as dose. */
  group?: Dose[];
  now: number;
  linksToMedication?: boolean;
  onClose(): void;
}

/** Records, corrects, skips or undoes one dose. */
export function DoseSheet({ dose, group = [], now, linksToMedication, onClose }: DoseSheetProps) {
  const { t } = useTranslation('medications');
  const { takeDoses, skipDose, deleteLog } = useDoseActions();
  if (!dose) return null;

  const { log } = dose;
  const state = getDoseState(dose, now);
  const canBeTaken = dose.date <= toCalendarDate(now) || state === 'due' || state === 'taken';

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  const buildTakeAction = (label: string, doses: Dose[]) => ({
    label,
    onSubmit: (takenAt: number) => closeAndRun(() => takeDoses(doses, takenAt)),
  });
  const takeLabel = t(isOverdue(dose, now) ? 'dose.takeEarlier' : 'dose.take');
  const takeActions = [buildTakeAction(state === 'taken' ? t('dose.saveTime') : takeLabel, [dose])];
  if (group.length > 1 && group.includes(dose)) {
    const label = t('dose.takeAll', { time: formatTime(dose.scheduledAt) });
    takeActions.push(buildTakeAction(label, group));
  }

  return (
    <Sheet title={getDoseTitle(dose)} onClose={onClose}>
      <ListCard>
        <ListRow
          leading={<IconTile {...DOSE_ICONS[state]} />}
          title={formatDate(dose.date, 'weekdayDayMonth')}
          subtitle={describeDose(dose, now)}
        >
          {log && <SyncBadge record={log} />}
        </ListRow>
      </ListCard>
      {(state === 'missed' || state === 'unconfirmed') && (
        <Notice tone="amber" message={t(`dose.advice.${state}`)} />
      )}
      {canBeTaken && (
        <TakenAtForm
          defaultTakenAt={log?.takenAt ?? (isOverdue(dose, now) ? dose.scheduledAt : now)}
          actions={takeActions}
        />
      )}
      {dose.time !== null && state !== 'skipped' && (
        <Button
          label={t('dose.skip')}
          variant="tinted"
          onPress={() => closeAndRun(() => skipDose(dose))}
        />
      )}
      {log && (
        <Button
          label={t('dose.removeRecord')}
          variant="plain"
          tone="red"
          onPress={() => closeAndRun(() => deleteLog(log))}
        />
      )}
      {linksToMedication && (
        <Button
          label={t('dose.openMedication')}
          variant="plain"
          onPress={() => closeAndRun(() => router.push(`/medications/${dose.medication.id}`))}
        />
      )}
    </Sheet>
  );
}
