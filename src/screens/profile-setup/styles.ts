import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  roles: {gap: spacing.sm},
  role: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedRole: {
    borderColor: colors.brand,
    backgroundColor: colors.brandSurface,
  },
  roleTexts: {flex: 1},
});
