import type { TextRange } from '../conditions/conditions.schema.js';
import { WIND_START } from './atis-wind.js';
import type { AtisTopic } from './atis.schema.js';
import { findRanges, removeOverlaps, trimRange } from '../conditions/text-ranges.js';

/** One element of the weather report. A `remark` restates other elements or holds station data. */
interface WeatherSection extends TextRange {
  topic: AtisTopic | 'remark';
}

/** Words that introduce the weather report, and the runway of a wind sensor. */
export const REPORT_INTRODUCTION = String.raw`(?:(?:MET\s?REPORT|METAR|SPECIAL|SPECI|AUTO|WEATHER|SFC|SURFACE|TOUCHDOWN)\s(?:[A-Z]{4}\s(?=\d{6}Z))?(?:\d{4,6}Z\s)?){0,3}`;

export const PRESSURE = String.raw`(?:(?:QNH|QFE|ALTIMETER|ALTIM|ALSTG)[\s:]{0,2}\d{2}\.?\d{1,2}|\b[QA]\d{4}\b)`;

const PHENOMENON = '(?:DZ|RA|SN|SG|PL|GR|GS|UP|BR|FG|FU|DU|SA|HZ|SQ|FC|SS|DS)';
const WEATHER_CODE = String.raw`(?:VC|RE)?(?:(?:MI|BC|PR|DR|BL|SH|TS|FZ)?${PHENOMENON}{1,3}|TS|SH)\b(?!\sTO\b)`;

/** Each section runs from its marker to the next marker. */
const SECTION_MARKERS: [WeatherSection['topic'], string][] = [
  ['wind', String.raw`${WIND_START}|\bWIND\sSECONDARY`],
  [
    'visibility',
    String.raw`\bVIS(?:IBILITY)?(?::|\s(?:\d+(?![LRC\d])|RWY|TDZ|ABV|GT|GREATER|MORE))|\bCAV-?OK|\bRVR\b|` +
      String.raw`\b(?:\d\s)?[MP]?(?:\d/)?\d{1,2}SM\b|(?<=(?:KT|MPS|V\d{3})[\s-]{1,3})(?:\d{4}\b|\d\d?KM)`,
  ],
  [
    'weather',
    String.raw`\b(?:SIG\s?)?WX(?::|\s(?=[+-]?${WEATHER_CODE}))|(?:\b(?:FBL|MOD|HVY)\s|[+-]|\b)${WEATHER_CODE}`,
  ],
  [
    'cloud',
    String.raw`\b(?:CLD|CLOUDS?|SKY\sCONDITION|NSC|NCD|SKC)\b|(?<=SM\s)CLR\b|\b(?:FEW|SCT|BKN|OVC|VV)\s?[\d/]{3}`,
  ],
  [
    'temperature',
    String.raw`\b(?:T|TP|TMP|TEMP|TEMPERATURE|DP|DEW\s?POINT)[\s:]{0,2}(?:MS|M|PS|MINUS|PLUS|[+-])?\s?\d\d?\b|` +
      String.raw`(?<=\s)M?\d\d/M?\d\d(?=\s[QA]\d{4})`,
  ],
  ['qnh', PRESSURE],
  ['trend', String.raw`\b(?:TREND|NOSIG|BECMG|TEMPO(?=\s(?:VIS|VRB|TL|FM|FEW|SCT|BKN|OVC|\d)))\b.*`],
  ['remark', String.raw`\bRMK\b.*|\([A-Z\s]{1,60}\)`],
];

const SECTION_PATTERNS = SECTION_MARKERS.map(([topic, source]) => ({ topic, pattern: new RegExp(source, 'g') }));
const IS_INTRODUCTION = new RegExp(String.raw`^[\s+/-]{0,5}(?:RWY\s?\d\d[LRC]?\s)?${REPORT_INTRODUCTION}$`);

/** Splits upper-case `line` into weather elements. Returns none unless the line starts with one. */
export function findWeatherSections(line: string): WeatherSection[] {
  const markers = removeOverlaps(
    SECTION_PATTERNS.flatMap(({ topic, pattern }) => findRanges(line, pattern).map((range) => ({ ...range, topic }))),
  );
  if (!IS_INTRODUCTION.test(line.slice(0, markers[0]?.start))) return [];

  const firstMarkers = markers.filter(({ topic }, index) => topic !== markers[index - 1]?.topic);
  return firstMarkers.map(({ topic, start }, index) => ({
    topic,
    ...trimRange(line, { start, end: firstMarkers[index + 1]?.start ?? line.length }),
  }));
}
