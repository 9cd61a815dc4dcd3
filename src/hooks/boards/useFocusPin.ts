import { useQueryClient } from '@tanstack/react-query';
import type { SlotFlight } from '@/services/api/generated';
import { playImpactHaptic } from '@/services/haptics';
import {
  addFocusFlight,
  MAX_FOCUS_COUNT,
  removeFocusFlight,
  selectIsFocusFlight,
  useFocusStore,
} from '@/stores/focusStore';
import { showToast, showUndoToast } from '@/stores/toastStore';
import { getBoardQueryKey } from './useBoard';

export function useFocusPin(flight: SlotFlight): { isPinned: boolean; togglePin: () => void } {
  const queryClient = useQueryClient();
  const isPinned = useFocusStore((focus) => selectIsFocusFlight(focus, flight.id));

  function pinFlight(): void {
    if (!addFocusFlight(flight)) {
      showToast({ message: `Focus holds ${MAX_FOCUS_COUNT} flights. Unpin one to add another.` });
      return;
    }
    playImpactHaptic();
    // Slot times are looked up only for focus flights, so the new one needs a request of its own.
    void queryClient.invalidateQueries({ queryKey: getBoardQueryKey('focus') });
  }

  function unpinFlight(): void {
    removeFocusFlight(flight.id);
    showUndoToast(`${flight.flightNo} removed from Focus`, pinFlight);
  }

  return { isPinned, togglePin: isPinned ? unpinFlight : pinFlight };
}
