export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const radius = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999} as const;

export const screenMargin = spacing.lg;

export const minTouchSize = 44;

/** Forms, lists and sheets stop growing at this width on a tablet. */
export const maxContentWidth = 720;
