import type { TextRange } from '../conditions/conditions.schema.js';
import { getCanonicalWord } from './vocabulary.js';

export interface Token extends TextRange {
  /** The canonical word, a number, or one punctuation mark. */
  word: string;
}

export const SENTENCE_END = '.';

const TOKEN_PATTERNS = [
  /(?:[UO]\/S|O\/R|T\/O|TAKE[\s-]OFFS?|X-RAY)\b/, // Words with an inner separator.
  /RW?\sY(?=\s\d)/, // RY spelled out for a speech synthesiser, or RWY wrapped.
  /(?:RUNWAYS?|RWYS?|RWYCC|RYS?|RW|ILS)(?=\d)/, // RWY27L
  /[A-Z]{2,12}(?=RWY)/, // APCHRWY
  /\d\d?,\d{3}(?=\s?(?:FT|FEET))/, // 10,600 FT
  /\d+(?:\.\d+)?[A-Z\d]*/,
  /[A-Z][A-Z\d]*/,
  /[.,:/&%-]/,
];
const TOKEN = new RegExp(TOKEN_PATTERNS.map(({ source }) => source).join('|'), 'g');

/** Splits upper-case `text` into canonical words. Line breaks count as spaces: datalink wraps anywhere. */
export function splitIntoTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN)].map(({ 0: spelling, index }) => ({
    word: getCanonicalWord(spelling.replace(/(?<=.)[\s-]/, '')),
    start: index,
    end: index + spelling.length,
  }));
}

/** Joins the words of `tokens` from `startIndex` up to `endIndex` with single spaces. */
export function joinWords(tokens: Token[], startIndex = 0, endIndex = tokens.length): string {
  return tokens
    .slice(Math.max(startIndex, 0), endIndex)
    .map(({ word }) => word)
    .join(' ');
}

/** Returns the text range of `tokens` from `startIndex` up to `endIndex`. */
export function getTextRange(tokens: Token[], startIndex: number, endIndex: number): TextRange {
  return { start: tokens[startIndex]?.start ?? 0, end: tokens[endIndex - 1]?.end ?? 0 };
}

export function countWords(words: string): number {
  return words.split(' ').filter(Boolean).length;
}
