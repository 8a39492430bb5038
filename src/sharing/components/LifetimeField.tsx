import Slider from '@react-native-community/slider';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zLinkLifetimeDays } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { addCalendarDays, getToday } from '@/dates/calendar';
import { Field } from '@/forms/Field';
import { formatDate } from '@/i18n/format';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { SummaryFormValues } from '../summaryForm';

const MIN_DAYS = zLinkLifetimeDays.minValue!;
const MAX_DAYS = zLinkLifetimeDays.maxValue!;

export function LifetimeField({ control }: { control: Control<SummaryFormValues> }) {
  const { t } = useTranslation('sharing', { keyPrefix: 'summaryForm' });
  const { colors, tones } = useTheme();
  const { value: dayCount, onChange } = useController({ control, name: 'lifetimeDays' }).field;
  const date = formatDate(addCalendarDays(getToday(), dayCount), 'weekdayDayMonth');
  return (
    <Field label={t('lifetimeLabel')}>
      <View aria-live="polite">
        <AppText variant="section">{t('days', { count: dayCount })}</AppText>
        <AppText variant="secondary" color="muted">
          {t('until', { date })}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          variant="tinted"
          label={t('shorter')}
          isDisabled={dayCount <= MIN_DAYS}
          onPress={() => onChange(dayCount - 1)}
        />
        <Slider
          accessibilityLabel={t('lifetimeLabel')}
          aria-valuemin={MIN_DAYS}
          aria-valuemax={MAX_DAYS}
          aria-valuenow={dayCount}
          minimumValue={MIN_DAYS}
          maximumValue={MAX_DAYS}
          step={1}
          value={dayCount}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={tones.accent.color}
          maximumTrackTintColor={colors.border}
          thumbTintColor={tones.accent.color}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('longer')}
          isDisabled={dayCount >= MAX_DAYS}
          onPress={() => onChange(dayCount + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
});
