import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useFollow } from '@/hooks/follows/useFollow';
import { getDelayOptions } from '@/lib/follows/followEntry';
import { getSlotSubject, isFlightOver } from '@/lib/follows/subjects';
import type { SlotFlight } from '@/services/api/generated';
import { playSelectionHaptic } from '@/services/haptics';
import { useDeliveryStore } from '@/stores/follows/deliveryStore';
import { useFollowStore } from '@/stores/follows/followStore';
import { showToast } from '@/stores/toastStore';
import { DelayAlertForm } from './DelayAlertForm';

export function SlotBell({ flight, variant }: { flight: SlotFlight; variant: 'row' | 'card' }): ReactElement {
  const { entry, enable, disable } = useFollow(getSlotSubject(flight));
  // Holds the flight, because the list can reuse this row for another one while the sheet is open.
  const [editedFlight, setEditedFlight] = useState<SlotFlight | null>(null);
  const isOn = getDelayOptions(entry) !== null;
  const idleVariant = variant === 'card' ? 'secondary' : 'plain';
  const closeSheet = (): void => setEditedFlight(null);

  async function turnOn(): Promise<void> {
    if (isFlightOver(flight)) return showToast({ message: `${flight.flightNo} has no more delays to report` });
    const delayThresholdMin = useFollowStore.getState().defaultThresholdMin;
    if (!(await enable({ notifyDelay: true, delayThresholdMin }))) return;
    // Without the permission, the board's notice says that nothing will arrive.
    if (useDeliveryStore.getState().permission !== 'granted') return;
    showToast({
      message: `${flight.flightNo} alerts from ${delayThresholdMin} min late`,
      action: { label: 'Change', onPress: () => setEditedFlight(flight) },
    });
  }

  function turnOff(): void {
    playSelectionHaptic();
    disable('notifyDelay');
    showToast({ message: `Delay alerts off for ${flight.flightNo}` });
  }

  return (
    <>
      {isOn ? (
        <IconButton
          icon={BellRing}
          label={`Stop delay alerts for ${flight.flightNo}`}
          variant="selected"
          onPress={turnOff}
        />
      ) : (
        <IconButton
          icon={isFlightOver(flight) ? BellOff : Bell}
          label={`Notify on delay of ${flight.flightNo}`}
          variant={idleVariant}
          color="secondary"
          onPress={() => void turnOn()}
        />
      )}
      {editedFlight && (
        <Sheet title="Notify on delay" isOpen onClose={closeSheet}>
          <DelayAlertForm
            subject={getSlotSubject(editedFlight)}
            basis={{ kind: 'board', scheduled: editedFlight.scheduled }}
            onDone={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
