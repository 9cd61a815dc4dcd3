import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { HOUR_MS } from '@/lib/format/time';
import type { TrafficSourceInfo } from '@/services/api/generated/types.gen';
import { fetchTrafficSource } from '@/services/api/trafficApi';

import { TRAFFIC_POLL_INTERVAL_MS } from './useTraffic';

/** Returns the ADS-B provider and its credit; null until the server has answered. */
export function useTrafficSource(isEnabled = true): TrafficSourceInfo | null {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['trafficSource'],
    queryFn: () => fetchTrafficSource(api),
    enabled: isEnabled,
    staleTime: HOUR_MS,
    refetchInterval: ({ state }) => (state.data ? false : TRAFFIC_POLL_INTERVAL_MS),
  });
  return data ?? null;
}
