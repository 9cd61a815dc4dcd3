export const METRES_PER_STATUTE_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;
export const FULL_CIRCLE_DEG = 360;

const KNOTS_PER_METRE_PER_SECOND = 3600 / 1852;
const KNOTS_PER_KILOMETRE_PER_HOUR = 1000 / 1852;

/** Converts `speed` to whole knots. Any `unit` other than MPS and KMH is taken as knots. */
export function convertToKnots(speed: number, unit: string | undefined): number {
  if (unit === 'MPS') return Math.round(speed * KNOTS_PER_METRE_PER_SECOND);
  if (unit === 'KMH') return Math.round(speed * KNOTS_PER_KILOMETRE_PER_HOUR);
  return speed;
}
