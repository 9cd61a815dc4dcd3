import { groupBy, Mutex, omit, orderBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { DAY_MS } from '@/lib/format/time';
import { getAtisId } from '@/lib/weather/atisReports';
import type { AtisReport } from '@/services/api/generated';
import { zAtisReport } from '@/services/api/generated/zod.gen';
import { readStoredValue, removeStoredValues, writeStoredValue } from '@/services/storage/versionedStorage';
import { createPersistedStore } from './persistedStore';

const RETENTION_MS = DAY_MS;
const MAX_REPORT_COUNT = 150;
const STORAGE_FORMAT = { version: 1, schema: z.array(zAtisReport) };

const indexSchema = z.object({
  airports: z.record(z.string(), z.object({ latestIds: z.array(z.string()), recordedAtMs: z.number() })),
});

/** Each airport's reports have their own storage key. This index lets a refresh without a new letter skip that key. */
export const useAtisHistoryIndex = createPersistedStore<z.infer<typeof indexSchema>>({
  key: 'atisHistoryIndex',
  version: 1,
  schema: indexSchema,
  initialState: { airports: {} },
});

const writeMutex = new Mutex();

function getStorageKey(icao: string): string {
  return `atisHistory:${icao}`;
}

/** Returns the reports of `icao` that this device received and that were issued in the last 24 hours, newest first. */
export async function loadAtisHistory(icao: string, nowMs: number): Promise<AtisReport[]> {
  const reports = (await readStoredValue(getStorageKey(icao), STORAGE_FORMAT)) ?? [];
  return reports.filter((report) => nowMs - Date.parse(report.issuedAt) <= RETENTION_MS);
}

async function appendReports(icao: string, reports: AtisReport[], nowMs: number): Promise<void> {
  const latestIds = reports.map(getAtisId);
  const recordedIds = useAtisHistoryIndex.getState().airports[icao]?.latestIds ?? [];
  if (latestIds.every((id) => recordedIds.includes(id))) return;

  const merged = uniqBy([...reports, ...(await loadAtisHistory(icao, nowMs))], getAtisId);
  const history = orderBy(merged, [(report) => Date.parse(report.issuedAt)], ['desc']).slice(0, MAX_REPORT_COUNT);
  if (!(await writeStoredValue(getStorageKey(icao), STORAGE_FORMAT, history))) return;
  useAtisHistoryIndex.setState(({ airports }) => ({
    airports: { ...airports, [icao]: { latestIds, recordedAtMs: nowMs } },
  }));
}

async function removeExpiredAirports(nowMs: number): Promise<void> {
  const expiredCodes = Object.entries(useAtisHistoryIndex.getState().airports)
    .filter(([, { recordedAtMs }]) => nowMs - recordedAtMs > RETENTION_MS)
    .map(([icao]) => icao);
  if (expiredCodes.length === 0) return;
  await removeStoredValues(expiredCodes.map(getStorageKey));
  useAtisHistoryIndex.setState(({ airports }) => ({ airports: omit(airports, expiredCodes) }));
}

/** Adds `reports` to their airport's history. A storage failure is reported by the storage layer and does not reject. */
export async function recordAtisReports(reports: AtisReport[], nowMs: number): Promise<void> {
  await writeMutex.acquire();
  try {
    for (const [icao, airportReports] of Object.entries(groupBy(reports, (report) => report.icao))) {
      await appendReports(icao, airportReports, nowMs);
    }
    await removeExpiredAirports(nowMs);
  } finally {
    writeMutex.release();
  }
}
