import { range } from 'es-toolkit';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { NEARBY_RADIUS_NM, type NearbyAirportSearch } from '@/hooks/useNearbyAirports';
import type { Airport } from '@/lib/airports/airport';
import { formatDistance } from '@/lib/format/units';
import { RADIUS, SPACING } from '@/theme/metrics';
import { AirportResultRow, CODE_TILE_SIZE } from './AirportResultRow';

const SKELETON_ROW_COUNT = 3;

function NearbySkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Finding nearby airports">
      <RowGroup>
        {range(SKELETON_ROW_COUNT).map((index) => (
          <View key={index} style={styles.skeletonRow}>
            <Skeleton {...CODE_TILE_SIZE} radius={RADIUS.tile} />
            <View style={styles.skeletonNames}>
              <Skeleton width="60%" />
              <Skeleton width="80%" height={11} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

interface NearbyAirportsProps extends NearbyAirportSearch {
  onSelect: (airport: Airport) => void;
}

export function NearbyAirports({ nearby, locate, onSelect }: NearbyAirportsProps): ReactElement {
  switch (nearby.status) {
    case 'loading':
      return <NearbySkeleton />;
    case 'undetermined':
      return (
        <RowGroup>
          <ListRow
            icon={LocateFixed}
            title="Show nearby airports"
            description="This search uses your location on this device only."
            onPress={locate}
          />
        </RowGroup>
      );
    case 'denied':
      return (
        <Banner
          icon={LocateOff}
          color="secondary"
          message="Allow location to see the nearest airports."
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      );
    case 'unavailable':
      return (
        <Banner
          icon={LocateOff}
          message="Your location is not available."
          action={{ label: 'Retry', onPress: locate }}
        />
      );
    case 'granted':
      if (nearby.airports.length === 0) {
        return (
          <Banner
            icon={LocateFixed}
            color="secondary"
            message={`No airport within ${formatDistance(NEARBY_RADIUS_NM)}.`}
          />
        );
      }
      return (
        <RowGroup>
          {nearby.airports.map(({ airport, distanceNm }) => (
            <AirportResultRow key={airport.icao} airport={airport} distanceNm={distanceNm} onPress={onSelect} />
          ))}
        </RowGroup>
      );
  }
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 2 },
  skeletonNames: { flex: 1, gap: SPACING.sm },
});
