import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { small: 8, control: 12, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const ANIMATION_DURATION_MS = 200;

export const SCRIM_COLORS = { light: 'rgba(20, 18, 14, 0.5)', dark: 'rgba(0, 0, 0, 0.7)' } as const;

export const FLOATING_SHADOW = '0 8px 24px rgba(20, 18, 14, 0.14)';

export const fontFamilies = {
  serif: 'Fraunces_500Medium',
  regular: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 52, lineHeight: 58 },
  hero: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 42 },
  headline: { fontFamily: fontFamilies.serif, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.serif, fontSize: 20, lineHeight: 26 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 15 },
  label: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;
