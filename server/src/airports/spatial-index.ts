import { normalizeDeg, toDegrees, toRadians } from './angles.js';
import { type Coordinates, EARTH_RADIUS_NM } from './geo.js';

const COLUMN_COUNT = 360;

function getCellKey(row: number, column: number): number {
  return row * COLUMN_COUNT + normalizeDeg(column);
}

/** Returns the largest longitude difference within a circle; 180 when the circle contains a pole. */
function getLongitudeSpanDeg(centerLatDeg: number, radiusDeg: number): number {
  if (Math.abs(centerLatDeg) + radiusDeg >= 90) return 180;
  return toDegrees(Math.asin(Math.sin(toRadians(radiusDeg)) / Math.cos(toRadians(centerLatDeg))));
}

/** A grid of one-degree cells whose columns wrap at the antimeridian. */
export class SpatialIndex<Item extends Coordinates> {
  private readonly cells = new Map<number, Item[]>();

  constructor(items: readonly Item[]) {
    for (const item of items) {
      const key = getCellKey(Math.floor(item.lat), Math.floor(item.lon));
      const cell = this.cells.get(key) ?? [];
      cell.push(item);
      this.cells.set(key, cell);
    }
  }

  /** Returns the items of every cell that the circle's bounding box touches: a superset of those within `radiusNm`. */
  findCandidates(center: Coordinates, radiusNm: number): Item[] {
    const radiusDeg = toDegrees(radiusNm / EARTH_RADIUS_NM);
    const spanDeg = getLongitudeSpanDeg(center.lat, radiusDeg);
    const firstRow = Math.floor(Math.max(center.lat - radiusDeg, -90));
    const lastRow = Math.floor(Math.min(center.lat + radiusDeg, 90));
    const firstColumn = Math.floor(center.lon - spanDeg);
    const lastColumn = Math.min(Math.floor(center.lon + spanDeg), firstColumn + COLUMN_COUNT - 1);

    const candidates: Item[] = [];
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        candidates.push(...(this.cells.get(getCellKey(row, column)) ?? []));
      }
    }
    return candidates;
  }
}
