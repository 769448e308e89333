import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingTop: 6, paddingBottom: spacing.xs},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 10,
  },
  sessionRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  sessionTitle: {flex: 1},
  footer: {paddingTop: spacing.sm},
});
