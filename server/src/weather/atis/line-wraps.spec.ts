import { describe, expect, it } from 'vitest';
import { decodeText } from './atis.fixture.js';
import { joinWrappedWords } from './line-wraps.js';

describe('joinWrappedWords', () => {
  it.each([
    ['DEPAR\r\nTING RWY 17', 'DEPARTING RWY 17'],
    ['RWY 17 CL\n\tSD', 'RWY 17 CLSD'],
    ['24018G2\n9KT', '24018G29KT'],
    ['WIND 240 DEG, 1\n8 KT', 'WIND 240 DEG, 18 KT'],
    ['WND: 240/1\n8', 'WND: 240/18'],
    ['INFO D 09\n53Z', 'INFO D 0953Z'],
  ])('joins the fragments of %j', (text, expected) => {
    expect(joinWrappedWords(text)).toBe(expected);
  });

  it.each([
    'LANDING\nRWY 17',
    'HOLD ON TWY C\nAT THE BAR',
    'RWY 8\n24018KT',
    'ATIS DEP\nG 0953Z',
    'RWY 8\n17',
    'WIND 240\n5KT',
  ])('keeps the line break of %j', (text) => {
    expect(joinWrappedWords(text)).toBe(text);
  });
});

describe('a report wrapped inside words', () => {
  it('has the whole wind speed', () => {
    expect(decodeText('RWY 26 IN USE. WIND 240/1\r\n8KT').wind?.speedKt).toBe(18);
  });

  it('has its runways', () => {
    expect(decodeText('LAN\r\nDING RWY 26. DEPG RW\r\nY 17.').activeRunways).toEqual(['26', '17']);
  });
});
