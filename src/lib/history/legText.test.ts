import { buildLeg, buildLegInFlight, buildTruncatedLeg, toIsoTime } from '../../../test/builders/history';
import { describeArrival, describeDeparture, formatLegDuration, getLocalDate, listTrailLabels } from './legText';

describe('leg texts', () => {
  it('gives each time in the zone of its airport', () => {
    expect([describeDeparture(buildLeg()), describeArrival(buildLeg())]).toEqual([
      { name: 'London', time: 'Off 10:00' },
      { name: 'Amsterdam', time: 'On 11:45' },
    ]);
  });

  it('marks an estimated time', () => {
    expect(describeArrival(buildLeg('10:00', '10:45', { isOnAtEstimated: true })).time).toBe('On about 11:45');
  });

  it('marks an arrival on the next local day', () => {
    expect(describeArrival(buildLeg('22:40', '23:25')).time).toBe('On 00:25 +1');
  });

  it('gives the first position in UTC when the takeoff was not seen', () => {
    expect(describeDeparture(buildTruncatedLeg('10:20', '10:45'))).toEqual({
      name: 'Unknown airport',
      time: 'First seen 10:20Z',
    });
  });

  it('dates an evening departure from New York by its local day', () => {
    expect(getLocalDate(buildLeg('02:00', '08:00', { fromIcao: 'KJFK' }))).toBe('2027-01-09');
  });

  it.each([
    ['45 min', buildLeg()],
    ['about 45 min', buildLeg('10:00', '10:45', { isOffAtEstimated: true })],
    ['20 min tracked', buildLegInFlight('10:00', '10:20')],
  ])('formats the duration "%s"', (expected, leg) => {
    expect(formatLegDuration(leg)).toBe(expected);
  });

  it('names a repeated phase once and ends with the present one', () => {
    const phases = (['takeoff', 'climb', 'cruise', 'climb', 'cruise'] as const).map((phase) => ({
      phase,
      at: toIsoTime('10:00'),
    }));
    expect(listTrailLabels(buildLegInFlight('10:00', '10:20', { phases }))).toEqual(['Takeoff', 'Climb', 'Cruise']);
  });
});
