import { upperFirst } from 'es-toolkit';

import { formatZuluTime, HOUR_MS } from '../format/time';
import { type Forecast, getCategorySeverity, type TafHour } from './tafHours';

const QUALIFIERS = { prevailing: null, BECMG: 'becoming', TEMPO: 'at times', INTER: 'at times', PROB: null };

/** "17Z" on the hour, otherwise "17:30Z". */
export function formatForecastTime(timeMs: number): string {
  return formatZuluTime(timeMs).replace(':00', '');
}

/** "at times", "30% chance, at times" or "becoming". Null for prevailing conditions. */
export function describeForecastKind({ kind, probabilityPercent }: Forecast): string | null {
  const chance = probabilityPercent === null ? null : `${probabilityPercent}% chance`;
  return [chance, QUALIFIERS[kind]].filter(Boolean).join(', ') || null;
}

/** "MVFR, at times IFR" */
export function describeHourCategory({ category, temporaryCategory }: TafHour): string {
  return `${category ?? 'Category unknown'}${temporaryCategory ? `, at times ${temporaryCategory}` : ''}`;
}

function getChangeTimeMs(hour: TafHour): number {
  const forecast = [hour.prevailing, ...hour.changes].find(
    ({ kind, category }) => kind === 'prevailing' && category === hour.category,
  );
  return forecast?.fromMs ?? hour.startMs;
}

function describeFirstChange(first: TafHour, hours: TafHour[]): string {
  const opening = first.category ?? 'Unknown';
  const isWorseAtTimes = (hour: TafHour): boolean =>
    hour.temporaryCategory !== null &&
    getCategorySeverity(hour.temporaryCategory) > getCategorySeverity(first.category);
  const next = hours.find((hour) => hour.category !== first.category || isWorseAtTimes(hour));
  if (next === undefined) return `${opening} until ${formatForecastTime(first.startMs + hours.length * HOUR_MS)}`;
  if (next.category !== first.category) {
    return `${opening}, then ${next.category ?? 'unknown'} from ${formatForecastTime(getChangeTimeMs(next))}`;
  }
  return next === first
    ? describeHourCategory(next)
    : `${describeHourCategory(next)} from ${formatForecastTime(next.startMs)}`;
}

/** Names the first change in `hours`, such as "MVFR, then IFR from 17Z". Null without hours. */
export function describeOutlook(hours: TafHour[]): string | null {
  const [first] = hours;
  if (first === undefined) return null;
  const outlook = describeFirstChange(first, hours);
  return first.isCurrent ? outlook : `From ${formatForecastTime(first.prevailing.fromMs)}: ${outlook}`;
}

/** Introduces a change within an hour: "At times", "Becoming" or "From 17:30Z". */
export function formatChangeLabel(change: Forecast): string {
  return upperFirst(describeForecastKind(change) ?? `from ${formatForecastTime(change.fromMs)}`);
}
