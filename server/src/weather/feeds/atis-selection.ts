import { millisecondsInHour } from 'date-fns/constants';
import type { AtisProvider, RawAtis } from '../weather.sources.js';
import type { StoredReport } from './report-snapshot.js';

/** An open copy is updated only when a receiver hears it, so an older one says nothing about the airport now. */
const MAX_OPEN_COPY_AGE_MS = 12 * millisecondsInHour;

export interface AtisCandidate extends StoredReport<RawAtis> {
  provider: AtisProvider;
  /** False once the provider's polls no longer return it. */
  isListed: boolean;
}

export interface AtisSelection {
  atis: AtisCandidate | null;
  departureAtis: AtisCandidate | null;
}

export function isOfficialProvider(provider: AtisProvider): boolean {
  return provider !== 'airframes';
}

/** Chooses among one airport's reports. Both chosen reports come from the same provider. */
export function selectAtis(candidates: AtisCandidate[], nowMs: number): AtisSelection {
  const usable = candidates.filter((candidate) => isUsable(candidate, nowMs)).toSorted(compareNewestFirst);
  const preferred = usable.find(({ provider, isListed }) => isOfficialProvider(provider) && isListed) ?? usable[0];
  const reports = usable.filter(({ provider }) => provider === preferred?.provider);
  const departure = reports.find(({ report }) => report.type === 'departure') ?? null;
  const atis = reports.find(({ report }) => report.type !== 'departure') ?? departure;
  return { atis, departureAtis: atis?.report.type === 'arrival' ? departure : null };
}

function isUsable({ provider, report }: AtisCandidate, nowMs: number): boolean {
  return isOfficialProvider(provider) || nowMs - Date.parse(report.issuedAt) <= MAX_OPEN_COPY_AGE_MS;
}

function compareNewestFirst(first: AtisCandidate, second: AtisCandidate): number {
  const issueOrder = Date.parse(second.report.issuedAt) - Date.parse(first.report.issuedAt);
  return issueOrder || second.firstSeenAtMs - first.firstSeenAtMs;
}
