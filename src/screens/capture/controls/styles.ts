import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

export const TOP_BAR_HEIGHT = 56;
export const SHUTTER_BAR_SIZE = 100;

const centered = {alignItems: 'center', justifyContent: 'center'} as const;
const shutterBar = {
  alignItems: 'center',
  justifyContent: 'space-evenly',
  pointerEvents: 'box-none',
} as const;

export const styles = StyleSheet.create({
  topBar: {
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  modes: {flex: 1, maxWidth: 240},
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  pillText: {flexShrink: 1},
  dot: {width: 8, height: 8, borderRadius: radius.pill},
  chips: {flexDirection: 'row', gap: 6, maxWidth: '100%'},
  shutterRow: {...shutterBar, height: SHUTTER_BAR_SIZE, flexDirection: 'row'},
  shutterColumn: {
    ...shutterBar,
    width: SHUTTER_BAR_SIZE,
    flexDirection: 'column-reverse',
  },
  shutterSlot: {width: 76, height: 76, gap: 2, ...centered},
  overlayText: {textShadowColor: colors.background, textShadowRadius: 4},
  recordRing: {
    width: 78,
    height: 78,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.text,
    ...centered,
  },
  recordDisc: {
    width: 62,
    height: 62,
    borderRadius: radius.pill,
    backgroundColor: colors.brandGradientStart,
  },
  stopSquare: {
    width: 30,
    height: 30,
    borderRadius: radius.sm,
    backgroundColor: colors.brandGradientStart,
  },
  thumbnail: {
    width: 52,
    height: 52,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: 24,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    ...centered,
  },
});
