import { differenceBy, intersectionWith } from 'es-toolkit';
import { getSlotSubject, isFlightOver } from '@/lib/follows/subjects';
import type { SlotFlight } from '@/services/api/generated';
import type { AppServices } from '@/services/appServices';
import { selectFocusFlights, selectIsFocusFlight, useFocusStore } from '../focusStore';
import { disableFollow, enableFollow } from './followActions';
import { syncFollows } from './followSync';

function hasCountdownChanged(flight: SlotFlight, previous: SlotFlight): boolean {
  return flight.id === previous.id && (flight.tobt !== previous.tobt || flight.status !== previous.status);
}

/** Gives a flight a slot card while it is a focus flight. Returns the function that unsubscribes. */
export function subscribeFocusCards(services: AppServices): () => void {
  function removeCard(flight: SlotFlight): void {
    disableFollow(services, getSlotSubject(flight), 'showCard');
  }

  async function addCard(flight: SlotFlight): Promise<void> {
    if (isFlightOver(flight)) return;
    await enableFollow(services, getSlotSubject(flight), { showCard: true });
    // The flight can be unpinned while the permission is being read.
    if (!selectIsFocusFlight(useFocusStore.getState(), flight.id)) removeCard(flight);
  }

  return useFocusStore.subscribe((focus, previousFocus) => {
    const flights = selectFocusFlights(focus);
    const previousFlights = selectFocusFlights(previousFocus);
    differenceBy(flights, previousFlights, ({ id }) => id).forEach((flight) => void addCard(flight));
    differenceBy(previousFlights, flights, ({ id }) => id).forEach(removeCard);
    // The board is polled more often than the follows, and the two countdowns must agree.
    if (intersectionWith(flights, previousFlights, hasCountdownChanged).length > 0) void syncFollows(services);
  });
}
