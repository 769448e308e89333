import {StyleSheet} from 'react-native';
import {radius, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  overview: {gap: spacing.lg, paddingTop: spacing.xs},
  edgeToEdge: {marginHorizontal: -screenMargin},
  section: {gap: 6},
  plot: {height: 240},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 10, height: 10, borderRadius: radius.pill},
});
