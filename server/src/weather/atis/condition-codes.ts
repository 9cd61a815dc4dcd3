import { capitalize, uniq, uniqBy } from 'es-toolkit';
import type { TextRange } from '../conditions/conditions.schema.js';
import { sortRanges } from '../conditions/text-ranges.js';
import type { RunwayCondition } from './atis.schema.js';
import { type ClassifiedClause, continuesList, isActive } from './runway-use.js';
import { countWords, getTextRange, joinWords, type Token } from './tokens.js';

/** A condition code in the text. Its range covers the digits. */
export interface ConditionReport extends TextRange {
  /** Empty if the code is for all runways or names none. */
  runways: string[];
  code: string;
  contaminant: string | null;
}

interface CodeMatch {
  code: string;
  startIndex: number;
  endIndex: number;
}

const LOOKAHEAD_WORD_COUNT = 40;

const KEYWORD = /^(?:(?:COND|RWY|SFC) CODE|RWYCC|RCC|SCC|CC|FICON|RSCD?|RCR|RCAM|CODE|(?:FIELD|SFC|RWY) COND)\b/;
/** Words between a keyword and its digits. */
const CODE_PREFIX = /^(?: (?:[.,:-]|FOR|ALL|RWY|VALUES?|IS|ARE|OF|FICON|(?:AT )?(?:TIME )?\d{4}Z?))* /;
const THIRD_LABEL =
  '(?:(?:FIRST|SECOND|THIRD|LAST|PART|TDZ|TOUCH ?DOWN|ZONE|MID(?: ?POINT|DLE)?|STOP|END|ROLL ?OUT|AND|[.,:/-]) )*';
const NO_UNIT = String.raw`(?= |$)(?! (?:PCT|PER|FT|FEET|M|MM|DEG)\b)`;
const SEPARATE_DIGITS = new RegExp(`^${THIRD_LABEL}([0-6]) ${THIRD_LABEL}([0-6]) ${THIRD_LABEL}([0-6])${NO_UNIT}`);
const JOINED_DIGITS = new RegExp(`^([0-6])([0-6])([0-6])${NO_UNIT}`);
const ONE_DIGIT = new RegExp(`^([0-6])${NO_UNIT}(?! /)`);
/** After a runway, three joined digits are usually a wind direction, unless a time or a surface word follows. */
const JOINED_DIGITS_WITH_DETAIL = /^([0-6])([0-6])([0-6])(?= (?:(?:AT )?\d{4}|DRY|WET))/;
/** Without a keyword, three digits are a code only if the state of the surface follows. */
const DESCRIBED_DIGITS =
  /^([0-6]) (?:[,/] )*([0-6]) (?:[,/] )*([0-6])(?= (?:, )?(?:(?:\d+|1 HUNDRED) PCT )?(?:WET|DRY|SLUSH|ICE|SNOW|COMPACTED)\b)/;
const REPORT_TIME = /^AT (?:TIME )?\d{4}Z?(?: UTC)?(?= )/;
const SLASHED_CODE = /^\d \/ \d \/ \d/;

/** Words between a runway and the keyword of its own code. */
const REPORT_PREFIX =
  /^(?:(?:[.,:-]|RWY|SFC|FIELD|COND|REPORT|REPORTED|RCR|RSCD?|ISSUED|OBSERVED|AT|TIME(?: \d{1,3} \d{1,3})?|IS|WET|DRY|UTC|Z|(?:AT)?\d{4,8}Z?)(?: |$))*$/;

/** The same where a description comes first: `RWY 14 100 PCT WET, RWYCC 5 5 5`. */
const SURFACE_DESCRIPTION = /^(?!.*(?:\.|\bALL\b)).{0,40}\b(?:PCT|WET|DRY|SNOW|ICE|SLUSH|BRAKING)\b.{0,60}$/;

const CONTAMINANT =
  /\b(?:SLIPPERY (?:WHEN )?WET|(?:DRY|WET|COMPACTED) SNOW|WET ICE|STANDING WATER|SLUSH|FROST|ICE|SNOW|WET|DAMP|DRY)\b/g;
const DESCRIPTION_START = /^(?:RWY|SFC|ALL|WHOLE|FIRST|ISSUED|DOWNGRADED|WET|DRY|\d)/;
const DESCRIPTION_END = /\b(?:TWY|APRONS?|RAMP|TRL|TRANSITION|WIND|VIS|REMAIN\w+|ADZYS|ADVZYS)\b/;

export function findConditionReports(tokens: Token[], clauses: ClassifiedClause[]): ConditionReport[] {
  const keywordIndexes = [...tokens.keys()].filter((index) => KEYWORD.test(joinWords(tokens, index, index + 2)));
  const afterKeyword = keywordIndexes.flatMap((index) => {
    const match = readCodeAfterKeyword(tokens, clauses, index);
    if (!match) return [];
    const runways = findRunwaysBefore(tokens, clauses, index) ?? findRunwaysAfter(tokens, clauses, match.endIndex);
    return [createReport(tokens, clauses, match, runways ?? [])];
  });
  // `RSC 15R 5/5/5` names the runway between the keyword and the digits, and one keyword can head several runways.
  const afterRunway = clauses.flatMap(({ mention, after }) => {
    const isCode = mention.startIndex > (keywordIndexes[0] ?? Infinity) || SLASHED_CODE.test(after);
    const codeIndex = mention.endIndex + countWords(REPORT_TIME.exec(after)?.[0] ?? '');
    const match = isCode ? readCode(tokens, codeIndex, [SEPARATE_DIGITS, JOINED_DIGITS_WITH_DETAIL]) : null;
    return match ? [createReport(tokens, clauses, match, mention.runways)] : [];
  });
  const withoutKeyword = tokens.flatMap(({ word }, index) => {
    const match = /^[0-6]$/.test(word) ? readCode(tokens, index, [DESCRIBED_DIGITS]) : null;
    return match ? [createReport(tokens, clauses, match, findRunwaysBefore(tokens, clauses, index) ?? [])] : [];
  });
  return sortRanges(uniqBy([...afterKeyword, ...afterRunway, ...withoutKeyword], ({ end }) => end));
}

/** Gives each runway its code. A code with no runway applies to each of `activeRunways` without one of its own. */
export function listRunwayConditions(reports: ConditionReport[], activeRunways: string[]): RunwayCondition[] {
  const namedRunways = new Set(reports.flatMap(({ runways }) => runways));
  const otherRunways = activeRunways.length > 0 ? activeRunways.filter((runway) => !namedRunways.has(runway)) : ['ALL'];
  const conditions = new Map<string, RunwayCondition>();
  for (const { runways, code, contaminant } of reports) {
    for (const runway of runways.length > 0 ? runways : otherRunways) {
      conditions.set(`${runway} ${code}`, { runway, code, contaminant, source: 'atis' });
    }
  }
  return [...conditions.values()];
}

function readCodeAfterKeyword(tokens: Token[], clauses: ClassifiedClause[], keywordIndex: number): CodeMatch | null {
  const words = joinWords(tokens, keywordIndex, keywordIndex + LOOKAHEAD_WORD_COUNT);
  const keyword = KEYWORD.exec(words)?.[0] ?? '';
  const prefix = CODE_PREFIX.exec(words.slice(keyword.length))?.[0] ?? '';
  const codeIndex = keywordIndex + countWords(keyword) + countWords(prefix);
  if (clauses.some(({ mention }) => mention.startIndex <= codeIndex && codeIndex < mention.endIndex)) return null;

  // The general headings also lead friction readings and free text, where one digit is no code.
  const isGeneralHeading = /^(?:RSC|RCR|CODE)|COND$/.test(keyword);
  return readCode(tokens, codeIndex, [SEPARATE_DIGITS, JOINED_DIGITS, ...(isGeneralHeading ? [] : [ONE_DIGIT])]);
}

function readCode(tokens: Token[], startIndex: number, patterns: RegExp[]): CodeMatch | null {
  const followingWords = joinWords(tokens, startIndex, startIndex + LOOKAHEAD_WORD_COUNT);
  const match = patterns.map((pattern) => pattern.exec(followingWords)).find((candidate) => candidate !== null);
  if (!match) return null;
  const [words, first, second = first, third = first] = match;
  return { code: `${first}/${second}/${third}`, startIndex, endIndex: startIndex + countWords(words) };
}

/** Returns the runways that lead up to the keyword at `keywordIndex`, as in `RWY 30L, RWY 30R CONDITION CODES`. */
function findRunwaysBefore(tokens: Token[], clauses: ClassifiedClause[], keywordIndex: number): string[] | null {
  const lastIndex = clauses.findLastIndex(({ mention }) => mention.endIndex <= keywordIndex);
  const last = clauses[lastIndex];
  if (!last) return null;

  const link = joinWords(tokens, last.mention.endIndex, keywordIndex);
  const endsOtherSentence = isActive(last) && last.leadIn !== '' && link.startsWith('.');
  const describesSurface = last.use === null && SURFACE_DESCRIPTION.test(link);
  if (endsOtherSentence || !(REPORT_PREFIX.test(link) || describesSurface)) return null;

  const firstIndex = clauses.findLastIndex(
    (clause, index) => index <= lastIndex && !(continuesList(clause) && clauses[index - 1]?.use === null),
  );
  return clauses.slice(firstIndex, lastIndex + 1).flatMap(({ mention }) => mention.runways);
}

/** Returns the runways that follow the digits at `codeEndIndex`, as in `CONDITION CODES 5 5 5 FOR RWY 14`. */
function findRunwaysAfter(tokens: Token[], clauses: ClassifiedClause[], codeEndIndex: number): string[] | null {
  const next = clauses.find(({ mention }) => mention.startIndex >= codeEndIndex);
  if (!next || isActive(next)) return null;
  const link = joinWords(tokens, codeEndIndex, next.mention.startIndex);
  return link === 'FOR' || link === 'ON' || (link === '' && next.after === '') ? next.mention.runways : null;
}

function createReport(
  tokens: Token[],
  clauses: ClassifiedClause[],
  { code, startIndex, endIndex }: CodeMatch,
  runways: string[],
): ConditionReport {
  const otherRunway = clauses.find(
    ({ mention }) => mention.startIndex >= endIndex && !mention.runways.some((runway) => runways.includes(runway)),
  );
  const limitIndex = Math.min(endIndex + LOOKAHEAD_WORD_COUNT, otherRunway?.mention.startIndex ?? Infinity);
  const contaminant = describeContaminant(joinWords(tokens, endIndex, limitIndex));
  return { runways, code, contaminant, ...getTextRange(tokens, startIndex, endIndex) };
}

/** Lists the contaminants of the first sentence in `words` that names any. */
function describeContaminant(words: string): string | null {
  const [description = ''] = words.replaceAll(/\bDE (?:- )?ICE\b/g, '').split(DESCRIPTION_END, 1);
  const contaminants = description
    .split(/(?:^| )\. /)
    .filter((sentence, index) => index === 0 || DESCRIPTION_START.test(sentence))
    .map((sentence) => sentence.match(CONTAMINANT))
    .find((matches) => matches !== null);
  return contaminants ? capitalize(uniq(contaminants).join(', ')) : null;
}
