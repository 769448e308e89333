import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  status: {alignItems: 'flex-start', gap: spacing.sm},
  guide: {gap: spacing.md},
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  stepNumber: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brandSurface,
  },
  stepText: {flex: 1, paddingTop: 2},
  section: {gap: spacing.sm},
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
