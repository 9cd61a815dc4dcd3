import { noop, range } from 'es-toolkit';
import type { SlotFlight } from '@/services/api/generated';
import { buildSlotFlight } from '../../test/builders/boards';
import { createTestApi } from '../../test/createTestApi';
import { addFocusFlight, refreshFocusBoard, selectFocusFlights, useFocusStore } from './focusStore';

const setTime = (time: string) => jest.setSystemTime(Date.parse(`2027-01-10T${time}Z`));
const getFocusFlights = () => selectFocusFlights(useFocusStore.getState());
const refreshWith = (flights: SlotFlight[]) => refreshFocusBoard(createTestApi({ 'GET /schiphol/boards': flights }));

beforeEach(() => {
  jest.useFakeTimers();
  setTime('12:00');
});
afterEach(() => jest.useRealTimers());

describe('addFocusFlight', () => {
  it('refuses an eleventh flight', () => {
    range(10).forEach((index) => addFocusFlight(buildSlotFlight({ flightNo: `KL1${index}` })));

    expect(addFocusFlight(buildSlotFlight())).toBe(false);
  });
});

describe('refreshFocusBoard', () => {
  it('stores the slot times of a focus flight', async () => {
    addFocusFlight(buildSlotFlight());

    await refreshWith([buildSlotFlight({ focus: true, tobt: '2027-01-10T13:11:00Z' })]);

    expect(getFocusFlights()).toMatchObject([{ tobt: '2027-01-10T13:11:00Z' }]);
  });

  it.each([
    ['departed', '13:39', 1],
    ['departed', '13:40', 0],
    ['landed', '14:39', 1],
    ['landed', '14:40', 0],
  ] as const)('holds a flight that %s at 13:10 at %s: %i left', async (status, time, expectedCount) => {
    addFocusFlight(buildSlotFlight());
    setTime(time);

    await refreshWith([buildSlotFlight({ focus: true, status, actual: '2027-01-10T13:10:00Z' })]);

    expect(getFocusFlights()).toHaveLength(expectedCount);
  });

  it('keeps a flight that turns out to be delayed by many hours', async () => {
    addFocusFlight(buildSlotFlight());
    setTime('20:00');

    await refreshWith([buildSlotFlight({ focus: true, status: 'delayed', estimated: '2027-01-10T21:00:00Z' })]);

    expect(getFocusFlights()).toHaveLength(1);
  });

  it('clears a flight six hours after its time while offline', async () => {
    addFocusFlight(buildSlotFlight());
    setTime('19:05');

    await refreshFocusBoard(createTestApi()).catch(noop);

    expect(getFocusFlights()).toEqual([]);
  });

  it('keeps a flight that was pinned hours after it departed', async () => {
    setTime('18:00');
    addFocusFlight(buildSlotFlight({ status: 'departed', actual: '2027-01-10T13:10:00Z' }));

    await refreshWith([]);

    expect(getFocusFlights()).toHaveLength(1);
  });
});
