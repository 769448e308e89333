import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  plain: {padding: spacing.md, gap: spacing.sm},
  highlighted: {
    padding: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.panel,
    borderColor: colors.brandOutline,
  },
  list: {paddingVertical: spacing.xs},
});
