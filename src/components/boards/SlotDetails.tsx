import { compact } from 'es-toolkit';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatSlotTime } from '@/lib/boards/boardTime';
import { getStartUpWindow } from '@/lib/boards/countdown';
import type { SlotFlight } from '@/services/api/generated';
import { toggleSlotTimeZone } from '@/stores/focusStore';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

/** The start-up window, stand and runway where known, and the UTC switch. */
export function SlotDetails({ flight, isUtc }: { flight: SlotFlight; isUtc: boolean }): ReactElement {
  const startUp = flight.tsat === null ? null : getStartUpWindow(flight.tsat);
  const position = compact([flight.stand && `Stand ${flight.stand}`, flight.runway && `Runway ${flight.runway}`]);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {startUp && (
          <Text variant="support" color="good">
            Start-up window {formatSlotTime(startUp.startMs, isUtc)}–{formatSlotTime(startUp.endMs, isUtc)}
          </Text>
        )}
        {position.length > 0 && <Text variant="support">{position.join(' · ')}</Text>}
      </View>
      <Button
        role="switch"
        aria-checked={isUtc}
        label="UTC"
        icon={Globe}
        variant={isUtc ? 'selected' : 'secondary'}
        style={styles.switch}
        onPress={toggleSlotTimeZone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
  switch: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
});
