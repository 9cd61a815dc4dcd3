import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stat } from '@/components/ui/Stat';
import { useUnits } from '@/hooks/useUnits';
import { formatSpeed } from '@/lib/format/units';
import { formatAircraftAltitude, formatVerticalSpeed } from '@/lib/map/aircraftText';
import type { MapAircraft } from '@/lib/map/mapAircraft';
import { SPACING } from '@/theme/metrics';

export function AircraftStats({ position, isFresh }: { position: MapAircraft; isFresh: boolean }): ReactElement | null {
  const { altUnit, speedUnit } = useUnits();
  const { gsKt, vsFpm } = position;
  const stats = [
    { label: 'Altitude', value: formatAircraftAltitude(position, altUnit) },
    { label: 'Ground speed', value: gsKt === null ? null : formatSpeed(gsKt, speedUnit) },
    { label: 'Vertical', value: vsFpm === null ? null : formatVerticalSpeed(vsFpm, altUnit) },
  ];
  if (stats.every(({ value }) => value === null)) return null;

  return (
    <View style={styles.stats}>
      {stats.map(({ label, value }) => (
        <Stat
          key={label}
          label={label}
          value={value ?? '–'}
          spokenLabel={value === null ? `${label} not reported` : undefined}
          color={isFresh ? 'foreground' : 'secondary'}
          style={styles.stat}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stat: { flexGrow: 1 },
});
