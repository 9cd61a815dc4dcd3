export const SPEED_UNITS = ['kt', 'kmh'] as const;
export const ALTITUDE_UNITS = ['ft', 'm'] as const;
export const PRESSURE_UNITS = ['hpa', 'inhg'] as const;
export const VISIBILITY_UNITS = ['km', 'sm'] as const;

export type SpeedUnit = (typeof SPEED_UNITS)[number];
export type AltitudeUnit = (typeof ALTITUDE_UNITS)[number];
export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export type VisibilityUnit = (typeof VISIBILITY_UNITS)[number];

export interface Units {
  speedUnit: SpeedUnit;
  altUnit: AltitudeUnit;
  pressureUnit: PressureUnit;
  visibilityUnit: VisibilityUnit;
}

export const UNIT_LABELS = { kt: 'kt', kmh: 'km/h', ft: 'ft', m: 'm', hpa: 'hPa', inhg: 'inHg', km: 'km', sm: 'SM' };

const KMH_PER_KT = 1.852;
export const METERS_PER_FT = 0.3048;
export const METERS_PER_SM = 1609.344;
export const HPA_PER_INHG = 33.8639;

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** "2,200" or "−1,200", rounded, with a typographic minus sign. */
export function formatInteger(value: number): string {
  const rounded = Math.round(value);
  return `${rounded < 0 ? '−' : ''}${INTEGER_FORMAT.format(Math.abs(rounded))}`;
}

export function convertSpeed(speedKt: number, unit: SpeedUnit): number {
  return Math.round(unit === 'kmh' ? speedKt * KMH_PER_KT : speedKt);
}

export function formatSpeed(speedKt: number, unit: SpeedUnit): string {
  return `${formatInteger(convertSpeed(speedKt, unit))} ${UNIT_LABELS[unit]}`;
}

export function formatAltitude(altitudeFt: number, unit: AltitudeUnit): string {
  return `${formatInteger(unit === 'm' ? altitudeFt * METERS_PER_FT : altitudeFt)} ${unit}`;
}

export function formatDistance(distanceNm: number): string {
  return `${formatInteger(distanceNm)} NM`;
}
