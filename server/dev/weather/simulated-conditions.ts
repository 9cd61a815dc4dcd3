import { minBy } from 'es-toolkit';
import type { Airport } from '../../src/airports/airport.js';
import { getAngleDifferenceDeg, normalizeDeg } from '../../src/airports/angles.js';
import { getSeededFraction, getSeededInteger, pickSeededItem } from '../seeded-random.js';
import { FEATURED_PROFILES } from './featured-profiles.js';
import { SKIES, type SkyName } from './skies.js';
import type { AtisProfile, ForecastChange, RunwaysInUse, SimulatedWind, WeatherProfile } from './weather-profile.js';

export const ATIS_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const COMMON_SKIES: SkyName[] = [
  'clear',
  'clear',
  'fair',
  'fair',
  'fair',
  'cloudy',
  'cloudy',
  'haze',
  'lightRain',
  'rain',
];
const MIN_GUSTY_WIND_KT = 15;
const MAX_PARALLEL_ANGLE_DEG = 15;
const FREEZING_RISK_C = 2;

export function getWeatherProfile(airport: Airport): WeatherProfile {
  const { icao, size } = airport;
  const featured = FEATURED_PROFILES[icao];
  const wind = featured?.wind ?? createWind(airport, icao);
  const temperatureC = featured?.temperatureC ?? estimateTemperatureC(airport);
  return {
    wind,
    sky: pickSky(`${icao} sky`, temperatureC),
    temperatureC,
    // Pressure varies smoothly, so that neighbouring airports agree.
    qnhHpa: Math.round(1013 + 9 * Math.sin(airport.lat / 9 + airport.lon / 14 - 1.4)),
    runways: selectRunways(airport, wind),
    metarAgeMinutes: getSeededInteger(`${icao} age`, 3, 25),
    forecast: size === 'small' ? null : createForecast(airport, temperatureC),
    atis: size === 'large' ? createAtisProfile(icao) : null,
    ...featured,
  };
}

/** Returns the runways that the airport's simulated ATIS names. */
export function getRunwaysInUse(airport: Airport): RunwaysInUse {
  return getWeatherProfile(airport).runways;
}

export function getSimulatedQnhHpa(airport: Airport): number {
  return getWeatherProfile(airport).qnhHpa;
}

/** Rounds to 10 degrees, with north as 360. */
export function roundDirectionDeg(directionDeg: number): number {
  return normalizeDeg(Math.round(directionDeg / 10) * 10) || 360;
}

/** Returns a wind within 50 degrees of the longest runway. */
function createWind(airport: Airport, seed: string): SimulatedWind {
  const runwayEnd = airport.runways[0]?.ends[getSeededInteger(`${airport.icao} end`, 0, 1)];
  const directionDeg = (runwayEnd?.trueHeadingDeg ?? 270) + getSeededInteger(`${seed} direction`, -50, 50);
  const speedKt = getSeededInteger(`${seed} speed`, 4, 17);
  const gustKt = speedKt >= MIN_GUSTY_WIND_KT ? speedKt + 10 : undefined;
  return { directionDeg: roundDirectionDeg(directionDeg), speedKt, gustKt };
}

function estimateTemperatureC({ icao, lat, elevationFt }: Airport): number {
  return Math.round(29 - 0.007 * lat ** 2 - (elevationFt ?? 0) / 700 + 3 * getSeededFraction(`${icao} temperature`));
}

function pickSky(seed: string, temperatureC: number): SkyName {
  const sky = pickSeededItem(seed, COMMON_SKIES);
  return SKIES[sky].isRunwayWet && temperatureC < FREEZING_RISK_C ? 'snow' : sky;
}

/** Lands into the wind on the longest runway, and departs from its parallel if it has one. */
function selectRunways({ runways }: Airport, wind: SimulatedWind): RunwaysInUse {
  const [arrivalEnd, ...otherEnds] = runways.flatMap(
    ({ ends }) => minBy(ends, (end) => getAngleDifferenceDeg(end.trueHeadingDeg, wind.directionDeg ?? 0)) ?? [],
  );
  if (!arrivalEnd) return { arrival: [], departure: [] };
  const parallelEnd = otherEnds.find(
    ({ ident, trueHeadingDeg }) =>
      ident.length === arrivalEnd.ident.length &&
      getAngleDifferenceDeg(trueHeadingDeg, arrivalEnd.trueHeadingDeg) < MAX_PARALLEL_ANGLE_DEG,
  );
  return { arrival: [arrivalEnd.ident], departure: [(parallelEnd ?? arrivalEnd).ident] };
}

function createForecast(airport: Airport, temperatureC: number): ForecastChange[] {
  const firstChangeHour = getSeededInteger(`${airport.icao} change`, 4, 8);
  return [firstChangeHour, firstChangeHour + 8].map((startHour) => ({
    kind: 'FM',
    startHour,
    sky: pickSky(`${airport.icao} sky ${startHour}`, temperatureC),
    wind: createWind(airport, `${airport.icao} ${startHour}`),
  }));
}

function createAtisProfile(icao: string): AtisProfile {
  return {
    letters: { combined: pickSeededItem(`${icao} letter`, [...ATIS_LETTERS]) },
    ageMinutes: getSeededInteger(`${icao} age`, 3, 25),
  };
}
