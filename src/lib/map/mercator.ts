import { clamp } from 'es-toolkit';

import { normalizeSignedDeg, toDegrees, toRadians } from '@/lib/geo/angles';
import type { Coordinates } from '@/lib/geo/greatCircle';

/** A Web Mercator position as a fraction of the world: x runs east from 180°W, y runs south from the northern limit. */
export interface WorldPoint {
  x: number;
  y: number;
}

export const TILE_SIZE_PT = 256;
const MAX_LATITUDE_DEG = 85.0511;

export function getWorldSizePt(zoom: number): number {
  return TILE_SIZE_PT * 2 ** zoom;
}

export function projectToWorld({ lat, lon }: Coordinates): WorldPoint {
  const latRad = toRadians(clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): Coordinates {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI))),
    lon: normalizeSignedDeg((x - 0.5) * 360),
  };
}

/** Returns the copy of `x` that is nearest to `referenceX`, so that a path can cross the antimeridian. */
export function unwrapWorldX(x: number, referenceX: number): number {
  return x - Math.round(x - referenceX);
}

/** Projects a path without a jump at the antimeridian; x may leave [0, 1]. */
export function projectPathToWorld(path: readonly Coordinates[]): WorldPoint[] {
  let previousX: number | null = null;
  return path.map(projectToWorld).map(({ x, y }) => {
    previousX = unwrapWorldX(x, previousX ?? x);
    return { x: previousX, y };
  });
}
