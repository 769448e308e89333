import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  titles: {flex: 1, padding: spacing.xs},
  subtitle: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
