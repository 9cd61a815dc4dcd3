import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { MapAircraft } from '@/lib/map/mapAircraft';
import type { AircraftTarget, MapTarget } from '@/lib/map/mapTarget';
import { playSelectionHaptic } from '@/services/haptics';

export type Selection = AircraftTarget & { origin: 'link' | 'search' | 'marker' };

interface MapSelection {
  selection: Selection | null;
  select: (aircraft: MapAircraft, origin: Selection['origin']) => void;
  clearSelection: () => void;
}

function getLinkSelection(target: MapTarget | null): Selection | null {
  return target?.kind === 'aircraft' ? { ...target, origin: 'link' } : null;
}

/** Holds the aircraft chosen by a link, a search or a tap. Each new `linkTarget` replaces the selection. */
export function useMapSelection(linkTarget: MapTarget | null): MapSelection {
  const [selection, setSelection] = useState(() => getLinkSelection(linkTarget));
  const [appliedTarget, setAppliedTarget] = useState(linkTarget);
  if (linkTarget !== appliedTarget) {
    setAppliedTarget(linkTarget);
    if (linkTarget) setSelection(getLinkSelection(linkTarget));
  }

  return {
    selection,
    select(aircraft, origin) {
      Keyboard.dismiss();
      playSelectionHaptic();
      setSelection({ kind: 'aircraft', icao24: aircraft.icao24, lastKnown: aircraft, origin });
    },
    clearSelection: useCallback(() => {
      Keyboard.dismiss();
      setSelection(null);
    }, []),
  };
}
