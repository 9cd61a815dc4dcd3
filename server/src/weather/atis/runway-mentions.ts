import type { TextRange } from '../conditions/conditions.schema.js';
import { countWords, getTextRange, joinWords, type Token } from './tokens.js';
import { APPROACH_TYPE, APPROACH_WORD } from './vocabulary.js';

/** One runway or list of runways in the text, such as `RWYS 34L AND R`. */
export interface RunwayMention extends TextRange {
  /** Padded designators, such as `04R`. */
  runways: string[];
  hasKeyword: boolean;
  startIndex: number;
  endIndex: number;
}

interface Designator {
  runway: string;
  wordCount: number;
}

/** One runway of a list. Its indexes leave out the separator before it. */
interface ListItem {
  runway: string;
  startIndex: number;
  endIndex: number;
}

const MAX_RUNWAY_NUMBER = 36;
const OPPOSITE_END_DIFFERENCE = 18;
const LOOKAROUND_WORD_COUNT = 14;

const KEYWORD = /^RWY (?:[,:] )*/;
const SIDE = '(?<side>[LRC])\\b(?! (?:SIDE|TURNS?|TRAFFIC|BASE|DOWNWIND|HAND|LINE|OF)\\b)';
/** Matches `4R`, `04 R` and the digit-by-digit `3 4 R`. */
const DESIGNATOR = new RegExp(
  String.raw`^(?<number>[0-3] \d(?![ ,/]+[0-6][ ,/]+[0-6]\b| / [248]\b)|\d\d?)(?: ?${SIDE}|(?= |$))`,
);
const SIDE_ONLY = new RegExp(`^${SIDE}`);
const SEPARATOR = /^(?:(?:AND|OR|\/) (?:RWY (?:, )?)?|(?:, )+(?:AND |OR )?|- )?/;

const QUANTITY =
  /^(?:\d \d|\d+) (?:PCT|PER|KM|M|MM|SM|NM|MI|MILES?|FT|FEET|FOOT|KTS?|KNOTS?|MINS?|MINUTES|DEG|DEGREES|THSD|THOUSAND|HND|HUNDRED|POINT|INCH|CRANES?|: \d\d|\/ (?:[248] ?IN\w*|\dSM))\b/;
/** Exactly three digits: in `RWY 4 5 5 5`, the first of the four is the runway. */
const CONDITION_CODE = /^[0-6](?: [,/])* [0-6](?: [,/])* [0-6]\b(?!(?: [,/])* [0-6]\b(?! \/ [248]| MM))/;

// Without the word RWY or a side letter, a number is a runway only beside one of these.
const CUE_BEFORE_NUMBER = new RegExp(
  String.raw`\b(?:${APPROACH_WORD}|${APPROACH_TYPE} (?:[W-Z]|PRM|TO)|VIS|ARR|DEP|(?:ARR|DEP|USE ,) EXP|IN USE|PRIMARY AND|RSCD?)(?: :)?$`,
);
const CUE_AFTER_NUMBER =
  /^\d\d? (?:[LRC] )?(?:(?:[,/] \d\d? )*(?:[,/]|AND) \d\d?(?:[LRC]| [LR])\b|(?:AND \d\d? )?FOR (?:ARR|DEP)|COND CODE|[0-6]{3} \d{4})/;

const ROLE_BEFORE_LIST = /(?<!FOR )\b(?:ARR|DEP)$/;

export function findRunwayMentions(tokens: Token[]): RunwayMention[] {
  const mentions: RunwayMention[] = [];
  let index = 0;
  while (index < tokens.length) {
    const items = readList(tokens, index);
    mentions.push(...splitOffClosure(tokens, items).flatMap((list) => createMention(tokens, list) ?? []));
    index = items.at(-1)?.endIndex ?? index + 1;
  }
  return mentions;
}

export function areOppositeEnds(first = '', second = ''): boolean {
  return Math.abs(Number.parseInt(first) - Number.parseInt(second)) === OPPOSITE_END_DIFFERENCE;
}

function readList(tokens: Token[], startIndex: number): ListItem[] {
  const keyword = KEYWORD.exec(peekWords(tokens, startIndex))?.[0] ?? '';
  const firstIndex = startIndex + countWords(keyword);
  const words = peekWords(tokens, firstIndex);
  const first = CONDITION_CODE.test(words) ? null : readDesignator(words);
  if (!first || (keyword === '' && !isRunwayWithoutKeyword(tokens, startIndex))) return [];

  const items: ListItem[] = [];
  let item: ListItem | null = { runway: first.runway, startIndex, endIndex: firstIndex + first.wordCount };
  while (item) {
    items.push(item);
    item = readNextItem(tokens, item);
  }
  return items;
}

/** In `DEPG RWY 8, 15, 33 CLSD`, the role needs a runway, so only the last runway or pair of ends is closed. */
function splitOffClosure(tokens: Token[], items: ListItem[]): ListItem[][] {
  const [first] = items;
  const last = items.at(-1);
  if (!first || !last || tokens[last.endIndex]?.word !== 'CLSD') return [items];

  const followsRole = ROLE_BEFORE_LIST.test(joinWords(tokens, first.startIndex - 2, first.startIndex));
  const closedCount = items.length > 2 && areOppositeEnds(items.at(-2)?.runway, last.runway) ? 2 : 1;
  const closedItems = items.slice(-closedCount);
  const followsComma = tokens[(closedItems[0]?.startIndex ?? 0) - 1]?.word === ',';
  return followsRole && followsComma ? [items.slice(0, -closedCount), closedItems] : [items];
}

function createMention(tokens: Token[], items: ListItem[]): RunwayMention | null {
  const startIndex = items[0]?.startIndex;
  const endIndex = items.at(-1)?.endIndex;
  if (startIndex === undefined || endIndex === undefined) return null;
  return {
    runways: items.map(({ runway }) => runway),
    hasKeyword: tokens[startIndex]?.word === 'RWY',
    startIndex,
    endIndex,
    ...getTextRange(tokens, startIndex, endIndex),
  };
}

function isRunwayWithoutKeyword(tokens: Token[], index: number): boolean {
  const words = peekWords(tokens, index);
  const wordsBefore = joinWords(tokens, index - LOOKAROUND_WORD_COUNT, index);
  return /^\d\d?[LRC]\b/.test(words) || CUE_BEFORE_NUMBER.test(wordsBefore) || CUE_AFTER_NUMBER.test(words);
}

function readDesignator(words: string): Designator | null {
  const match = QUANTITY.test(words) ? null : DESIGNATOR.exec(words);
  const { number, side = '' } = match?.groups ?? {};
  const digits = number?.replace(' ', '') ?? '';
  if (!match || Number(digits) < 1 || Number(digits) > MAX_RUNWAY_NUMBER) return null;
  return { runway: digits.padStart(2, '0') + side, wordCount: countWords(match[0]) };
}

/** Reads a separator and the next runway of a list. In `25L/C`, the second runway shares the number. */
function readNextItem(tokens: Token[], previous: ListItem): ListItem | null {
  const words = peekWords(tokens, previous.endIndex);
  const separator = SEPARATOR.exec(words)?.[0] ?? '';
  const startIndex = previous.endIndex + countWords(separator);
  const item = words.slice(separator.length);
  if (CONDITION_CODE.test(item)) return null;

  const side = SIDE_ONLY.exec(item)?.groups?.side;
  if (side && separator !== '' && /[LRC]$/.test(previous.runway)) {
    return { runway: previous.runway.slice(0, -1) + side, startIndex, endIndex: startIndex + 1 };
  }
  const designator = readDesignator(item);
  const isLoneDigit = separator === '' && /^\d\b(?! \d [LRC]\b)/.test(item);
  if (!designator || isLoneDigit) return null;
  return { runway: designator.runway, startIndex, endIndex: startIndex + designator.wordCount };
}

function peekWords(tokens: Token[], index: number): string {
  return joinWords(tokens, index, index + LOOKAROUND_WORD_COUNT);
}
