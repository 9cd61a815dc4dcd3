import { millisecondsInHour } from 'date-fns/constants';
import type { Airport } from '../../src/airports/airport.js';
import { isFaaAirport } from '../../src/weather/providers/faa-atis.source.js';
import { roundDirectionDeg } from './simulated-conditions.js';
import { SKIES, type SkyName } from './skies.js';
import type { ForecastChange, SimulatedWind, WeatherProfile } from './weather-profile.js';

export const TAF_VALIDITY_HOURS = 24;
const HUNDREDTHS_INHG_PER_HECTOPASCAL = 2.953;
const DEFAULT_CHANGE_DURATION_HOURS = 2;

/** Returns DDHHmm in UTC. */
export function formatDayAndTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(8, 16).replace(/\D/g, '');
}

/** Returns DDHH, `hourCount` hours after `startMs`. */
export function formatDayAndHour(startMs: number, hourCount: number): string {
  return formatDayAndTime(startMs + hourCount * millisecondsInHour).slice(0, 4);
}

export function formatMetar(airport: Airport, profile: WeatherProfile, observedAtMs: number): string {
  const trend = usesStatuteMiles(airport) ? '' : ' NOSIG';
  return `METAR ${airport.icao} ${formatDayAndTime(observedAtMs)}Z ${formatObservation(airport, profile)}${trend}`;
}

/** Returns the groups from the wind to the pressure. */
export function formatObservation(airport: Airport, { wind, sky, temperatureC, qnhHpa }: WeatherProfile): string {
  const dewPointC = temperatureC - SKIES[sky].dewPointSpreadC;
  return [
    formatWind(wind),
    formatSky(airport, sky),
    `${formatTemperature(temperatureC)}/${formatTemperature(dewPointC)}`,
    usesStatuteMiles(airport) ? `A${Math.round(qnhHpa * HUNDREDTHS_INHG_PER_HECTOPASCAL)}` : `Q${padDigits(qnhHpa, 4)}`,
  ].join(' ');
}

export function formatTaf(airport: Airport, profile: WeatherProfile, validFromMs: number): string {
  const validity = `${formatDayAndHour(validFromMs, 0)}/${formatDayAndHour(validFromMs, TAF_VALIDITY_HOURS)}`;
  const groups = [
    `TAF ${airport.icao} ${formatDayAndTime(validFromMs)}Z ${validity}`,
    formatWind({ ...profile.wind, variationDeg: undefined }),
    formatSky(airport, profile.sky),
    ...(profile.forecast ?? []).map((change) => formatChange(airport, change, profile.wind, validFromMs)),
  ];
  return groups.join(' ').replaceAll('10SM', 'P6SM');
}

function formatChange(airport: Airport, change: ForecastChange, baseWind: SimulatedWind, validFromMs: number): string {
  const { kind, startHour, durationHours = DEFAULT_CHANGE_DURATION_HOURS, wind } = change;
  const start = formatDayAndHour(validFromMs, startHour);
  const sky = formatSky(airport, change.sky);
  if (kind === 'FM') return `FM${start}00 ${formatWind(wind ?? baseWind)} ${sky}`;
  const interval = `${start}/${formatDayAndHour(validFromMs, startHour + durationHours)}`;
  return wind ? `${kind} ${interval} ${formatWind(wind)} ${sky}` : `${kind} ${interval} ${sky}`;
}

function formatWind({ directionDeg, speedKt, gustKt, variationDeg }: SimulatedWind): string {
  if (speedKt === 0) return '00000KT';
  const speed = `${padDigits(speedKt, 2)}${gustKt ? `G${padDigits(gustKt, 2)}` : ''}KT`;
  if (directionDeg === null) return `VRB${speed}`;
  const formatDirection = (offsetDeg: number): string => padDigits(roundDirectionDeg(directionDeg + offsetDeg), 3);
  const sector = variationDeg ? ` ${formatDirection(-variationDeg)}V${formatDirection(variationDeg)}` : '';
  return `${formatDirection(0)}${speed}${sector}`;
}

function formatSky(airport: Airport, sky: SkyName): string {
  return usesStatuteMiles(airport) ? SKIES[sky].statuteMileGroups : SKIES[sky].metricGroups;
}

function formatTemperature(temperatureC: number): string {
  return `${temperatureC < 0 ? 'M' : ''}${padDigits(Math.abs(temperatureC), 2)}`;
}

function usesStatuteMiles(airport: Airport): boolean {
  return isFaaAirport(airport) || airport.countryCode === 'CA';
}

function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}
