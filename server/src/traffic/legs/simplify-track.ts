import { maxBy, round } from 'es-toolkit';
import { normalizeSignedDeg } from '../../airports/angles.js';
import { getDistanceNm } from '../../airports/geo.js';
import { COORDINATE_DECIMALS, formatTime, roundOrNull } from '../position-format.js';
import type { TrackPoint } from '../traffic.schema.js';
import type { TraceSample } from '../traffic.sources.js';
import { RECEPTION_GAP_MS } from './split-flights.js';

/** Marked gaps use at most a third of the points, two for each gap. */
const POINTS_PER_GAP = 6;
/** One NM of horizontal error weighs as much as this altitude error. */
const FEET_PER_NM_OF_ERROR = 500;
const NEGLIGIBLE_ERROR_NM = 0.03;

interface Segment {
  startIndex: number;
  endIndex: number;
  worstIndex: number;
  errorNm: number;
}

/** Keeps the `maxPointCount` samples that best preserve the path and the altitude profile (Douglas-Peucker). */
export function simplifyTrack(samples: TraceSample[], maxPointCount: number): TrackPoint[] {
  const gapIndexes = findLongestGaps(samples, Math.floor(maxPointCount / POINTS_PER_GAP));
  const keptIndexes = new Set([0, samples.length - 1, ...gapIndexes.flatMap((index) => [index - 1, index])]);
  const segments = [...keptIndexes]
    .sort((first, second) => first - second)
    .map((index, position, indexes) => measureSegment(samples, index, indexes[position + 1] ?? index));

  while (keptIndexes.size < maxPointCount) {
    const worst = maxBy(segments, ({ errorNm }) => errorNm);
    if (!worst || worst.errorNm < NEGLIGIBLE_ERROR_NM) break;
    const { startIndex, worstIndex, endIndex } = worst;
    keptIndexes.add(worstIndex);
    const halves = [measureSegment(samples, startIndex, worstIndex), measureSegment(samples, worstIndex, endIndex)];
    segments.splice(segments.indexOf(worst), 1, ...halves);
  }

  return samples.flatMap((sample, index) =>
    keptIndexes.has(index) ? toPoint(sample, gapIndexes.includes(index)) : [],
  );
}

function toPoint({ lat, lon, altFt, timeMs }: TraceSample, isAfterGap: boolean): TrackPoint {
  return {
    lat: round(lat, COORDINATE_DECIMALS),
    lon: round(lon, COORDINATE_DECIMALS),
    altFt: roundOrNull(altFt),
    at: formatTime(timeMs),
    isAfterGap,
  };
}

/** Returns the index of the sample after each of the longest gaps. */
function findLongestGaps(samples: TraceSample[], maxCount: number): number[] {
  return samples
    .map(({ timeMs }, index) => ({ index, gapMs: timeMs - (samples[index - 1]?.timeMs ?? timeMs) }))
    .filter(({ gapMs }) => gapMs > RECEPTION_GAP_MS)
    .sort((first, second) => second.gapMs - first.gapMs)
    .slice(0, maxCount)
    .map(({ index }) => index);
}

function measureSegment(samples: TraceSample[], startIndex: number, endIndex: number): Segment {
  const segment = { startIndex, endIndex, worstIndex: startIndex, errorNm: 0 };
  const start = samples[startIndex];
  const end = samples[endIndex];
  if (!start || !end) return segment;

  samples.slice(startIndex + 1, endIndex).forEach((sample, offset) => {
    const errorNm = getErrorNm(sample, start, end);
    if (errorNm <= segment.errorNm) return;
    segment.errorNm = errorNm;
    segment.worstIndex = startIndex + 1 + offset;
  });
  return segment;
}

/** Compares `sample` with the point that interpolation between `start` and `end` gives for its time. */
function getErrorNm(sample: TraceSample, start: TraceSample, end: TraceSample): number {
  const fraction = (sample.timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  const horizontalNm = getDistanceNm(sample, {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + normalizeSignedDeg(end.lon - start.lon) * fraction,
  });
  if (sample.altFt === null || start.altFt === null || end.altFt === null) return horizontalNm;
  const verticalFt = sample.altFt - (start.altFt + (end.altFt - start.altFt) * fraction);
  return Math.hypot(horizontalNm, verticalFt / FEET_PER_NM_OF_ERROR);
}
