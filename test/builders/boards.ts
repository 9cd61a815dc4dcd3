import type { SlotFlight } from '@/services/api/generated';

/** A departure at 14:05 in Amsterdam on 10 January 2027, polled at 14:00. */
export function buildSlotFlight(overrides: Partial<SlotFlight> = {}): SlotFlight {
  const { flightNo = 'KL1017', direction = 'dep' } = overrides;
  return {
    id: `2027-01-10-${direction}-${flightNo}`,
    flightNo,
    codeshares: [],
    direction,
    airportIata: 'LHR',
    airportIcao: 'EGLL',
    city: 'London',
    registration: 'PHBXC',
    scheduled: '2027-01-10T13:05:00Z',
    estimated: null,
    actual: null,
    status: 'scheduled',
    gate: 'D24',
    gateState: null,
    belt: null,
    fetchedAt: '2027-01-10T13:00:00Z',
    isStale: false,
    focus: false,
    tobt: null,
    tsat: null,
    stand: null,
    runway: null,
    slotFetchedAt: null,
    ...overrides,
  };
}
