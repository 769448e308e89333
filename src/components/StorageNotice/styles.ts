import {StyleSheet} from 'react-native';
import {colors, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  banner: {backgroundColor: colors.warningSurface},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: screenMargin,
    paddingVertical: spacing.sm,
  },
  message: {flex: 1},
});
