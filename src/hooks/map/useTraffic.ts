import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { SECOND_MS } from '@/lib/format/time';
import { mergeTraffic } from '@/lib/map/mergeTraffic';
import type { TrafficArea } from '@/lib/map/trafficArea';
import { getApiFailure, type ApiFailure } from '@/services/api/apiClient';
import type { AircraftPosition } from '@/services/api/generated/types.gen';
import { fetchTraffic } from '@/services/api/trafficApi';
import { getNowMs } from '@/stores/clockStore';

export interface Traffic {
  aircraft: readonly AircraftPosition[];
  /** True until the current area's first response. */
  isLoading: boolean;
  failure: ApiFailure | null;
  retry: () => void;
}

export const TRAFFIC_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Polls `area` while `isVisible`. The aircraft of earlier polls outlast a failure and a change of area. */
export function useTraffic(area: TrafficArea, isVisible: boolean): Traffic {
  const { api } = useServices();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['traffic', area],
    queryFn: async () => ({ polled: await fetchTraffic(api, area), receivedAtMs: getNowMs() }),
    enabled: isVisible,
    refetchInterval: TRAFFIC_POLL_INTERVAL_MS,
    gcTime: 0,
    // Nearly every aircraft moves between polls, so a deep comparison finds nothing to share.
    structuralSharing: false,
  });

  const [merged, setMerged] = useState<{ source: typeof data; aircraft: AircraftPosition[] }>({
    source: undefined,
    aircraft: [],
  });
  if (data && data !== merged.source) {
    setMerged({ source: data, aircraft: mergeTraffic(merged.aircraft, data.polled, area, data.receivedAtMs) });
  }

  // A query without data forgets its error during the next attempt, which would make the notice flash on every poll.
  const [lastError, setLastError] = useState(error);
  if (!isPending && error !== lastError) setLastError(error);

  return {
    aircraft: merged.aircraft,
    isLoading: isPending,
    failure: getApiFailure(lastError),
    retry: () => void refetch(),
  };
}
