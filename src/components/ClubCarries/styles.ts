import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

const TRACK_HEIGHT = 10;
const DOT_SIZE = 6;

export const styles = StyleSheet.create({
  container: {gap: 6},
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  texts: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  names: {flex: 1},
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  fill: {
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.brandOutline,
  },
  spread: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.trace,
  },
  median: {
    position: 'absolute',
    top: (TRACK_HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
