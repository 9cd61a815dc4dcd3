import type { AircraftDetail } from '@/services/api/generated';

/** What a delay is measured against. ADS-B has no schedule. */
export type DelayBasis =
  { kind: 'board'; scheduled: string } | { kind: 'estimate'; eta: string } | { kind: 'none'; hasRoute: boolean };

export function getDelayBasis(detail: AircraftDetail | null): DelayBasis {
  const flight = detail?.boardFlight;
  const hasLeftSchiphol = flight?.direction === 'dep' && !detail?.position.onGround;
  if (flight && flight.actual === null && !hasLeftSchiphol) return { kind: 'board', scheduled: flight.scheduled };
  const route = detail?.route;
  return route?.eta ? { kind: 'estimate', eta: route.eta } : { kind: 'none', hasRoute: Boolean(route) };
}
