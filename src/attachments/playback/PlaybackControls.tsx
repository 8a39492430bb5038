import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, WrapRow } from '@/components/Layout';
import { formatNumber } from '@/i18n/format';
import { sizes } from '@/theme/tokens';

import { KeepAwake } from '../components/KeepAwake';
import { Waveform } from '../components/Waveform';
import { formatTimer } from '../format';
import { type Playback, seekPlayback, selectNextRate, usePlayback } from './playback';

const SKIP_SEC = 15;

interface PlaybackControlsProps {
  playback: Playback;
  levels: number[];
}

export function PlaybackControls({ playback, levels }: PlaybackControlsProps) {
  const { t } = useTranslation('attachments');
  const rate = usePlayback((state) => state.rate);
  return (
    <Column gap="sm">
      {playback.state === 'playing' && <KeepAwake />}
      <SeekBar playback={playback} levels={levels} />
      <WrapRow style={styles.buttons}>
        <WrapRow>
          <IconButton
            icon="rewind-15"
            variant="tinted"
            label={t('player.back', { seconds: SKIP_SEC })}
            onPress={() => seekPlayback(playback.positionSec - SKIP_SEC)}
          />
          <IconButton
            icon="fast-forward-15"
            variant="tinted"
            label={t('player.forward', { seconds: SKIP_SEC })}
            onPress={() => seekPlayback(playback.positionSec + SKIP_SEC)}
          />
        </WrapRow>
        <Button
          label={t('player.speed', { rate: formatNumber(rate) })}
          variant="tinted"
          isCompact
          onPress={selectNextRate}
        />
      </WrapRow>
    </Column>
  );
}

/** The waveform as a slider: tap or drag it to move through the voice note. */
function SeekBar({ playback: { positionSec, durationSec }, levels }: PlaybackControlsProps) {
  const { t } = useTranslation('attachments');
  const [width, setWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const getFraction = (event: GestureResponderEvent) => event.nativeEvent.locationX / width;
  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={formatTimer(positionSec)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekPlayback(positionSec + (nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
      }
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDraggedFraction(getFraction(event))}
      onResponderTerminate={() => setDraggedFraction(null)}
      onResponderRelease={(event) => {
        setDraggedFraction(null);
        void seekPlayback(getFraction(event) * durationSec);
      }}
    >
      <Waveform
        levels={levels}
        height={sizes.touchTarget}
        filledFraction={draggedFraction ?? positionSec / durationSec}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'space-between' },
});
