import { z } from 'zod';
import { SECOND_MS } from '@/lib/format/time';
import { createPersistedStore } from './persistedStore';

/** The `Date` header has whole seconds, so a smaller difference is not evidence of clock error. */
const HEADER_RESOLUTION_MS = SECOND_MS;

const useClockStore = createPersistedStore<{ offsetMs: number }>({
  key: 'clock',
  version: 1,
  // A stored negative offset would make reports look newer if the phone's clock was corrected since, so it is dropped.
  schema: z.object({ offsetMs: z.number().transform((offsetMs) => Math.max(0, offsetMs)) }),
  initialState: { offsetMs: 0 },
});

/** The current time, corrected for the phone's clock error against the server. */
export function getNowMs(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

/** Whether the corrected clock puts `serverTimeMs` between the phone times at which its request started and ended. */
export function isClockConsistent(serverTimeMs: number, startedAtMs: number, endedAtMs: number): boolean {
  const { offsetMs } = useClockStore.getState();
  const toleranceMs = 2 * HEADER_RESOLUTION_MS;
  return serverTimeMs >= startedAtMs + offsetMs - toleranceMs && serverTimeMs <= endedAtMs + offsetMs + toleranceMs;
}

/** Measures from the start of the request, so a slow reply makes reports look older, never newer. */
export function recordServerTime(serverTimeMs: number, startedAtMs: number): void {
  useClockStore.setState({ offsetMs: serverTimeMs + HEADER_RESOLUTION_MS / 2 - startedAtMs });
}
