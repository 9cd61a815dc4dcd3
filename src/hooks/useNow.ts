import { useSyncExternalStore } from 'react';
import { subscribeToTicks } from '@/services/clockTicker';
import { getNowMs } from '@/stores/clockStore';

/** Returns the corrected time rounded down to `intervalMs`, so the caller renders once per interval. */
export function useNow(intervalMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.floor(getNowMs() / intervalMs) * intervalMs);
}
