import { StackActions, useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNearestStation } from '@/hooks/useNearestStation';
import type { Airport } from '@/lib/airports/airport';
import { formatDistance } from '@/lib/format/units';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

/** Offers the nearest airport that has a current METAR. */
export function NearestStation({ airport }: { airport: Airport }): ReactElement | null {
  const navigation = useNavigation();
  const { station, isPending, hasFailed, retry } = useNearestStation(airport);
  if (isPending) return <Skeleton height={MIN_TARGET_SIZE} />;
  if (hasFailed)
    return <Banner message="Could not look for a nearby report" action={{ label: 'Retry', onPress: retry }} />;
  if (station === null) return null;

  const { icao, name } = station.airport;
  return (
    <>
      <Divider />
      <ListRow
        icon={MapPin}
        title={`Nearest report: ${icao}`}
        description={`${name} · ${formatDistance(station.distanceNm)} away`}
        onPress={() => navigation.dispatch(StackActions.push('AirportDetail', { icao }))}
      />
    </>
  );
}
