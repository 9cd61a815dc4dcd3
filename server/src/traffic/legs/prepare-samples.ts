import { sortBy, uniqBy } from 'es-toolkit';
import { getDistanceNm } from '../../airports/geo.js';
import type { TraceSample } from '../traffic.sources.js';

const MAX_GROUND_ROLL_KT = 210;
const MAX_SPEED_KT = 1200;
const POSITION_ERROR_NM = 2;
const MAX_VERTICAL_RATE_FPM = 15_000;
const ALTITUDE_ERROR_FT = 1000;
/** Altitude is quantised to as much as 100 ft, so a rate needs samples this far apart. */
const MIN_RATE_INTERVAL_MS = 20_000;
const MAX_NEIGHBOR_INTERVAL_MS = 120_000;

/** Orders samples at one a second, drops impossible ones, and derives missing vertical rates from the altitudes. */
export function prepareSamples(samples: TraceSample[]): TraceSample[] {
  const ordered = uniqBy(sortBy(samples, ['timeMs']), ({ timeMs }) => Math.floor(timeMs / 1000)).filter(
    ({ onGround, gsKt }) => !onGround || (gsKt ?? 0) <= MAX_GROUND_ROLL_KT,
  );
  const plausible = ordered.filter((sample, index) => !isSpike(ordered[index - 1], sample, ordered[index + 1]));
  return plausible.map((sample, index) =>
    sample.vsFpm === null
      ? { ...sample, vsFpm: deriveRateFpm(plausible, index, -1) ?? deriveRateFpm(plausible, index, 1) }
      : sample,
  );
}

function isSpike(previous: TraceSample | undefined, sample: TraceSample, next: TraceSample | undefined): boolean {
  if (!previous || !next) return false;
  if (sample.onGround && [previous, next].every((neighbor) => isFlyingFastBeside(sample, neighbor))) return true;
  return !isReachable(previous, sample) && !isReachable(sample, next) && isReachable(previous, next);
}

function isFlyingFastBeside(sample: TraceSample, neighbor: TraceSample): boolean {
  return (
    (neighbor.gsKt ?? 0) > MAX_GROUND_ROLL_KT && Math.abs(neighbor.timeMs - sample.timeMs) <= MAX_NEIGHBOR_INTERVAL_MS
  );
}

function isReachable(from: TraceSample, to: TraceSample): boolean {
  const minutes = (to.timeMs - from.timeMs) / 60_000;
  const climbFt = from.altFt === null || to.altFt === null ? 0 : Math.abs(to.altFt - from.altFt);
  return (
    getDistanceNm(from, to) <= POSITION_ERROR_NM + (MAX_SPEED_KT * minutes) / 60 &&
    climbFt <= ALTITUDE_ERROR_FT + MAX_VERTICAL_RATE_FPM * minutes
  );
}

function deriveRateFpm(samples: TraceSample[], index: number, step: 1 | -1): number | null {
  const sample = samples[index];
  if (!sample || sample.altFt === null) return null;

  for (let otherIndex = index + step; ; otherIndex += step) {
    const other = samples[otherIndex];
    if (!other || other.onGround) return null;
    const intervalMs = other.timeMs - sample.timeMs;
    if (Math.abs(intervalMs) > MAX_NEIGHBOR_INTERVAL_MS) return null;
    if (other.altFt !== null && Math.abs(intervalMs) >= MIN_RATE_INTERVAL_MS) {
      return Math.round(((other.altFt - sample.altFt) / intervalMs) * 60_000);
    }
  }
}
