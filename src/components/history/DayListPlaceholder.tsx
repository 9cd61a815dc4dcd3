import CloudOff from 'lucide-react-native/icons/cloud-off';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { AirframeLegs } from '@/hooks/history/useAirframeLegs';
import { SPACING } from '@/theme/metrics';

const SKELETON_LEG_COUNT = 3;

function SkeletonRow({ widths, height }: { widths: number[]; height?: number }): ReactElement {
  return (
    <View style={styles.row}>
      {widths.map((width, index) => (
        <Skeleton key={index} width={width} height={height} />
      ))}
    </View>
  );
}

function DayListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading flights" style={styles.skeleton}>
      <Skeleton width={140} height={12} />
      <Card>
        <SkeletonRow widths={[60, 76, 76]} height={34} />
      </Card>
      {range(SKELETON_LEG_COUNT).map((index) => (
        <Card key={index}>
          <SkeletonRow widths={[76, 48]} />
          <SkeletonRow widths={[68, 68]} height={30} />
          <SkeletonRow widths={[84, 84]} height={26} />
          <Skeleton width="75%" height={12} />
        </Card>
      ))}
    </View>
  );
}

/** What an airframe without a stored leg shows. */
export function DayListPlaceholder({ legs: { isLoading, failure, refresh } }: { legs: AirframeLegs }): ReactElement {
  if (isLoading) return <DayListSkeleton />;
  if (failure === null) {
    return (
      <EmptyState
        icon={PlaneTakeoff}
        title="No flights yet"
        message="Its next flight will appear here after takeoff."
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={failure === 'offline' ? 'You’re offline' : 'Couldn’t load flights'}
      message={
        failure === 'offline' ? 'Connect to load this aircraft’s flights.' : 'Flight data isn’t available right now.'
      }
    >
      <Button label="Retry" onPress={() => void refresh()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
