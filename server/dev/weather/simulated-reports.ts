import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Airport } from '../../src/airports/airport.js';
import { ATIS_TYPES } from '../../src/weather/feeds/feed-definitions.js';
import type { RawAtis, RawMetar, RawTaf } from '../../src/weather/weather.sources.js';
import { formatAtis } from './atis-text.js';
import { formatMetar, formatTaf, TAF_VALIDITY_HOURS } from './report-text.js';
import { ATIS_LETTERS } from './simulated-conditions.js';
import type { WeatherProfile } from './weather-profile.js';

export function createMetar(airport: Airport, profile: WeatherProfile, nowMs: number): RawMetar[] {
  if (profile.metarAgeMinutes === null) return [];
  const observedAtMs = subtractMinutes(nowMs, profile.metarAgeMinutes);
  const observedAt = new Date(observedAtMs).toISOString();
  return [{ icao: airport.icao, raw: formatMetar(airport, profile, observedAtMs), observedAt }];
}

export function createTaf(airport: Airport, profile: WeatherProfile, nowMs: number): RawTaf[] {
  if (profile.forecast === null) return [];
  const issuedAtMs = floorToHour(nowMs) - millisecondsInHour;
  const raw = formatTaf(airport, profile, issuedAtMs);
  return [{ icao: airport.icao, raw, ...getTafTimes(issuedAtMs, TAF_VALIDITY_HOURS) }];
}

/** `letterOffset` is the number of letters issued since the profile's. */
export function createAtis(airport: Airport, profile: WeatherProfile, nowMs: number, letterOffset: number): RawAtis[] {
  return ATIS_TYPES.flatMap((type) => {
    const firstLetter = profile.atis?.letters[type];
    if (!profile.atis || !firstLetter) return [];
    const letter = ATIS_LETTERS.charAt((ATIS_LETTERS.indexOf(firstLetter) + letterOffset) % ATIS_LETTERS.length);
    const issuedAtMs = subtractMinutes(nowMs, profile.atis.ageMinutes);
    const text = formatAtis(airport, profile, { type, letter, issuedAtMs });
    return { icao: airport.icao, type, letter, text, issuedAt: new Date(issuedAtMs).toISOString() };
  });
}

/** A forecast is valid from the start of the hour of its issue. */
export function getTafTimes(issuedAtMs: number, validHours: number): Omit<RawTaf, 'icao' | 'raw'> {
  const validFromMs = floorToHour(issuedAtMs);
  return {
    issuedAt: new Date(issuedAtMs).toISOString(),
    validFrom: new Date(validFromMs).toISOString(),
    validTo: new Date(validFromMs + validHours * millisecondsInHour).toISOString(),
  };
}

/** Report times are whole minutes. */
export function subtractMinutes(timeMs: number, minuteCount: number): number {
  return (Math.floor(timeMs / millisecondsInMinute) - minuteCount) * millisecondsInMinute;
}

function floorToHour(timeMs: number): number {
  return timeMs - (timeMs % millisecondsInHour);
}
