import type { WindSector } from '@/services/api/generated';

import { normalizeDeg, toRadians } from '../geo/angles';
import { type DirectionalWind, getPeakSpeedKt, type Wind } from './wind';

export type CrosswindSide = 'left' | 'right' | 'either';

/** Whole knots, computed with the gust. */
export interface WindComponents {
  /** The largest crosswind over the wind's sector. */
  crossKt: number;
  /** Null when `crossKt` is 0. */
  side: CrosswindSide | null;
  /** The headwind at the mean direction. */
  headKt: number;
  /** The largest tailwind over the wind's sector. */
  tailKt: number;
}

/** Returns the clockwise extent of `sector`. */
export function getSectorWidthDeg({ fromDeg, toDeg }: WindSector): number {
  return normalizeDeg(toDeg - fromDeg);
}

/** A component peaks at an edge of the sector, or where the wind is exactly abeam or behind. */
function listExtremeDirectionsDeg({ directionDeg, sector }: DirectionalWind, headingDeg: number): number[] {
  if (sector === null) return [directionDeg];
  const peakDirectionsDeg = [headingDeg - 90, headingDeg + 90, headingDeg + 180].filter(
    (peakDeg) => normalizeDeg(peakDeg - sector.fromDeg) <= getSectorWidthDeg(sector),
  );
  return [directionDeg, sector.fromDeg, sector.toDeg, ...peakDirectionsDeg];
}

function getSide(leftKt: number, rightKt: number): CrosswindSide | null {
  if (leftKt === rightKt) return leftKt === 0 ? null : 'either';
  return leftKt > rightKt ? 'left' : 'right';
}

/** `headingDeg` must have the same north as `wind`. A wind without a direction can come from any side. */
export function computeWindComponents(wind: Wind, headingDeg: number): WindComponents {
  const speedKt = getPeakSpeedKt(wind);
  if (wind.kind !== 'directional') {
    return { crossKt: speedKt, side: getSide(speedKt, speedKt), headKt: 0, tailKt: speedKt };
  }

  const anglesRad = listExtremeDirectionsDeg(wind, headingDeg).map((windDeg) => toRadians(windDeg - headingDeg));
  const getLargestKt = (factors: number[]): number => Math.round(speedKt * Math.max(0, ...factors));
  const rightKt = getLargestKt(anglesRad.map((angleRad) => Math.sin(angleRad)));
  const leftKt = getLargestKt(anglesRad.map((angleRad) => -Math.sin(angleRad)));
  return {
    crossKt: Math.max(leftKt, rightKt),
    side: getSide(leftKt, rightKt),
    headKt: getLargestKt([Math.cos(toRadians(wind.directionDeg - headingDeg))]),
    tailKt: getLargestKt(anglesRad.map((angleRad) => -Math.cos(angleRad))),
  };
}
