import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useServices } from '@/hooks/useServices';
import { MIN_REFRESH_INTERVAL_MS } from '@/lib/history/refreshOrder';
import { refreshHistory } from '@/stores/history/refreshHistory';

/** Refreshes the airframes that are due each time the screen appears. `refresh` includes those that are not due yet. */
export function useHistoryRefresh(): { hasFailed: boolean; refresh: () => Promise<void> } {
  const { api } = useServices();
  const isVisible = useIsScreenVisible();
  const { data, mutate, mutateAsync } = useMutation({
    mutationFn: (idleIntervalMs: number | undefined) => refreshHistory(api, idleIntervalMs),
  });

  useEffect(() => {
    if (isVisible) mutate(undefined);
  }, [isVisible, mutate]);

  return { hasFailed: data === false, refresh: async () => void (await mutateAsync(MIN_REFRESH_INTERVAL_MS)) };
}
