import { type AirportLocator, isAtTaxiSpeed } from '../geometry/airport-proximity.js';
import type { FlightPhase } from '../traffic.schema.js';
import type { TraceSample } from '../traffic.sources.js';
import { classifyPhase, isGroundPhase } from './classify-phase.js';
import type { PhaseState } from './phase-state.js';

/** A shorter ground state is a touch-and-go or a bounce. */
export const LANDED_PERSISTENCE_MS = 20_000;
const TERMINAL_PERSISTENCE_MS = 20_000;
const SLOPE_PERSISTENCE_MS = 40_000;
const CRUISE_PERSISTENCE_MS = 2 * 60_000;
/** Level segments of an arrival, holding included, last up to this long. */
const ARRIVAL_LEVEL_PERSISTENCE_MS = 12 * 60_000;
const MAX_ARRIVAL_LEVEL_ALTITUDE_FT = 20_000;
/** A sample that follows a silence this much longer than the persistence time needs no second sample. */
const SPARSE_SAMPLE_MARGIN_MS = 60_000;

/** Returns the phase state after `sample`. A sample that is not newer than the state changes nothing. */
export function advancePhase(state: PhaseState | null, sample: TraceSample, airports: AirportLocator): PhaseState {
  if (state && sample.timeMs <= state.seenAtMs) return state;

  const seenAtMs = sample.timeMs;
  const phase = classifyPhase(sample, state?.phase ?? null, airports);
  if (!state) return { phase, sinceMs: seenAtMs, seenAtMs, pending: null };
  if (phase === state.phase) return { ...state, seenAtMs, pending: null };

  const sinceMs = state.pending?.phase === phase ? state.pending.sinceMs : seenAtMs;
  const persistenceMs = getPersistenceMs(state.phase, phase, sample);
  const hasPersisted = seenAtMs - sinceMs >= persistenceMs;
  const isAfterSilence = seenAtMs - state.seenAtMs >= persistenceMs + SPARSE_SAMPLE_MARGIN_MS;
  return hasPersisted || isAfterSilence
    ? { phase, sinceMs, seenAtMs, pending: null }
    : { ...state, seenAtMs, pending: { phase, sinceMs } };
}

function getPersistenceMs(current: FlightPhase, next: FlightPhase, sample: TraceSample): number {
  if (isGroundPhase(current)) return 0;
  if (next === 'landed') return isAtTaxiSpeed(sample) ? 0 : LANDED_PERSISTENCE_MS;
  if (next === 'cruise') {
    const isArriving = current === 'descent' || current === 'approach';
    const isLow = (sample.altFt ?? 0) < MAX_ARRIVAL_LEVEL_ALTITUDE_FT;
    return isArriving && isLow ? ARRIVAL_LEVEL_PERSISTENCE_MS : CRUISE_PERSISTENCE_MS;
  }
  return current === 'cruise' && next !== 'approach' ? SLOPE_PERSISTENCE_MS : TERMINAL_PERSISTENCE_MS;
}
