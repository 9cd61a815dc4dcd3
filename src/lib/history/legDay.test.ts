import { buildLeg, buildLegInFlight, buildTruncatedLeg, toIsoTime } from '../../../test/builders/history';
import type { Leg } from '@/services/api/generated';
import { createEmptyDay, isDayCovered, isDayFinal, mergeIntoDays, removeLegsFromDay, type LegDay } from './legDay';

const DATES = ['2027-01-09', '2027-01-10'];
const EMPTY_DAYS = DATES.map(createEmptyDay);

/** Merges the response of a rolling 24-hour trace that ends at `time`. */
function mergeTrace(days: LegDay[], legs: Leg[], time = '13:00') {
  const endMs = Date.parse(toIsoTime(time));
  return mergeIntoDays(days, { legs, dates: DATES, coverage: { startMs: endMs - 86_400_000, endMs } });
}

const storeAndDelete = (leg: Leg) => mergeTrace(EMPTY_DAYS, [leg]).map((day) => removeLegsFromDay(day, [leg]));
const listLegs = (days: LegDay[]) => days.flatMap(({ legs }) => legs);

describe('legs of a day', () => {
  it('keeps a leg across midnight on the day of its takeoff when its remainder has the next date', () => {
    const stored = mergeTrace(EMPTY_DAYS, [buildLegInFlight('01-09 23:30', '00:20')]);
    const days = mergeTrace(stored, [buildTruncatedLeg('00:10', '00:50')]);
    expect(days).toMatchObject([{ legs: [{ state: 'landed', fromIcao: 'EGLL' }] }, { legs: [] }]);
  });
});

describe('deletions', () => {
  it('does not restore a deleted leg that returns with another id and date', () => {
    const days = storeAndDelete(buildLeg('01-09 23:30', '00:50'));
    expect(listLegs(mergeTrace(days, [buildTruncatedLeg('00:10', '00:50')]))).toEqual([]);
  });

  it('does not restore the remainder of a leg that was deleted in flight', () => {
    const days = storeAndDelete(buildLegInFlight('10:00', '10:10'));
    expect(listLegs(mergeTrace(days, [buildTruncatedLeg('10:30', '10:45')]))).toEqual([]);
  });

  it('stores the leg after a deleted one', () => {
    const nextLeg = buildLeg('11:30', '12:15');
    const days = storeAndDelete(buildLegInFlight('10:00', '10:10'));
    expect(listLegs(mergeTrace(days, [buildLeg(), nextLeg]))).toEqual([nextLeg]);
  });

  it('stores a later leg without a takeoff once the deleted one is known to have landed', () => {
    const laterLeg = buildTruncatedLeg('12:00', '12:15');
    const days = mergeTrace(storeAndDelete(buildLegInFlight('10:00', '10:10')), [buildLeg()]);
    expect(listLegs(mergeTrace(days, [laterLeg]))).toEqual([laterLeg]);
  });
});

describe('coverage', () => {
  it('covers a day with refreshes less than 24 hours apart', () => {
    const [day] = mergeTrace(mergeTrace(EMPTY_DAYS, [], '01-09 14:00'), [], '13:00');
    expect(isDayCovered(day!)).toBe(true);
  });

  it('leaves a day uncovered after more than 24 hours without a refresh', () => {
    const [day] = mergeTrace(mergeTrace(EMPTY_DAYS, [], '01-09 12:00'), [], '13:00');
    expect(isDayCovered(day!)).toBe(false);
  });

  it('does not finalize a covered day whose last leg is still in flight', () => {
    const [day] = mergeTrace(
      mergeTrace(EMPTY_DAYS, [], '01-09 14:00'),
      [buildLegInFlight('01-09 23:30', '00:20')],
      '00:20',
    );
    expect([isDayCovered(day!), isDayFinal(day!)]).toEqual([true, false]);
  });
});
