import { DAY_MS } from '@/lib/format/time';
import type { Airframe } from '@/lib/history/airframe';
import { mergeIntoDays, type FetchedLegs } from '@/lib/history/legDay';
import { findMissingDates } from '@/lib/history/missingDates';
import { listDueAirframes } from '@/lib/history/refreshOrder';
import { addUtcDays, formatUtcDate, listUtcDates } from '@/lib/history/utcDates';
import { ApiError, type ApiClient } from '@/services/api/apiClient';
import { fetchLegsOfDate, fetchRecentLegs } from '@/services/api/historyApi';
import { fetchAircraft, fetchTrafficSource } from '@/services/api/trafficApi';
import { getNowMs } from '../clockStore';
import { findAirframe, getAirframes, updateAirframe } from './airframeStore';
import { purgeExpiredDays, readDays, updateDays } from './legStore';

/** Leg requests that one app opening or background refresh can make. */
const REFRESH_REQUEST_BUDGET = 10;
const EARLIER_DAY_BATCH_SIZE = 7;
/** The server answers these for every airframe when the client or the provider is out of budget. */
const OVERLOAD_STATUSES = [429, 503];

function saveLegs(icao24: string, fetched: FetchedLegs): Promise<void> {
  const adjacentDates = fetched.legs.flatMap(({ date }) => [addUtcDays(date, -1), date, addUtcDays(date, 1)]);
  return updateDays(icao24, [...new Set([...fetched.dates, ...adjacentDates])], (days) => mergeIntoDays(days, fetched));
}

export async function refreshRecentLegs(api: ApiClient, icao24: string): Promise<void> {
  const legs = await fetchRecentLegs(api, icao24);
  const nowMs = getNowMs();
  const coverage = { startMs: nowMs - DAY_MS, endMs: nowMs };
  await saveLegs(icao24, { legs, dates: [formatUtcDate(coverage.startMs), formatUtcDate(nowMs)], coverage });
  updateAirframe(icao24, { refreshedAtMs: nowMs });
}

async function refreshDate(api: ApiClient, icao24: string, date: string): Promise<void> {
  const legs = await fetchLegsOfDate(api, icao24, date);
  const coverage = { startMs: Date.parse(date), endMs: getNowMs() };
  if (legs) await saveLegs(icao24, { legs, dates: [date], coverage });
}

/** Fetches the newest batch of the incomplete days that the provider still has. */
export async function refreshEarlierDays(api: ApiClient, icao24: string, historyDays: number): Promise<void> {
  const airframe = findAirframe(icao24);
  if (!airframe) return;
  const days = await readDays(icao24);
  const { fetchable } = findMissingDates(days, { addedAtMs: airframe.addedAtMs, historyDays, nowMs: getNowMs() });
  for (const date of fetchable.slice(0, EARLIER_DAY_BATCH_SIZE)) await refreshDate(api, icao24, date);
}

/** Fills in the names of the type and the airline, which a position does not carry. */
export async function refreshAirframeNames(api: ApiClient, icao24: string): Promise<void> {
  const detail = findAirframe(icao24)?.typeName === null ? await fetchAircraft(api, icao24) : null;
  const airframe = findAirframe(icao24);
  if (!detail || !airframe) return;
  updateAirframe(icao24, {
    registration: airframe.registration ?? detail.position.registration,
    type: airframe.type ?? detail.position.type,
    typeName: detail.typeName,
    airlineName: detail.airlineName,
  });
}

/** Lists the dates since the previous refresh that the current trace does not cover, oldest first. */
function listGapDates({ refreshedAtMs }: Airframe, historyDays: number, nowMs: number): string[] {
  if (refreshedAtMs === null || refreshedAtMs >= nowMs - DAY_MS) return [];
  const oldestMs = Math.max(refreshedAtMs, nowMs - historyDays * DAY_MS);
  return listUtcDates(formatUtcDate(nowMs - DAY_MS), formatUtcDate(oldestMs)).reverse();
}

/** Runs `requests` in sequence. A failure skips only that request, unless the others would fail too. */
async function runRequests(requests: (() => Promise<void>)[]): Promise<void> {
  for (const sendRequest of requests) {
    try {
      await sendRequest();
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === null || OVERLOAD_STATUSES.includes(error.status))
        throw error;
    }
  }
}

/**
 * Purges expired days, then refreshes the airframes that are due within `REFRESH_REQUEST_BUDGET`.
 * `idleIntervalMs` overrides the time after which an airframe that is not in flight is due.
 * Resolves with false when the server could not be reached or was out of budget.
 */
export async function refreshHistory(api: ApiClient, idleIntervalMs?: number): Promise<boolean> {
  if (getAirframes().length === 0) return true;
  try {
    // This response corrects the clock, so a wrong date on the phone cannot purge valid days.
    const { historyDays } = await fetchTrafficSource(api);
    await purgeExpiredDays();

    const nowMs = getNowMs();
    const airframes = listDueAirframes(getAirframes(), nowMs, idleIntervalMs);
    const recentRequests = airframes.map((airframe) => () => refreshRecentLegs(api, airframe.icao24));
    const gapRequests = airframes.flatMap((airframe) =>
      listGapDates(airframe, historyDays, nowMs).map((date) => () => refreshDate(api, airframe.icao24, date)),
    );
    await runRequests([...recentRequests, ...gapRequests].slice(0, REFRESH_REQUEST_BUDGET));
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}
