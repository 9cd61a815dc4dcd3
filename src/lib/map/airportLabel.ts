import { compact } from 'es-toolkit';

import type { Airport } from '@/lib/airports/airport';
import type { WeatherSummary } from '@/lib/weather/weatherSummary';

import { joinDetails } from './aircraftText';
import type { LabelMarker } from './markers';

/** A label has no room for a report's age, so the values of an old report are left out. */
export function createAirportLabel({ icao, lat, lon }: Airport, summary: WeatherSummary | null): LabelMarker {
  const metar = summary?.metar?.isOld ? null : summary?.metar;
  const wind = summary?.wind?.isOld ? null : summary?.wind;
  const category = metar?.category ?? null;
  const status = summary?.metar?.isOld ? 'Old METAR' : category;
  return {
    kind: 'airport',
    code: icao,
    lat,
    lon,
    title: icao,
    status,
    category,
    detail: joinDetails([metar?.temperatureText, wind?.text]) || null,
    accessibilityLabel: compact([icao, status, metar?.temperatureText, wind?.spokenText]).join(', '),
  };
}
