import { normalizeSignedDeg } from '@/lib/geo/angles';
import { getDistanceNm, type Coordinates } from '@/lib/geo/greatCircle';

import { getViewportRadiusNm, type MapViewport } from './camera';

/** The parameters of `GET /traffic`. */
export interface TrafficArea {
  lat: number;
  lon: number;
  nm: number;
}

const CENTER_STEP_DEG = 0.25;
/** Half the diagonal of a 0.25° cell at the equator. A constant, so that the radius does not reveal the true centre. */
const ROUNDING_MARGIN_NM = 11;
/** Few distinct radii keep a small zoom from starting a request. */
const RADIUS_STEP_NM = 25;
const MAX_RADIUS_NM = 250;

function roundToCenterStep(angleDeg: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(angleDeg / CENTER_STEP_DEG) * CENTER_STEP_DEG + 0;
}

/**
 * Returns the circle around `center` that covers the viewport, up to `radiusSettingNm`. `center` is the camera's, which
 * differs from the viewport's while a panel covers part of the map.
 */
export function getTrafficArea(center: Coordinates, viewport: MapViewport, radiusSettingNm: number): TrafficArea {
  const coveringRadiusNm = getViewportRadiusNm(viewport) + getDistanceNm(center, viewport.center);
  const steppedRadiusNm = Math.ceil(coveringRadiusNm / RADIUS_STEP_NM) * RADIUS_STEP_NM;
  return {
    lat: roundToCenterStep(center.lat),
    lon: normalizeSignedDeg(roundToCenterStep(center.lon)),
    nm: Math.min(Math.min(steppedRadiusNm, radiusSettingNm) + ROUNDING_MARGIN_NM, MAX_RADIUS_NM),
  };
}
