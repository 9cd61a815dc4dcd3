import type { AtisReport } from './atis.schema.js';
import { joinWrappedWords } from './line-wraps.js';

export interface AtisHeader {
  letter: string | null;
  type: AtisReport['type'];
  /** `HHmm` in UTC. */
  time: string | null;
}

const PHONETIC_LETTER =
  'ALFA|ALPHA|BRAVO|CHARLIE|DELTA|ECHO|FOXTROT|GOLF|HOTEL|INDIA|JULIETT?E?|KILO|LIMA|MIKE|NOVEMBER|OSCAR|PAPA|' +
  'QUEBEC|ROMEO|SIERRA|TANGO|UNIFORM|VICTOR|WHISKE?Y|X-?RAY|YANKEE|ZULU';
const TYPE = '(?:ARR(?:IVAL)?|DEP(?:ARTURE)?)';
const TITLE = '(?:ATIS|INFO(?:RMATION)?)';
const TIME = String.raw`(?:[01]\d|2[0-3]):?[0-5]\d`;

/** Matches `INFO K`, `ATIS ARR I` and `ATIS YPPH O`. The lazy station code lets `ATIS ECHO` be a letter. */
export const LETTER_PHRASE = String.raw`\b${TITLE}\s(?:(?:${TYPE}|CODE|[A-Z]{4})\s){0,2}?(?<letter>${PHONETIC_LETTER}|[A-Z])(?![A-Z/'-])`;

/** Matches `1250Z`, `TIME 1250` and the day and time `121250`. */
export const TIME_PHRASE = String.raw`(?:(?:AT\s)?TIME\s|AT\s)?\b(?:[0-3]\d)?(?<time>${TIME})(?:\s?(?:Z(?:ULU)?|UTC))?\b`;

const LETTER = new RegExp(LETTER_PHRASE);
const TIME_AFTER_LETTER = new RegExp(String.raw`^[\s.,]{0,3}${TIME_PHRASE}`);
const ZULU_TIME = new RegExp(String.raw`(?<!(?:AT|FM|FROM|AFTER|TILL?)\s)\b(?:[0-3]\d)?(?<time>${TIME})\s?(?:Z|UTC)\b`);
const TYPE_PHRASE = new RegExp(String.raw`(?<!/|AND\s)\b(${TYPE})\s${TITLE}|ATIS\s(?:[A-Z]{4}\s)?(${TYPE})\s(?!RWY)`);

const MAX_HEADER_LENGTH = 100;

/** Reads the letter, type and time of an ATIS without parsing its body. */
export function parseAtisHeader(text: string): AtisHeader {
  const upperCaseText = joinWrappedWords(text).replaceAll(/\s+/g, ' ').toUpperCase();
  const opening = upperCaseText.slice(0, MAX_HEADER_LENGTH);
  const letterMatch = LETTER.exec(upperCaseText);
  const textAfterLetter = letterMatch ? opening.slice(letterMatch.index + letterMatch[0].length) : '';
  const timeMatch = TIME_AFTER_LETTER.exec(textAfterLetter) ?? ZULU_TIME.exec(opening);
  return {
    letter: letterMatch?.groups?.letter?.charAt(0) ?? null,
    type: parseType(opening),
    time: timeMatch?.groups?.time?.replace(':', '') ?? null,
  };
}

function parseType(opening: string): AtisReport['type'] {
  const [, wordBeforeTitle, wordAfterTitle] = TYPE_PHRASE.exec(opening) ?? [];
  const typeWord = wordBeforeTitle ?? wordAfterTitle;
  if (!typeWord) return 'combined';
  return typeWord.startsWith('ARR') ? 'arrival' : 'departure';
}
