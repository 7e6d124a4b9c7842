import type { TextStyle } from 'react-native';

// Android does not select a weight inside a loaded family, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};

const { regular, semibold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  subtitle: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  code: {
    fontFamily: bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: 2,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The limit of the system font scale, which goes above 3 on iOS. */
export const MAX_FONT_SCALE = 2;

/** The limit of the system font scale for text inside a box of fixed size. */
export const FIXED_BOX_FONT_SCALE = 1.2;

/** No line height, which misaligns a one-line input on iOS. The field's box draws the focus ring. */
export const inputTypography = {
  fontFamily: regular,
  fontSize: 15,
  outlineStyle: 'solid',
  outlineWidth: 0,
} satisfies TextStyle;
