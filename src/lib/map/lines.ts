import { range } from 'es-toolkit';

import { getBearingDeg, getDestinationPoint, getDistanceNm, type Coordinates } from '@/lib/geo/greatCircle';
import type { TrackPoint } from '@/services/api/generated';

import type { TrafficArea } from './trafficArea';

export interface MapLine {
  id: string;
  /** `track` is solid, `gap` is dashed, and `guide` is thin and faint. */
  style: 'track' | 'gap' | 'guide';
  points: Coordinates[];
}

export type TrailPoint = Pick<TrackPoint, 'lat' | 'lon' | 'isAfterGap'>;

/** A longer segment is divided, because a straight line on the map is not a great circle. */
const MAX_SEGMENT_LENGTH_NM = 100;
const MAX_RECEPTION_INTERVAL_MS = 120_000;
const CIRCLE_STEP_DEG = 5;

/** Returns the points of the great circle after `from`, up to and including `to`. */
function interpolateGreatCircle(from: Coordinates, to: Coordinates): Coordinates[] {
  const distanceNm = getDistanceNm(from, to);
  const bearingDeg = getBearingDeg(from, to);
  const segmentCount = Math.ceil(distanceNm / MAX_SEGMENT_LENGTH_NM);
  const innerPoints = range(1, Math.max(segmentCount, 1)).map((index) =>
    getDestinationPoint(from, bearingDeg, (distanceNm * index) / segmentCount),
  );
  return [...innerPoints, { lat: to.lat, lon: to.lon }];
}

export function buildGreatCircleLine(id: string, style: MapLine['style'], from: Coordinates, to: Coordinates): MapLine {
  return { id, style, points: [{ lat: from.lat, lon: from.lon }, ...interpolateGreatCircle(from, to)] };
}

/** Splits a trail into solid lines where it was received and dashed lines across its gaps. */
export function buildTrailLines(trail: readonly TrailPoint[]): MapLine[] {
  const lines: MapLine[] = [];
  trail.forEach((point, index) => {
    const previous = trail[index - 1];
    if (!previous) return;
    const style = point.isAfterGap ? 'gap' : 'track';
    const lastLine = lines.at(-1);
    if (lastLine?.style === style) lastLine.points.push(...interpolateGreatCircle(previous, point));
    else lines.push(buildGreatCircleLine(`${style}-${lines.length}`, style, previous, point));
  });
  return lines;
}

/** Joins the end of a trail to `position`, which is the aircraft's position at `seenAt` or extrapolated from it. */
export function buildTrailHead(trailEnd: TrackPoint, position: Coordinates, seenAt: string | null): MapLine {
  const isGap = seenAt === null || Date.parse(seenAt) - Date.parse(trailEnd.at) > MAX_RECEPTION_INTERVAL_MS;
  return buildGreatCircleLine(isGap ? 'head-gap' : 'head', isGap ? 'gap' : 'track', trailEnd, position);
}

/** Returns the edge of the area that traffic is loaded for. */
export function buildAreaOutline(area: TrafficArea): MapLine {
  const bearingsDeg = range(0, 360 + CIRCLE_STEP_DEG, CIRCLE_STEP_DEG);
  return {
    id: 'area',
    style: 'guide',
    points: bearingsDeg.map((bearingDeg) => getDestinationPoint(area, bearingDeg, area.nm)),
  };
}
