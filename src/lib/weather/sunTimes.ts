import { getTimes } from 'suncalc';

import type { Airport } from '../airports/airport';
import { findUtcOffsetMin } from '../format/time';

const OBSERVER_HEIGHT_M = 0;

interface SunTimes {
  /** Null when the event does not occur on that day. */
  sunriseMs: number | null;
  sunsetMs: number | null;
  polarState: 'polarDay' | 'polarNight' | null;
}

/** Returns the sun times of the airport's local calendar day that contains `nowMs`. */
export function getSunTimes(
  { lat, lon, timeZone }: Pick<Airport, 'lat' | 'lon' | 'timeZone'>,
  nowMs: number,
): SunTimes {
  // Without an offset, `getTimes` uses the solar day.
  const utcOffsetMin = findUtcOffsetMin(nowMs, timeZone) ?? undefined;
  const { sunrise, sunset, alwaysUp, alwaysDown } = getTimes(
    new Date(nowMs),
    lat,
    lon,
    OBSERVER_HEIGHT_M,
    utcOffsetMin,
  );
  const times = { sunriseMs: sunrise?.getTime() ?? null, sunsetMs: sunset?.getTime() ?? null };
  if (alwaysUp) return { ...times, polarState: 'polarDay' };
  return { ...times, polarState: alwaysDown ? 'polarNight' : null };
}
