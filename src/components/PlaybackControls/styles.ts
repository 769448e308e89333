import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius, screenMargin, spacing} from 'theme';

export const RULER_HEIGHT = minTouchSize;
export const THUMB_SIZE = 16;

export const styles = StyleSheet.create({
  sliderRow: {
    height: 32,
    justifyContent: 'center',
    marginHorizontal: screenMargin,
  },
  slider: {height: minTouchSize},
  marks: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    pointerEvents: 'none',
  },
  positionMark: {
    position: 'absolute',
    top: 10,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textMuted,
  },
  drawingMark: {
    position: 'absolute',
    top: 2,
    width: 6,
    height: 6,
    marginLeft: -3,
    borderRadius: radius.pill,
    backgroundColor: colors.success,
  },
  ruler: {height: RULER_HEIGHT},
  playhead: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: '50%',
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.trace,
  },
  speedRow: {
    minHeight: RULER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  speeds: {flex: 1, flexDirection: 'row', gap: spacing.xs},
  speed: {flexDirection: 'row', flexBasis: 0},
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  transportStart: {flex: 2, alignItems: 'flex-start', minWidth: 72},
  transportEnd: {flex: 2, alignItems: 'flex-end', minWidth: 72},
  transportCenter: {
    flex: 4,
    minWidth: 144,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stepButton: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  playButton: {
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  readout: {alignItems: 'flex-end'},
});
