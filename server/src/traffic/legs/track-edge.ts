import { takeWhile } from 'es-toolkit';
import { LEVEL_RATE_FPM } from '../geometry/airport-proximity.js';
import type { Movement } from '../geometry/terminal-airport.js';
import type { TraceSample } from '../traffic.sources.js';

const TREND_WINDOW_MS = 3 * 60_000;

/** A non-empty run of samples. */
export type Track = [TraceSample, ...TraceSample[]];

/** The start (departure) or the end (arrival) of a run of airborne samples. */
export interface TrackEdge {
  movement: Movement;
  /** The first or last sample, with missing values taken from its neighbours. */
  sample: TraceSample;
  /** The samples within `TREND_WINDOW_MS` of the edge, nearest first. */
  window: TraceSample[];
  /** True when a departure edge is climbing or an arrival edge is descending. */
  isSloped: boolean;
}

export function getLastSample(track: Track): TraceSample {
  return track.at(-1) ?? track[0];
}

export function getTrackEdge(track: Track, movement: Movement): TrackEdge {
  const isDeparture = movement === 'departure';
  const edge = isDeparture ? track[0] : getLastSample(track);
  const ordered = isDeparture ? track : track.toReversed();
  const window = takeWhile(ordered, ({ timeMs }) => Math.abs(timeMs - edge.timeMs) <= TREND_WINDOW_MS);
  const findValue = <Key extends keyof TraceSample>(key: Key): TraceSample[Key] =>
    (window.find((neighbor) => (neighbor[key] ?? null) !== null) ?? edge)[key];
  const sample = {
    ...edge,
    altFt: findValue('altFt'),
    gsKt: findValue('gsKt'),
    trackDeg: findValue('trackDeg'),
    qnhHpa: findValue('qnhHpa'),
    // The first samples after a gap still carry the callsign from before it.
    callsign: getLastSample(track).callsign,
  };

  const sign = isDeparture ? 1 : -1;
  const rateFpm = sign * (sample.vsFpm ?? 0);
  const trendFpm = sign * getTrendFpm(sample, window);
  const isSloped = rateFpm > LEVEL_RATE_FPM || (rateFpm >= -LEVEL_RATE_FPM && trendFpm > LEVEL_RATE_FPM);
  return { movement, sample, window, isSloped };
}

function getTrendFpm(edge: TraceSample, window: TraceSample[]): number {
  const farthest = window.findLast(({ altFt }) => altFt !== null);
  if (edge.altFt === null || !farthest || farthest.altFt === null || farthest.timeMs === edge.timeMs) return 0;
  return ((farthest.altFt - edge.altFt) / (farthest.timeMs - edge.timeMs)) * 60_000;
}
