import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicationPhase } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { WrapRow } from '@/components/Layout';
import type { CalendarDate } from '@/dates/calendar';
import { formatDate, formatDateRange, joinDetails } from '@/i18n/format';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { describeTimes } from '../descriptions';
import {
  countDaysBetween,
  countDoseDates,
  endsBefore,
  findLatestDoseDate,
  listDoseDates,
} from '../phases';

const MARKER_SIZE = 14;

interface PhaseListProps {
  phases: MedicationPhase[];
  /** The phase that includes this date is marked as the current one. Null marks none. */
  today: CalendarDate | null;
  showsTotal?: boolean;
}

/** A schedule as a timeline, with its rest days and its total. */
export function PhaseList({ phases, today, showsTotal = true }: PhaseListProps) {
  return (
    <Card>
      <View role="list">
        {phases.map((phase, index) => (
          <PhaseItem
            key={phase.startDate}
            phase={phase}
            nextPhase={phases[index + 1]}
            isCurrent={today !== null && phase.startDate <= today && !endsBefore(phase, today)}
            isOnlyPhase={phases.length === 1}
          />
        ))}
      </View>
      {showsTotal && <DoseTotal phases={phases} />}
    </Card>
  );
}

interface PhaseItemProps {
  phase: MedicationPhase;
  nextPhase: MedicationPhase | undefined;
  isCurrent: boolean;
  isOnlyPhase: boolean;
}

function PhaseItem({ phase, nextPhase, isCurrent, isOnlyPhase }: PhaseItemProps) {
  const { t } = useTranslation('medications');
  const styles = useStyles();
  const { dose, startDate, endDate, cycle, weekdays } = phase;
  const restDayCount =
    endDate && nextPhase ? countDaysBetween(endDate, nextPhase.startDate) - 1 : 0;
  const firstDates = weekdays && listDoseDates(phase, startDate, daysInWeek);
  const details = [
    joinDetails(formatDateRange(startDate, endDate), !weekdays && describeTimes(phase)),
    weekdays && describeTimes(phase),
    firstDates?.length &&
      t('schedule.firstWeek', {
        dates: firstDates.map((date) => formatDate(date, 'dayMonth')).join(', '),
      }),
    restDayCount > 0 && t('schedule.restDays', { count: restDayCount }),
  ];
  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.track}>
        <View style={[styles.marker, isCurrent && styles.currentMarker]} />
        {nextPhase && <View style={styles.line} />}
      </View>
      <View style={[styles.text, nextPhase && styles.spacedText]}>
        <WrapRow>
          <AppText variant="label">
            {joinDetails(cycle && t('cycle.title', { number: cycle.number }), dose)}
          </AppText>
          {isCurrent && !isOnlyPhase && <Badge tone="plum" label={t('schedule.now')} />}
        </WrapRow>
        <AppText variant="secondary" color="muted">
          {details.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </View>
  );
}

function DoseTotal({ phases }: Pick<PhaseListProps, 'phases'>) {
  const { t } = useTranslation('medications');
  const styles = useStyles();
  const { endDate, schedule } = phases.at(-1)!;
  if (schedule.length === 0) return null;

  const lastDate = endDate && findLatestDoseDate(phases, endDate);
  const count = phases.reduce(
    (sum, phase) => sum + countDoseDates(phase) * phase.schedule.length,
    0,
  );
  return (
    <View style={styles.total}>
      <AppText variant="secondaryLabel" color="plum">
        {lastDate
          ? t('schedule.total', { count, date: formatDate(lastDate) })
          : t('schedule.noEnd')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', paddingTop: spacing.xs, gap: spacing.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: tones.plum.color,
  },
  currentMarker: { backgroundColor: tones.plum.color },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { flex: 1, gap: 2 },
  spacedText: { paddingBottom: spacing.lg },
  total: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: tones.plum.tint },
}));
