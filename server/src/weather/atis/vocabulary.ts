/** Maps each canonical word, which the rules are written in, to its other spellings. */
const SPELLINGS: Record<string, string> = {
  RWY: 'RUNWAY RUNWAYS RWYS RY RYS RW RNWY',
  TWY: 'TAXIWAY TAXIWAYS TWYS TXY',
  APCH: 'APPROACH APPROACHES APCHS APCHES APP APPS APPCH APPCHS APPR APR',
  ARR: 'ARRIVAL ARRIVALS ARRIVING ARRS ARRG ARVNG ARVG LANDING LANDINGS LAND LDG LDGS LDNG LND LNDG',
  DEP: 'DEPARTURE DEPARTURES DEPARTING DEPART DEPS DEPG DEPT DEPTS DEPTG DPTG DPTR TAKEOFF TAKEOFFS TKOF TKOFF T/O',
  EXP: 'EXPECT EXPECTED EXPC EXPCT EXPT XPECT',
  CLSD: 'CLOSED CLOSE',
  AVBL: 'AVAILABLE AVAIL AVL AVLBL',
  UNAVBL: 'UNAVAILABLE UNAVAIL NAVBL UNUSABLE UNUSEABLE UNUSBL',
  OTS: 'U/S O/S OOS UNSERVICEABLE INOP INOPERATIVE',
  REQ: 'REQUEST RQ REQST',
  COND: 'CONDITION CONDITIONS CONDS',
  CODE: 'CODES',
  SFC: 'SURFACE SURFACES',
  BTN: 'BETWEEN BTWN',
  FROM: 'FM',
  CTC: 'CONTACT',
  ACFT: 'AIRCRAFT',
  OPS: 'OPERATION OPERATIONS',
  PROG: 'PROGRESS',
  SIMUL: 'SIMULTANEOUS',
  PARL: 'PARALLEL',
  VECTORS: 'VECTOR VCTR VCTRS',
  PRIMARY: 'PRI MAIN',
  SECONDARY: 'SRY',
  VISUAL: 'VA VISA VISUALS',
  INST: 'INSTR INSTRUMENT',
  LOC: 'LOCALIZER LOCALISER LLZ',
  CIRCLE: 'CIR CIRCLING CRCL',
  CIRCUIT: 'CIRCUITS CCT CCTS',
  CAT: 'CATEGORY',
  WIND: 'WND',
  FREQ: 'FREQUENCY',
  TWR: 'TOWER',
  INT: 'INTERSECTION INTXN INTX INTSCN',
  NOTAM: 'NOTAMS NOTICE NOTICES',
  PCT: 'PERCENT %',
  SNOW: 'SN',
  AND: '&',
  L: 'LEFT',
  R: 'RIGHT',
  C: 'CENTER CENTRE',
  X: 'XRAY',
  Y: 'YANKEE',
  Z: 'ZULU',
  0: 'ZERO',
  1: 'ONE',
  2: 'TWO',
  3: 'THREE',
  4: 'FOUR',
  5: 'FIVE',
  6: 'SIX',
  7: 'SEVEN',
  8: 'EIGHT',
  9: 'NINE NINER',
};

const CANONICAL_WORDS = new Map(
  Object.entries(SPELLINGS).flatMap(([word, spellings]) => spellings.split(' ').map((spelling) => [spelling, word])),
);

export function getCanonicalWord(spelling: string): string {
  return CANONICAL_WORDS.get(spelling) ?? spelling;
}

// The fragments below are regular-expression source over canonical words.

export const APPROACH_TYPE = '(?:ILS|LOC|LDA|IGS|GLS|RNAV|RNP|GPS|GNSS|VOR|NDB|TACAN|PAR|SRA|VISUAL|INST|CIRCLE)';

export const APPROACH_WORD = `(?:APCH|${APPROACH_TYPE})`;

/** Words that refine an approach type, as in `ILS Z CAT II`. */
export const APPROACH_VARIANT = '(?:[U-Z]|DME|PRM|AR|VIS|CAT|I{1,3}|[123]|OFFSET|CONVERGING|STANDARD|CHARTED)';

const CONNECTOR = '(?:[,:/-]|AND|OR|EITHER|TO|FOR|ON|IS|ARE|THE|AN?|WILL|CAN|BE|BEING|CONDUCTED|NORTH|SOUTH|EAST|WEST)';
const USE_WORD = '(?:RWY|ARR|DEP|EXP|IN|USE|USING|ACTIVE|PROG|SIMUL|PARL|RADAR|VECTORS|ACFT|OPS|PRIMARY|SECONDARY)';

/** Any word that can be part of a statement of the runways in use. */
export const STATEMENT_WORD = `(?:${APPROACH_WORD}|${APPROACH_VARIANT}|${CONNECTOR}|${USE_WORD})`;

/** Words of the header, the wind and the rules that have only one spelling. */
const OTHER_WORD = '(?:ATIS|INFO|INFORMATION|RWYCC|RSCD|CALM|MAX|DEG|AT|NOT|AFTER|AUTHORIZED|TIME|REPORT|WET|DRY)';
const KNOWN_WORD = new RegExp(`^(?:${Object.keys(SPELLINGS).join('|')}|${STATEMENT_WORD}|${OTHER_WORD})$`);

export function isKnownWord(spelling: string): boolean {
  return KNOWN_WORD.test(getCanonicalWord(spelling));
}
