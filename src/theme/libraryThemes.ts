import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, type PaletteName } from './colors';
import { FONTS } from './typography';

export function createPaperTheme(paletteName: PaletteName): MD3Theme {
  const baseTheme = paletteName === 'dim' ? MD3DarkTheme : MD3LightTheme;
  const colors = PALETTES[paletteName];
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.semibold, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.foreground,
      surfaceVariant: colors.muted,
      onSurfaceVariant: colors.secondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.urgent,
      backdrop: colors.scrim,
      inverseSurface: colors.foreground,
      inverseOnSurface: colors.background,
      inversePrimary: PALETTES[paletteName === 'dim' ? 'bright' : 'dim'].accent,
    },
  };
}

export function createNavigationTheme(paletteName: PaletteName): Theme {
  const colors = PALETTES[paletteName];
  return {
    dark: paletteName === 'dim',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.urgent,
    },
  };
}
