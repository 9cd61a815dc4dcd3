import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useNearbyAirports } from '@/hooks/useNearbyAirports';
import type { Airport } from '@/lib/airports/airport';
import { MIN_QUERY_LENGTH, searchAirports } from '@/lib/airports/searchAirports';
import { AirportResultRow } from './AirportResultRow';
import { NearbyAirports } from './NearbyAirports';

interface AirportSearchResultsProps {
  query: string;
  onSelect: (airport: Airport) => void;
}

function Suggestions({ onSelect }: Pick<AirportSearchResultsProps, 'onSelect'>): ReactElement {
  const { nearby, locate } = useNearbyAirports();
  const hasRows = nearby.status === 'loading' || (nearby.status === 'granted' && nearby.airports.length > 0);
  return (
    <>
      <SectionLabel>Nearby</SectionLabel>
      <NearbyAirports nearby={nearby} locate={locate} onSelect={onSelect} />
      {!hasRows && (
        <View style={styles.aboveKeyboard}>
          <EmptyState
            icon={Search}
            title="Find any airport"
            message={`Type at least ${MIN_QUERY_LENGTH} letters of a code, name or city. Search works offline.`}
          />
        </View>
      )}
    </>
  );
}

export const AirportSearchResults = memo(function AirportSearchResults({
  query,
  onSelect,
}: AirportSearchResultsProps): ReactElement {
  if (query.length < MIN_QUERY_LENGTH) return <Suggestions onSelect={onSelect} />;

  const airports = searchAirports(query);
  if (airports.length === 0) {
    return (
      <View aria-live="polite" style={styles.aboveKeyboard}>
        <EmptyState
          icon={SearchX}
          title="No airport found"
          message={`Nothing matches “${query}”. Try its ICAO or IATA code, or the nearest city.`}
        />
      </View>
    );
  }
  return (
    <RowGroup>
      {airports.map((airport) => (
        <AirportResultRow key={airport.icao} airport={airport} onPress={onSelect} />
      ))}
    </RowGroup>
  );
});

const styles = StyleSheet.create({ aboveKeyboard: { flexGrow: 0 } });
