import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { SECOND_MS } from '@/lib/format/time';
import type { LegDay } from '@/lib/history/legDay';
import type { Leg } from '@/services/api/generated/types.gen';
import { zFlightPhase, zLeg } from '@/services/api/generated/zod.gen';
import { readStoredValue, removeStoredValues, writeStoredValue } from './versionedStorage';

const KEY_PATTERN = /^legs:\w+:(?<date>[\d-]+)$/;

/** Tuples, with times in seconds after `firstSeenAt`, take less than half the space of the API's objects. */
const storedLegSchema = zLeg.omit({ icao24: true, date: true }).extend({
  /** [phase, offsetSeconds] */
  phases: z.array(z.tuple([zFlightPhase, z.int32()])),
  /** [lat, lon, altFt, offsetSeconds, isAfterGap] */
  track: z.array(z.tuple([z.number(), z.number(), z.number().nullable(), z.int32(), z.literal([0, 1])])),
});

const DAY_FORMAT = {
  version: 1,
  schema: z.object({
    legs: z.array(storedLegSchema),
    deletions: z.array(z.object({ startMs: z.number(), endMs: z.number(), isOpenEnded: z.boolean() })),
    coveredUntilMs: z.number(),
  }),
};

type StoredLeg = z.infer<typeof storedLegSchema>;

function getDayKey(icao24: string, date: string): string {
  return `legs:${icao24}:${date}`;
}

function encodeLeg({ icao24: _icao24, date: _date, phases, track, ...fields }: Leg): StoredLeg {
  const toOffset = (at: string): number => Math.round((Date.parse(at) - Date.parse(fields.firstSeenAt)) / SECOND_MS);
  return {
    ...fields,
    phases: phases.map(({ phase, at }) => [phase, toOffset(at)]),
    track: track.map(({ lat, lon, altFt, at, isAfterGap }) => [lat, lon, altFt, toOffset(at), isAfterGap ? 1 : 0]),
  };
}

function decodeLeg({ phases, track, ...fields }: StoredLeg, icao24: string, date: string): Leg {
  const startMs = Date.parse(fields.firstSeenAt);
  const toTime = (offsetSeconds: number): string => new Date(startMs + offsetSeconds * SECOND_MS).toISOString();
  return {
    ...fields,
    icao24,
    date,
    phases: phases.map(([phase, offsetSeconds]) => ({ phase, at: toTime(offsetSeconds) })),
    track: track.map(([lat, lon, altFt, offsetSeconds, gapFlag]) => ({
      lat,
      lon,
      altFt,
      at: toTime(offsetSeconds),
      isAfterGap: gapFlag === 1,
    })),
  };
}

export async function readLegDay(icao24: string, date: string): Promise<LegDay | null> {
  const day = await readStoredValue(getDayKey(icao24, date), DAY_FORMAT);
  return day && { ...day, date, legs: day.legs.map((leg) => decodeLeg(leg, icao24, date)) };
}

export function writeLegDay(icao24: string, { date, legs, ...fields }: LegDay): Promise<boolean> {
  return writeStoredValue(getDayKey(icao24, date), DAY_FORMAT, { ...fields, legs: legs.map(encodeLeg) });
}

export function removeLegDays(icao24: string, dates: readonly string[]): Promise<void> {
  return removeStoredValues(dates.map((date) => getDayKey(icao24, date)));
}

/** Removes every airframe's days before `oldestDate`. It reads key names only. */
export async function removeLegDaysBefore(oldestDate: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await removeStoredValues(keys.filter((key) => (KEY_PATTERN.exec(key)?.groups?.date ?? oldestDate) < oldestDate));
}
