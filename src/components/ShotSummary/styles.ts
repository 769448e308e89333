import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderRadius: radius.md,
  },
  cell: {flexGrow: 1, flexShrink: 1},
});
