import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashNotice } from '@/components/app/CrashNotice';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { useSettingsStore } from '@/stores/settingsStore';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { usePaletteName } from '@/theme/themeContext';
import { AppStack } from './AppStack';
import { linking } from './linking';
import type { StackParamList } from './routes';
import { TappedLinkHandler } from './TappedLinkHandler';

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

/** No navigator exists until the disclaimer is acknowledged; the link that launched the app opens after that. */
export function AppNavigation(): ReactElement {
  const hasAcknowledgedDisclaimer = useSettingsStore((settings) => settings.hasAcknowledgedDisclaimer);
  const paletteName = usePaletteName();
  const theme = useMemo(() => createNavigationTheme(paletteName), [paletteName]);
  const [hasRestarted, setHasRestarted] = useState(false);

  if (!hasAcknowledgedDisclaimer) return <WelcomeScreen />;
  return (
    <ErrorBoundary FallbackComponent={CrashNotice} onReset={() => setHasRestarted(true)}>
      {/* A restart ignores the launch link, which may be what failed. */}
      <NavigationContainer<StackParamList>
        theme={theme}
        linking={linking}
        initialState={hasRestarted ? HOME_STATE : undefined}
        documentTitle={{ enabled: false }}
      >
        <AppStack />
        <TappedLinkHandler />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
