import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  summary: {gap: spacing.md, paddingTop: spacing.xs},
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xs,
  },
  names: {flex: 1, gap: spacing.xs},
  statistics: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  statistic: {flex: 1},
  bio: {padding: spacing.xs},
  videosTitle: {paddingTop: spacing.sm},
});
