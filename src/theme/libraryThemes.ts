import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type ProviderProps } from 'react-native-paper';
import { PALETTES, type PaletteName } from './colors';
import { FONTS } from './typography';

/** Does not extend `MD3DarkTheme` or `MD3LightTheme`: importing either puts every Paper component in the bundle. */
export function createPaperTheme(paletteName: PaletteName): ProviderProps['theme'] {
  const colors = PALETTES[paletteName];
  return {
    dark: paletteName === 'dim',
    fonts: configureFonts({ config: { fontFamily: FONTS.semibold, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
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
