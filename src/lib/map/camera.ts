import { clamp } from 'es-toolkit';

import { toRadians } from '@/lib/geo/angles';
import type { Coordinates } from '@/lib/geo/greatCircle';

import {
  getWorldSizePt,
  projectPathToWorld,
  projectToWorld,
  TILE_SIZE_PT,
  unprojectFromWorld,
  unwrapWorldX,
} from './mercator';

/** `zoom` is Google's: the world is 256 × 2^zoom points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** In points, x to the right and y down. */
export interface ScreenOffset {
  x: number;
  y: number;
}

/** The edges of the map that controls cover, in points. A camera's centre is the centre of the remaining area. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The whole map view; `center` is the centre of the view, whatever its padding. */
export type MapViewport = MapCamera & MapSize;

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 15;
export const REGION_ZOOM = 7.5;
export const AIRPORT_ZOOM = 10;
export const WORLD_CAMERA: MapCamera = { center: { lat: 0, lon: 0 }, zoom: MIN_ZOOM };

const EQUATOR_LENGTH_NM = 21_600;
const MAX_FIT_ZOOM = 12;

/** Returns the offset of `position` from the camera's centre, by the shorter way around the world. */
export function getScreenOffset(camera: MapCamera, position: Coordinates): ScreenOffset {
  const center = projectToWorld(camera.center);
  const point = projectToWorld(position);
  const worldSizePt = getWorldSizePt(camera.zoom);
  return { x: (unwrapWorldX(point.x, center.x) - center.x) * worldSizePt, y: (point.y - center.y) * worldSizePt };
}

export function panCamera(camera: MapCamera, offset: ScreenOffset): MapCamera {
  const center = projectToWorld(camera.center);
  const worldSizePt = getWorldSizePt(camera.zoom);
  return {
    center: unprojectFromWorld({ x: center.x + offset.x / worldSizePt, y: center.y + offset.y / worldSizePt }),
    zoom: camera.zoom,
  };
}

export function getViewport(camera: MapCamera, size: MapSize, padding: MapPadding): MapViewport {
  const offset = { x: (padding.right - padding.left) / 2, y: (padding.bottom - padding.top) / 2 };
  return { ...panCamera(camera, offset), width: size.width, height: size.height };
}

export function isInViewport(viewport: MapViewport, position: Coordinates, marginPt: number): boolean {
  const { x, y } = getScreenOffset(viewport, position);
  return Math.abs(x) <= viewport.width / 2 + marginPt && Math.abs(y) <= viewport.height / 2 + marginPt;
}

/** Returns the distance from the centre to a corner, at the scale of the centre's latitude. */
export function getViewportRadiusNm({ center, zoom, width, height }: MapViewport): number {
  const nmPerPt = (EQUATOR_LENGTH_NM * Math.cos(toRadians(center.lat))) / getWorldSizePt(zoom);
  return (Math.hypot(width, height) / 2) * nmPerPt;
}

/** Returns the camera that shows all of `path` in an area of `size`. */
export function fitCamera(path: readonly Coordinates[], size: MapSize): MapCamera {
  if (path.length === 0) return WORLD_CAMERA;
  const points = projectPathToWorld(path);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [west, east] = [Math.min(...xValues), Math.max(...xValues)];
  const [north, south] = [Math.min(...yValues), Math.max(...yValues)];
  const worldSizePt = Math.min(Math.max(size.width, 1) / (east - west), Math.max(size.height, 1) / (south - north));
  return {
    center: unprojectFromWorld({ x: (west + east) / 2, y: (north + south) / 2 }),
    zoom: clamp(Math.log2(worldSizePt / TILE_SIZE_PT), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}
