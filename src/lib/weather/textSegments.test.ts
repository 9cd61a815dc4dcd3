import { splitTextByRanges } from './textSegments';

describe('splitTextByRanges', () => {
  it('returns the whole text without ranges', () => {
    expect(splitTextByRanges('RWY 27', [])).toEqual([{ start: 0, text: 'RWY 27', ranges: [] }]);
  });

  it('splits at the boundaries of overlapping ranges', () => {
    const segments = splitTextByRanges('LDG RWY 27.', [
      { start: 0, end: 10 },
      { start: 4, end: 10 },
    ]);
    expect(segments.map(({ text, ranges }) => [text, ranges.length])).toEqual([
      ['LDG ', 1],
      ['RWY 27', 2],
      ['.', 0],
    ]);
  });

  it('keeps the text when a range is out of bounds', () => {
    expect(splitTextByRanges('RWY 27', [{ start: -2, end: 40 }]).map(({ text }) => text)).toEqual(['RWY 27']);
  });
});
