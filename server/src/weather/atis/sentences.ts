import type { TextRange } from '../conditions/conditions.schema.js';
import { WIND_START } from './atis-wind.js';
import { findGaps, findRanges } from '../conditions/text-ranges.js';
import { PRESSURE, REPORT_INTRODUCTION } from './weather-sections.js';

const PRESSURE_STATEMENT = String.raw`${PRESSURE}(?:\s?(?:HPA|INCH(?:ES)?))?(?:\s\d{4}\sINCH(?:ES)?)?`;

/** A wind in a trend, at a height, after its own label or from a second sensor stays in its sentence. */
const NOT_SECONDARY_WIND = String.raw`(?<!(?:TEMPO|BECMG|TREND|(?:TL|FM|AT)\d{4}|AT\s\d{3,4}\s?(?:FT|FEET)|WI?ND:?|(?:WIND|KT|MNM\d\d)\sRWY\s?\d\d[LRC]?)\s?)`;

/** A sentence ends after each match. */
const SENTENCE_ENDS = [
  /[.=](?:\s?[.,;=](?!\.{0,2}ADVS)){0,9}(?=\s|[A-Z]{2})(?<!\.\.\.(?=ADVS))(?!\s[0-6][\s,/]{1,3}[0-6][\s,/]{1,3}[0-6]\b)/g,
  new RegExp(String.raw`${PRESSURE_STATEMENT}(?=\s(?!HPA|INCH|\d{4}\s|RMK|QFE|ALTIM|[QA]\d)[A-Z/])`, 'g'),
  /\b(?:TRL|TRANSITION[\s-]LEVEL):?\s(?:FL\s?)?\d{2,3}(?=\s[A-Z\d/])/g,
];

/** Many datalink reports have no full stops, so a sentence also starts before each match. */
const SENTENCE_STARTS = [
  /(?<=\n)(?:\+ ?)?(?:[A-Z]{2,9} )?[A-Z]{2,9}:/g,
  /(?<= )(?:\+ ?)?(?:RWY|OPR\sINFO|SFC\sCOND)\s?:/g,
  /(?<=\s)-?(?:TRL|TRANSITION[\s-]LEVEL|RSC\b|\/[A-Z]{3})/g,
  /(?<=\n)RCR\b/g,
  new RegExp(
    String.raw`(?<=[\s:,])${NOT_SECONDARY_WIND}(?:[+-]\s?)?(?:RWY\d\d[LRC]?\s)?${REPORT_INTRODUCTION}${WIND_START}`,
    'g',
  ),
];

/** Splits upper-case `text` into sentences. Each range of `boilerplate` gets a sentence of its own. */
export function splitSentences(text: string, boilerplate: TextRange[]): TextRange[] {
  const offsets = [
    ...SENTENCE_ENDS.flatMap((pattern) => findRanges(text, pattern)).map(({ end }) => end),
    ...SENTENCE_STARTS.flatMap((pattern) => findRanges(text, pattern)).map(({ start }) => start),
    ...boilerplate.flatMap(({ start, end }) => [start, end]),
  ];
  const breaks = offsets.map((offset) => ({ start: offset, end: offset }));
  return attachPunctuation(text, findGaps(text, breaks));
}

/** Joins each piece that has no word to the sentence before it. */
function attachPunctuation(text: string, pieces: TextRange[]): TextRange[] {
  const sentences: TextRange[] = [];
  for (const piece of pieces) {
    const previous = sentences.at(-1);
    if (previous && !/[\p{L}\d]/u.test(text.slice(piece.start, piece.end))) previous.end = piece.end;
    else sentences.push({ ...piece });
  }
  return sentences;
}
