import type { AtisReport, MetarReport } from '@/services/api/generated';

import { MINUTE_MS } from '../format/time';

export const METAR_MAX_AGE_MS = 90 * MINUTE_MS;
export const ATIS_MAX_AGE_MS = 60 * MINUTE_MS;
const ATIS_RUNWAYS_MAX_AGE_MS = 120 * MINUTE_MS;

export interface ReportTime {
  reportedAtMs: number;
  isOld: boolean;
}

function getReportTime(reportedAt: string, maxAgeMs: number, nowMs: number): ReportTime {
  const reportedAtMs = Date.parse(reportedAt);
  return { reportedAtMs, isOld: nowMs - reportedAtMs > maxAgeMs };
}

export function getMetarTime(metar: MetarReport, nowMs: number): ReportTime {
  return getReportTime(metar.observedAt, METAR_MAX_AGE_MS, nowMs);
}

export function getAtisTime(atis: AtisReport, nowMs: number): ReportTime {
  return getReportTime(atis.issuedAt, ATIS_MAX_AGE_MS, nowMs);
}

export function canAtisNameRunways(atis: AtisReport, nowMs: number): boolean {
  return !getReportTime(atis.issuedAt, ATIS_RUNWAYS_MAX_AGE_MS, nowMs).isOld;
}
