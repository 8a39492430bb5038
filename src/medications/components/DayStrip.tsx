import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/dates/calendar';
import { formatDate, joinDetails } from '@/i18n/format';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { type Dose, type DoseRecords, getDoseState, listDoses } from '../doses';

const DAY_MARKS = {
  empty: { icon: 'minus', color: 'muted' },
  missed: { icon: 'help-circle', color: 'amber' },
  recorded: { icon: 'check-circle', color: 'green' },
  planned: { icon: 'circle-medium', color: 'plum' },
} as const;

interface DayStripProps {
  weekStartDate: CalendarDate;
  selectedDate: CalendarDate;
  /** Undefined while the week loads. */
  records: DoseRecords | undefined;
  now: number;
  onSelect(date: CalendarDate): void;
}

export function DayStrip({ weekStartDate, selectedDate, records, now, onSelect }: DayStripProps) {
  const { t } = useTranslation('medications');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const dates = Array.from({ length: daysInWeek }, (_, index) =>
    addCalendarDays(weekStartDate, index),
  );
  return (
    <Column gap="xs" style={styles.card}>
      <View style={styles.heading}>
        <IconButton
          icon="chevron-left"
          label={t('days.previousWeek')}
          onPress={() => onSelect(addCalendarDays(selectedDate, -daysInWeek))}
        />
        <AppText variant="label" isCentered>
          {formatDate(selectedDate, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('days.nextWeek')}
          onPress={() => onSelect(addCalendarDays(selectedDate, daysInWeek))}
        />
      </View>
      <View role="tablist" style={styles.days}>
        {dates.map((date) => {
          const isSelected = date === selectedDate;
          const mark = records && getDayMark(listDoses(records, date), now);
          const { icon, color } = DAY_MARKS[mark ?? 'empty'];
          return (
            <Touchable
              key={date}
              role="tab"
              aria-selected={isSelected}
              aria-label={joinDetails(
                formatDate(date, 'weekdayDayMonth'),
                mark && t(`days.marks.${mark}`),
              )}
              onPress={() => onSelect(date)}
              style={[
                styles.day,
                isNarrow ? styles.wrappedDay : styles.inlineDay,
                date === toCalendarDate(now) && styles.today,
                isSelected && styles.selectedDay,
              ]}
            >
              <AppText variant="badge" color={isSelected ? 'onAccent' : 'muted'}>
                {formatDate(date, 'weekday')}
              </AppText>
              <AppText variant="section" color={isSelected ? 'onAccent' : 'text'}>
                {formatDate(date, 'day')}
              </AppText>
              <Icon name={icon} color={isSelected ? 'onAccent' : color} size={16} />
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

function getDayMark(doses: Dose[], now: number): keyof typeof DAY_MARKS {
  if (doses.length === 0) return 'empty';
  if (doses.some((dose) => getDoseState(dose, now) === 'missed')) return 'missed';
  return doses.every((dose) => dose.log) ? 'recorded' : 'planned';
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.card },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm, borderRadius: radii.tile },
  inlineDay: { flex: 1 },
  wrappedDay: { width: '25%' },
  today: { backgroundColor: tones.accent.tint },
  selectedDay: { backgroundColor: tones.accent.color },
}));
