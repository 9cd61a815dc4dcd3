import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useColors, usePaletteName } from '@/theme/themeContext';

/** Applies the palette to the status bar and to the window behind the app. */
export function SystemAppearance(): ReactElement {
  const { background } = useColors();
  const paletteName = usePaletteName();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return <StatusBar style={paletteName === 'dim' ? 'light' : 'dark'} />;
}
