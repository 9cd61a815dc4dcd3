import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useNow } from '@/hooks/useNow';
import type { Airport } from '@/lib/airports/airport';
import { MINUTE_MS } from '@/lib/format/time';
import { createAirportLabel } from '@/lib/map/airportLabel';
import type { LabelMarker } from '@/lib/map/markers';
import { summarizeWeather } from '@/lib/weather/weatherSummary';
import { useSettingsStore } from '@/stores/settingsStore';
import { useWeatherCache } from '@/stores/weatherCache';

/** Labels `airports` with their cached weather, in the user's units and north. */
export function useAirportLabels(airports: readonly Airport[]): LabelMarker[] {
  const nowMs = useNow(MINUTE_MS);
  const settings = useSettingsStore();
  const reports = useWeatherCache(useShallow((cache) => airports.map(({ icao }) => cache[icao]?.weather ?? null)));

  return useMemo(
    () =>
      airports.map((airport, index) => {
        const weather = reports[index];
        return createAirportLabel(airport, weather ? summarizeWeather(airport, weather, settings, nowMs) : null);
      }),
    [airports, reports, settings, nowMs],
  );
}
