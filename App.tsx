import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from '@/components/app/AppProviders';
import { HistoryRefresher } from '@/components/app/HistoryRefresher';
import { SystemAppearance } from '@/components/app/SystemAppearance';
import { useAppReadiness } from '@/hooks/useAppReadiness';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { AppServices } from '@/services/appServices';
import { createQueryClient } from '@/services/queryClient';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const isReady = useAppReadiness();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <SystemAppearance />
      <AppNavigation />
      <HistoryRefresher />
    </AppProviders>
  );
}
