import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useScrollContentStyle } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { refreshMountedWeather } from '@/hooks/useAirportWeather';
import { useIncrementalList } from '@/hooks/useIncrementalList';
import { useIsPinLimitReached } from '@/hooks/usePinnedAirports';
import type { Airport } from '@/lib/airports/airport';
import { playImpactHaptic, playSelectionHaptic } from '@/services/haptics';
import { PIN_LIMIT_MESSAGE } from '@/stores/pinActions';
import { movePin, SCREEN_PIN_COUNT, subscribeToAppendedPins } from '@/stores/pinStore';
import { SPACING } from '@/theme/metrics';
import { AirportCard, DRAG_ACTIVATION_DELAY_MS } from './AirportCard';

interface PinnedAirportListProps {
  airports: Airport[];
  selectedIcao: string | null;
  /** Scrolls with the cards, above them. */
  header: ReactNode;
  onOpen: (icao: string) => void;
}

function getIcao(airport: Airport): string {
  return airport.icao;
}

export function PinnedAirportList({ airports, selectedIcao, header, onOpen }: PinnedAirportListProps): ReactElement {
  const queryClient = useQueryClient();
  const contentStyle = useScrollContentStyle();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const mountedAirports = useIncrementalList(airports, SCREEN_PIN_COUNT);
  const isPinLimitReached = useIsPinLimitReached();

  const renderCard = useCallback<SortableGridRenderItem<Airport>>(
    ({ item }) => <AirportCard airport={item} isSelected={item.icao === selectedIcao} onOpen={onOpen} />,
    [selectedIcao, onOpen],
  );

  // The content grows some frames after a pin is added, once its card has been measured.
  const isScrollToEndPending = useRef(false);
  useEffect(() => subscribeToAppendedPins(() => (isScrollToEndPending.current = true)), []);

  function revealAppendedCard(): void {
    if (isScrollToEndPending.current) scrollViewRef.current?.scrollToEnd();
    isScrollToEndPending.current = false;
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, contentStyle]}
      onContentSizeChange={revealAppendedCard}
      refreshControl={<PullToRefresh onRefresh={() => refreshMountedWeather(queryClient)} />}
    >
      {header}
      <Sortable.Grid
        columns={1}
        data={mountedAirports}
        keyExtractor={getIcao}
        renderItem={renderCard}
        rowGap={SPACING.md}
        scrollableRef={scrollViewRef}
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemsLayoutTransitionMode="reorder"
        onDragStart={playImpactHaptic}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ key, toIndex }) => movePin(key, toIndex)}
      />
      <Text variant="caption" style={styles.hint}>
        {isPinLimitReached ? PIN_LIMIT_MESSAGE : 'Hold a card to move it. Swipe left to remove it.'}
      </Text>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  hint: { paddingTop: SPACING.xs, textAlign: 'center' },
});
