import { noop } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SwipeRowTouchable, SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useAirportWeather } from '@/hooks/useAirportWeather';
import { useWeatherSummary } from '@/hooks/useWeatherSummary';
import type { Airport } from '@/lib/airports/airport';
import { shiftPin, unpinAirport } from '@/stores/pinActions';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themeContext';
import { AirportCardPlaceholder } from './AirportCardPlaceholder';
import { AirportCardWeather } from './AirportCardWeather';

export const DRAG_ACTIVATION_DELAY_MS = 300;

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'remove', label: 'Remove' },
];

interface AirportCardProps {
  airport: Airport;
  /** True while the airport's detail is shown beside the list. */
  isSelected: boolean;
  onOpen: (icao: string) => void;
}

export const AirportCard = memo(function AirportCard({ airport, isSelected, onOpen }: AirportCardProps): ReactElement {
  const styles = useStyles();
  const { weather, failure, isFetching, refresh } = useAirportWeather(airport.icao);
  const summary = useWeatherSummary(airport, weather);

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'moveUp') shiftPin(airport.icao, -1);
    if (actionName === 'moveDown') shiftPin(airport.icao, 1);
    if (actionName === 'remove') unpinAirport(airport);
  }

  return (
    <SwipeToDelete label="Remove" onDelete={() => unpinAirport(airport)}>
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <SwipeRowTouchable
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          style={styles.content}
          onAccessibilityAction={performAction}
          onPress={() => onOpen(airport.icao)}
          // A long press starts a drag, so its release must not open the airport.
          delayLongPress={DRAG_ACTIVATION_DELAY_MS}
          onLongPress={noop}
        >
          {summary ? (
            <AirportCardWeather summary={summary} />
          ) : (
            <AirportCardPlaceholder airport={airport} failure={failure} />
          )}
        </SwipeRowTouchable>
        {failure === 'refused' && (
          <View style={styles.failure}>
            <Banner
              message={weather ? 'Could not refresh the weather.' : 'Could not load the weather.'}
              action={{ label: isFetching ? 'Retrying…' : 'Retry', onPress: refresh }}
            />
          </View>
        )}
      </Card>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { gap: 0, padding: 0 },
    selectedCard: { borderColor: colors.accent },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md + 2 },
    failure: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  }),
);
