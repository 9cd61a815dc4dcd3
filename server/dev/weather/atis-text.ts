import { compact } from 'es-toolkit';
import type { Airport } from '../../src/airports/airport.js';
import { normalizeSignedDeg } from '../../src/airports/angles.js';
import { isFaaAirport } from '../../src/weather/providers/faa-atis.source.js';
import type { RawAtis } from '../../src/weather/weather.sources.js';
import { formatDayAndTime, formatObservation } from './report-text.js';
import { SKIES } from './skies.js';
import type { SimulatedWind, WeatherProfile } from './weather-profile.js';

const TYPE_LABELS = { arrival: 'ARR', departure: 'DEP', combined: null };
const WET_RUNWAY_CONDITION = '5/5/5 WET';

interface AtisHeader {
  type: RawAtis['type'];
  letter: string;
  issuedAtMs: number;
}

/** Returns HHmmZ. */
export function formatAtisTime(timeMs: number): string {
  return `${formatDayAndTime(timeMs).slice(2)}Z`;
}

export function formatAtis(airport: Airport, profile: WeatherProfile, header: AtisHeader): string {
  const { arrival, departure } = profile.runways;
  const condition = profile.atis?.runwayCondition ?? (SKIES[profile.sky].isRunwayWet && WET_RUNWAY_CONDITION);
  const conditionRunways = header.type === 'departure' ? departure : arrival;
  const sentences = [
    formatHeader(airport, header),
    header.type !== 'departure' && formatRunways('LANDING', arrival),
    header.type !== 'arrival' && formatRunways('DEPARTURE', departure),
    ...conditionRunways.map((runway) => condition && `RWY ${runway} RWYCC ${condition}`),
    formatObservation(airport, { ...profile, wind: convertToMagnetic(airport, profile.wind) }),
    ...(profile.atis?.notices ?? []),
    `ADVISE YOU HAVE INFO ${header.letter}.`,
  ];
  return compact(sentences).join('. ');
}

function formatHeader(airport: Airport, { type, letter, issuedAtMs }: AtisHeader): string {
  const words = isFaaAirport(airport)
    ? [airport.iata ?? airport.icao, TYPE_LABELS[type] ?? 'ATIS', 'INFO']
    : [airport.icao, TYPE_LABELS[type], 'ATIS'];
  return compact([...words, letter, formatAtisTime(issuedAtMs)]).join(' ');
}

function formatRunways(usage: string, runways: string[]): string | null {
  return runways.length > 0 ? `${usage} ${runways.map((runway) => `RWY ${runway}`).join(' AND ')}` : null;
}

/** An ATIS wind is magnetic. A runway's designator is too, so its offset from the true heading gives the variation. */
function convertToMagnetic(airport: Airport, wind: SimulatedWind): SimulatedWind {
  const runwayEnd = airport.runways[0]?.ends[0];
  if (!runwayEnd || wind.directionDeg === null) return wind;
  const offsetDeg = normalizeSignedDeg(Number.parseInt(runwayEnd.ident, 10) * 10 - runwayEnd.trueHeadingDeg) || 0;
  return { ...wind, directionDeg: wind.directionDeg + offsetDeg };
}
