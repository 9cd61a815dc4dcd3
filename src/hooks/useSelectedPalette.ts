import { useColorScheme } from 'react-native';
import { useSettingsStore } from '@/stores/settingsStore';
import type { PaletteName } from '@/theme/colors';
import { resolvePalette } from '@/theme/resolvePalette';

export function useSelectedPalette(): PaletteName {
  const theme = useSettingsStore((settings) => settings.theme);
  return resolvePalette(theme, useColorScheme());
}
