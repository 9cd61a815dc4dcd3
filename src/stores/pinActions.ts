import { AccessibilityInfo } from 'react-native';
import type { Airport } from '@/lib/airports/airport';
import { playImpactHaptic } from '@/services/haptics';
import { addPin, getPinIndex, getPinnedAirports, MAX_PIN_COUNT, movePin, removePin } from './pinStore';
import { showToast, showUndoToast } from './toastStore';

export const PIN_LIMIT_MESSAGE = `You have reached the limit of ${MAX_PIN_COUNT} pins. Remove one to pin another.`;

/** Returns false, and tells the user why, when the list is full. */
export function pinAirport(airport: Airport, index?: number): boolean {
  const isPinned = addPin(airport, index);
  if (isPinned) playImpactHaptic();
  else showToast({ message: PIN_LIMIT_MESSAGE });
  return isPinned;
}

/** Offers Undo, which returns the airport to its position. */
export function unpinAirport(airport: Airport): void {
  const index = getPinIndex(airport.icao);
  if (index < 0) return;
  removePin(airport.icao);
  showUndoToast(`${airport.icao} removed`, () => pinAirport(airport, index));
}

/** Moves a pin by one position and announces the result, for users who cannot drag. */
export function shiftPin(icao: string, indexDelta: -1 | 1): void {
  movePin(icao, getPinIndex(icao) + indexDelta);
  AccessibilityInfo.announceForAccessibility(`${icao} is ${getPinIndex(icao) + 1} of ${getPinnedAirports().length}`);
}
