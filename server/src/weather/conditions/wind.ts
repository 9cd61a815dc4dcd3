import type { Conditions, WindSector } from './conditions.schema.js';
import { matchGroups } from './groups.js';
import { convertToKnots, FULL_CIRCLE_DEG } from './units.js';

export type Wind = Pick<Conditions, 'windDirTrueDeg' | 'windVariable' | 'windKt' | 'gustKt' | 'windQualifier'>;

const WIND_GROUP =
  /^E?(?<direction>[0-3]\d\d|VRB|\/{3})(?<speed>P?[12]?\d\d)(?:G(?<gust>P?\d{2,3}))?(?<unit>KT|MPS|KMH)S?$/;
const SECTOR_GROUP = /^(?<from>\d{3})V(?<to>\d{3})$/;

/** Decodes the first wind group. Returns null if there is none or its direction is impossible. */
export function decodeWind(groups: string[]): Wind | null {
  const [wind] = matchGroups(groups, WIND_GROUP);
  if (!wind?.speed) return null;

  const directionDeg = Number(wind.direction);
  if (directionDeg > FULL_CIRCLE_DEG) return null;

  const windKt = parseSpeedKt(wind.speed, wind.unit);
  const gustKt = wind.gust ? parseSpeedKt(wind.gust, wind.unit) : null;
  const isCalm = windKt === 0 && gustKt === null;
  return {
    windDirTrueDeg: isCalm || Number.isNaN(directionDeg) ? null : normalizeNorth(directionDeg),
    windVariable: !isCalm && wind.direction === 'VRB',
    windKt,
    gustKt,
    windQualifier: wind.speed.startsWith('P') ? 'moreThan' : null,
  };
}

export function decodeWindSector(groups: string[]): WindSector | null {
  const [sector] = matchGroups(groups, SECTOR_GROUP);
  return sector ? createWindSector(Number(sector.from), Number(sector.to)) : null;
}

/** Returns null if `fromDeg` or `toDeg` is over 360. */
export function createWindSector(fromDeg: number, toDeg: number): WindSector | null {
  if (Math.max(fromDeg, toDeg) > FULL_CIRCLE_DEG) return null;
  return { fromDeg: normalizeNorth(fromDeg), toDeg: normalizeNorth(toDeg) };
}

export function normalizeNorth(directionDeg: number): number {
  return directionDeg === 0 ? FULL_CIRCLE_DEG : directionDeg;
}

/** `P99` means 100 or more, so its lower bound is one above the coded number. */
function parseSpeedKt(speed: string, unit: string | undefined): number {
  return convertToKnots(speed.startsWith('P') ? Number(speed.slice(1)) + 1 : Number(speed), unit);
}
