import {StyleSheet} from 'react-native';

import {colors, radius, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: screenMargin,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  noticeText: {flex: 1, gap: spacing.sm},
  failures: {maxHeight: 140},
  failureList: {gap: spacing.xs},
});
