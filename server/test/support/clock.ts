import { onTestFinished, vi } from 'vitest';

/** Five minutes after the time of the weather fixtures' reports. */
export const NOW = '2027-01-10T12:30:00.000Z';

/** Fixes `Date` for the current test. Timers keep running. */
export function setCurrentTime(time = NOW) {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

/** Call after `setCurrentTime`. */
export function advanceClock(seconds: number) {
  vi.setSystemTime(Date.now() + seconds * 1000);
}
