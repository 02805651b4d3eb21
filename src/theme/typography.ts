import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  timer: { fontFamily: fontFamilies.extraBold, fontSize: 44, lineHeight: 52 },
  keypad: { fontFamily: fontFamilies.semiBold, fontSize: 30, lineHeight: 34 },
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: fontFamilies.medium, fontSize: 18, lineHeight: 27 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.medium, fontSize: 16 },
  message: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Caps on the system font scale. `compact` is for headlines and text in fixed-size controls. */
export const maxFontScale = { default: 2, compact: 1.3 } as const;
