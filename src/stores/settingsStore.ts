import { omit } from 'es-toolkit';
import { z } from 'zod';
import { ALTITUDE_UNITS, PRESSURE_UNITS, SPEED_UNITS, VISIBILITY_UNITS } from '@/lib/format/units';
import { createPersistedStore } from './persistedStore';

export const MAP_RADIUS_RANGE_NM = { min: 25, max: 250, step: 25 } as const;

const settingsSchema = z.object({
  theme: z.enum(['dim', 'bright', 'system']),
  autoMag: z.boolean(),
  /** By ICAO code: true shows magnetic winds, false shows true winds. An absent code follows `autoMag`. */
  magOverride: z.record(z.string(), z.boolean()),
  speedUnit: z.enum(SPEED_UNITS),
  altUnit: z.enum(ALTITUDE_UNITS),
  pressureUnit: z.enum(PRESSURE_UNITS),
  visibilityUnit: z.enum(VISIBILITY_UNITS),
  mapRadiusNm: z.int().min(MAP_RADIUS_RANGE_NM.min).max(MAP_RADIUS_RANGE_NM.max),
  hasAcknowledgedDisclaimer: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore<Settings>({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: {
    theme: 'system',
    autoMag: true,
    magOverride: {},
    speedUnit: 'kt',
    altUnit: 'ft',
    pressureUnit: 'hpa',
    visibilityUnit: 'km',
    mapRadiusNm: 100,
    hasAcknowledgedDisclaimer: false,
  },
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

export function setMagOverride(icao: string, isMagnetic: boolean): void {
  useSettingsStore.setState(({ magOverride }) => ({ magOverride: { ...magOverride, [icao]: isMagnetic } }));
}

export function clearMagOverride(icao: string): void {
  useSettingsStore.setState(({ magOverride }) => ({ magOverride: omit(magOverride, [icao]) }));
}
