import {StyleSheet} from 'react-native';
import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  scroll: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    paddingVertical: 5,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 10,
  },
});
