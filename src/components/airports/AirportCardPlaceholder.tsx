import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Airport } from '@/lib/airports/airport';
import type { ApiFailure } from '@/services/api/apiClient';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { AirportCardHeading } from './AirportCardHeading';

interface AirportCardPlaceholderProps {
  airport: Airport;
  failure: ApiFailure | null;
}

/** The content of a card that has no weather: a skeleton while it loads, or the airport alone after a failure. */
export function AirportCardPlaceholder({ airport, failure }: AirportCardPlaceholderProps): ReactElement {
  if (failure !== null) {
    return (
      <>
        <AirportCardHeading airport={airport} />
        {failure === 'offline' && <Text color="secondary">No weather saved for this airport yet.</Text>}
      </>
    );
  }
  return (
    <>
      <AirportCardHeading airport={airport} category={<Skeleton width={44} height={21} radius={RADIUS.pill} />}>
        <Skeleton width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} radius={RADIUS.tile} />
      </AirportCardHeading>
      <View role="img" aria-label="Loading weather" style={styles.windRow}>
        <Skeleton width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} radius={RADIUS.pill} />
        <View style={styles.lines}>
          <Skeleton width="50%" height={17} />
          <Skeleton width="70%" height={11} />
        </View>
      </View>
      <Skeleton height={6} />
      <Skeleton width="40%" height={12} />
    </>
  );
}

const styles = StyleSheet.create({
  windRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  lines: { flex: 1, gap: SPACING.sm },
});
