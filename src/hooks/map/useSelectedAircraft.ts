import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import { combinePositions, type MapAircraft } from '@/lib/map/mapAircraft';
import type { AircraftTarget } from '@/lib/map/mapTarget';
import type { AircraftDetail } from '@/services/api/generated/types.gen';
import { fetchAircraft } from '@/services/api/trafficApi';

import { TRAFFIC_POLL_INTERVAL_MS } from './useTraffic';

export interface SelectedAircraft {
  icao24: string;
  /** The newest position from any source. */
  position: MapAircraft | null;
  detail: AircraftDetail | null;
  /** `missing`: the provider has not seen the aircraft. A `failed` poll keeps the last `detail`. */
  status: 'loading' | 'loaded' | 'missing' | 'failed';
  retry: () => void;
}

/** Polls the detail of `target` while `isVisible`. `knownAircraft` holds the positions that the map has already. */
export function useSelectedAircraft(
  target: AircraftTarget | null,
  knownAircraft: readonly MapAircraft[],
  isVisible: boolean,
): SelectedAircraft | null {
  const { api } = useServices();
  const { data, isError, isPending, isFetched, refetch } = useQuery({
    queryKey: ['aircraft', target?.icao24],
    queryFn: target ? () => fetchAircraft(api, target.icao24) : skipToken,
    enabled: isVisible,
    refetchInterval: TRAFFIC_POLL_INTERVAL_MS,
    // A detail kept from an earlier selection would show an old phase beside a new position.
    gcTime: 0,
  });
  // A query without data is pending again during each attempt after a failure.
  const hasFailed = isError || (isPending && isFetched);

  return useMemo(() => {
    if (!target) return null;
    const { icao24, lastKnown } = target;
    const knownPositions = knownAircraft.filter((aircraft) => aircraft.icao24 === icao24);
    return {
      icao24,
      position: combinePositions([data?.position, ...knownPositions, lastKnown]),
      detail: data ?? null,
      status: getStatus(data, hasFailed),
      retry: () => void refetch(),
    };
  }, [target, knownAircraft, data, hasFailed, refetch]);
}

function getStatus(detail: AircraftDetail | null | undefined, hasFailed: boolean): SelectedAircraft['status'] {
  if (hasFailed) return 'failed';
  if (detail === undefined) return 'loading';
  return detail === null ? 'missing' : 'loaded';
}
