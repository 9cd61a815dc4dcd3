import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/themeContext';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

const MAX_FONT_SCALE = 2;
const SECONDARY_VARIANTS: readonly TextVariant[] = ['support', 'caption', 'label'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for the support, caption and label variants, and to `foreground` otherwise. */
  color?: ColorName;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'foreground');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[colorName] }, style]}
      {...props}
    />
  );
}

/** Text whose digits keep their width as they change, for clocks and columns of times. */
export function TabularText({ style, ...props }: TextProps): ReactElement {
  return <Text style={[styles.tabular, style]} {...props} />;
}

const styles = StyleSheet.create({ ...TEXT_STYLES, tabular: { fontVariant: ['tabular-nums'] } });
