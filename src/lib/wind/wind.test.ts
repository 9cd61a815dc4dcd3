import { buildMetar } from '../../../test/builders/weather';
import { readCodedWind } from './wind';

describe('readCodedWind', () => {
  it('gives a METAR wind the true reference', () => {
    expect(readCodedWind(buildMetar())).toMatchObject({ kind: 'directional', directionDeg: 270, reference: 'true' });
  });

  it('reads 00000KT as calm', () => {
    expect(readCodedWind(buildMetar({ windDirTrueDeg: null, windKt: 0 }))?.kind).toBe('calm');
  });

  it('reads a failed sensor as unknown, not calm', () => {
    expect(readCodedWind(buildMetar({ windDirTrueDeg: null, windKt: null }))).toBeNull();
  });

  it('keeps the speed when only the direction is missing', () => {
    const wind = readCodedWind(buildMetar({ windDirTrueDeg: null, windKt: 10 }));
    expect(wind).toMatchObject({ kind: 'unknownDirection', speedKt: 10 });
  });

  it('does not read a gust over a mean speed of 0 as calm', () => {
    expect(readCodedWind(buildMetar({ windDirTrueDeg: null, windKt: 0, gustKt: 15 }))?.kind).toBe('unknownDirection');
  });
});
