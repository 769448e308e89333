import {StyleSheet} from 'react-native';
import {colors, minTouchSize, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {paddingHorizontal: screenMargin, paddingBottom: spacing.xxl},
  row: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomColor: colors.outline,
    borderBottomWidth: 1,
  },
  number: {minWidth: 28},
  club: {flex: 1},
  carry: {minWidth: 60, textAlign: 'right'},
});
