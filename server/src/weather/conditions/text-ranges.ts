import type { TextRange } from './conditions.schema.js';

/** Returns the range of each match of the global `pattern`. */
export function findRanges(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].map(({ 0: match, index }) => ({ start: index, end: index + match.length }));
}

export function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns the parts of `ranges` that lie in `bounds`, with offsets relative to its start. */
export function clipRanges<Range extends TextRange>(ranges: Range[], bounds: TextRange): Range[] {
  return ranges
    .filter((range) => hasOverlap(range, bounds))
    .map((range) => ({
      ...range,
      start: Math.max(range.start, bounds.start) - bounds.start,
      end: Math.min(range.end, bounds.end) - bounds.start,
    }));
}

export function sortRanges<Range extends TextRange>(ranges: Range[]): Range[] {
  return ranges.toSorted((first, second) => first.start - second.start);
}

/** Sorts `ranges` and drops each one that overlaps an earlier one. */
export function removeOverlaps<Range extends TextRange>(ranges: Range[]): Range[] {
  const keptRanges: Range[] = [];
  for (const range of sortRanges(ranges)) {
    if (range.start >= (keptRanges.at(-1)?.end ?? 0)) keptRanges.push(range);
  }
  return keptRanges;
}

/** Returns the parts of `text` outside `ranges`, trimmed of white space. */
export function findGaps(text: string, ranges: TextRange[]): TextRange[] {
  const gaps: TextRange[] = [];
  let start = 0;
  for (const range of [...sortRanges(ranges), { start: text.length, end: text.length }]) {
    if (start < range.start) gaps.push(trimRange(text, { start, end: range.start }));
    start = Math.max(start, range.end);
  }
  return gaps.filter((gap) => gap.start < gap.end);
}

export function trimRange(text: string, { start, end }: TextRange): TextRange {
  const content = text.slice(start, end);
  const trimmedStart = end - content.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + content.trim().length };
}
