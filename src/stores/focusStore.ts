import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { getFocusExpiryMs } from '@/lib/boards/focusExpiry';
import type { ApiClient } from '@/services/api/apiClient';
import { fetchBoard } from '@/services/api/boardsApi';
import type { SlotFlight } from '@/services/api/generated';
import { zSlotFlight } from '@/services/api/generated/zod.gen';
import { getNowMs } from './clockStore';
import { createPersistedStore } from './persistedStore';

export const MAX_FOCUS_COUNT = 10;

const entrySchema = z.object({ flight: zSlotFlight, pinnedAtMs: z.number() });

const focusSchema = z.object({
  /** In scheduled order. Each holds the last known state of its flight, so the countdown runs offline. */
  entries: z.array(entrySchema),
  /** Whether slot times are shown in UTC. */
  isUtc: z.boolean(),
});

type Focus = z.infer<typeof focusSchema>;

const damagedFocusSchema = z.object({ entries: z.array(entrySchema.nullable().catch(null)) });

function recoverFocus(data: unknown): Focus | null {
  const entries = damagedFocusSchema.safeParse(data).data?.entries;
  return entries ? { entries: entries.filter((entry) => entry !== null), isUtc: false } : null;
}

export const useFocusStore = createPersistedStore<Focus>({
  key: 'focusFlights',
  version: 1,
  schema: focusSchema,
  recover: recoverFocus,
  initialState: { entries: [], isUtc: false },
});

export function selectFocusFlights({ entries }: Focus): SlotFlight[] {
  return entries.map(({ flight }) => flight);
}

export function selectIsFocusFlight({ entries }: Focus, flightId: string): boolean {
  return entries.some(({ flight }) => flight.id === flightId);
}

/** Returns false when the list is full and lacks the flight. */
export function addFocusFlight(flight: SlotFlight): boolean {
  const focus = useFocusStore.getState();
  if (selectIsFocusFlight(focus, flight.id)) return true;
  if (focus.entries.length >= MAX_FOCUS_COUNT) return false;
  const entries = [...focus.entries, { flight, pinnedAtMs: getNowMs() }];
  useFocusStore.setState({ entries: sortBy(entries, [(entry) => entry.flight.scheduled]) });
  return true;
}

export function removeFocusFlight(flightId: string): void {
  useFocusStore.setState(({ entries }) => ({ entries: entries.filter(({ flight }) => flight.id !== flightId) }));
}

export function toggleSlotTimeZone(): void {
  useFocusStore.setState(({ isUtc }) => ({ isUtc: !isUtc }));
}

/**
 * Fetches the focus tab and copies the state of the focus flights into the store. Expired flights are removed after
 * the fetch, because it may report a long delay, and also when it fails.
 */
export async function refreshFocusBoard(api: ApiClient): Promise<SlotFlight[]> {
  const flightIds = selectFocusFlights(useFocusStore.getState()).map(({ id }) => id);
  try {
    const flights = await fetchBoard(api, 'focus', flightIds);
    updateFocusFlights(flights.filter(({ focus }) => focus));
    return flights;
  } finally {
    removeExpiredFlights();
  }
}

function updateFocusFlights(flights: SlotFlight[]): void {
  if (flights.length === 0) return;
  useFocusStore.setState(({ entries }) => ({
    entries: entries.map((entry) => ({
      ...entry,
      flight: flights.find(({ id }) => id === entry.flight.id) ?? entry.flight,
    })),
  }));
}

function removeExpiredFlights(): void {
  for (const { flight, pinnedAtMs } of useFocusStore.getState().entries) {
    if (getFocusExpiryMs(flight, pinnedAtMs) <= getNowMs()) removeFocusFlight(flight.id);
  }
}
