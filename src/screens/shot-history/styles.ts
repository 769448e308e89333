import {StyleSheet} from 'react-native';
import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  filters: {flexDirection: 'row', gap: spacing.sm},
  list: {paddingHorizontal: screenMargin, paddingBottom: spacing.xl},
  cardSpacing: {paddingBottom: spacing.md},
  cardRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  cardTexts: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
  cardNumber: {alignItems: 'flex-end'},
});
