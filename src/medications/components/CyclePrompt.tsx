import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { WrapRow } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/overlays/toast';
import type { CalendarDate } from '@/dates/calendar';
import { updateRecord } from '@/db/records';
import { formatDate } from '@/i18n/format';
import { useLocalMutation } from '@/session/localData';
import { spacing } from '@/theme/tokens';

import { confirmCycle, type Cycle, findCycleToConfirm } from '../cycles';
import { getMedicationTitle } from '../descriptions';
import type { Medication } from '../repository';
import { MoveCycleButton } from './MoveCycleButton';

interface CyclePromptProps {
  medication: Medication;
  today: CalendarDate;
}

/** Asks whether the next cycle goes ahead. Renders nothing if no cycle needs confirming. */
export function CyclePrompt({ medication, today }: CyclePromptProps) {
  const { t } = useTranslation('medications');
  const confirmMutation = useLocalMutation((store, cycle: Cycle) =>
    updateRecord(store, 'medications', medication.id, {
      phases: confirmCycle(medication.phases, cycle),
    }),
  );
  const cycle = findCycleToConfirm(medication.phases, today);
  if (!cycle || !medication.active) return null;

  const { number, startDate } = cycle;
  // A cycle that goes ahead late must be moved. Confirming it would leave it short of doses.
  const isLate = startDate < today;
  return (
    <ListCard>
      <View>
        <ListRow
          leading={<IconTile icon="autorenew" tone="amber" />}
          title={t(isLate ? 'cycle.lateQuestion' : 'cycle.question', { number })}
          subtitle={t('cycle.planned', {
            title: getMedicationTitle(medication, startDate),
            date: formatDate(startDate, 'weekdayDayMonth'),
          })}
        />
        <WrapRow style={styles.actions}>
          <View style={styles.action}>
            <Button
              label={t(isLate ? 'cycle.lateConfirm' : 'cycle.confirm')}
              variant="tinted"
              isCompact
              onPress={() =>
                confirmMutation.mutate(cycle, {
                  onSuccess: () => showToast(t('cycle.confirmed', { number })),
                })
              }
            />
          </View>
          <View style={styles.action}>
            <MoveCycleButton medication={medication} cycle={cycle} isCompact />
          </View>
        </WrapRow>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  action: { flexGrow: 1, maxWidth: '100%' },
});
