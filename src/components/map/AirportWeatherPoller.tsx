import { useAirportWeather } from '@/hooks/useAirportWeather';

/** Keeps the cached weather of one labelled airport current. Labels are data for the surface, so they hold no hooks. */
export function AirportWeatherPoller({ icao }: { icao: string }): null {
  useAirportWeather(icao);
  return null;
}
