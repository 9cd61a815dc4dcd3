import type { AircraftPosition } from '@/services/api/generated/types.gen';

export function AddToHistoryButton(_props: { position: AircraftPosition }): null {
  return null;
}
