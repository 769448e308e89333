import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
    paddingVertical: spacing.xs,
  },
  regular: {minHeight: 50, paddingHorizontal: spacing.lg},
  compact: {minHeight: 36, paddingHorizontal: spacing.md + 2},
  primary: {
    backgroundColor: colors.brand,
    boxShadow: `0 6px 20px ${colors.brandGlow}`,
  },
  secondary: {backgroundColor: colors.raised},
  tinted: {backgroundColor: colors.brandSurface},
  text: {},
});
