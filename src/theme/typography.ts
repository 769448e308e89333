import type {TextStyle} from 'react-native';

/** PostScript names, which equal the file names, so one value serves iOS and Android. */
export const fonts = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const typography = {
  display: {fontFamily: fonts.black, fontSize: 64, lineHeight: 76},
  title: {fontFamily: fonts.black, fontSize: 28, lineHeight: 38},
  heading: {fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 29},
  subheading: {fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23},
  bodyStrong: {fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 21},
  body: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21},
  control: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 19},
  detail: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19},
  captionStrong: {fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 17},
  caption: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17},
  tab: {fontFamily: fonts.bold, fontSize: 11, lineHeight: 15},
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const maxFontScale = 1.6;
