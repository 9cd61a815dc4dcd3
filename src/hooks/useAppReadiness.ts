import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { loadPersistedStores } from '@/stores/persistedStore';
import { getPinnedAirports, SCREEN_PIN_COUNT } from '@/stores/pinStore';
import { loadCachedWeather } from '@/stores/weatherCache';
import { FONT_ASSETS } from '@/theme/fontAssets';

async function loadFirstFrameState(): Promise<void> {
  await loadPersistedStores();
  const visibleAirports = getPinnedAirports().slice(0, SCREEN_PIN_COUNT);
  await Promise.all(visibleAirports.map(({ icao }) => loadCachedWeather(icao)));
}

/** True once the fonts and the stored state have loaded, so that the first frame has the theme and the cached cards. */
export function useAppReadiness(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);

  useEffect(() => {
    void loadFirstFrameState().then(() => setAreStoresLoaded(true));
  }, []);

  return areStoresLoaded && (areFontsLoaded || fontError !== null);
}
