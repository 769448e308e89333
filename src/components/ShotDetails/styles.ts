import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const PLOT_HEIGHT = 96;

export const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  distances: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  carry: {maxWidth: '62%'},
  side: {flex: 1},
  total: {alignItems: 'flex-end'},
  remark: {textAlign: 'right'},
  plot: {height: PLOT_HEIGHT},
  emptyMessage: {position: 'absolute', top: spacing.md, left: 0, right: 0},
});
