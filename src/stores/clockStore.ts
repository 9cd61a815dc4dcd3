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

/** Adjusts the offset when `serverTimeMs` does not fall between the phone times at which the request started and ended. */
export function recordServerTime(serverTimeMs: number, startedAtMs: number, endedAtMs: number): void {
  const minOffsetMs = serverTimeMs - endedAtMs;
  const maxOffsetMs = serverTimeMs + HEADER_RESOLUTION_MS - startedAtMs;
  const { offsetMs } = useClockStore.getState();
  if (offsetMs >= minOffsetMs - HEADER_RESOLUTION_MS && offsetMs <= maxOffsetMs + HEADER_RESOLUTION_MS) return;
  useClockStore.setState({ offsetMs: minOffsetMs + HEADER_RESOLUTION_MS / 2 });
}
