import type { Conditions, DecodedGroup } from './conditions.schema.js';
import { decodeWeather } from './present-weather.js';
import { decodeSky, NO_SIGNIFICANT_CLOUD, type Sky } from './sky.js';
import { decodeVisibility, type Visibility } from './visibility.js';
import { decodeWind, type Wind } from './wind.js';

/** The elements that a run of groups names; null is an element that it leaves out. */
export interface Elements {
  wind: Wind | null;
  visibility: Visibility | null;
  sky: Sky | null;
  weather: DecodedGroup[] | null;
}

export const UNKNOWN_CONDITIONS: Conditions = {
  windDirTrueDeg: null,
  windVariable: false,
  windKt: null,
  gustKt: null,
  windQualifier: null,
  visibilityM: null,
  visibilityQualifier: null,
  ceilingFt: null,
  clouds: [],
  clearSky: null,
  weather: [],
};

export function decodeElements(groups: string[]): Elements {
  const weather = decodeWeather(groups);
  const namesWeather = weather.length > 0 || groups.includes('NSW') || groups.includes('CAVOK');
  return {
    wind: decodeWind(groups),
    visibility: decodeVisibility(groups),
    sky: decodeSky(groups),
    weather: namesWeather ? weather : null,
  };
}

/** Returns `conditions` with each element that `elements` names replaced. */
export function applyElements(conditions: Conditions, { wind, visibility, sky, weather }: Elements): Conditions {
  // CAVOK also covers visibility and weather. Once either changes, only its cloud part still holds.
  const endsCavok = conditions.clearSky?.code === 'CAVOK' && (visibility !== null || weather !== null);
  return {
    ...conditions,
    clearSky: endsCavok ? NO_SIGNIFICANT_CLOUD : conditions.clearSky,
    weather: weather ?? conditions.weather,
    ...wind,
    ...visibility,
    ...sky,
  };
}
