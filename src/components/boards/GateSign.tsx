import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { isDisrupted } from '@/lib/boards/flightStatus';
import type { SlotFlight } from '@/services/api/generated';
import { createThemedStyles } from '@/theme/themeContext';
import { FONTS } from '@/theme/typography';

/** The yellow sign of the terminal: the gate of a departure, or the belt of an arrival. */
export function GateSign({ flight }: { flight: SlotFlight }): ReactElement | null {
  const styles = useStyles();
  const isArrival = flight.direction === 'arr';
  const value = isArrival ? flight.belt : flight.gate;
  if (value === null || isDisrupted(flight)) return null;
  return (
    <View accessible role="img" aria-label={`${isArrival ? 'Belt' : 'Gate'} ${value}`} style={styles.sign}>
      {isArrival && (
        <Text variant="label" color="onGate" style={styles.kind}>
          Belt
        </Text>
      )}
      <Text variant="support" color="onGate" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    sign: {
      minWidth: 40,
      alignItems: 'center',
      paddingHorizontal: 6,
      paddingVertical: 3,
      borderRadius: 7,
      backgroundColor: colors.gate,
    },
    kind: { fontSize: 9, lineHeight: 11, marginBottom: -2 },
    value: { fontFamily: FONTS.heavy },
  }),
);
