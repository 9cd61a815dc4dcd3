import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { SlotFlight } from '@/services/api/generated';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/themeContext';
import { FocusCard } from './FocusCard';

interface FocusCardsProps {
  flights: SlotFlight[];
  onOpen: (flight: SlotFlight) => void;
}

export function FocusCards({ flights, onOpen }: FocusCardsProps): ReactElement[] {
  return flights.map((flight) => (
    <Animated.View key={flight.id} entering={FadeIn}>
      <FocusCard flight={flight} onOpen={onOpen} />
    </Animated.View>
  ));
}

/** Stands in for search results that are all in the pane of focus cards. */
export function AlreadyInFocusNotice(): ReactElement {
  return <EmptyState icon={Pin} title="Pinned to Focus" message="Every matching flight is among your focus flights." />;
}

export function NoFocusFlightHint(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.hint}>
      <Pin size={22} color={colors.accent} />
      <View style={styles.texts}>
        <Text variant="strong">No focus flight yet</Text>
        <Text variant="support">
          Pin a departure to count down to its TOBT, or an arrival to see its landing time and belt.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    hint: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.accent,
    },
    texts: { flex: 1, gap: 2 },
  }),
);
