import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useScrollContentStyle } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { BoardItem } from '@/lib/boards/boardItems';
import { findMatchingCodeshare } from '@/lib/boards/searchFlights';
import type { SlotFlight } from '@/services/api/generated';
import { SPACING } from '@/theme/metrics';
import { FlightRow } from './FlightRow';

/** FlashList would otherwise hold the first row still and push a new focus card out of view above it. */
const POSITION_MAINTENANCE = { disabled: true };

interface BoardListProps {
  items: BoardItem[];
  query: string;
  header: ReactNode;
  placeholder: ReactElement | null;
  /** The list scrolls to its top whenever this changes. */
  scrollKey: string;
  onOpenFlight: (flight: SlotFlight) => void;
  onRefresh: () => Promise<void>;
}

export function BoardList({
  items,
  query,
  header,
  placeholder,
  scrollKey,
  onOpenFlight,
  onRefresh,
}: BoardListProps): ReactElement {
  const listRef = useRef<FlashListRef<BoardItem>>(null);
  const { maxWidth, paddingHorizontal, paddingBottom } = useScrollContentStyle();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function renderItem({ item }: { item: BoardItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionLabel>{item.title}</SectionLabel>
        </View>
      );
    }
    const { flight, isFirst, isLast } = item;
    const codeshare = findMatchingCodeshare(flight, query);
    return <FlightRow flight={flight} codeshare={codeshare} isFirst={isFirst} isLast={isLast} onPress={onOpenFlight} />;
  }

  return (
    <View style={[styles.column, { maxWidth }]}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={placeholder}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        contentContainerStyle={{ paddingHorizontal, paddingBottom }}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  heading: { paddingVertical: SPACING.sm },
});
