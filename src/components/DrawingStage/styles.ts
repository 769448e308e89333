import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

export const MAGNIFIER_SIZE = 104;

const fill = StyleSheet.absoluteFill;

export const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  fill,
  passive: {pointerEvents: 'none'},
  passThrough: {pointerEvents: 'box-none'},
  mirrored: {transform: [{scaleX: -1}]},
  zoomReset: {position: 'absolute', top: 54, left: spacing.sm + 2},
  magnifier: {
    position: 'absolute',
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
