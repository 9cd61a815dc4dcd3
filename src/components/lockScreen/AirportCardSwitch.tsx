import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useIsPinned } from '@/hooks/usePinnedAirports';
import { setAirportCardEnabled, useAirportCardStore } from '@/stores/airportCardStore';
import { SwitchRow } from '../ui/SwitchRow';

interface AirportCardSwitchProps {
  icao: string;
  onEnable?: () => void;
}

/** Android only: iOS shows airports on its Lock Screen through widgets, which the user adds there. */
export function AirportCardSwitch({ icao, onEnable }: AirportCardSwitchProps): ReactElement | null {
  const isPinned = useIsPinned(icao);
  const isEnabled = useAirportCardStore(({ codes }) => codes.includes(icao));
  if (Platform.OS !== 'android' || !isPinned) return null;
  return (
    <SwitchRow
      title="Show on Lock Screen"
      description="ATIS letter, wind and category, as a silent notification"
      value={isEnabled}
      onChange={(value) => {
        setAirportCardEnabled(icao, value);
        if (value) onEnable?.();
      }}
    />
  );
}
