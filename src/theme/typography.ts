import type {TextStyle} from 'react-native';

// Each weight is a family of its own. Adding `fontWeight` makes Android fall back to its system font.
export const fonts = {
  bold: 'Lato-Bold',
  black: 'Lato-Black',
} as const;

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  display: {
    fontFamily: fonts.black,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.black,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.6,
  },
  figure: {
    fontFamily: fonts.black,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  header: {
    fontFamily: fonts.black,
    fontSize: 20,
    lineHeight: 25,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: fonts.black,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  button: {fontFamily: fonts.black, fontSize: 16, lineHeight: 20},
  strong: {fontFamily: fonts.black, fontSize: 15, lineHeight: 20},
  fieldLabel: {fontFamily: fonts.black, fontSize: 14, lineHeight: 18},
  strongLabel: {fontFamily: fonts.black, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.black, fontSize: 12, lineHeight: 16},
  input: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 21},
  body: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  smallLabel: {fontFamily: fonts.bold, fontSize: 11, lineHeight: 14},
  strongSmallLabel: {fontFamily: fonts.black, fontSize: 11, lineHeight: 14},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
