import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelectedPalette } from '@/hooks/useSelectedPalette';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';
import { createPaperTheme } from '@/theme/libraryThemes';
import { PaletteContext } from '@/theme/themeContext';
import { StorageProblemSheet } from './StorageProblemSheet';
import { ToastHost } from './ToastHost';

interface AppProvidersProps {
  services: AppServices;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({ services, queryClient, children }: AppProvidersProps): ReactElement {
  const paletteName = useSelectedPalette();
  const paperTheme = useMemo(() => createPaperTheme(paletteName), [paletteName]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <PaletteContext value={paletteName}>
              <PaperProvider theme={paperTheme}>
                {/* The inner host keeps sheets below the toast. */}
                <Portal.Host>
                  {children}
                  <StorageProblemSheet />
                </Portal.Host>
                <ToastHost />
              </PaperProvider>
            </PaletteContext>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
