export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). Also wraps a longitude. */
export function normalizeSignedDeg(angleDeg: number): number {
  return normalizeDeg(angleDeg + 180) - 180;
}

/** Returns the smallest angle between two directions, in [0, 180]. */
export function getAngleDifferenceDeg(firstDeg: number, secondDeg: number): number {
  return Math.abs(normalizeSignedDeg(firstDeg - secondDeg));
}
