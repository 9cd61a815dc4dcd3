import type { RunwayEvidence, RunwayUse } from '@/services/api/generated';

import { MINUTE_MS } from '../format/time';

const MAX_EVIDENCE_AGE_MS = 10 * MINUTE_MS;

function describeEvidence(activity: string, { runways, aircraftCount }: RunwayEvidence): string {
  return `Likely ${activity} ${runways.join(' or ')}, from ${aircraftCount} aircraft`;
}

/** Returns one sentence for each runway with recent evidence, such as "Likely landing 27L, from 3 aircraft". */
export function describeRunwayUse({ arrivals, departures, observedAt }: RunwayUse, nowMs: number): string[] {
  if (observedAt === null || nowMs - Date.parse(observedAt) > MAX_EVIDENCE_AGE_MS) return [];
  return [
    ...arrivals.map((evidence) => describeEvidence('landing', evidence)),
    ...departures.map((evidence) => describeEvidence('departing', evidence)),
  ];
}
