import {StyleSheet} from 'react-native';
import {colors, maxContentWidth, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  column: {width: '100%', maxWidth: maxContentWidth, alignSelf: 'center'},
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: screenMargin,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    paddingVertical: spacing.md,
  },
});
