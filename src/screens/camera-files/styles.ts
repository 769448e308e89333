import {StyleSheet} from 'react-native';
import {colors, radius, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {padding: screenMargin},
  item: {paddingBottom: spacing.md},
  skeletons: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  thumbnail: {
    width: 76,
    height: 56,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  texts: {flex: 1, gap: 2},
});
