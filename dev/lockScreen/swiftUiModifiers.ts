import type { TextStyle } from 'react-native';
import { FONTS } from '@/theme/typography';

/** What a SwiftUI modifier means in the preview. */
export interface Modifier {
  style?: TextStyle;
  lineCount?: number;
  /** The system draws these around the layout. */
  link?: string;
  containerColor?: string;
}

type Insets = Partial<Record<'top' | 'leading' | 'trailing' | 'horizontal' | 'vertical', number>>;

export const SWIFT_UI_MODIFIERS = {
  font: ({ size, weight }: { size: number; weight: 'medium' | 'bold' | 'heavy' }) => ({
    // Inter is about 5% wider than the system font.
    style: {
      fontFamily: FONTS[weight],
      fontSize: size * 0.95,
      lineHeight: Math.round(size * 1.2),
      letterSpacing: -size / 60,
    },
  }),
  foregroundStyle: (color: string) => ({ style: { color } }),
  tint: (color: string) => ({ style: { color } }),
  background: (backgroundColor: string) => ({ style: { backgroundColor } }),
  cornerRadius: (borderRadius: number) => ({ style: { borderRadius } }),
  padding: ({ top, leading, trailing, horizontal, vertical }: Insets) => ({
    style: {
      paddingTop: top ?? vertical,
      paddingBottom: vertical,
      paddingLeft: leading ?? horizontal,
      paddingRight: trailing ?? horizontal,
    },
  }),
  frame: ({ maxWidth }: { maxWidth: number }) => ({ style: { maxWidth } }),
  layoutPriority: () => ({ style: { flexShrink: 0 } }),
  lineLimit: (lineCount: number) => ({ lineCount }),
  monospacedDigit: () => ({ style: { fontVariant: ['tabular-nums'] } }),
  widgetURL: (link: string) => ({ link }),
  accessibilityLabel: () => ({}),
  containerBackground: (containerColor: string) => ({ containerColor }),
  activityBackgroundTint: (containerColor: string) => ({ containerColor }),
  accessibilityElement: () => ({}),
  minimumScaleFactor: () => ({}),
  multilineTextAlignment: () => ({}),
} satisfies Record<string, (argument: never) => Modifier>;

export function mergeModifiers(modifiers: readonly Modifier[] = []): Modifier {
  return Object.assign({}, ...modifiers, { style: Object.assign({}, ...modifiers.map(({ style }) => style)) });
}
