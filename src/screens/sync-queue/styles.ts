import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: screenMargin, paddingVertical: spacing.sm},
  item: {paddingBottom: spacing.md},
  cardContent: {gap: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  iconTile: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  texts: {flex: 1},
});
