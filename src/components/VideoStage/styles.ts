import {StyleSheet} from 'react-native';

const fill = StyleSheet.absoluteFill;

export const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  fill,
  still: {...fill, width: '100%', height: '100%'},
  mirrored: {transform: [{scaleX: -1}]},
  backdrop: {
    ...fill,
    opacity: 0.6,
    transform: [{scale: 1.25}],
    pointerEvents: 'none',
  },
  // An unmounted surface would stop the playback clock that the stills follow.
  collapsedSurface: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: 1,
    height: 1,
  },
});
