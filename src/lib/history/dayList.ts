import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { groupBy, orderBy } from 'es-toolkit';
import type { Leg } from '@/services/api/generated/types.gen';
import { getLocalDate } from './legText';
import { addUtcDays } from './utcDates';

interface DateRange {
  newestDate: string;
  oldestDate: string;
}

export type DayListItem = { key: string } & (
  { type: 'day'; date: string; legs: Leg[] } | { type: 'leg'; leg: Leg } | ({ type: 'unavailable' } & DateRange)
);

/** "Today", "Yesterday" or "Friday 8 January", relative to the phone's date. */
export function formatDayTitle(date: string, nowMs: number): string {
  const today = format(nowMs, 'yyyy-MM-dd');
  if (date === today) return 'Today';
  return date === addUtcDays(today, -1) ? 'Yesterday' : format(parseISO(date), 'EEEE d MMMM');
}

/** "8 Jan" or "3 Jan – 8 Jan". */
export function formatDateRange({ oldestDate, newestDate }: DateRange): string {
  return [...new Set([oldestDate, newestDate])].map((date) => format(parseISO(date), 'd MMM')).join(' – ');
}

/** `dates` are newest first. */
function groupConsecutiveDates(dates: readonly string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const range = ranges.at(-1);
    if (range && range.oldestDate === addUtcDays(date, 1)) range.oldestDate = date;
    else ranges.push({ newestDate: date, oldestDate: date });
  }
  return ranges;
}

/** Lists local days with their legs, newest first, with one item for each run of `unavailableDates` among them. */
export function buildDayList(legs: readonly Leg[], unavailableDates: readonly string[]): DayListItem[] {
  const newestFirst = orderBy(legs, [(leg) => Date.parse(leg.firstSeenAt)], ['desc']);
  const daySections = Object.entries(groupBy(newestFirst, getLocalDate)).map(([date, dayLegs]) => ({
    date,
    items: [
      { type: 'day', key: date, date, legs: dayLegs },
      ...dayLegs.map((leg): DayListItem => ({ type: 'leg', key: leg.id, leg })),
    ] satisfies DayListItem[],
  }));
  const gapSections = groupConsecutiveDates(unavailableDates).map((range) => ({
    date: range.oldestDate,
    items: [{ type: 'unavailable', key: `unavailable-${range.newestDate}`, ...range }] satisfies DayListItem[],
  }));
  // The missing part of a day is its end, so a gap precedes the legs of its oldest date.
  return orderBy([...gapSections, ...daySections], ['date'], ['desc']).flatMap<DayListItem>(({ items }) => items);
}
