/** Stored in shapes, so these values do not follow the theme. */
export const DRAWING_COLORS = {
  lime: '#C0E048',
  red: '#FF3B3F',
  amber: '#FCB23A',
  blue: '#2CB0EF',
  white: '#FFFFFF',
} as const;

export type DrawingColorName = keyof typeof DRAWING_COLORS;

export const DRAWING_COLOR_NAMES = Object.keys(
  DRAWING_COLORS,
) as DrawingColorName[];

export const DEFAULT_STROKE_WIDTH = 3;
