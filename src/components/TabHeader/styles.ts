import {StyleSheet} from 'react-native';
import {colors, radius, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
  },
  title: {flex: 1},
  requestDot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.trace,
  },
});
