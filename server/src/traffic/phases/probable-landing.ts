import {
  type AirportLocator,
  findAirfield,
  isAtRunwayLevel,
  isOnSurface,
  LEVEL_RATE_FPM,
} from '../geometry/airport-proximity.js';
import { estimateRunwayTimeMs, findTerminalAirport } from '../geometry/terminal-airport.js';
import type { TraceSample } from '../traffic.sources.js';

/** An aircraft that has been silent for this long is no longer reported as in flight. */
export const SIGNAL_LOSS_MS = 10 * 60_000;

export interface ProbableLanding {
  icao: string;
  onAtMs: number;
}

/** Returns the landing of a flight whose last sample is low and descending near an airport, once the signal is lost. */
export function findProbableLanding(
  last: TraceSample,
  nowMs: number,
  airports: AirportLocator,
): ProbableLanding | null {
  if (nowMs - last.timeMs < SIGNAL_LOSS_MS) return null;

  if (isOnSurface(last, airports) || isAtRunwayLevel(last, airports)) {
    const airfield = findAirfield(last, airports);
    return airfield && { icao: airfield.icao, onAtMs: last.timeMs };
  }
  const airport = (last.vsFpm ?? 0) < -LEVEL_RATE_FPM ? findTerminalAirport(last, 'arrival', airports) : null;
  return airport && { icao: airport.icao, onAtMs: last.timeMs + estimateRunwayTimeMs(last, 'arrival', airport) };
}
