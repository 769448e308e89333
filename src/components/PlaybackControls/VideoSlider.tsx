import Slider from '@react-native-community/slider';
import {pauseAtFrame} from 'features/playback/framePosition';
import type {Player} from 'features/playback/types';
import {getFrameCount} from 'features/timeline/frameTable';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import {colors} from 'theme';
import {styles, THUMB_SIZE} from './styles';

export function VideoSlider({player}: {player: Player}) {
  const frameIndex = usePlayerState(player, state => state.frameIndex);
  const lastFrameIndex = Math.max(1, getFrameCount(player.frameTable) - 1);
  const seekToFraction = (fraction: number) =>
    pauseAtFrame(player, Math.round(fraction * lastFrameIndex));

  // The value is a fraction: with `step`, the slider allocates one array item per step on each render.
  return (
    <Slider
      tapToSeek
      accessibilityLabel={t('analyser.playback.slider')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((frameIndex / lastFrameIndex) * 100)}
      value={frameIndex / lastFrameIndex}
      onSlidingStart={player.pause}
      onValueChange={seekToFraction}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.text}
      thumbSize={THUMB_SIZE}
      style={styles.slider}
    />
  );
}
