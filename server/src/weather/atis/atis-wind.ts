import { convertToKnots, FULL_CIRCLE_DEG } from '../conditions/units.js';
import { createWindSector, normalizeNorth } from '../conditions/wind.js';
import type { AtisWind } from './atis.schema.js';

type Captures = Partial<Record<string, string>>;

const UNIT = '(?:KTS?|KNOTS?|MPS|M/S|KMH|KM/H)';
const DEGREES = String.raw`(?:\s?(?:DEG(?:REES)?|°))?`;
const REFERENCE = String.raw`(?:\s?\(?(?:TRUE|MAG(?:NETIC)?|[TM])\b\)?)?`;
const VARIABLE = '(?:VRB|VARIABLE)';
const SENSOR = String.raw`(?:(?:RWY|RUNWAY)\s?\d\d?\s?(?:LEFT|RIGHT|CENT(?:ER|RE)|[LRC])?|TDZ|TOUCH\s?DOWN(?:\sZONE)?|AT|IS)`;
const LABEL = String.raw`\b(?<!PK\s|PEAK\s)(?:WIND|WND)(?:[\s:,]{1,3}${SENSOR}){0,3}[\s:,]{0,3}`;
const SPEED = String.raw`(?<speed>\d{1,3})(?:-(?<upperSpeed>\d{1,3}))?(?![\d.]\d)\s?(?<unit>${UNIT})?`;
const SECTOR = String.raw`(?:BTN|BTWN|BETWEEN|FROM)\s(?<from>\d{3})/?${DEGREES}\s?(?:AND|TO)\s(?<to>\d{3})`;

const WIND_FORMS = [
  // 27016G24KT
  String.raw`(?:${LABEL}|\b(?<!/))(?<direction>\d{3}|VRB)(?<speed>\d{2,3})(?:G(?<gust>\d{2,3}))?\s?(?<unit>${UNIT})\b`,
  // WIND 220/12KT, WIND 210 DEG, 17 KT, WND 360 AT 4 KTS, WIND: 250-300/15-25
  String.raw`${LABEL}(?<direction>\d{3})(?:\s?[-V]\s?(?<upperDirection>\d{3}))?${DEGREES}${REFERENCE}[\s,/]{1,3}(?:AT\s)?${SPEED}`,
  // WIND VRB 2 KT, WIND VRB BTN 100 AND 160 DEG 3 KT
  String.raw`${LABEL}(?<direction>${VARIABLE})(?:\s${SECTOR}${DEGREES})?[\s,/]{0,3}(?:AT\s)?${SPEED}`,
  // 1020Z 250 DEG 5 KT: without its label, a wind is the surface wind only at the start of a sentence or of the report.
  String.raw`(?<=^|(?:\d{4}Z|TRL\s\d{2,3})\s)(?<direction>\d{3})\s?DEG,?\s(?<speed>\d{1,2})\s?(?<unit>${UNIT})\b`,
  // WIND CALM
  String.raw`${LABEL}CALM\b`,
];
const WIND_PATTERNS = WIND_FORMS.map((form) => new RegExp(form));

/** Regular-expression source that matches where any wind starts. It has no captures. */
export const WIND_START = `(?:${WIND_FORMS.join('|').replaceAll(/\(\?<\w+>/g, '(?:')})`;

const GUST_PATTERNS = [
  /(?<gust>\d{1,3})\s?(?:KTS?|MPS)\sMAX\b(?!\s?(?:\d(?!\d?\s?KTS?\sMNM)|[XTC]W|CROSS|TAIL|DOWN))/,
  /(?:\bMAX(?:IMUM)?|\bGUST(?:S|ING)?(?:\s(?:UP\s)?TO)?|(?<![A-Z])G)\s?(?<gust>\d{1,3})(?!\d)/,
  /^\s?\/\s?(?<gust>\d{1,3})\s?KT/,
];
const SECTOR_PATTERNS = [new RegExp(SECTOR), /\b(?<from>\d{3})V(?<to>\d{3})\b/, /\bV(?<from>\d{3})-(?<to>\d{3})\b/];
/** What follows belongs to another sensor or to a wind component. */
const DETAILS_END = /\b(?:RWY|RUNWAY|END|MID|WIND|WND|[XTC]W|CROSSWIND|TAILWIND)(?![A-Z])/;

/** Parses the first wind in `statement`, which is upper case and ends before the next weather element. */
export function parseWind(statement: string): AtisWind | null {
  const match = findFirstMatch(statement, WIND_PATTERNS);
  if (!match) return null;

  const captures: Captures = match.groups ?? {};
  const [details = ''] = statement.slice(match.index + match[0].length).split(DETAILS_END, 1);
  const unit = captures.unit?.replace('M/S', 'MPS').replace('/', '');
  const speedKt = convertToKnots(Number(captures.speed ?? 0), unit);
  const gust = captures.gust ?? findFirstMatch(details, GUST_PATTERNS)?.groups?.gust ?? captures.upperSpeed;
  const gustKt = convertToKnots(Number(gust ?? 0), unit);
  const isCalm = speedKt === 0 && gustKt === 0;
  const directionDeg = getDirectionDeg(captures);
  if (directionDeg > FULL_CIRCLE_DEG) return null;

  const variable = !isCalm && Number.isNaN(directionDeg);
  return {
    directionDeg: isCalm || variable ? null : normalizeNorth(directionDeg),
    reference: /\bTRUE\b|\d\s?(?:DEG|°)?\s?\(?T\b\)?\s?(?:\/|AT\b)|°T/.test(match[0] + details) ? 'true' : 'magnetic',
    variable,
    speedKt,
    gustKt: gustKt > speedKt ? gustKt : null,
    sector: getSector(captures, details),
  };
}

function findFirstMatch(text: string, patterns: RegExp[]): RegExpExecArray | undefined {
  const matches = patterns.map((pattern) => pattern.exec(text)).filter((match) => match !== null);
  return matches.toSorted((first, second) => first.index - second.index)[0];
}

/** A direction given as a range, `250-300`, has its middle as the mean. Returns NaN for no direction. */
function getDirectionDeg({ direction, upperDirection }: Captures): number {
  const fromDeg = Number(direction);
  if (!upperDirection) return fromDeg;
  const widthDeg = (Number(upperDirection) - fromDeg + FULL_CIRCLE_DEG) % FULL_CIRCLE_DEG;
  return Math.round(fromDeg + widthDeg / 2) % FULL_CIRCLE_DEG;
}

function getSector(captures: Captures, details: string): AtisWind['sector'] {
  if (captures.upperDirection) return createWindSector(Number(captures.direction), Number(captures.upperDirection));
  const { from, to } = captures.from ? captures : (findFirstMatch(details, SECTOR_PATTERNS)?.groups ?? {});
  return from && to ? createWindSector(Number(from), Number(to)) : null;
}
