import { capitalize, orderBy, uniqBy } from 'es-toolkit';

import type { AtisReport, MetarReport } from '@/services/api/generated';

import { canAtisNameRunways, getAtisTime, getMetarTime, type ReportTime } from './staleness';

/** The braking action of each runway condition code, indexed by the code. */
const BRAKING_ACTIONS = ['less than poor', 'poor', 'medium to poor', 'medium', 'good to medium', 'good'];
const DRY_CODE = 6;

export interface RunwayCodes {
  runway: string;
  /** One code from 0 to 6 for each third of the runway. */
  codes: number[];
  /** The contaminant and the braking action of the lowest code, such as "Wet · braking good". */
  description: string;
}

type RunwayConditionReport = ReportTime &
  ({ source: 'ATIS'; runways: RunwayCodes[] } | { source: 'METAR'; states: string[] });

function describeCodes(codes: number[], contaminant: string | null): string {
  const lowestCode = Math.min(...codes);
  if (lowestCode === DRY_CODE) return capitalize(contaminant ?? 'dry');
  const description = [contaminant, `braking ${BRAKING_ACTIONS[lowestCode] ?? 'not known'}`]
    .filter(Boolean)
    .join(' · ');
  return capitalize(description);
}

/** The newer report wins for a runway that both name. The time is that of the oldest report that contributes. */
function findAtisCondition(reports: AtisReport[], nowMs: number): RunwayConditionReport | null {
  const entries = uniqBy(
    orderBy(reports, [(report) => Date.parse(report.issuedAt)], ['desc']).flatMap((report) =>
      report.runwayConditions.map((condition) => ({ report, ...condition })),
    ),
    (entry) => entry.runway,
  );
  const oldestEntry = entries.at(-1);
  if (oldestEntry === undefined) return null;

  const runways = entries.map(({ runway, code, contaminant }) => {
    const codes = code.split('/').map(Number);
    return { runway, codes, description: describeCodes(codes, contaminant) };
  });
  return { source: 'ATIS', runways, ...getAtisTime(oldestEntry.report, nowMs) };
}

function findMetarCondition(metar: MetarReport | null, nowMs: number): RunwayConditionReport | null {
  if (metar === null || metar.runwayStates.length === 0) return null;
  return { source: 'METAR', states: metar.runwayStates, ...getMetarTime(metar, nowMs) };
}

/** Selects the codes of a recent ATIS, then the METAR's runway states, then the codes of an outdated ATIS. */
export function selectRunwayCondition(
  metar: MetarReport | null,
  atisReports: AtisReport[],
  nowMs: number,
): RunwayConditionReport | null {
  const recentReports = atisReports.filter((report) => canAtisNameRunways(report, nowMs));
  return (
    findAtisCondition(recentReports, nowMs) ?? findMetarCondition(metar, nowMs) ?? findAtisCondition(atisReports, nowMs)
  );
}
