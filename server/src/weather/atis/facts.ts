import { uniq } from 'es-toolkit';
import type { TextRange } from '../conditions/conditions.schema.js';
import type { AtisFact, AtisTopic } from './atis.schema.js';
import type { ConditionReport } from './condition-codes.js';
import { type ClassifiedClause, isActive } from './runway-use.js';
import { findGaps, sortRanges } from '../conditions/text-ranges.js';
import { splitIntoTokens } from './tokens.js';
import { APPROACH_TYPE, STATEMENT_WORD } from './vocabulary.js';
import { findWeatherSections } from './weather-sections.js';

const IS_STATEMENT_WORD = new RegExp(`^${STATEMENT_WORD}$`);
const IS_APPROACH_NAME = new RegExp(`^(?:${APPROACH_TYPE}|[W-Z]|PRM)$`);

/** Headings, delivery details and bare times, which say nothing about the airport. */
const NO_CONTENT =
  /^(?:(?:NOTAM|TO|AIRMEN|AIR|MEN|MISSIONS|OPR|OPS|INFOS?|OPERATIONAL|MET|METREPORT|REPORT|SPECIAL|DEMAND|CONTRACT|AUTO|UPDATE|ENDS|D|ATIS|ISSUED|AT|TIME|(?:AT)?\d{4,6}Z?)(?: |$))*$/;

const SURFACE_WORD = /\b(?:COND|RWYCC|RCR|RSCD?|FICON|PCT|WET|DRY|SLUSH|COMPACTED|TREATED|BRAKING|COVERAGE|DEPTH)\b/;
const REPORT_TIME = /(?:\b(?:ISSUED|OBSERVED|AT|TIME) )*\b(?:AT)?\d{4,8}Z?\b(?: Z| UTC)?/g;

/** The first pattern that matches a remaining clause gives its topic. */
const TOPIC_PATTERNS: [AtisTopic, RegExp][] = [
  ['transitionLevel', /^(?:TRL|TRANSITION LEVEL)\b/],
  ['runwayCondition', SURFACE_WORD],
  ['closure', /\bCLSD\b/],
  ['approach', new RegExp(`\\b${APPROACH_TYPE}(?: [W-Z])?(?: APCH)?$`)],
];

/** Creates a fact for each active runway, closed runway and condition code, with offsets in the whole text. */
export function createRunwayFacts(clauses: ClassifiedClause[], conditionReports: ConditionReport[]): AtisFact[] {
  const useFacts = clauses.flatMap((clause) => {
    const { mention, use } = clause;
    if (use !== 'closed' && !isActive(clause)) return [];
    const topic = use === 'closed' ? 'closure' : 'runway';
    return mention.runways.map((runway) => createFact(mention, topic, `${runway} ${use}`));
  });
  const codeFacts = conditionReports.map((report) =>
    createFact(report, 'runwayCondition', [...report.runways.toSorted(), report.code].join(' ')),
  );
  return [...useFacts, ...codeFacts];
}

/** Describes upper-case `line` for comparison. `runwayFacts` are those that lie in the line. */
export function createLineFacts(line: string, runwayFacts: AtisFact[]): AtisFact[] {
  const sections = findWeatherSections(line);
  if (sections.length > 0) {
    const weatherFacts = sections.flatMap(({ topic, start, end }) =>
      topic === 'remark' ? [] : [createFact({ start, end }, topic, normalizeMeasurement(line.slice(start, end)))],
    );
    return sortRanges([...runwayFacts, ...weatherFacts]);
  }

  const otherFacts = findGaps(line, runwayFacts).flatMap(
    (gap) => describeClause(gap, getWords(line.slice(gap.start, gap.end)), runwayFacts) ?? [],
  );
  return sortRanges([...runwayFacts, ...otherFacts]);
}

function describeClause(range: TextRange, words: string[], runwayFacts: AtisFact[]): AtisFact | null {
  const text = words.join(' ');
  if (NO_CONTENT.test(text) || text === 'CLSD') return null;

  if (words.every((word) => IS_STATEMENT_WORD.test(word))) {
    const approachNames = uniq(words.filter((word) => IS_APPROACH_NAME.test(word)));
    if (approachNames.length > 0) return createFact(range, 'approach', approachNames.join(' '));
    // The runway facts already hold the meaning of words such as DEP and IN USE.
    if (runwayFacts.length > 0) return null;
  }

  const isBesideCode = runwayFacts.some(({ topic }) => topic === 'runwayCondition');
  const topic = isBesideCode
    ? 'runwayCondition'
    : (TOPIC_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'notice');
  // A surface report that is reissued unchanged differs only in its time.
  const value = topic === 'runwayCondition' ? getWords(text.replaceAll(REPORT_TIME, '')).join(' ') : text;
  return value === '' ? null : createFact(range, topic, value);
}

function getWords(text: string): string[] {
  return splitIntoTokens(text)
    .map(({ word }) => word)
    .filter((word) => /\w/.test(word));
}

/** Drops spacing and punctuation, but keeps signs and slashes: -RA is not RA, and 1/2SM is not 12SM. */
function normalizeMeasurement(text: string): string {
  return text.replaceAll(/[^\w/+-]|[+-](?!\w)/g, '');
}

function createFact({ start, end }: TextRange, topic: AtisTopic, value: string): AtisFact {
  return { start, end, topic, value };
}
