import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { formatTime } from '@/i18n/format';
import { usePatient } from '@/session/PatientContext';
import { spacing } from '@/theme/tokens';

import { type Dose, getDoseState } from '../doses';
import { useDoseActions } from '../useDoseActions';
import { DoseRow } from './DoseRow';
import { DoseSheet } from './DoseSheet';

interface DoseListProps extends PropsWithChildren {
  doses: Dose[];
  now: number;
}

/** children are further rows at the end of the card. */
export function DoseList({ doses, now, children }: DoseListProps) {
  const { t } = useTranslation('medications');
  const canRecord = usePatient().canWrite('medications');
  const { takeDoses } = useDoseActions();
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const openDose = doses.find(({ id }) => id === openDoseId);

  const listUnrecordedAt = ({ scheduledAt }: Dose) =>
    doses.filter((dose) => dose.scheduledAt === scheduledAt && dose.isConfirmed && !dose.log);

  return (
    <>
      <ListCard>
        {doses.map((dose) => {
          const group = listUnrecordedAt(dose);
          const endsDueGroup =
            group.length > 1 && dose === group.at(-1) && getDoseState(dose, now) === 'due';
          return (
            <View key={dose.id}>
              <DoseRow dose={dose} now={now} onOpen={() => setOpenDoseId(dose.id)} />
              {canRecord && endsDueGroup && (
                <View style={styles.groupAction}>
                  <Button
                    label={t('dose.takeAll', { time: formatTime(dose.scheduledAt) })}
                    icon="check-all"
                    variant="tinted"
                    isCompact
                    onPress={() => takeDoses(group)}
                  />
                </View>
              )}
            </View>
          );
        })}
        {children}
      </ListCard>
      <DoseSheet
        dose={openDose}
        group={openDose && listUnrecordedAt(openDose)}
        now={now}
        linksToMedication
        onClose={() => setOpenDoseId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  groupAction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
