import type { TextRange } from '../conditions/conditions.schema.js';
import { LETTER_PHRASE, TIME_PHRASE } from './atis-header.js';
import { findRanges } from '../conditions/text-ranges.js';

const STATION_AND_TYPE = String.raw`(?:\b(?:[A-Z]{3,4}\s)?(?:(?:ARR|ARRIVAL|DEP|DEPARTURE)\s)?(?:ATIS\s)?)?`;
const ACKNOWLEDGEMENT = String.raw`(?:(?:\.{3})?\b(?:ADVS|ADVISE|ADZ|ACK|ACKNOWLEDGE|CONFIRM|INFORM|END\sOF|YOU\sHAVE)\s(?:(?:ON|INITIAL|FIRST|CTC|CONTACT|YOU|HAVE|RECEIPT|OF|ATC|[A-Z]{4})\s){0,6})?`;
const FIRST_CONTACT = String.raw`(?:\sON\s(?:FIRST|INITIAL)\s(?:CTC|CONTACT)(?:\sWITH\s[A-Z]+)?)?`;
const HEADER_TIME = String.raw`(?:[\s.,]{1,3}(?:METAR\s)?${TIME_PHRASE}(?:\sSPECIAL)?)?`;

const LETTER_STATEMENT = new RegExp(
  `${ACKNOWLEDGEMENT}${STATION_AND_TYPE}${LETTER_PHRASE}${HEADER_TIME}${FIRST_CONTACT}`,
  'g',
);

/** Finds the header, the closing acknowledgement and each other statement of the letter in upper-case `text`. */
export function findBoilerplate(text: string): TextRange[] {
  return findRanges(text, LETTER_STATEMENT);
}
