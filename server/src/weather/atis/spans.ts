import type { AtisSpan } from './atis.schema.js';
import type { ConditionReport } from './condition-codes.js';
import { CLOSURE_AFTER } from './runway-rules.js';
import { type ClassifiedClause, isActive } from './runway-use.js';
import { findRanges, removeOverlaps } from '../conditions/text-ranges.js';
import { countWords, getTextRange, type Token } from './tokens.js';

const LOW_CONDITION_CODE = /[0-3]/;

const BRAKING = String.raw`(?:BRAKING(?:\sACTION)?|BA)`;
const POOR = String.raw`(?:MEDIUM(?:\sTO\s|/))?(?:POOR|NIL)`;

const HAZARD_PHRASES: [AtisSpan['kind'], string][] = [
  ['closure', String.raw`(?:AIRPORT|ARPT|AERODROME|AD|ALL\s(?:RWYS|RUNWAYS))\s(?:IS\s|ARE\s)?(?:CLSD|CLOSED)`],
  ['windShear', String.raw`(?:LOW\sLEVEL\s|SIG\s|SEV\s)?(?:WIND\s?SHEAR|WS)|LLWS|MICRO\s?BURSTS?`],
  [
    'lowVisibility',
    String.raw`LVPS?|LVO|SMGCS|LOW\sVIS(?:IBILITY)?\s(?:PROC[A-Z]*|OPS|OPERATIONS?)|CAT\s(?:II|III|2|3)\s(?:OPS|OPERATIONS)`,
  ],
  [
    'poorBraking',
    String.raw`${BRAKING}(?:\s(?:IS|RPTD|REPORTED|AS|ON|RWY|TWYS?|\d\d?[LRC]?)){0,4}[\s:,]{1,2}${POOR}|${POOR}\s${BRAKING}|` +
      String.raw`(?:TWYS?\sAND\s)?(?:APRONS?|TWYS?)\sPOOR|SLIPPERY`,
  ],
];

const NEGATION_BEFORE = String.raw`(?<!\b(?:NO|NIL)\s(?:SIG\s)?)`;
const NEGATION_AFTER = String.raw`(?!\s(?:(?:IS|ARE)\s)?(?:NOT|NO\sLONGER|CANCELL?ED|CNL|TERMINATED|ENDED|DETECTION)\b)`;

const HAZARD_PATTERNS = HAZARD_PHRASES.map(([kind, source]) => ({
  kind,
  pattern: new RegExp(String.raw`${NEGATION_BEFORE}\b(?:${source})\b${NEGATION_AFTER}`, 'g'),
}));

/** Finds what stands out in upper-case `text`. The spans are sorted and do not overlap. */
export function findSpans(
  text: string,
  tokens: Token[],
  clauses: ClassifiedClause[],
  conditionReports: ConditionReport[],
): AtisSpan[] {
  return removeOverlaps<AtisSpan>([
    ...clauses.flatMap((clause) => createRunwaySpan(tokens, clause) ?? []),
    ...conditionReports
      .filter(({ code }) => LOW_CONDITION_CODE.test(code))
      .map(({ start, end }) => ({ start, end, kind: 'lowConditionCode' as const })),
    ...HAZARD_PATTERNS.flatMap(({ kind, pattern }) => findRanges(text, pattern).map((range) => ({ ...range, kind }))),
  ]);
}

function createRunwaySpan(tokens: Token[], clause: ClassifiedClause): AtisSpan | null {
  const { mention, after, use } = clause;
  if (isActive(clause)) return { start: mention.start, end: mention.end, kind: 'activeRunway' };
  if (use !== 'closed' && use !== 'restricted') return null;

  const closureWordCount = countWords(CLOSURE_AFTER.exec(after)?.[0] ?? '');
  return { ...getTextRange(tokens, mention.startIndex, mention.endIndex + closureWordCount), kind: 'closure' };
}
