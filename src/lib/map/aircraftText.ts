import { compact } from 'es-toolkit';

import { formatAgeInSeconds } from '@/lib/format/time';
import { formatAltitude, formatInteger, METERS_PER_FT, type AltitudeUnit } from '@/lib/format/units';

import type { MapAircraft } from './mapAircraft';
import { getPositionAgeMs } from './positionAge';

export function joinDetails(details: readonly (string | null | undefined)[]): string {
  return compact(details).join(' · ');
}

export function formatLastSeen(seenAt: string | null, nowMs: number): string {
  return seenAt === null ? 'last known position' : `last seen ${formatAgeInSeconds(getPositionAgeMs(seenAt, nowMs))}`;
}

export function formatAircraftAltitude({ onGround, altFt }: MapAircraft, unit: AltitudeUnit): string | null {
  if (onGround) return 'Ground';
  return altFt === null ? null : formatAltitude(altFt, unit);
}

/** "+1,200 fpm" or "−6.1 m/s". */
export function formatVerticalSpeed(verticalSpeedFpm: number, unit: AltitudeUnit): string {
  if (verticalSpeedFpm === 0) return 'Level';
  const sign = verticalSpeedFpm > 0 ? '+' : '−';
  const rateFpm = Math.abs(verticalSpeedFpm);
  return unit === 'ft'
    ? `${sign}${formatInteger(rateFpm)} fpm`
    : `${sign}${((rateFpm * METERS_PER_FT) / 60).toFixed(1)} m/s`;
}
