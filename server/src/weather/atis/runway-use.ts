import { uniq } from 'es-toolkit';
import type { AtisReport } from './atis.schema.js';
import type { RunwayClause } from './runway-clauses.js';
import { endsStatement, parseTrailingRole, RUNWAY_RULES, type RunwayUse } from './runway-rules.js';

export interface ClassifiedClause extends RunwayClause {
  use: RunwayUse | null;
}

type RunwayLists = Pick<AtisReport, 'activeRunways' | 'arrivalRunways' | 'departureRunways' | 'closedRunways'>;

const ACTIVE_USES = new Set<RunwayUse | null>(['arrival', 'departure', 'both', 'inUse']);

/** The words between two items of a plain list. */
const LIST_LINK = /^(?:(?:[,/-]|AND|OR) ?)*$/;
/** The same where the first item carries a detail: `RWY 1R FULL LENGTH AND 1L`, `RWY 10C, TWR FREQ 128.3, RWY 14`. */
const DETAILED_LIST_LINK = /^(?:(?:, )?(?:FROM|AT|FULL|PRIMARY|TWR FREQ)\b.* (?:,|AND)|(?:, )?VIS)$/;
/** The mention heads its own surface report, although it follows a runway in use. */
const SURFACE_REPORT = /^(?:, )?(?:RWY |SFC )*(?:COND|RWYCC|RCR AT|AT TIME)\b/;

/** The sentence says something about the lone runway before it: `RWY 8. RWYCC 5 5 5`. */
const RUNWAY_DESCRIPTION = /^(?:RWY |SFC )*(?:COND|RWYCC|RCR|RSCD?|SCC|FICON|CLSD|OTS|WET|DRY|\d+ PCT|[0-6] )/;
/** The words after a runway that heads a surface report, a taxiway note or an instruction. */
const NOTE_AFTER = /^(?:RWY COND|RCR AT|TWY|(?:ARR|DEP) (?:TWY|TURN|PLAN))\b/;
/** The words between the runway of an instrument approach and the runway on which it ends. */
const CIRCLING_LINK = /^(?:APCH )?(?:IN USE )?(?:CIRCLE(?: TO)?|(?:,|AND|WITH|THEN) CIRCLE TO)(?: ARR(?: ON)?)?$/;

/** Decides the use of each clause. An item of a list that no rule matches takes the use of its neighbour. */
export function classifyClauses(clauses: RunwayClause[]): ClassifiedClause[] {
  const classified = clauses.map((clause) => ({ ...clause, use: applyRules(clause) }));
  applyTrailingRoles(classified);
  excludeOpeningNote(classified);
  for (const [index, clause] of classified.entries()) {
    clause.use ??= inheritFromPrevious(clause, classified[index - 1]);
  }
  for (const [index, clause] of [...classified.entries()].toReversed()) {
    const next = classified[index + 1];
    if (next && continuesList(next) && clause.after === next.before) clause.use ??= next.use;
    if (next?.continuesSentence && isActive(next) && CIRCLING_LINK.test(clause.after)) clause.use = 'notInUse';
  }
  return classified;
}

export function isActive({ use }: ClassifiedClause): boolean {
  return ACTIVE_USES.has(use);
}

export function continuesList({ before, continuesSentence }: RunwayClause): boolean {
  return continuesSentence && LIST_LINK.test(before);
}

/** Collects the runway lists. A runway in use with no role has the role of the report's `type`. */
export function listRunways(clauses: ClassifiedClause[], type: AtisReport['type']): RunwayLists {
  const selectRunways = (...uses: RunwayUse[]): string[] =>
    uniq(clauses.filter(({ use }) => use && uses.includes(use)).flatMap(({ mention }) => mention.runways));

  const namedRunways = selectRunways('arrival', 'departure', 'both', 'inUse');
  // In `RWY 22 IN USE. EXP ILS RWY 22L`, 22 is the direction and not a further runway.
  const isSpecific = (runway: string): boolean => !namedRunways.some((other) => other.slice(0, -1) === runway);
  const inUseRunways = selectRunways('inUse');
  const arrivals = [...selectRunways('arrival', 'both'), ...(type === 'departure' ? [] : inUseRunways)];
  const departures = [...selectRunways('departure', 'both'), ...(type === 'arrival' ? [] : inUseRunways)];
  return {
    activeRunways: namedRunways.filter(isSpecific),
    arrivalRunways: uniq(arrivals).filter(isSpecific),
    departureRunways: uniq(departures).filter(isSpecific),
    closedRunways: selectRunways('closed'),
  };
}

function applyRules(clause: RunwayClause): RunwayUse | null {
  for (const rule of RUNWAY_RULES) {
    const use = rule(clause);
    if (use) return use;
  }
  return null;
}

/** In `RWY 32L ARR RWY 32R DEP`, no role precedes the first runway, so each role belongs to the runway before it. */
function applyTrailingRoles(clauses: ClassifiedClause[]): void {
  let isInSeries = false;
  for (const [index, clause] of clauses.entries()) {
    const next = clauses[index + 1];
    const role = parseTrailingRole(clause);
    const nextRole = next?.continuesSentence ? parseTrailingRole(next) : null;
    isInSeries = (isInSeries || clause.before === '') && role !== null && nextRole !== null;
    if (!next || !isInSeries) continue;
    clause.use = role;
    next.use = nextRole;
  }
}

/** `RWY 8 RWY COND CODE 5 5 5. DEPG RWY 17`: a note that opens the report yields to a statement of use. */
function excludeOpeningNote([first, ...others]: ClassifiedClause[]): void {
  if (
    first?.use === 'inUse' &&
    first.before === '' &&
    !first.isLabelled &&
    NOTE_AFTER.test(first.after) &&
    others.some(isActive)
  )
    first.use = null;
}

function inheritFromPrevious(clause: RunwayClause, previous: ClassifiedClause | undefined): RunwayUse | null {
  if (!previous || !isActive(previous) || !endsStatement(clause) || SURFACE_REPORT.test(clause.after)) return null;
  const isLinked = continuesList(clause) || (clause.continuesSentence && DETAILED_LIST_LINK.test(clause.before));
  return isLinked || continuesListAfterFullStop(clause) ? previous.use : null;
}

/** `DEPG RWY 34L. RWY 35.`: a full stop can be a pause for the speech synthesiser. */
function continuesListAfterFullStop({ afterLoneMention, precedesOtherEnd }: RunwayClause): boolean {
  return afterLoneMention !== null && !precedesOtherEnd && !RUNWAY_DESCRIPTION.test(afterLoneMention);
}
