import { round } from 'es-toolkit';
import type { Leg } from '@/services/api/generated/types.gen';

/** The paths fit a square of this size, with the ground at the bottom. */
export const PROFILE_SIZE = 100;

/** The smallest scale that holds a leg applies, so legs of one kind of aircraft compare and a low one is not flat. */
const SCALES_FT = [5000, 15_000, 41_000];
/** The share of the width that stays empty for a takeoff or a landing that the leg does not have. */
const MISSING_END_WIDTH = 0.2 * PROFILE_SIZE;

export interface AltitudeProfile {
  areaPath: string;
  receivedPath: string;
  /** Segments without reception. */
  gapPath: string;
}

export function getMaxAltitudeFt({ track }: Leg): number | null {
  const altitudesFt = track.flatMap(({ altFt }) => altFt ?? []);
  return altitudesFt.length > 0 ? Math.max(...altitudesFt) : null;
}

/** Returns SVG paths of altitude against time, or null for a leg with fewer than two altitudes. */
export function buildAltitudeProfile(leg: Leg): AltitudeProfile | null {
  const startMs = Date.parse(leg.offAt ?? leg.firstSeenAt);
  const durationMs = Math.max(1, Date.parse(leg.onAt ?? leg.lastSeenAt) - startMs);
  const left = leg.offAt === null ? MISSING_END_WIDTH : 0;
  const right = PROFILE_SIZE - (leg.onAt === null ? MISSING_END_WIDTH : 0);
  const maxAltitudeFt = getMaxAltitudeFt(leg) ?? 0;
  const scaleFt = SCALES_FT.find((limitFt) => limitFt >= maxAltitudeFt) ?? maxAltitudeFt;

  const points = leg.track.flatMap(({ at, altFt, isAfterGap }) => {
    if (altFt === null) return [];
    const x = round(left + ((right - left) * (Date.parse(at) - startMs)) / durationMs, 1);
    const y = round(PROFILE_SIZE * (1 - Math.max(0, altFt) / scaleFt), 1);
    return { x, position: `${x} ${y}`, isAfterGap };
  });
  const [first, ...others] = points;
  const last = others.at(-1);
  if (!first || !last) return null;

  const drawSegments = (isGap: boolean): string =>
    `M${first.position}${others.map(({ position, isAfterGap }) => (isAfterGap === isGap ? 'L' : 'M') + position).join('')}`;
  return {
    areaPath: `M${first.x} ${PROFILE_SIZE}${points.map(({ position }) => `L${position}`).join('')}L${last.x} ${PROFILE_SIZE}Z`,
    receivedPath: drawSegments(false),
    gapPath: drawSegments(true),
  };
}
