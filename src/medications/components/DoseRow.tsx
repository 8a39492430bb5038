import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { toCalendarDate } from '@/dates/calendar';
import { formatTime } from '@/i18n/format';
import { usePatient } from '@/session/PatientContext';
import { spacing, type Tone } from '@/theme/tokens';

import { describeDose, getDoseTitle } from '../descriptions';
import { type Dose, type DoseState, getDoseState, isOverdue } from '../doses';
import { useDoseActions } from '../useDoseActions';

export const DOSE_ICONS: Record<DoseState, { icon: IconName; tone: Tone }> = {
  taken: { icon: 'check', tone: 'green' },
  skipped: { icon: 'minus', tone: 'muted' },
  due: { icon: 'pill', tone: 'plum' },
  upcoming: { icon: 'pill', tone: 'muted' },
  untracked: { icon: 'pill', tone: 'muted' },
  missed: { icon: 'help', tone: 'amber' },
  unconfirmed: { icon: 'pause', tone: 'amber' },
};

const DOUBLE_TAP_MS = 700;

interface DoseRowProps {
  dose: Dose;
  now: number;
  onOpen(): void;
}

/** Only a dose that is due has a button to take it, so that nothing invites catching up. */
export function DoseRow({ dose, now, onOpen }: DoseRowProps) {
  const { t } = useTranslation('medications');
  const canRecord = usePatient().canWrite('medications');
  const { takeDoses, deleteLog } = useDoseActions();
  const state = getDoseState(dose, now);
  const title = getDoseTitle(dose);
  const labelValues = { title, time: formatTime(dose.time ?? dose.scheduledAt) };
  const { log } = dose;
  const lastTakePressAt = useRef(0);

  function takeDose() {
    lastTakePressAt.current = Date.now();
    takeDoses([dose]);
  }

  // Undo replaces the take button, so a double tap would otherwise show a taken dose as due.
  function undoDose() {
    if (log && Date.now() - lastTakePressAt.current > DOUBLE_TAP_MS) deleteLog(log);
  }

  // Older records are removed from the sheet, so that a stray tap cannot erase history.
  const isRecent = dose.date === toCalendarDate(now) || !isOverdue(dose, now);
  const undoButton = log && isRecent && (
    <View style={styles.undo}>
      <Button
        label={t('dose.undo')}
        accessibilityLabel={t('dose.undoLabel', labelValues)}
        variant="plain"
        isCompact
        onPress={undoDose}
      />
    </View>
  );
  const takeButton = state === 'due' && (
    <Button
      label={t('dose.take')}
      accessibilityLabel={t('dose.takeLabel', labelValues)}
      isCompact
      onPress={takeDose}
    />
  );
  return (
    <ListRow
      leading={<IconTile {...DOSE_ICONS[state]} />}
      title={title}
      subtitle={describeDose(dose, now)}
      trailing={canRecord && (undoButton || takeButton)}
      onPress={canRecord ? onOpen : () => router.push(`/medications/${dose.medication.id}`)}
    />
  );
}

// A plain button's padding is invisible, so it is cancelled to align the label with the card.
const styles = StyleSheet.create({ undo: { marginHorizontal: -spacing.lg } });
