import type { AirportLocator } from '../geometry/airport-proximity.js';
import { classifyPhase } from '../phases/classify-phase.js';
import { formatTime } from '../position-format.js';
import type { AircraftDetail } from '../traffic.schema.js';
import type { TraceSample } from '../traffic.sources.js';
import { listPhases } from './list-phases.js';
import { simplifyTrack } from './simplify-track.js';
import { traceFlights } from './trace-flights.js';
import { getLastSample } from './track-edge.js';

const MAX_TRAIL_POINT_COUNT = 200;
/** A leg stays current while the aircraft taxies in. */
const TAXI_IN_MS = 20 * 60_000;

interface CurrentLeg extends Pick<
  AircraftDetail,
  'phase' | 'offAt' | 'isOffAtEstimated' | 'onAt' | 'isOnAtEstimated' | 'trail'
> {
  /** The origin, where the aircraft was seen on its surface. */
  fromIcao: string | null;
}

/** Describes the leg that `latest` belongs to. `history` is the aircraft's trace, which can be empty. */
export function describeCurrentLeg(
  history: TraceSample[],
  latest: TraceSample,
  nowMs: number,
  airports: AirportLocator,
): CurrentLeg {
  const lastFlight = traceFlights([...history, latest], nowMs, airports).at(-1);
  const flight = lastFlight && latest.timeMs - getLastSample(lastFlight.track).timeMs <= TAXI_IN_MS ? lastFlight : null;
  const { departure, arrival } = flight ?? {};
  const phase = flight && listPhases(flight, airports).at(-1)?.phase;
  return {
    phase: phase ?? classifyPhase(latest, null, airports),
    fromIcao: departure?.isConfirmed ? (departure.airport?.icao ?? null) : null,
    offAt: departure ? formatTime(departure.timeMs) : null,
    isOffAtEstimated: departure?.isEstimated ?? false,
    onAt: arrival ? formatTime(arrival.timeMs) : null,
    isOnAtEstimated: arrival?.isEstimated ?? false,
    trail: flight ? simplifyTrack(flight.track, MAX_TRAIL_POINT_COUNT) : [],
  };
}
