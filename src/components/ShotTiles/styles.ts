import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingTop: 10,
    paddingBottom: 6,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  third: {width: '30%'},
  half: {width: '45%'},
});
