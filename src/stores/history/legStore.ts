import { compact, isEqual, Mutex, omit, unionBy } from 'es-toolkit';
import { create } from 'zustand';
import { summarizeLeg, type LegSummary } from '@/lib/history/airframe';
import { createEmptyDay, type LegDay } from '@/lib/history/legDay';
import { getOldestRetainedDate, listRetainedDates } from '@/lib/history/utcDates';
import { readLegDay, removeLegDays, removeLegDaysBefore, writeLegDay } from '@/services/storage/legDayStorage';
import { getNowMs } from '../clockStore';
import { registerEraseListener } from '../persistedStore';
import { findAirframe, getAirframes, updateAirframe } from './airframeStore';

/** The stored days of each airframe that is on screen, by `icao24`. */
export const useLegStore = create<Record<string, LegDay[]>>(() => ({}));

/** On a tablet, the History tab and a stacked screen can show the same airframe. */
const loadCounts = new Map<string, number>();

registerEraseListener(() => useLegStore.setState({}, true));

/** A refresh and a deletion both read a day and write it back, so they must not interleave. */
const storageMutex = new Mutex();

async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  await storageMutex.acquire();
  try {
    return await operation();
  } finally {
    storageMutex.release();
  }
}

async function readRetainedDays(icao24: string): Promise<LegDay[]> {
  return compact(await Promise.all(listRetainedDates(getNowMs()).map((date) => readLegDay(icao24, date))));
}

async function readLatestLeg(icao24: string): Promise<LegSummary | null> {
  for (const date of listRetainedDates(getNowMs())) {
    const leg = (await readLegDay(icao24, date))?.legs.at(-1);
    if (leg) return summarizeLeg(leg);
  }
  return null;
}

/** Each call needs one `unloadDays`. */
export function loadDays(icao24: string): Promise<void> {
  loadCounts.set(icao24, (loadCounts.get(icao24) ?? 0) + 1);
  return runExclusively(async () => useLegStore.setState({ [icao24]: await readRetainedDays(icao24) }));
}

export async function unloadDays(icao24: string): Promise<void> {
  const loadCount = (loadCounts.get(icao24) ?? 1) - 1;
  loadCounts.set(icao24, loadCount);
  if (loadCount === 0) await runExclusively(async () => useLegStore.setState((state) => omit(state, [icao24]), true));
}

/** Resolves with the airframe's days after any write that is in progress, from memory when they are loaded. */
export function readDays(icao24: string): Promise<LegDay[]> {
  return runExclusively(async () => useLegStore.getState()[icao24] ?? readRetainedDays(icao24));
}

/** Saves the days of `dates` that `transform` changes. Does nothing for an airframe that is no longer tracked. */
export function updateDays(
  icao24: string,
  dates: readonly string[],
  transform: (days: LegDay[]) => LegDay[],
): Promise<void> {
  return runExclusively(async () => {
    const days = await Promise.all(dates.map(async (date) => (await readLegDay(icao24, date)) ?? createEmptyDay(date)));
    const changedDays = transform(days).filter((day, index) => !isEqual(day, days[index]));
    if (changedDays.length === 0 || !findAirframe(icao24)) return;

    const loadedDays = useLegStore.getState()[icao24];
    if (loadedDays) useLegStore.setState({ [icao24]: unionBy(changedDays, loadedDays, ({ date }) => date) });
    await Promise.all(changedDays.map((day) => writeLegDay(icao24, day)));
    updateAirframe(icao24, { latestLeg: await readLatestLeg(icao24) });
  });
}

/** Removes the airframe's days from storage, and resolves with them. */
export function removeDays(icao24: string): Promise<LegDay[]> {
  return runExclusively(async () => {
    const days = await readRetainedDays(icao24);
    const dates = days.map(({ date }) => date);
    await removeLegDays(icao24, dates);
    return days;
  });
}

export async function purgeExpiredDays(): Promise<void> {
  const oldestDate = getOldestRetainedDate(getNowMs());
  await removeLegDaysBefore(oldestDate);
  for (const { icao24, latestLeg } of getAirframes()) {
    if (latestLeg && latestLeg.lastSeenAt < oldestDate) updateAirframe(icao24, { latestLeg: null });
  }
}
