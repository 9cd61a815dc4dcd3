import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@/lib/format/time';
import { fetchRunwayUse } from '@/services/api/briefingApi';
import type { RunwayUse } from '@/services/api/generated';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Requests the runways that traffic is using, only while the screen is visible. Null until a request succeeds. */
export function useRunwayUse(icao: string): RunwayUse | null {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['runwayUse', icao],
    queryFn: () => fetchRunwayUse(api, icao),
    enabled: useIsScreenVisible(),
    staleTime: MINUTE_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return data ?? null;
}
