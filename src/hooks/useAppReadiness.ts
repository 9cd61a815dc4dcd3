import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { loadPersistedStores } from '@/stores/persistedStore';
import { FONT_ASSETS } from '@/theme/fontAssets';

/** True once the fonts and the stored state have loaded, so that the first frame has the user's theme and pins. */
export function useAppReadiness(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);

  useEffect(() => {
    void loadPersistedStores().then(() => setAreStoresLoaded(true));
  }, []);

  return areStoresLoaded && (areFontsLoaded || fontError !== null);
}
