import { isKnownWord } from './vocabulary.js';

/** A line break with no space beside it. A lone letter before a time is the ATIS letter, not the end of a word. */
const LINE_BREAK_BETWEEN_FRAGMENTS =
  /(?<![A-Z\d])([A-Z\d/]{1,12})\r?\n\t?(?![A-Z]\s\d{4}Z)([A-Z\d/]{1,12}(?: (?:KTS?|DEG|Z)\b)?)(?![A-Z\d])/g;

/** A wind group, a gust, a speed, a direction or a time. A fragment of one would be read as a different value. */
const NUMERIC_GROUP =
  /^(?:(?:\d{3}|VRB)(?:\/\d|\/?\d{2,3})(?:G\d{2,3})?(?:KTS?|MPS)|\d{3}\/\d\d(?: KTS?)?|MAX\d\d|\d\d KTS?|\d{3} DEG|\d{4} ?Z)$/;

/** Removes each line break that fixed-width wrapping put inside a known word or a numeric group. */
export function joinWrappedWords(text: string): string {
  return text.replaceAll(LINE_BREAK_BETWEEN_FRAGMENTS, (match, head: string, tail: string) =>
    isSplitWord(head, tail) || isSplitGroup(head, tail) ? head + tail : match,
  );
}

/** `C` and `AT` stay two words, although `CAT` is one. */
function isSplitWord(head: string, tail: string): boolean {
  return isKnownWord(head + tail) && !(isKnownWord(head) && isKnownWord(tail));
}

function isSplitGroup(head: string, tail: string): boolean {
  return NUMERIC_GROUP.test(head + tail) && !NUMERIC_GROUP.test(tail);
}
