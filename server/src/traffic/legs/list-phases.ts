import type { AirportLocator } from '../geometry/airport-proximity.js';
import { advancePhase } from '../phases/advance-phase.js';
import { isGroundPhase } from '../phases/classify-phase.js';
import type { PhaseState } from '../phases/phase-state.js';
import { formatTime } from '../position-format.js';
import type { Leg } from '../traffic.schema.js';
import type { TracedFlight } from './trace-flights.js';

/** Lists the phase changes of a flight. It ends with `landed` only when the aircraft was seen on the surface. */
export function listPhases(
  { track, departure, arrival, state }: TracedFlight,
  airports: AirportLocator,
): Leg['phases'] {
  let phaseState: PhaseState | null = departure && {
    phase: 'takeoff',
    sinceMs: departure.timeMs,
    seenAtMs: departure.timeMs,
    pending: null,
  };
  const changes = phaseState ? [phaseState] : [];
  for (const sample of track) {
    phaseState = advancePhase(phaseState, sample, airports);
    if (!isGroundPhase(phaseState.phase) && phaseState.phase !== changes.at(-1)?.phase) changes.push(phaseState);
  }

  const phases = changes.map(({ phase, sinceMs }) => ({ phase, at: formatTime(sinceMs) }));
  return arrival && state === 'landed' ? [...phases, { phase: 'landed', at: formatTime(arrival.timeMs) }] : phases;
}
