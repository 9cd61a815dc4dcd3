import { normalizeDeg, normalizeSignedDeg, toDegrees, toRadians } from './angles';

export interface Coordinates {
  lat: number;
  lon: number;
}

export const METERS_PER_NM = 1852;
const EARTH_RADIUS_NM = 3440.065;

export function getDistanceNm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial true bearing of the great circle from `from` to `to`, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLatRad = toRadians(from.lat);
  const toLatRad = toRadians(to.lat);
  const lonDeltaRad = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDeltaRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) - Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDeltaRad);
  return normalizeDeg(toDegrees(Math.atan2(east, north)));
}

/** Returns the point at `distanceNm` from `origin` along the great circle with the initial bearing `bearingDeg`. */
export function getDestinationPoint(origin: Coordinates, bearingDeg: number, distanceNm: number): Coordinates {
  const arcRad = distanceNm / EARTH_RADIUS_NM;
  const bearingRad = toRadians(bearingDeg);
  const latRad = toRadians(origin.lat);
  const sinLat = Math.sin(latRad) * Math.cos(arcRad) + Math.cos(latRad) * Math.sin(arcRad) * Math.cos(bearingRad);
  const lonDeltaRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(arcRad) * Math.cos(latRad),
    Math.cos(arcRad) - Math.sin(latRad) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(Math.max(-1, Math.min(1, sinLat)))),
    lon: normalizeSignedDeg(origin.lon + toDegrees(lonDeltaRad)),
  };
}
