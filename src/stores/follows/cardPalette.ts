import { Appearance } from 'react-native';
import type { CardPalette } from '@/lib/lockScreen/airportCard';
import { useSettingsStore } from '../settingsStore';

/**
 * Returns the palette of flight and slot cards. expo-widgets reads a Live Activity's colour scheme outside a SwiftUI
 * view, where it defaults to light, so the System theme is sent as `dim` while the phone is in dark mode.
 */
export function getCardPalette(): CardPalette {
  const { theme } = useSettingsStore.getState();
  return theme === 'system' && Appearance.getColorScheme() === 'dark' ? 'dim' : theme;
}
