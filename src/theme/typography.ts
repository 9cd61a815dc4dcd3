import type { TextStyle } from 'react-native';

export const FONTS = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const TEXT_STYLES = {
  countdown: { fontFamily: FONTS.heavy, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  code: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  value: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  support: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semibold, fontSize: 11.5, lineHeight: 15 },
  label: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15, letterSpacing: 0.7, textTransform: 'uppercase' },
  mono: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 21 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
