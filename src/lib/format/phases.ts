import type { FlightPhase } from '@/services/api/generated/types.gen';

export const PHASE_LABELS: Record<FlightPhase, string> = {
  ground: 'On the ground',
  takeoff: 'Takeoff',
  climb: 'Climb',
  cruise: 'Cruise',
  descent: 'Descent',
  approach: 'Approach',
  landed: 'Landed',
};
