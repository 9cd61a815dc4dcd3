import type { DimensionValue } from 'react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';

const LINE_WIDTHS: DimensionValue[] = ['62%', '88%', '74%', '93%', '48%'];
const DIAL_SIZE = 216;

function SkeletonLines({ lineCount }: { lineCount: number }): ReactElement[] {
  return LINE_WIDTHS.slice(0, lineCount).map((width, index) => <Skeleton key={index} width={width} />);
}

export function WeatherSkeleton(): ReactElement {
  const accessory = <Skeleton width={110} />;
  return (
    <View accessible role="progressbar" aria-label="Loading weather" style={styles.sections}>
      <Card title="ATIS" accessory={accessory}>
        <Skeleton height={MIN_TARGET_SIZE} radius={RADIUS.button} />
        <SkeletonLines lineCount={5} />
      </Card>
      <Card title="Worst wind" accessory={accessory}>
        <View style={styles.dial}>
          <Skeleton width={DIAL_SIZE} height={DIAL_SIZE} radius={RADIUS.pill} />
        </View>
        <Skeleton height={MIN_TARGET_SIZE} radius={RADIUS.tile} />
      </Card>
      {['Runway condition', 'METAR', 'TAF'].map((title) => (
        <Card key={title} title={title} accessory={accessory}>
          <SkeletonLines lineCount={2} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  dial: { alignItems: 'center', paddingVertical: SPACING.lg },
});
