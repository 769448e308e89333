import {stepFrames} from 'features/playback/framePosition';
import type {Player} from 'features/playback/types';
import {getFrameCount} from 'features/timeline/frameTable';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import {StyleSheet, View} from 'react-native';

const actions = [{name: 'increment'}, {name: 'decrement'}];

/** The ruler as a screen reader sees it: each swipe up or down moves one frame. */
export function AdjustableFrame({player}: {player: Player}) {
  // A value that changed on every frame of playback would be announced without end.
  const frameIndex = usePlayerState(player, state =>
    state.isPlaying ? null : state.frameIndex,
  );
  const lastFrameIndex = getFrameCount(player.frameTable) - 1;
  const announcedIndex = frameIndex ?? player.getState().frameIndex;
  return (
    <View
      accessible
      role="slider"
      aria-label={t('analyser.playback.ruler')}
      aria-valuemin={0}
      aria-valuemax={lastFrameIndex}
      aria-valuenow={announcedIndex}
      aria-valuetext={t('analyser.playback.rulerValue', {
        frameIndex: announcedIndex,
        lastFrameIndex,
      })}
      accessibilityActions={actions}
      onAccessibilityAction={({nativeEvent}) =>
        stepFrames(player, nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
