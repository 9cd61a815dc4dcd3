import type { AxiosInstance, AxiosResponse } from 'axios';
import { noop } from 'es-toolkit';
import { isClockConsistent, recordServerTime } from '@/stores/clockStore';

type ClockSynchronizer = (response: AxiosResponse, startedAtMs: number) => Promise<void>;

/** Returns a function that corrects the clock when a response's `Date` header disagrees with it. */
export function createClockSynchronizer(http: AxiosInstance): ClockSynchronizer {
  let pendingConfirmation: Promise<void> | null = null;

  async function fetchServerTime(): Promise<void> {
    const startedAtMs = Date.now();
    const response = await http.get('/health');
    if (hasClockError(response, startedAtMs)) recordServerTime(getServerTimeMs(response), startedAtMs);
  }

  return async (response, startedAtMs) => {
    if (!hasClockError(response, startedAtMs)) return;
    if (!String(response.headers['cache-control']).includes('no-cache')) {
      recordServerTime(getServerTimeMs(response), startedAtMs);
      return;
    }
    // The phone's HTTP cache may keep the first `Date` of a revalidated response. /health is never cached.
    pendingConfirmation ??= fetchServerTime()
      .catch(noop)
      .finally(() => (pendingConfirmation = null));
    await pendingConfirmation;
  };
}

function getServerTimeMs(response: AxiosResponse): number {
  return Date.parse(String(response.headers.date));
}

function hasClockError(response: AxiosResponse, startedAtMs: number): boolean {
  const serverTimeMs = getServerTimeMs(response);
  return !Number.isNaN(serverTimeMs) && !isClockConsistent(serverTimeMs, startedAtMs, Date.now());
}
