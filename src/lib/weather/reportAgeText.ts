import { formatAge, formatDuration } from '../format/time';
import type { ReportTime } from './staleness';

/** "12 min ago", or "Old · 1 h 17 min". */
export function formatReportAge({ reportedAtMs, isOld }: ReportTime, nowMs: number): string {
  const ageMs = nowMs - reportedAtMs;
  return isOld ? `Old · ${formatDuration(ageMs)}` : formatAge(ageMs);
}
