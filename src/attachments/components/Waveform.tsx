import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const MIN_BAR_HEIGHT = 4;

interface WaveformProps {
  /** The height of each bar, as a percentage. */
  levels: number[];
  height: number;
  /** Bars beyond this fraction are faint. */
  filledFraction?: number;
  tone?: Tone;
}

/** Decorative: the timer or slider beside it carries the information. */
export function Waveform({ levels, height, filledFraction = 1, tone = 'accent' }: WaveformProps) {
  const { color } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.waveform, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={{
            width: `${50 / levels.length}%`,
            height: MIN_BAR_HEIGHT + ((height - MIN_BAR_HEIGHT) * level) / 100,
            borderRadius: MIN_BAR_HEIGHT,
            backgroundColor: color,
            opacity: index / levels.length < filledFraction ? 1 : 0.35,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // A touch's location is then relative to the seek bar, and not to one bar.
    pointerEvents: 'none',
  },
});
