import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.brand},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
