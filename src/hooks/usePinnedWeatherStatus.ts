import { useShallow } from 'zustand/react/shallow';
import { useWeatherCache, type CachedWeather } from '@/stores/weatherCache';
import { usePinnedAirports } from './usePinnedAirports';

interface PinnedWeatherStatus {
  isOffline: boolean;
  /** The oldest fetch time among the pins, so that it overstates the freshness of none. Null when none has weather. */
  fetchedAtMs: number | null;
}

function summarizeEntries(entries: CachedWeather[]): PinnedWeatherStatus {
  const fetchTimesMs = entries.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []);
  return {
    isOffline: entries.some(({ failure }) => failure === 'offline'),
    fetchedAtMs: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : null,
  };
}

export function usePinnedWeatherStatus(): PinnedWeatherStatus {
  const airports = usePinnedAirports();
  return useWeatherCache(useShallow((cache) => summarizeEntries(airports.flatMap(({ icao }) => cache[icao] ?? []))));
}
