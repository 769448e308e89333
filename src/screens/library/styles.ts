import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  categories: {paddingBottom: spacing.md},
  offlineNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: screenMargin,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.warningSurface,
  },
  featured: {
    aspectRatio: 1.62,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  dimmed: {opacity: 0.35},
  featuredShade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '55%',
  },
  featuredTexts: {
    position: 'absolute',
    left: spacing.lg,
    right: minTouchSize + spacing.xl,
    bottom: spacing.md,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  byline: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  playBadge: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  featuredMenu: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
