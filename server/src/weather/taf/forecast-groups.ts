import { minBy } from 'es-toolkit';
import { decodeElements, type Elements } from '../conditions/conditions.js';
import type { TextRange } from '../conditions/conditions.schema.js';
import { splitGroups } from '../conditions/groups.js';
import { trimRange } from '../conditions/text-ranges.js';
import type { TafChange } from './taf.schema.js';

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** One change group. The base forecast is an FM group that starts with the validity. */
export interface ForecastGroup extends TimeInterval {
  kind: 'FM' | TafChange['kind'];
  probabilityPercent: number | null;
  elements: Elements;
  rawRange: TextRange;
}

/** Bounds the work of folding, which visits every group for every period. Real forecasts have under 20. */
const MAX_CHANGE_COUNT = 50;

const VALIDITY = /\d{4}\/\d{4}/;
const ISSUE_TIME = /\d{6}Z/;
const FORECAST_END = /\b(?:RMK|AMD|COR|LAST NO|AUTOMATED)\b/;
const GROUP_REMARK_START = /\b(?:WND|WIND)\b/;
const CHANGE_INDICATOR =
  /\bFM\s?(?<fromTime>\d{4,6})|\bPROB\s?(?<probability>\d\d)(?:\s{0,9}(?:TEMPO|INTER))?|\b(?:BEC[A-Z]{1,3}|BEGMG|TEMP[O0]?|INTER)(?![A-Z])/g;
const CHANGE_INTERVAL = /^\s{0,9}(?<start>\d{4})\s?\/\s?(?<end>\d{4})/;

/** Splits `raw` into the base forecast and its change groups, in the order written. */
export function parseForecastGroups(raw: string, validity: TimeInterval): ForecastGroup[] {
  const body = findBody(raw);
  const indicators = [...raw.slice(0, body.end).matchAll(CHANGE_INDICATOR)]
    .filter(({ index }) => index >= body.start)
    .slice(0, MAX_CHANGE_COUNT);

  const baseRange = trimRange(raw, { start: body.start, end: indicators[0]?.index ?? body.end });
  const baseGroup: ForecastGroup = {
    kind: 'FM',
    probabilityPercent: null,
    ...validity,
    elements: decodeGroupText(raw.slice(baseRange.start, baseRange.end)),
    rawRange: baseRange,
  };
  const changeGroups = indicators.flatMap((indicator, index) => {
    const rawRange = trimRange(raw, { start: indicator.index, end: indicators[index + 1]?.index ?? body.end });
    return parseChangeGroup(raw, indicator, rawRange, validity) ?? [];
  });
  return [baseGroup, ...changeGroups];
}

/** Finds the text from the validity group to the remarks. */
function findBody(raw: string): TextRange {
  const headerText = raw.split(CHANGE_INDICATOR, 1)[0] ?? '';
  const start = Math.max(headerText.search(VALIDITY), headerText.search(ISSUE_TIME), 0);
  const length = raw.slice(start).search(FORECAST_END);
  return { start, end: length < 0 ? raw.length : start + length };
}

/** Returns null if the group names nothing, ends before `validity` starts, or is a BECMG with an unreadable time. */
function parseChangeGroup(
  raw: string,
  indicator: RegExpExecArray,
  rawRange: TextRange,
  validity: TimeInterval,
): ForecastGroup | null {
  const { fromTime, probability } = indicator.groups ?? {};
  const kind = getKind(indicator[0]);
  const text = raw.slice(rawRange.start + indicator[0].length, rawRange.end);
  const elements = decodeGroupText(text);
  if (kind !== 'FM' && Object.values(elements).every((element) => element === null)) return null;

  // Temporary conditions with an unreadable time could occur at any time.
  const fallbackInterval = kind === 'BECMG' ? null : validity;
  const interval = fromTime ? parseFromTime(fromTime, validity) : (parseInterval(text, validity) ?? fallbackInterval);
  if (!interval || interval.endMs <= validity.startMs) return null;
  return { kind, probabilityPercent: probability ? Number(probability) : null, ...interval, elements, rawRange };
}

function getKind(indicator: string): ForecastGroup['kind'] {
  if (indicator.startsWith('FM')) return 'FM';
  if (indicator.startsWith('BE')) return 'BECMG';
  if (indicator.includes('TEMP')) return 'TEMPO';
  return indicator.includes('INTER') ? 'INTER' : 'PROB';
}

function decodeGroupText(text: string): Elements {
  const [elementText = ''] = text.replace(CHANGE_INTERVAL, '').split(GROUP_REMARK_START, 1);
  return decodeElements(splitGroups(elementText));
}

function parseFromTime(fromTime: string, validity: TimeInterval): TimeInterval {
  return { startMs: resolveTimeMs(fromTime, validity), endMs: validity.endMs };
}

function parseInterval(text: string, validity: TimeInterval): TimeInterval | null {
  const { start, end } = CHANGE_INTERVAL.exec(text)?.groups ?? {};
  return start && end ? { startMs: resolveTimeMs(start, validity), endMs: resolveTimeMs(end, validity) } : null;
}

/** Resolves `DDhh` or `DDhhmm` in the month that puts it nearest to `validity`. Hour 24 is the next midnight. */
function resolveTimeMs(code: string, validity: TimeInterval): number {
  const [day, hour, minute] = [0, 2, 4].map((offset) => Number(code.slice(offset, offset + 2)));
  const start = new Date(validity.startMs);
  const candidates = [-1, 0, 1].map((monthOffset) =>
    Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + monthOffset, day, hour, minute),
  );
  return minBy(candidates, (timeMs) => Math.abs(timeMs - validity.startMs)) ?? validity.startMs;
}
