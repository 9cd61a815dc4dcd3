import type { PaletteName } from './colors';

/** `systemColorScheme` is the value of `useColorScheme()` or `Appearance.getColorScheme()`. */
export function resolvePalette(
  theme: PaletteName | 'system',
  systemColorScheme: string | null | undefined,
): PaletteName {
  if (theme !== 'system') return theme;
  return systemColorScheme === 'dark' ? 'dim' : 'bright';
}
