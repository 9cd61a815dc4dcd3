import { range } from 'es-toolkit';

import type { Coordinates } from '@/lib/geo/greatCircle';
import { getScreenOffset, type MapViewport, type ScreenOffset } from '@/lib/map/camera';
import { getWorldSizePt, projectPathToWorld, projectToWorld, type WorldPoint } from '@/lib/map/mercator';

import type { LandRing, WorldBounds } from './landRings';

const WORLD_COPY_OFFSETS = [-1, 0, 1];
const CLIP_MARGIN_PT = 8;
const MIN_STEP_PT = 0.8;
const GRATICULE_STEPS_DEG = [0.1, 0.25, 0.5, 1, 2, 5, 10, 30];
const MIN_GRATICULE_SPACING_PT = 90;

/** Returns the position in the view, measured from its top left corner. */
export function getViewPoint(viewport: MapViewport, position: Coordinates): ScreenOffset {
  const { x, y } = getScreenOffset(viewport, position);
  return { x: x + viewport.width / 2, y: y + viewport.height / 2 };
}

/** Returns the viewport's bounds in each copy of the world, so that shapes repeat across the antimeridian. */
function listWorldBounds(viewport: MapViewport): WorldBounds[] {
  const { x, y } = projectToWorld(viewport.center);
  const halfWidth = viewport.width / 2 / getWorldSizePt(viewport.zoom);
  const halfHeight = viewport.height / 2 / getWorldSizePt(viewport.zoom);
  return WORLD_COPY_OFFSETS.map((offset) => ({
    west: x + offset - halfWidth,
    east: x + offset + halfWidth,
    north: y - halfHeight,
    south: y + halfHeight,
  }));
}

function formatPath(points: readonly WorldPoint[], bounds: WorldBounds, worldSizePt: number): string {
  const formatPoint = ({ x, y }: WorldPoint): string =>
    `${((x - bounds.west) * worldSizePt).toFixed(1)} ${((y - bounds.north) * worldSizePt).toFixed(1)}`;
  return `M${points.map(formatPoint).join('L')}`;
}

/** Cohen–Sutherland outcode: one bit for each side of `bounds` that the point is beyond. */
function getOutcode({ x, y }: WorldPoint, bounds: WorldBounds, margin: number): number {
  return (
    (x < bounds.west - margin ? 1 : 0) |
    (x > bounds.east + margin ? 2 : 0) |
    (y < bounds.north - margin ? 4 : 0) |
    (y > bounds.south + margin ? 8 : 0)
  );
}

/** Drops the points that do not change what is drawn inside `bounds`. */
function simplifyRing({ points }: LandRing, bounds: WorldBounds, worldSizePt: number): WorldPoint[] {
  const margin = CLIP_MARGIN_PT / worldSizePt;
  const retainedPoints: WorldPoint[] = [];
  points.forEach((point, index) => {
    const [previous, next] = [retainedPoints.at(-1), points[index + 1]];
    if (previous && next) {
      const isHidden =
        getOutcode(previous, bounds, margin) & getOutcode(point, bounds, margin) & getOutcode(next, bounds, margin);
      const stepPt = (Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y)) * worldSizePt;
      if (isHidden || stepPt < MIN_STEP_PT) return;
    }
    retainedPoints.push(point);
  });
  return retainedPoints;
}

function hasOverlap(first: WorldBounds, second: WorldBounds): boolean {
  return (
    first.west < second.east && first.east > second.west && first.north < second.south && first.south > second.north
  );
}

export function buildLandPath(viewport: MapViewport, rings: readonly LandRing[]): string {
  const worldSizePt = getWorldSizePt(viewport.zoom);
  return listWorldBounds(viewport)
    .flatMap((bounds) =>
      rings
        .filter((ring) => hasOverlap(ring, bounds))
        .map((ring) => `${formatPath(simplifyRing(ring, bounds, worldSizePt), bounds, worldSizePt)}Z`),
    )
    .join('');
}

export function buildLinePath(viewport: MapViewport, path: readonly Coordinates[]): string {
  const points = projectPathToWorld(path);
  return listWorldBounds(viewport)
    .map((bounds) => formatPath(points, bounds, getWorldSizePt(viewport.zoom)))
    .join('');
}

export function buildGraticulePath(viewport: MapViewport): string {
  const { center, width, height } = viewport;
  const ptPerDeg = getWorldSizePt(viewport.zoom) / 360;
  const stepDeg = GRATICULE_STEPS_DEG.find((step) => step * ptPerDeg >= MIN_GRATICULE_SPACING_PT) ?? 30;
  const listAnglesDeg = (centerDeg: number, extentPt: number): number[] => {
    const halfCount = Math.ceil(extentPt / 2 / ptPerDeg / stepDeg) + 1;
    return range(-halfCount, halfCount + 1).map((index) => (Math.round(centerDeg / stepDeg) + index) * stepDeg);
  };
  return [
    ...listAnglesDeg(center.lon, width).map((lon) => `M${getViewPoint(viewport, { lat: 0, lon }).x} 0V${height}`),
    ...listAnglesDeg(center.lat, height).map((lat) => `M0 ${getViewPoint(viewport, { lat, lon: 0 }).y}H${width}`),
  ].join('');
}
