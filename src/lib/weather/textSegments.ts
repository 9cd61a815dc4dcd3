import type { TextRange } from '@/services/api/generated';

interface TextSegment<Range extends TextRange> {
  start: number;
  text: string;
  /** The ranges that cover this segment. */
  ranges: Range[];
}

/** Splits `text` at every boundary of `ranges`, which may overlap. The segments concatenate to `text`. */
export function splitTextByRanges<Range extends TextRange>(text: string, ranges: Range[]): TextSegment<Range>[] {
  const starts = [...new Set([0, ...ranges.flatMap(({ start, end }) => [start, end])])]
    .filter((offset) => offset >= 0 && offset < text.length)
    .sort((first, second) => first - second);
  return starts.map((start, index) => ({
    start,
    text: text.slice(start, starts[index + 1]),
    ranges: ranges.filter((range) => range.start <= start && start < range.end),
  }));
}
