import {
  type AirportLocator,
  findNearbyAirport,
  getHeightFt,
  isAtRunwayLevel,
  isOnSurface,
  LEVEL_RATE_FPM,
} from '../geometry/airport-proximity.js';
import type { FlightPhase } from '../traffic.schema.js';
import type { TraceSample } from '../traffic.sources.js';

const TAKEOFF_MAX_HEIGHT_FT = 1500;
const APPROACH_MAX_HEIGHT_FT = 3000;
const CLIMB_RATE_FPM = 500;

export function isGroundPhase(phase: FlightPhase): boolean {
  return phase === 'ground' || phase === 'landed';
}

/** Returns the phase that one sample indicates, given the phase before it. */
export function classifyPhase(
  sample: TraceSample,
  previous: FlightPhase | null,
  airports: AirportLocator,
): FlightPhase {
  if (isOnSurface(sample, airports)) return previous === null || previous === 'ground' ? 'ground' : 'landed';

  const wasAirborne = previous !== null && !isGroundPhase(previous);
  // The ground flag clears early in the takeoff roll.
  if (!wasAirborne && isAtRunwayLevel(sample, airports)) return previous ?? 'ground';
  if (sample.vsFpm === null) return wasAirborne ? previous : 'cruise';
  if (Math.abs(sample.vsFpm) <= LEVEL_RATE_FPM) return 'cruise';

  const airport = findNearbyAirport(sample, airports);
  const heightFt = airport ? getHeightFt(sample, airport) : Infinity;
  if (heightFt === null && wasAirborne) return previous;
  return classifySlope(sample.vsFpm, heightFt ?? Infinity, previous);
}

function classifySlope(vsFpm: number, heightFt: number, previous: FlightPhase | null): FlightPhase {
  // The nearest airport, and so the height, changes along the track; that must not move a phase backwards.
  if (vsFpm > 0 && heightFt < TAKEOFF_MAX_HEIGHT_FT) return previous === 'climb' ? 'climb' : 'takeoff';
  if (vsFpm < 0 && (heightFt < APPROACH_MAX_HEIGHT_FT || previous === 'approach')) return 'approach';
  if (vsFpm > CLIMB_RATE_FPM) return 'climb';
  return vsFpm < -CLIMB_RATE_FPM ? 'descent' : 'cruise';
}
