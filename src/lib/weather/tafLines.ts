import type { TafReport } from '@/services/api/generated';

/** Returns the raw text with a line break for the space before each change group. Offsets stay the same. */
export function breakTafLines({ raw, periods }: TafReport): string {
  const groupStarts = periods.flatMap(({ rawRanges, temporary, becoming }) => {
    const changes = becoming ? [becoming, ...temporary] : temporary;
    return [...rawRanges, ...changes.map((change) => change.rawRange)].map((range) => range.start);
  });
  const changeStarts = new Set(groupStarts);
  changeStarts.delete(Math.min(...groupStarts));
  return raw.replace(/\s/g, (_space, offset: number) => (changeStarts.has(offset + 1) ? '\n' : ' '));
}
