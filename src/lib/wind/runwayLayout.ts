import type { Airport, Runway } from '../airports/airport';
import { toRadians } from '../geo/angles';
import { type Coordinates, getBearingDeg, getDistanceNm, METERS_PER_NM } from '../geo/greatCircle';
import type { ActiveRunway } from './runwaySelection';

const DEFAULT_LENGTH_M = 1500;
/** The distance from the centre at which a left or right runway without coordinates is drawn, per metre of length. */
const PARALLEL_OFFSET_RATIO = 0.14;
const SIDE_SIGNS: Record<string, number> = { L: -1, R: 1 };

/** Screen axes: x to the right, y downwards. */
interface Point {
  x: number;
  y: number;
}

export interface EndLayout extends Point {
  ident: string | null;
}

export type RunwayLayout = [EndLayout, EndLayout];

/** Returns the point at `distance` from the origin, `bearingDeg` clockwise from the top. */
export function getPolarPoint(bearingDeg: number, distance: number): Point {
  return { x: distance * Math.sin(toRadians(bearingDeg)), y: -distance * Math.cos(toRadians(bearingDeg)) };
}

function layOutByHeading(
  ident: string,
  oppositeIdent: string | null,
  headingDeg: number,
  lengthM: number,
): RunwayLayout {
  const center = getPolarPoint(headingDeg + 90, (SIDE_SIGNS[ident.slice(-1)] ?? 0) * lengthM * PARALLEL_OFFSET_RATIO);
  const half = getPolarPoint(headingDeg, lengthM / 2);
  return [
    { ident, x: center.x - half.x, y: center.y - half.y },
    { ident: oppositeIdent, x: center.x + half.x, y: center.y + half.y },
  ];
}

function layOutRunway({ ends: [first, second], lengthM }: Runway, origin: Coordinates, northDeg: number): RunwayLayout {
  if (first.threshold === null || second.threshold === null) {
    return layOutByHeading(first.ident, second.ident, first.trueHeadingDeg - northDeg, lengthM ?? DEFAULT_LENGTH_M);
  }
  const project = (position: Coordinates): Point =>
    getPolarPoint(getBearingDeg(origin, position) - northDeg, getDistanceNm(origin, position) * METERS_PER_NM);
  return [
    { ident: first.ident, ...project(first.threshold) },
    { ident: second.ident, ...project(second.threshold) },
  ];
}

function fitToCircle(layouts: RunwayLayout[], radius: number): RunwayLayout[] {
  const points = layouts.flat();
  const getMidpoint = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const centerX = getMidpoint(points.map(({ x }) => x));
  const centerY = getMidpoint(points.map(({ y }) => y));
  const scale = radius / Math.max(1, ...points.map(({ x, y }) => Math.hypot(x - centerX, y - centerY)));
  const fit = ({ ident, x, y }: EndLayout): EndLayout => ({
    ident,
    x: (x - centerX) * scale,
    y: (y - centerY) * scale,
  });
  return layouts.map(([first, second]) => [fit(first), fit(second)]);
}

/**
 * Lays out the runways of `airport`, and the `activeRunways` that it lacks, in a circle of `radius` around the origin.
 * `northDeg` is the true bearing that points to the top: 0 for true north, the variation for magnetic north.
 */
export function layOutRunways(
  airport: Airport,
  activeRunways: ActiveRunway[],
  northDeg: number,
  radius: number,
): RunwayLayout[] {
  const listedLayouts = airport.runways.map((runway) => layOutRunway(runway, airport, northDeg));
  const listedIdents = new Set(listedLayouts.flat().map((end) => end.ident));
  const lengthM = airport.runways[0]?.lengthM ?? DEFAULT_LENGTH_M;
  const unlistedLayouts = activeRunways
    .filter(({ ident }) => !listedIdents.has(ident))
    .map(({ ident, trueHeadingDeg }) => layOutByHeading(ident, null, trueHeadingDeg - northDeg, lengthM));
  return fitToCircle([...listedLayouts, ...unlistedLayouts], radius);
}
