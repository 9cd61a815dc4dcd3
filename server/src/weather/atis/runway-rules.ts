import type { RunwayClause } from './runway-clauses.js';
import { APPROACH_VARIANT, APPROACH_WORD, STATEMENT_WORD } from './vocabulary.js';

/** `inUse` names no role. `restricted` is a closure that is partial or starts later. */
export type RunwayUse = 'arrival' | 'departure' | 'both' | 'inUse' | 'closed' | 'restricted' | 'notInUse';

/** Returns null if the rule does not apply to `clause`. */
type RunwayRule = (clause: RunwayClause) => RunwayUse | null;

const ROLES = '(?:ARR|DEP)(?: (?:[,/] |AND |OR )+(?:FOR )?(?:ARR|DEP))?';
const APPROACH_PHRASE = `(?:(?:${APPROACH_WORD}|${APPROACH_VARIANT}|OR|/) )*`;
const IN_USE = '(?:IN (?:USE|PROG)|USING)';
const CLOCK_TIME = String.raw`(?:TIME )?(?:\d{4}(?:Z|UTC)?|\d\d : \d\dZ?)\b(?! (?:FT|FEET|M)\b)`;

const HAS_APPROACH = new RegExp(String.raw`\b${APPROACH_WORD}\b`);
const IS_ANNOUNCED = new RegExp(String.raw`\b(?:EXP|${IN_USE})\b`);
const IN_USE_AFTER = new RegExp(
  String.raw`^(?:, )*${APPROACH_PHRASE}(?:, )*(?:IS |ARE |NOW )?(?:${IN_USE}|IN OPS|SINGLE RWY OPS|(?:THE )?ACTIVE(?= RWY$|$))\b`,
);

export const CLOSURE_AFTER =
  /^(?:, )?(?:(?:IS|ARE|NOW|REMAINS?|TEMPO|TEMPORARILY) )*(?:CLSD|UNAVBL|NOT AVBL|NON (?:- )?OPERATIONAL)\b/;
const LIMITED_CLOSURE = new RegExp(
  String.raw`^ (?:(?:TO|FOR) (?:ALL )?(?:ARR|DEP|ACFT|JETS?)\b|(?:BTN|WHEN|DAILY|NIGHTLY|NORTH|SOUTH|EAST|WEST)\b|(?:FROM |AT |AFTER )?${CLOCK_TIME})`,
);
const OTHER_SUBJECT = new RegExp(
  String.raw`\b(?:OF|BTN|FOR|TO|FROM|AT|ON|VIA|NORTH|SOUTH|EAST|WEST|PAPI|GS|GP|DME|RVR|${APPROACH_WORD}(?: [W-Z])?|BTN(?: \S+){1,4} AND)(?: ,)?$`,
);

/** `RWY 15R/33L CLSD`, but not `TWY G WEST OF RWY 17R CLSD` or `RNAV RWY 29 UNAVAILABLE`. */
const matchClosure: RunwayRule = ({ before, after }) => {
  if (/^(?:RWY )?CLSD(?: :)?$/.test(before)) return 'closed';
  const closure = CLOSURE_AFTER.exec(after);
  if (!closure) return null;
  if (OTHER_SUBJECT.test(before)) return 'notInUse';
  return LIMITED_CLOSURE.test(after.slice(closure[0].length)) ? 'restricted' : 'closed';
};

const FUTURE_BEFORE = new RegExp(
  String.raw`(?:(?:\bFROM|\bAFTER|^AT|\bAT(?=.* WILL BE$)) ${CLOCK_TIME}|\bCHANGE|\bLATER)(?: (?:UTC|LOCAL|${STATEMENT_WORD}))*$`,
);
const FUTURE_AFTER = new RegExp(
  String.raw`^(?:${STATEMENT_WORD} )*(?:(?:FROM|AFTER|AT) ${CLOCK_TIME}(?!(?: ,)? EXP)|IN \d+ MIN|LATER|SHORTLY)`,
);

/** `EXP RWY 07C AFTER 1800Z`, `FROM 1400Z EXP RWY 15` */
const matchFutureChange: RunwayRule = ({ before, after }) =>
  FUTURE_BEFORE.test(before) || FUTURE_AFTER.test(after) ? 'notInUse' : null;

const NOT_OFFERED =
  /^(?:(?:APCH|ARR|DEP|FOR|IS|ARE) )*(?:AVBL(?! (?:DISTANCE|LENGTH))|UNAVBL|MAY BE|(?:ON|UPON|BY) (?:PILOT )?REQ|O\/R|NOT|NA|PROHIBITED|CLOSURES?|OTS|OUT OF|(?:IN USE )?FOR TAXI)\b/;

/** `VISUAL RWY 31 AVBL ON REQ`, `RNAV RWY 28R APCH NOT AUTHORIZED` */
const matchNotOffered: RunwayRule = ({ after }) => (NOT_OFFERED.test(after) ? 'notInUse' : null);

const HEDGE_BEFORE = new RegExp(String.raw`\b(?:DO NOT|MAY BE \S+|MAY (?:EXP|REQ))(?: (?!,)${STATEMENT_WORD})*$`);

/** `JETS DO NOT DEPART RWY 33`, `PILOTS MAY BE ASKED TO LAND RWY 33` */
const matchHedgedUse: RunwayRule = ({ before }) => (HEDGE_BEFORE.test(before) ? 'notInUse' : null);

const SUBORDINATE_BEFORE = new RegExp(
  String.raw`\b(?:ON|IN|OF|FINAL|MISSED|DURING|AFTER|BEFORE|WHEN|IF|NO|WS|SHEAR|CTC|REQ|CROSS|CROSSING|DELAYS? FOR) (?:THE )?` +
    `(?:${APPROACH_PHRASE}${APPROACH_WORD}(?: [W-Z])?|ARR|DEP|ACTIVE|USING)(?: (?:TO|FOR|ON))?$`,
);

/** `TURBULENCE ON FINAL APCH TO RWY 27R`, `WHEN ILS RWY 36 IN USE` */
const matchSubordinateClause: RunwayRule = ({ before }) => (SUBORDINATE_BEFORE.test(before) ? 'notInUse' : null);

/** `ARRIVALS ON RWY 20R SHALL VACATE`, `ACFT DEPARTING RWY 4 CTC TWR` */
const matchInstruction: RunwayRule = ({ before, after }) => {
  const namesAudience = /\b(?:ACFT|PILOTS) (?:ARR|DEP|USING)(?: ON)?$/.test(before) && after !== '';
  return namesAudience || /^(?:SHALL|SHOULD|MUST|PLAN)\b/.test(after) ? 'notInUse' : null;
};

const HOLD_SHORT = '(?:TO |ARR AND )?(?:LAHSO|HOLD SHORT)';
const PROHIBITION = '(?: [^ ,]+){0,6} (?:NOT AUTHORI[SZ]ED|PROHIBITED|NA)';
const HOLD_SHORT_NOTE = new RegExp(String.raw`^(?:EXP ${HOLD_SHORT}|${HOLD_SHORT}${PROHIBITION})\b`);

/** `LDG RWY 22 EXP LAHSO`, `LDG RWY 22 HOLD SHORT OF RWY 13 NOT AUTHORIZED`: notes that follow the runways in use. */
const matchHoldShortNote: RunwayRule = ({ leadIn, restOfSentence, isFirstMention }) =>
  !isFirstMention && leadIn.endsWith('ARR') && HOLD_SHORT_NOTE.test(restOfSentence) ? 'notInUse' : null;

const INTERSECTION_PROHIBITION = /^(?:FROM|AT) (?:TWY |INT )?[^ ,]+ (?:IS |ARE )?(?:NOT AUTHORI[SZ]ED|PROHIBITED|NA)\b/;

/** `DEPARTURES RWY 27 FROM TWY B NOT AUTHORIZED` */
const matchIntersectionProhibition: RunwayRule = ({ after }) =>
  INTERSECTION_PROHIBITION.test(after) ? 'notInUse' : null;

const PILOT_REPORT_BEFORE = /\b(?:PIREP|(?:REPORTED|RPTD|RPRTD) BY)(?: [^ ,]+){1,2} (?:ARR|DEP)$/;

/** `GOOD BRAKING REPORTED BY B737 LANDING RWY 27` */
const matchPilotReport: RunwayRule = ({ before }) => (PILOT_REPORT_BEFORE.test(before) ? 'notInUse' : null);

const IN_USE_FOR_ROLE = new RegExp(`IN USE FOR (${ROLES})(?: :)?$`);

/** `RWY IN USE FOR ARR 24R` */
const matchInUseForRole: RunwayRule = ({ leadIn }) => parseRoles(IN_USE_FOR_ROLE.exec(leadIn)?.[1]);

const PURPOSE_AFTER = new RegExp(
  String.raw`^(?:(?:IS )?IN USE |(?:AT|FROM) (?:\S+ ){1,2})?FOR (?:ALL |JET |OTHER )*(${ROLES}|OPS|CIRCUIT)\b`,
);

/** `RWY 34L AND R FOR ARRS AND DEPS` */
const matchPurposeAfter: RunwayRule = ({ after }) => {
  const purpose = PURPOSE_AFTER.exec(after)?.[1];
  return purpose ? (parseRoles(purpose) ?? 'both') : null;
};

const LAST_ROLE = new RegExp(String.raw`\b((?:APCH AND )?${ROLES})\b(?!.*\b(?:ARR|DEP|${APPROACH_WORD})\b)`);

/** `LDG AND DEPG RWY 17R`, `DEPS EXP RWYS 22L, 28R` */
const matchRoleBefore: RunwayRule = ({ mention, before, leadIn, continuesSentence }) => {
  const isPreviousPurpose =
    continuesSentence && mention.hasKeyword && /^FOR (?:ARR|DEP)(?: AND (?:ARR|DEP))?$/.test(before);
  return isPreviousPurpose ? null : parseRoles(LAST_ROLE.exec(leadIn)?.[1]);
};

const ROLE_AFTER = new RegExp(`^(${ROLES})(?:$| (?:SFC|OPR|WIND|TRL)\\b)`);

/** Returns the role that ends `clause`, with or without a comma: `RWY 32L ARR,`. */
export function parseTrailingRole({ after }: RunwayClause): RunwayUse | null {
  return parseRoles(ROLE_AFTER.exec(after.replace(/ ,$/, ''))?.[1]);
}

/** `RWY: 01L AND R ARR. 01R DEP` */
const matchRoleAfter: RunwayRule = ({ before, after, isLabelled, continuesSentence }) =>
  isLabelled || before === ',' || (before === '' && !continuesSentence)
    ? parseRoles(ROLE_AFTER.exec(after)?.[1])
    : null;

/** `RWY: 09`: the runway field of a labelled report, whatever the approach field before it says. */
const matchRunwayField: RunwayRule = ({ isLabelled }) => (isLabelled ? 'inUse' : null);

/** `EXP ILS APCH RWY 25R`, `RNAV RWY 28 APCH IN USE` */
const matchAnnouncedApproach: RunwayRule = ({ leadIn, after }) => {
  const inUseAfter = IN_USE_AFTER.exec(after)?.[0] ?? '';
  const statement = `${leadIn} ${inUseAfter}`;
  return HAS_APPROACH.test(statement) && IS_ANNOUNCED.test(statement) ? 'arrival' : null;
};

const OUTAGE =
  /^(?:[^ ,]+ ){0,4}(?:OTS|OUT OF|UNAVBL|UNRELIABLE|UNMONITORED|UNMON|NA|NOT|ON TEST|AVBL|OPERATIONAL|DISREGARD)\b/;

/** `ILS 33L, DEP 33L`, but not `ILS RWY 8 OM OTS` */
const matchBareApproach: RunwayRule = (clause) => {
  const { leadIn, after, isInNotices, isFirstMention } = clause;
  if (!HAS_APPROACH.test(leadIn)) return null;
  if (isInNotices || OUTAGE.test(after)) return 'notInUse';
  return isFirstMention || /\bAPCH\b/.test(leadIn) || endsStatement(clause) ? 'arrival' : null;
};

const IN_USE_BEFORE = new RegExp(
  String.raw`\b(?:${IN_USE}|EXP|ACTIVE|PRIMARY|SECONDARY)(?: (?:[,:-]|RWY|IS|ARE|ON|TO|USE|RADAR|VECTORS))*$`,
);

/** `RWYS 6 AND 33 IN USE`, `RWY IN USE 32R` */
const matchInUse: RunwayRule = ({ mention, leadIn, after }) => {
  const namesRunway = mention.hasKeyword || /\bRWY\b/.test(leadIn);
  return IN_USE_AFTER.test(after) || (namesRunway && IN_USE_BEFORE.test(leadIn)) ? 'inUse' : null;
};

/** `ILS. RWY 26 TRL 60`: some reports open with the runway and no verb. */
const matchOpeningRunway: RunwayRule = (clause) => {
  const { mention, before, after, isFirstMention, isInNotices, precedesOtherEnd } = clause;
  const isOpening = isFirstMention && !isInNotices && mention.hasKeyword && /^(?:- ?)*$/.test(before);
  return isOpening && !precedesOtherEnd && !after.startsWith(',') && endsStatement(clause) ? 'inUse' : null;
};

/** The first rule that applies decides, so the rules that exclude a runway come first. */
export const RUNWAY_RULES: RunwayRule[] = [
  matchClosure,
  matchFutureChange,
  matchNotOffered,
  matchHedgedUse,
  matchSubordinateClause,
  matchInstruction,
  matchHoldShortNote,
  matchIntersectionProhibition,
  matchPilotReport,
  matchInUseForRole,
  matchPurposeAfter,
  matchRoleBefore,
  matchRoleAfter,
  matchRunwayField,
  matchAnnouncedApproach,
  matchBareApproach,
  matchInUse,
  matchOpeningRunway,
];

const NEXT_SUBJECT =
  '(?:ARR|DEP)(?! , )|EXP|SIMUL|PRIMARY|SECONDARY|SID|RWY|TWY|TRL|TL|TRANSITION|RCR|RSCD?|SFC|MET|METAR|AUTO|WIND|QNH|OPR|CAUTION|NOTAM|ALL ACFT|READBACK|BIRDS?';
const STATEMENT_END = new RegExp(
  String.raw`^${APPROACH_PHRASE}(?:$|[,/-]|(?:(?:${APPROACH_WORD}|${APPROACH_VARIANT})$|AND|OR|${IN_USE}|FROM|AT|INT|FULL|TO BE|${NEXT_SUBJECT})\b|\d{4}Z|(?:\d{5}|VRB\d\d)[GK])|APCH IN USE$`,
);

/** Tells whether the words after the mention end the statement, as opposed to describing the runway. */
export function endsStatement({ after }: RunwayClause): boolean {
  return STATEMENT_END.test(after);
}

function parseRoles(roles = ''): RunwayUse | null {
  const isArrival = /ARR|APCH/.test(roles);
  if (roles.includes('DEP')) return isArrival ? 'both' : 'departure';
  return isArrival ? 'arrival' : null;
}
