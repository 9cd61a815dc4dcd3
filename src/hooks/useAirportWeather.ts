import { useQuery, type QueryClient } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '@/lib/format/time';
import {
  EMPTY_CACHED_WEATHER,
  refreshAirportWeather,
  useWeatherCache,
  type CachedWeather,
} from '@/stores/weatherCache';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
/** Shorter, so that the offline banner clears soon after the connection returns. */
const OFFLINE_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
/** A component that mounts within this time of a refresh shares it. */
const STALE_TIME_MS = 10 * SECOND_MS;
const QUERY_KEY_PREFIX = 'airportWeather';

export interface AirportWeatherState extends CachedWeather {
  isFetching: boolean;
  refresh: () => Promise<void>;
}

/**
 * Returns the cached weather of `icao`, and refreshes it on mount, when the app returns to the foreground and every five
 * minutes. The query only schedules: the data lives in the weather cache, which background tasks update too.
 */
export function useAirportWeather(icao: string): AirportWeatherState {
  const { api } = useServices();
  const cachedWeather = useWeatherCache((cache) => cache[icao] ?? EMPTY_CACHED_WEATHER);
  const { isFetching, refetch } = useQuery({
    queryKey: [QUERY_KEY_PREFIX, icao],
    queryFn: () => refreshAirportWeather(api, icao),
    staleTime: STALE_TIME_MS,
    refetchInterval: cachedWeather.failure === 'offline' ? OFFLINE_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });

  async function refreshWeather(): Promise<void> {
    await refetch({ cancelRefetch: false });
  }

  return { ...cachedWeather, isFetching, refresh: refreshWeather };
}

/** Refreshes every airport that a mounted `useAirportWeather` shows. */
export function refreshMountedWeather(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ queryKey: [QUERY_KEY_PREFIX], type: 'active' }, { cancelRefetch: false });
}
