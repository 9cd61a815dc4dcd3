import { buildSlotFlight } from '../../../test/builders/boards';
import { getCountdown, hasCountdown } from './countdown';

const SLOT = { tobt: '2027-01-10T13:11:00Z', tsat: '2027-01-10T13:18:00Z' };
const getCountdownAt = (time: string) => getCountdown(SLOT, Date.parse(`2027-01-10T${time}Z`));

describe('getCountdown', () => {
  it.each([
    ['11:08:57', '02:02:03', 'normal'],
    ['13:06:00', '00:05:00', 'normal'],
    ['13:06:01', '00:04:59', 'urgent'],
    ['13:11:00', '00:00:00', 'urgent'],
    ['13:11:01', '+00:01 late', 'late'],
    ['14:26:09', '+75:09 late', 'late'],
  ])('at %s shows %s as %s for a TOBT of 13:11', (time, text, state) => {
    expect(getCountdownAt(time)).toMatchObject({ text, state });
  });

  it.each([
    ['13:10:00', null],
    ['13:12:59', 'Waiting for TSAT'],
    ['13:13:00', 'Start-up window open'],
    ['13:23:00', 'Start-up window open'],
    ['13:23:01', 'Start-up window passed'],
  ])('at %s notes %s for a TSAT of 13:18', (time, expectedNote) => {
    expect(getCountdownAt(time).note).toBe(expectedNote);
  });
});

describe('hasCountdown', () => {
  it.each(['departed', 'cancelled'] as const)('is false once the flight is %s', (status) => {
    expect(hasCountdown(buildSlotFlight({ ...SLOT, status }))).toBe(false);
  });

  it('is false with only a public estimate', () => {
    expect(hasCountdown(buildSlotFlight({ estimated: SLOT.tobt }))).toBe(false);
  });
});
