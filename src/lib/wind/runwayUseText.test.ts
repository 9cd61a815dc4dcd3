import { getIsoTimeBefore, NOW_MS } from '../../../test/builders/weather';
import { describeRunwayUse } from './runwayUseText';

describe('describeRunwayUse', () => {
  const evidence = {
    arrivals: [{ runways: ['27L'], aircraftCount: 3 }],
    departures: [{ runways: ['28L', '28R'], aircraftCount: 1 }],
  };

  it('names a runway, or the parallels that traffic cannot separate', () => {
    expect(describeRunwayUse({ ...evidence, observedAt: getIsoTimeBefore(1) }, NOW_MS)).toEqual([
      'Likely landing 27L, from 3 aircraft',
      'Likely departing 28L or 28R, from 1 aircraft',
    ]);
  });

  it('says nothing once the evidence is over 10 minutes old', () => {
    expect(describeRunwayUse({ ...evidence, observedAt: getIsoTimeBefore(11) }, NOW_MS)).toEqual([]);
  });
});
