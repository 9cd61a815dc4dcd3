import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Airport } from '@/lib/airports/airport';
import type { NearbyAirport } from '@/lib/airports/nearestAirports';
import { MINUTE_MS } from '@/lib/format/time';
import { findNearestStation } from '@/lib/weather/nearestStation';
import { fetchWeatherStations } from '@/services/api/briefingApi';
import { useServices } from './useServices';

const STALE_TIME_MS = 15 * MINUTE_MS;

interface NearestStationState {
  station: NearbyAirport | null;
  isPending: boolean;
  hasFailed: boolean;
  retry: () => void;
}

/** Finds the nearest airport that has a current METAR. The server only lists the stations. */
export function useNearestStation(airport: Airport): NearestStationState {
  const { api } = useServices();
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ['weatherStations'],
    queryFn: () => fetchWeatherStations(api),
    staleTime: STALE_TIME_MS,
  });
  const station = useMemo(() => (data ? findNearestStation(airport, data.icaos) : null), [airport, data]);
  return { station, isPending, hasFailed: isError && !data, retry: () => void refetch() };
}
