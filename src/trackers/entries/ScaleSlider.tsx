import Slider from '@react-native-community/slider';
import * as Haptics from 'expo-haptics';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zScaleValue } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { getScaleLabels, SCALE_MAX } from '../scale';
import type { Tracker } from '../types';
import type { EntryControl } from './entryForm';
import { parseNumber } from './numberText';

const ALL_TICKS = Array.from({ length: SCALE_MAX + 1 }, (_, value) => value);
const NARROW_TICKS = [0, SCALE_MAX / 2, SCALE_MAX];
const THUMB_SIZE = 28;

export function ScaleSlider({ control, tracker }: { control: EntryControl; tracker: Tracker }) {
  const { t } = useTranslation('trackers');
  const { colors, tones } = useTheme();
  const { field } = useController({ control, name: 'answer' });
  const ticks = useIsNarrowLayout() ? NARROW_TICKS : ALL_TICKS;
  const value = zScaleValue.safeParse(parseNumber(field.value ?? '')).data;
  const { low, high } = getScaleLabels(tracker);

  function selectValue(newValue: number) {
    if (newValue === value) return;
    void Haptics.selectionAsync();
    field.onChange(String(newValue));
  }

  return (
    <View>
      <Slider
        accessibilityLabel={t('entry.slider', { name: tracker.name, low, high })}
        aria-valuemin={0}
        aria-valuemax={SCALE_MAX}
        aria-valuenow={value ?? 0}
        maximumValue={SCALE_MAX}
        step={1}
        value={value}
        tapToSeek
        onValueChange={selectValue}
        // The thumb of an empty slider rests at 0, so choosing 0 is not a change of value.
        onSlidingComplete={selectValue}
        thumbSize={THUMB_SIZE}
        thumbTintColor={value === undefined ? tones.muted.color : tones.accent.color}
        minimumTrackTintColor={tones.accent.color}
        maximumTrackTintColor={colors.border}
        style={styles.slider}
      />
      <View aria-hidden style={styles.ticks}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            variant={tick === value ? 'secondaryLabel' : 'secondary'}
            color={tick === value ? 'accent' : 'muted'}
            isCentered
            style={styles.tick}
          >
            {tick}
          </AppText>
        ))}
      </View>
      <View style={styles.ends}>
        <AppText variant="secondaryLabel">{low}</AppText>
        <AppText variant="secondaryLabel" style={styles.highEnd}>
          {high}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { minWidth: 22 },
  ends: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginTop: spacing.sm,
  },
  highEnd: { textAlign: 'right' },
});
