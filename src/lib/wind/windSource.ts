import { maxBy } from 'es-toolkit';

import type { AtisReport, MetarReport } from '@/services/api/generated';

import { getAtisTime, getMetarTime, type ReportTime } from '../weather/staleness';
import { readAtisWind, readCodedWind, type Wind } from './wind';

export interface ReportedWind extends ReportTime {
  wind: Wind;
  source: 'METAR' | 'ATIS';
}

function findMetarWind(metar: MetarReport | null, nowMs: number): ReportedWind | null {
  const wind = metar && readCodedWind(metar);
  return metar && wind && { wind, source: 'METAR', ...getMetarTime(metar, nowMs) };
}

function findNewestAtisWind(reports: AtisReport[], nowMs: number): ReportedWind | null {
  const winds = reports.flatMap((report): ReportedWind[] =>
    report.wind ? [{ wind: readAtisWind(report.wind), source: 'ATIS', ...getAtisTime(report, nowMs) }] : [],
  );
  return maxBy(winds, ({ reportedAtMs }) => reportedAtMs) ?? null;
}

/** Selects the METAR wind, unless the METAR has none, or is old and an ATIS is newer. */
export function selectWind(metar: MetarReport | null, atisReports: AtisReport[], nowMs: number): ReportedWind | null {
  const metarWind = findMetarWind(metar, nowMs);
  const atisWind = findNewestAtisWind(atisReports, nowMs);
  if (metarWind === null || atisWind === null) return metarWind ?? atisWind;
  return metarWind.isOld && atisWind.reportedAtMs > metarWind.reportedAtMs ? atisWind : metarWind;
}
