import { minBy } from 'es-toolkit';
import type { Airport } from '../../airports/airport.js';
import type { AirportLocator } from '../geometry/airport-proximity.js';
import type { Movement } from '../geometry/terminal-airport.js';
import { formatTime } from '../position-format.js';
import type { RunwayEvidence, RunwayUse } from '../traffic.schema.js';
import type { TraceSample } from '../traffic.sources.js';
import { matchRunways, type RunwayMatch } from './match-runway.js';

/** Every corridor lies within this distance of its airport's reference point. */
export const RUNWAY_USE_RADIUS_NM = 13;
const MAX_POSITION_AGE_MS = 5 * 60_000;
/** One NM from the centreline weighs as much as this height error when two airports explain an aircraft. */
const FEET_PER_NM_OF_OFFSET = 3000;

interface Observation {
  movement: Movement;
  runways: string[];
  timeMs: number;
}

/** Infers the runways in use at `airport` from one sample of each aircraft around it. */
export function inferRunwayUse(
  airport: Airport,
  samples: TraceSample[],
  nowMs: number,
  airports: AirportLocator,
): RunwayUse {
  const observations = samples
    .filter(({ timeMs }) => nowMs - timeMs <= MAX_POSITION_AGE_MS)
    .flatMap((sample) => observeRunway(sample, airport, airports) ?? []);
  const timesMs = observations.map(({ timeMs }) => timeMs);
  return {
    arrivals: countAircraft(observations.filter(({ movement }) => movement === 'arrival')),
    departures: countAircraft(observations.filter(({ movement }) => movement === 'departure')),
    observedAt: timesMs.length > 0 ? formatTime(Math.max(...timesMs)) : null,
  };
}

function observeRunway(sample: TraceSample, airport: Airport, airports: AirportLocator): Observation | null {
  const matches = matchRunways(sample, airport);
  const best = minBy(matches, ({ offsetNm }) => offsetNm);
  if (!best) return null;

  const isBetterExplainedElsewhere = airports
    .findWithin(sample, RUNWAY_USE_RADIUS_NM)
    .filter((nearby) => nearby.airport.icao !== airport.icao)
    .flatMap((nearby) => matchRunways(sample, nearby.airport))
    .some((match) => getErrorFt(match) < getErrorFt(best));
  if (isBetterExplainedElsewhere) return null;

  const runways = matches
    .filter(({ offsetNm }) => offsetNm - best.offsetNm <= best.uncertaintyNm)
    .map(({ ident }) => ident);
  return { movement: best.movement, runways: runways.sort(), timeMs: sample.timeMs };
}

function getErrorFt({ offsetNm, heightErrorFt }: RunwayMatch): number {
  return heightErrorFt + offsetNm * FEET_PER_NM_OF_OFFSET;
}

/** A group of parallels is named only when no aircraft identifies one of its runways. */
function countAircraft(observations: Observation[]): RunwayEvidence[] {
  const identified = new Set(observations.flatMap(({ runways }) => (runways.length === 1 ? runways : [])));
  const informative = observations.filter(
    ({ runways }) => runways.length === 1 || !runways.some((ident) => identified.has(ident)),
  );
  return [...Map.groupBy(informative, ({ runways }) => runways.join('/'))]
    .map(([key, group]) => ({ runways: key.split('/'), aircraftCount: group.length }))
    .sort((first, second) => second.aircraftCount - first.aircraftCount);
}
