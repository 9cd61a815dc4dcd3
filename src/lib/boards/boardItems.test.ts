import { buildSlotFlight } from '../../../test/builders/boards';
import { buildUpcomingItems, selectUpcomingFlights } from './boardItems';

describe('selectUpcomingFlights', () => {
  it('returns a flight that was just unpinned to its scheduled position', () => {
    const unpinned = buildSlotFlight({ flightNo: 'KL2', focus: true, scheduled: '2027-01-10T15:00:00Z' });
    const earlier = buildSlotFlight({ flightNo: 'KL1' });

    expect(selectUpcomingFlights([unpinned, earlier], [])).toEqual([earlier, unpinned]);
  });

  it('leaves out a departed flight that was just unpinned', () => {
    expect(selectUpcomingFlights([buildSlotFlight({ focus: true, status: 'departed' })], [])).toEqual([]);
  });
});

describe('buildUpcomingItems', () => {
  it("puts a heading before tomorrow's flights", () => {
    const flights = [buildSlotFlight(), buildSlotFlight({ id: '2027-01-11-dep-KL1017' })];

    const keys = buildUpcomingItems(flights, 'dep', '2027-01-10').map(({ key }) => key);

    expect(keys).toEqual(['2027-01-10-dep-KL1017', 'Tomorrow', '2027-01-11-dep-KL1017']);
  });
});
