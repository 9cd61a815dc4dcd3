import type { AirportWeather, AtisReport } from '@/services/api/generated';

import { listAtisReports } from './atisReports';

/**
 * An ATIS states no date, so the server dates it from when it first saw the text, and forgets that on a restart.
 * Keeping the earlier time of an unchanged text stops a frozen feed from looking fresh again.
 */
export function keepAtisIssueTimes(previous: AirportWeather | null, current: AirportWeather): AirportWeather {
  const previousReports = previous ? listAtisReports(previous) : [];

  function keepIssueTime(report: AtisReport | null): AtisReport | null {
    if (report === null) return null;
    const earlierCopy = previousReports.find(
      ({ text, issuedAt }) => text === report.text && Date.parse(issuedAt) < Date.parse(report.issuedAt),
    );
    return earlierCopy ? { ...report, issuedAt: earlierCopy.issuedAt } : report;
  }

  return { ...current, atis: keepIssueTime(current.atis), departureAtis: keepIssueTime(current.departureAtis) };
}
