import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stat } from '@/components/ui/Stat';
import { formatSlotTime, getDelayMin } from '@/lib/boards/boardTime';
import { hasCountdown } from '@/lib/boards/countdown';
import { isDisrupted } from '@/lib/boards/flightStatus';
import type { SlotFlight } from '@/services/api/generated';
import { SPACING } from '@/theme/metrics';

/** The public times, then TOBT and TSAT. Each pair wraps as a whole. */
export function FocusStats({ flight, isUtc }: { flight: SlotFlight; isUtc: boolean }): ReactElement {
  const { direction, scheduled, estimated, actual, gate } = flight;
  const isActive = !isDisrupted(flight);
  // The headline already shows the estimate of an arrival.
  const hasEstimate = isActive && direction === 'dep' && actual === null && getDelayMin(flight) !== 0;
  return (
    <View style={styles.row}>
      <View style={styles.pair}>
        <Stat label="Scheduled" value={formatSlotTime(scheduled, isUtc)} style={styles.stat} />
        {hasEstimate && estimated && (
          <Stat label="Estimate" value={formatSlotTime(estimated, isUtc)} style={styles.stat} />
        )}
        {isActive && direction === 'arr' && gate && <Stat label="Gate" value={gate} style={styles.stat} />}
      </View>
      {hasCountdown(flight) && (
        <View style={[styles.pair, styles.slotPair]}>
          <Stat label="TOBT" value={formatSlotTime(flight.tobt, isUtc)} style={styles.stat} />
          {flight.tsat && <Stat label="TSAT" value={formatSlotTime(flight.tsat, isUtc)} style={styles.stat} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  pair: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  slotPair: { flexGrow: 2 },
  stat: { flexGrow: 1 },
});
