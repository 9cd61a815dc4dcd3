import type { ReactNode } from 'react';
import type { AircraftDetail, AircraftPosition } from '@/services/api/generated/types.gen';

export function FlightFollowActions({
  children,
}: {
  position: AircraftPosition;
  detail: AircraftDetail | null;
  children: ReactNode;
}): ReactNode {
  return children;
}
