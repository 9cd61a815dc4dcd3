import type { AirportLocator } from '../geometry/airport-proximity.js';
import { SIGNAL_LOSS_MS } from '../phases/probable-landing.js';
import type { Leg } from '../traffic.schema.js';
import type { TraceSample } from '../traffic.sources.js';
import { type FlightEnd, resolveFlightEnd } from './flight-end.js';
import { prepareSamples } from './prepare-samples.js';
import { type Flight, splitFlights } from './split-flights.js';
import { getLastSample, getTrackEdge, type Track } from './track-edge.js';

export interface TracedFlight {
  /** The samples from lift-off to touchdown. */
  track: Track;
  departure: FlightEnd | null;
  arrival: FlightEnd | null;
  state: Leg['state'];
}

/** Finds the flights in one aircraft's samples, oldest first. No two of them overlap in time. */
export function traceFlights(samples: TraceSample[], nowMs: number, airports: AirportLocator): TracedFlight[] {
  const flights = splitFlights(prepareSamples(samples), nowMs, airports);
  return flights.map((flight, index) => {
    const previous = flights[index - 1];
    const next = flights[index + 1];
    const isOver = Boolean(next ?? flight.surfaceAfter);
    const isSilent = nowMs - getLastSample(flight.track).timeMs >= SIGNAL_LOSS_MS;

    const departure = resolveDeparture(flight, previous, airports);
    const arrival = isOver || isSilent ? resolveArrival(flight, next, airports) : null;
    if (arrival)
      arrival.timeMs = Math.max(Math.min(arrival.timeMs, nowMs), departure?.timeMs ?? flight.track[0].timeMs);

    const track = trimRolls(flight.track, departure, arrival);
    return { track, departure, arrival, state: getState(arrival, isOver, isSilent) };
  });
}

function resolveDeparture(flight: Flight, previous: Flight | undefined, airports: AirportLocator): FlightEnd | null {
  const context = {
    surface: flight.surfaceBefore,
    opposite: previous ? getTrackEdge(previous.track, 'arrival') : null,
  };
  const end = resolveFlightEnd(getTrackEdge(flight.track, 'departure'), context, airports);
  return end && previous ? { ...end, timeMs: Math.max(end.timeMs, getBoundaryMs(previous, flight)) } : end;
}

function resolveArrival(flight: Flight, next: Flight | undefined, airports: AirportLocator): FlightEnd | null {
  const context = { surface: flight.surfaceAfter, opposite: next ? getTrackEdge(next.track, 'departure') : null };
  const end = resolveFlightEnd(getTrackEdge(flight.track, 'arrival'), context, airports);
  return end && next ? { ...end, timeMs: Math.min(end.timeMs, getBoundaryMs(flight, next)) } : end;
}

/** Returns the time that separates the extrapolated ends of two consecutive flights. */
function getBoundaryMs(first: Flight, second: Flight): number {
  return first.surfaceAfter?.timeMs ?? (getLastSample(first.track).timeMs + second.track[0].timeMs) / 2;
}

function trimRolls(track: Track, departure: FlightEnd | null, arrival: FlightEnd | null): Track {
  const [first = track[0], ...rest] = track.filter(
    ({ timeMs }) => timeMs >= (departure?.timeMs ?? -Infinity) && timeMs <= (arrival?.timeMs ?? Infinity),
  );
  return [first, ...rest];
}

function getState(arrival: FlightEnd | null, isOver: boolean, isSilent: boolean): Leg['state'] {
  if (arrival?.isConfirmed) return 'landed';
  if (arrival || isOver) return 'probablyLanded';
  return isSilent ? 'lost' : 'inFlight';
}
