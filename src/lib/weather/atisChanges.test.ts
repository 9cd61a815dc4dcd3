import type { AtisLine } from '@/services/api/generated';

import { buildAtis, buildAtisLine } from '../../../test/builders/weather';
import { compareAtis } from './atisChanges';

const RUNWAY = buildAtisLine('LDG RWY 27.', 'runway', 'arrival 27');
const WIND = buildAtisLine('WIND 270/12.', 'wind', '270 12');
const QNH = buildAtisLine('QNH 1002.', 'qnh', '1002');

function compareLines(previousLines: AtisLine[], currentLines: AtisLine[]) {
  return compareAtis(buildAtis({ letter: 'Q', lines: previousLines }), buildAtis({ letter: 'R', lines: currentLines }));
}

describe('compareAtis', () => {
  it('finds no change in a new letter and time', () => {
    const changes = compareLines([buildAtisLine('ATIS Q 1225Z.'), WIND], [buildAtisLine('ATIS R 1255Z.'), WIND]);
    expect(changes.summary).toBe('No change since Q');
  });

  it('finds no change in other wording or order', () => {
    const reworded = buildAtisLine('LANDING RUNWAY 27.', 'runway', 'arrival 27');
    expect(compareLines([RUNWAY, WIND], [WIND, reworded]).summary).toBe('No change since Q');
  });

  it('names the changed topics in a fixed order', () => {
    const current = [
      buildAtisLine('QNH 1001.', 'qnh'),
      buildAtisLine('WIND 180/20.', 'wind'),
      buildAtisLine('LDG RWY 18R.', 'runway'),
    ];
    expect(compareLines([RUNWAY, WIND, QNH], current).summary).toBe('Changed since Q: runway, wind, QNH');
  });

  it('names a topic whose statement was removed', () => {
    const closure = buildAtisLine('RWY 09 CLSD.', 'closure');
    expect(compareLines([WIND, closure], [WIND]).summary).toBe('Changed since Q: closures');
  });

  it('marks only the new facts', () => {
    const { newFactsByLine } = compareLines([WIND, QNH], [WIND, buildAtisLine('QNH 1001.', 'qnh')]);
    expect(newFactsByLine).toMatchObject([[], [{ topic: 'qnh' }]]);
  });
});
