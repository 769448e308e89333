import Slider from '@react-native-community/slider';
import {WAVEFORM_BAR_COUNT} from 'features/walkthrough/waveform';
import {t} from 'i18n';
import {useState} from 'react';
import {View} from 'react-native';
import {colors} from 'theme';
import {styles, waveformHeight} from './styles';

const MIN_BAR_HEIGHT = 4;

type Props = {
  levels: readonly number[] | undefined;
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
};

/** The voice's levels, under an invisible slider that seeks. */
export function Waveform({levels = [], positionMs, durationMs, onSeek}: Props) {
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const fraction = draggedFraction ?? positionMs / Math.max(1, durationMs);
  return (
    <View style={styles.waveform}>
      {Array.from({length: WAVEFORM_BAR_COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < fraction * WAVEFORM_BAR_COUNT && styles.playedBar,
            {
              height: Math.max(
                MIN_BAR_HEIGHT,
                Math.min(1, levels[index] ?? 0) * waveformHeight,
              ),
            },
          ]}
        />
      ))}
      <Slider
        tapToSeek
        accessibilityLabel={t('reviews.walkthrough.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        value={fraction}
        minimumTrackTintColor={colors.transparent}
        maximumTrackTintColor={colors.transparent}
        thumbTintColor={colors.transparent}
        onSlidingStart={setDraggedFraction}
        onValueChange={value =>
          setDraggedFraction(current => (current === null ? null : value))
        }
        onSlidingComplete={value => {
          onSeek(value * durationMs);
          setDraggedFraction(null);
        }}
        style={styles.slider}
      />
    </View>
  );
}
