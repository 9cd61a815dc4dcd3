import Plane from 'lucide-react-native/icons/plane';
import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FollowFlightNumberOffer } from '@/components/follows/FollowFlightNumberOffer';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useAircraftSearch } from '@/hooks/map/useAircraftSearch';
import { useUnits } from '@/hooks/useUnits';
import { formatAircraftAltitude, joinDetails } from '@/lib/map/aircraftText';
import { getAircraftName } from '@/lib/map/mapAircraft';
import type { AircraftPosition } from '@/services/api/generated/types.gen';
import { MAP_CONTROL_SHADOW } from '@/theme/mapColors';

import { MapNotice } from './MapNotice';

interface AircraftSearchProps {
  onSelect: (aircraft: AircraftPosition) => void;
  /** Shown below the field while the search has nothing to report. */
  children: ReactNode;
}

const FAILURE_MESSAGES = { offline: 'Can’t search while offline', refused: 'Search isn’t working right now' };

export function AircraftSearch({ onSelect, children }: AircraftSearchProps): ReactElement {
  const [text, setText] = useState('');
  const { altUnit } = useUnits();
  const { isSearching, failure, choices, missedQuery, submit, reset } = useAircraftSearch(onSelect);

  function changeText(nextText: string): void {
    setText(nextText);
    reset();
  }

  function selectChoice(aircraft: AircraftPosition): void {
    reset();
    onSelect(aircraft);
  }

  return (
    <>
      <SearchField
        placeholder="Registration or flight number"
        autoCapitalize="characters"
        style={styles.field}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submit(text)}
      />
      {isSearching && <MapNotice icon={Radar} color="secondary" message="Searching…" />}
      {failure && (
        <MapNotice message={FAILURE_MESSAGES[failure]} action={{ label: 'Retry', onPress: () => submit(text) }} />
      )}
      {missedQuery !== null && <FollowFlightNumberOffer query={missedQuery} onClose={reset} />}
      {!isSearching && !failure && children}
      <Sheet title="Which aircraft?" isOpen={choices.length > 0} onClose={reset}>
        {choices.map((aircraft) => (
          <ListRow
            key={aircraft.icao24}
            icon={Plane}
            title={getAircraftName(aircraft)}
            description={joinDetails([aircraft.registration, aircraft.type, formatAircraftAltitude(aircraft, altUnit)])}
            onPress={() => selectChoice(aircraft)}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ field: { boxShadow: MAP_CONTROL_SHADOW } });
