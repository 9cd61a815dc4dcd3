import { type AirportLocator, isAtRunwayLevel, isAtTaxiSpeed, isOnSurface } from '../geometry/airport-proximity.js';
import { LANDED_PERSISTENCE_MS } from '../phases/advance-phase.js';
import type { TraceSample } from '../traffic.sources.js';
import { isStopInGap } from './hidden-stop.js';
import { getLastSample, getTrackEdge, type Track } from './track-edge.js';

/** A longer interval between two samples is a gap in reception. */
export const RECEPTION_GAP_MS = 90_000;

export interface Flight {
  /** Airborne samples, which include any roll during which the ground flag is clear. */
  track: Track;
  /** The surface samples directly before and after `track`, where the trace has them. */
  surfaceBefore: TraceSample | null;
  surfaceAfter: TraceSample | null;
}

interface Run {
  isSurface: boolean;
  track: Track;
}

/** Splits prepared samples into flights, oldest first. */
export function splitFlights(samples: TraceSample[], nowMs: number, airports: AirportLocator): Flight[] {
  const runs = groupRuns(samples, airports);
  const flights: Flight[] = [];
  let openFlight: Flight | null = null;
  let surfaceBefore: TraceSample | null = null;
  let previousTrack: Track | null = null;

  for (const [index, { isSurface, track }] of runs.entries()) {
    if (isSurface) {
      if (openFlight && !isFullStop(track, runs[index + 1]?.track[0].timeMs ?? nowMs)) continue;
      if (openFlight) openFlight.surfaceAfter = track[0];
      openFlight = null;
      surfaceBefore = getLastSample(track);
      continue;
    }

    if (openFlight && previousTrack && !isStopBetween(previousTrack, track, airports)) {
      for (const sample of track) openFlight.track.push(sample);
    } else {
      openFlight = { track: [...track], surfaceBefore, surfaceAfter: null };
      flights.push(openFlight);
      surfaceBefore = null;
    }
    previousTrack = track;
  }
  return flights.filter(({ track }) => !track.every((sample) => isAtRunwayLevel(sample, airports)));
}

/** Groups consecutive surface samples, and consecutive airborne samples that have no gap between them. */
function groupRuns(samples: TraceSample[], airports: AirportLocator): Run[] {
  const runs: Run[] = [];
  for (const sample of samples) {
    const isSurface = isOnSurface(sample, airports);
    const run = runs.at(-1);
    if (run?.isSurface === isSurface && (isSurface || !isGap(getLastSample(run.track), sample))) run.track.push(sample);
    else runs.push({ isSurface, track: [sample] });
  }
  return runs;
}

function isGap(before: TraceSample, after: TraceSample): boolean {
  return after.timeMs - before.timeMs > RECEPTION_GAP_MS;
}

function isFullStop(surfaceTrack: Track, endMs: number): boolean {
  return endMs - surfaceTrack[0].timeMs >= LANDED_PERSISTENCE_MS || surfaceTrack.some(isAtTaxiSpeed);
}

function isStopBetween(before: Track, after: Track, airports: AirportLocator): boolean {
  if (!isGap(getLastSample(before), after[0])) return false;
  return isStopInGap(getTrackEdge(before, 'arrival'), getTrackEdge(after, 'departure'), airports);
}
