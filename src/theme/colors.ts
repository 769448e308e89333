export const colors = {
  background: '#050505',
  panel: '#0E0E10',
  card: '#15161B',
  raised: '#23242B',
  track: '#33343C',
  avatar: '#3B3D4A',
  outline: 'rgba(255, 255, 255, 0.08)',
  outlineStrong: 'rgba(255, 255, 255, 0.24)',
  scrim: 'rgba(5, 5, 5, 0.66)',
  transparent: 'transparent',

  brand: '#C91D24',
  brandGradientStart: '#DB242C',
  brandGradientEnd: '#A5131A',
  brandText: '#FF5B57',
  brandSurface: '#2A0A0C',
  brandOutline: 'rgba(255, 59, 63, 0.32)',
  brandGlow: 'rgba(219, 36, 44, 0.38)',
  trace: '#FF3B3F',

  text: '#FFFFFF',
  textMuted: '#9B9B9B',
  textInverse: '#050505',

  success: '#C0E048',
  successSurface: '#272D1A',
  warning: '#FCB23A',
  warningSurface: '#33291B',
  info: '#2CB0EF',
  infoSurface: '#152A38',
} as const;

/** The colour of text and icons for each tone. */
export const toneColors = {
  default: colors.text,
  muted: colors.textMuted,
  inverse: colors.textInverse,
  brand: colors.brandText,
  success: colors.success,
  warning: colors.warning,
  info: colors.info,
} as const;

export type Tone = keyof typeof toneColors;
