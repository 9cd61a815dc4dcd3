import { maxBy, range, uniqBy } from 'es-toolkit';

import type { FlightCategory, TafChange, TafPeriod, TafReport, TextRange } from '@/services/api/generated';

import { HOUR_MS } from '../format/time';

const CATEGORIES_BEST_FIRST: (FlightCategory | null)[] = ['VFR', null, 'MVFR', 'IFR', 'LIFR'];

export type Conditions = Omit<TafChange, 'kind' | 'probabilityPercent' | 'category' | 'rawRange'>;

/** One set of conditions that the TAF forecasts during an hour. */
export interface Forecast {
  kind: 'prevailing' | TafChange['kind'];
  probabilityPercent: number | null;
  /** The start of the hour, or a later time if the conditions begin within it. */
  fromMs: number;
  conditions: Conditions;
  category: FlightCategory | null;
  rawRanges: TextRange[];
}

export interface TafHour {
  /** The start of the UTC hour. */
  startMs: number;
  isCurrent: boolean;
  /** The worst prevailing category within the hour. */
  category: FlightCategory | null;
  /** Set when temporary conditions are worse than `category`. */
  temporaryCategory: FlightCategory | null;
  /** The conditions that prevail at the start of the hour. */
  prevailing: Forecast;
  /** Conditions that start later in the hour, are developing or are temporary. */
  changes: Forecast[];
}

type TafStatus = 'valid' | 'expired' | 'cancelled';

export function getTafStatus(taf: TafReport, nowMs: number): TafStatus {
  if (taf.cancelled) return 'cancelled';
  return Date.parse(taf.validTo) <= nowMs ? 'expired' : 'valid';
}

/** An unknown category ranks below VFR, so that missing data is never shown as VFR. */
export function getCategorySeverity(category: FlightCategory | null): number {
  return CATEGORIES_BEST_FIRST.indexOf(category);
}

function getWorstCategory(categories: (FlightCategory | null)[]): FlightCategory | null {
  return maxBy(categories, getCategorySeverity) ?? null;
}

function listForecasts(period: TafPeriod, hourStartMs: number): Forecast[] {
  const fromMs = Math.max(hourStartMs, Date.parse(period.validFrom));
  const changes = period.becoming ? [period.becoming, ...period.temporary] : period.temporary;
  return [
    {
      kind: 'prevailing',
      probabilityPercent: null,
      fromMs,
      conditions: period,
      category: period.prevailingCategory,
      rawRanges: period.rawRanges,
    },
    ...changes.map((change) => ({
      kind: change.kind,
      probabilityPercent: change.probabilityPercent,
      fromMs,
      conditions: change,
      category: change.category,
      rawRanges: [change.rawRange],
    })),
  ];
}

function buildHour(taf: TafReport, startMs: number, nowMs: number): TafHour[] {
  const periods = taf.periods.filter(
    ({ validFrom, validTo }) =>
      Date.parse(validFrom) < startMs + HOUR_MS && Date.parse(validTo) > Math.max(startMs, nowMs),
  );
  const [prevailing, ...changes] = uniqBy(
    periods.flatMap((period) => listForecasts(period, startMs)),
    (forecast) => JSON.stringify([forecast.kind, forecast.rawRanges]),
  );
  if (prevailing === undefined) return [];

  const category = getWorstCategory(periods.map((period) => period.prevailingCategory));
  const worstCategory = getWorstCategory(periods.map((period) => period.worstCategory));
  const temporaryCategory = getCategorySeverity(worstCategory) > getCategorySeverity(category) ? worstCategory : null;
  return [{ startMs, isCurrent: prevailing.fromMs <= nowMs, category, temporaryCategory, prevailing, changes }];
}

/** Lists the remaining UTC hours of `taf`. An expired or cancelled TAF has none. */
export function listTafHours(taf: TafReport | null, nowMs: number): TafHour[] {
  if (taf === null || getTafStatus(taf, nowMs) !== 'valid') return [];
  const firstStartMs = Math.floor(Math.max(nowMs, Date.parse(taf.validFrom)) / HOUR_MS) * HOUR_MS;
  return range(firstStartMs, Date.parse(taf.validTo), HOUR_MS).flatMap((startMs) => buildHour(taf, startMs, nowMs));
}
