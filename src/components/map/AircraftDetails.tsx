import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlightFollowActions } from '@/components/follows/FlightFollowActions';
import { AddToHistoryButton } from '@/components/history/AddToHistoryButton';
import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { usePositionFreshness } from '@/hooks/map/usePositionFreshness';
import type { SelectedAircraft } from '@/hooks/map/useSelectedAircraft';
import { SPACING } from '@/theme/metrics';

import { AircraftHeader } from './AircraftHeader';
import { AircraftStats } from './AircraftStats';
import { BoardTimes } from './BoardTimes';
import { RouteProgress } from './RouteProgress';

export interface AircraftDetailsProps {
  aircraft: SelectedAircraft;
  onClose: () => void;
}

const ROUTE_SKELETON_HEIGHT = 60;

/** The content of the aircraft sheet and of the tablet's side panel. */
export function AircraftDetails({ aircraft, onClose }: AircraftDetailsProps): ReactElement {
  const { position, detail, status, retry } = aircraft;
  const freshness = usePositionFreshness(position?.seenAt ?? null);
  const timedPosition = position?.seenAt ? { ...position, seenAt: position.seenAt } : null;

  return (
    <View style={styles.details}>
      <AircraftHeader aircraft={aircraft} freshness={freshness} onClose={onClose} />
      {status === 'loading' && <Skeleton height={ROUTE_SKELETON_HEIGHT} />}
      {status === 'failed' && (
        <Banner message="Couldn’t update this flight" action={{ label: 'Retry', onPress: retry }} />
      )}
      {status === 'missing' && !position && (
        <Text color="secondary">Not currently visible. It will appear here as soon as it transmits.</Text>
      )}
      {detail?.route && <RouteProgress route={detail.route} detail={detail} hasSignal={freshness !== 'expired'} />}
      {position && <AircraftStats position={position} isFresh={freshness === 'fresh'} />}
      {detail?.boardFlight && <BoardTimes flight={detail.boardFlight} />}
      {timedPosition && (
        <FlightFollowActions key={aircraft.icao24} position={timedPosition} detail={detail}>
          <AddToHistoryButton position={timedPosition} />
        </FlightFollowActions>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.md } });
