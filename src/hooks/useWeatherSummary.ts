import { useMemo } from 'react';
import type { Airport } from '@/lib/airports/airport';
import { MINUTE_MS } from '@/lib/format/time';
import { summarizeWeather, type WeatherSummary } from '@/lib/weather/weatherSummary';
import type { AirportWeather } from '@/services/api/generated';
import { useSettingsStore } from '@/stores/settingsStore';
import { useNow } from './useNow';
import { useUnits } from './useUnits';

/** Summarises `weather` in the user's settings, again every minute. Null without weather. */
export function useWeatherSummary(airport: Airport, weather: AirportWeather | null): WeatherSummary | null {
  const nowMs = useNow(MINUTE_MS);
  const units = useUnits();
  const autoMag = useSettingsStore((settings) => settings.autoMag);
  const override = useSettingsStore((settings) => settings.magOverride[airport.icao]);
  return useMemo(() => {
    const settings = { ...units, autoMag, magOverride: { [airport.icao]: override } };
    return weather && summarizeWeather(airport, weather, settings, nowMs);
  }, [airport, weather, units, autoMag, override, nowMs]);
}
