import { createMapAircraft, type MapAircraft } from '../map/mapAircraft';
import { parseMapTarget } from '../map/mapTarget';
import type { FollowEntry } from './followEntry';

/** Returns the last known position of a followed aircraft, which the link of its card carries. */
export function getFollowedPosition({ card, aircraft }: FollowEntry): MapAircraft | null {
  if (card?.name !== 'FlightCard') return null;
  const [, query] = card.props.link.split('?');
  const target = parseMapTarget(Object.fromEntries(new URLSearchParams(query)));
  if (target?.kind !== 'aircraft' || !target.lastKnown) return null;
  return createMapAircraft({ ...target.lastKnown, ...aircraft });
}
