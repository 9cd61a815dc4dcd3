import { useSyncExternalStore } from 'react';

import { getPositionFreshness, type PositionFreshness } from '@/lib/map/positionAge';
import { subscribeToTicks } from '@/services/clockTicker';
import { getNowMs } from '@/stores/clockStore';

/** Re-renders the caller only when the position crosses an age threshold. */
export function usePositionFreshness(seenAt: string | null): PositionFreshness {
  return useSyncExternalStore(subscribeToTicks, () => getPositionFreshness(seenAt, getNowMs()));
}
