import { buildTaf, buildTafChange, buildTafPeriod } from '../../../test/builders/weather';
import { breakTafLines } from './tafLines';

describe('breakTafLines', () => {
  it('starts each change group on its own line', () => {
    const period = buildTafPeriod('12:00', '18:00', {
      rawRanges: [{ start: 9, end: 16 }],
      temporary: [buildTafChange({ rawRange: { start: 17, end: 27 } })],
    });
    expect(breakTafLines(buildTaf([period], { raw: 'TAF EHAM 27012KT TEMPO 3000' }))).toBe(
      'TAF EHAM 27012KT\nTEMPO 3000',
    );
  });
});
