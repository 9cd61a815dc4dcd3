import { parseForecastGroups } from './forecast-groups.js';
import { foldPeriods } from './periods.js';
import type { TafReport } from './taf.schema.js';

const CANCELLATION = /\d{4}\/\d{4}\s{1,9}(?:CNL|CNCL|CANCEL)|\bFCST CNCLD\b/;

/** Decodes a forecast. A cancelled or unreadable one has a single period of unknown conditions. */
export function decodeTaf(source: Omit<TafReport, 'cancelled' | 'periods'>): TafReport {
  const { icao, raw, issuedAt, validFrom, validTo } = source;
  const validity = { startMs: Date.parse(validFrom), endMs: Date.parse(validTo) };
  const cancelled = CANCELLATION.test(raw);
  const groups = cancelled ? [] : parseForecastGroups(raw, validity);
  return { icao, raw, issuedAt, validFrom, validTo, cancelled, periods: foldPeriods(groups, validity) };
}
