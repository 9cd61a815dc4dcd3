import { buildLeg } from '../../../test/builders/history';
import { buildDayList } from './dayList';

describe('buildDayList', () => {
  it('lists days and their legs newest first', () => {
    const [first, second, third] = [buildLeg('01-09 08:00', '01-09 09:00'), buildLeg('07:00', '08:00'), buildLeg()];
    expect(buildDayList([first, second, third], [])).toMatchObject([
      { type: 'day', date: '2027-01-10', legs: [third, second] },
      { leg: third },
      { leg: second },
      { type: 'day', date: '2027-01-09' },
      { leg: first },
    ]);
  });

  it('puts one item for each run of unavailable dates among the days', () => {
    const leg = buildLeg('01-05 08:00', '01-05 09:00');
    expect(buildDayList([leg], ['2027-01-08', '2027-01-07', '2027-01-03'])).toMatchObject([
      { type: 'unavailable', oldestDate: '2027-01-07', newestDate: '2027-01-08' },
      { type: 'day' },
      { type: 'leg' },
      { type: 'unavailable', oldestDate: '2027-01-03', newestDate: '2027-01-03' },
    ]);
  });
});
