export const ALTITUDE_BANDS = ['ground', 'low', 'medium', 'high', 'veryHigh'] as const;
export type AltitudeBand = (typeof ALTITUDE_BANDS)[number];

/** The lowest altitude of each band above `low`. */
export const BAND_FLOOR_FT = { medium: 5_000, high: 15_000, veryHigh: 30_000 } as const;

/** An unknown altitude shares the neutral `ground` band. */
export function getAltitudeBand(altitudeFt: number | null): AltitudeBand {
  if (altitudeFt === null) return 'ground';
  if (altitudeFt >= BAND_FLOOR_FT.veryHigh) return 'veryHigh';
  if (altitudeFt >= BAND_FLOOR_FT.high) return 'high';
  return altitudeFt >= BAND_FLOOR_FT.medium ? 'medium' : 'low';
}
