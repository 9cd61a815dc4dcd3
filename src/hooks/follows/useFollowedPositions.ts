import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { getFollowedPosition } from '@/lib/follows/followedPosition';
import type { MapAircraft } from '@/lib/map/mapAircraft';
import { useFollowStore } from '@/stores/follows/followStore';

export function useFollowedPositions(): MapAircraft[] {
  const entries = useFollowStore((follows) => follows.entries);
  return useMemo(() => compact(entries.map(getFollowedPosition)), [entries]);
}
