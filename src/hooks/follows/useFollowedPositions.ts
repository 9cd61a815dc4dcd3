import type { AircraftPosition } from '@/services/api/generated/types.gen';

const NO_POSITIONS: AircraftPosition[] = [];

export function useFollowedPositions(): AircraftPosition[] {
  return NO_POSITIONS;
}
