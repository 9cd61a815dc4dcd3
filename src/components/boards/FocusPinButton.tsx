import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useFocusPin } from '@/hooks/boards/useFocusPin';
import type { SlotFlight } from '@/services/api/generated';

export function FocusPinButton({ flight }: { flight: SlotFlight }): ReactElement {
  const { isPinned, togglePin } = useFocusPin(flight);
  return (
    <IconButton
      icon={Pin}
      label={`${isPinned ? 'Unpin' : 'Pin'} ${flight.flightNo}`}
      variant={isPinned ? 'selected' : 'plain'}
      color={isPinned ? 'accent' : 'secondary'}
      onPress={togglePin}
    />
  );
}
