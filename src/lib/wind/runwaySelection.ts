import type { AtisReport } from '@/services/api/generated';

import type { Airport, Runway } from '../airports/airport';
import { canAtisNameRunways } from '../weather/staleness';
import { convertDirectionDeg } from './northReference';

const DEG_PER_DESIGNATOR_UNIT = 10;

export type RunwayRole = 'arrival' | 'departure' | 'both';

export interface ActiveRunway {
  ident: string;
  role: RunwayRole;
  trueHeadingDeg: number;
  isHeadingEstimated: boolean;
}

/** The runways that wind components are computed for. */
export type RunwaySelection =
  { isInUseKnown: true; activeRunways: ActiveRunway[] } | { isInUseKnown: false; openRunways: Runway[] };

function getRole(ident: string, reports: AtisReport[]): RunwayRole {
  const isArrival = reports.some((report) => report.arrivalRunways.includes(ident));
  const isDeparture = reports.some((report) => report.departureRunways.includes(ident));
  if (isArrival === isDeparture) return 'both';
  return isArrival ? 'arrival' : 'departure';
}

/** Estimates the heading from the designator, which is magnetic, if `airport` has no such runway. */
function getHeading(
  ident: string,
  airport: Airport,
  variationDeg: number,
): Pick<ActiveRunway, 'trueHeadingDeg' | 'isHeadingEstimated'> {
  for (const { ends, isHeadingEstimated } of airport.runways) {
    const end = ends.find((candidate) => candidate.ident === ident);
    if (end) return { trueHeadingDeg: end.trueHeadingDeg, isHeadingEstimated };
  }
  const magneticHeadingDeg = Number.parseInt(ident, 10) * DEG_PER_DESIGNATOR_UNIT;
  return {
    trueHeadingDeg: convertDirectionDeg(magneticHeadingDeg, 'magnetic', 'true', variationDeg),
    isHeadingEstimated: true,
  };
}

/** Selects the runways that a recent ATIS names as in use, or else every runway that it does not report closed. */
export function selectRunways(
  airport: Airport,
  atisReports: AtisReport[],
  variationDeg: number,
  nowMs: number,
): RunwaySelection {
  const reports = atisReports.filter((report) => canAtisNameRunways(report, nowMs));
  const activeIdents = [...new Set(reports.flatMap((report) => report.activeRunways))];
  if (activeIdents.length > 0) {
    const activeRunways = activeIdents.map((ident) => ({
      ident,
      role: getRole(ident, reports),
      ...getHeading(ident, airport, variationDeg),
    }));
    return { isInUseKnown: true, activeRunways };
  }

  const closedIdents = new Set(reports.flatMap((report) => report.closedRunways));
  const openRunways = airport.runways.filter(({ ends }) => !ends.some((end) => closedIdents.has(end.ident)));
  return { isInUseKnown: false, openRunways };
}
