import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlotDeliveryNotice } from '@/components/follows/SlotDeliveryNotice';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { BoardState } from '@/hooks/boards/useBoard';
import { useBoardItems } from '@/hooks/boards/useBoardItems';
import type { BoardTab } from '@/lib/boards/boardItems';
import { searchFlights } from '@/lib/boards/searchFlights';
import type { FlightDirection, SlotFlight } from '@/services/api/generated';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';
import { BoardList } from './BoardList';
import { BoardPlaceholder } from './BoardPlaceholder';
import { DirectionSwitch } from './DirectionSwitch';
import { AlreadyInFocusNotice, FocusCards, NoFocusFlightHint } from './FocusCards';
import { StaleNotice } from './StaleNotice';

const TAB_OPTIONS = [
  { value: 'focus', label: 'Focus' },
  { value: 'departed', label: 'Departed' },
  { value: 'arrived', label: 'Arrived' },
] as const;

interface BoardPaneProps {
  tab: BoardTab;
  board: BoardState;
  focusFlights: SlotFlight[];
  /** Null hides the search field. */
  searchText: string | null;
  /** True in the wide layout, where the focus cards have a pane of their own. */
  isBesideFocusCards: boolean;
  onSelectTab: (tab: BoardTab) => void;
  onChangeSearchText: (text: string) => void;
  onOpenFlight: (flight: SlotFlight) => void;
}

/** The tabs, the search field and the list of the selected tab. */
export function BoardPane(props: BoardPaneProps): ReactElement {
  const { tab, board, focusFlights, searchText, isBesideFocusCards, onSelectTab, onOpenFlight } = props;
  const [direction, setDirection] = useState<FlightDirection>('dep');
  const query = searchText?.trim() ?? '';
  const items = useBoardItems({ tab, flights: board.flights, focusFlights, direction, query });

  const matchingFocusFlights = tab === 'focus' ? searchFlights(focusFlights, query) : [];
  const cardFlights = isBesideFocusCards ? [] : matchingFocusFlights;
  const isBrowsingFocus = tab === 'focus' && query === '' && (board.flights !== null || board.failure === null);
  const latestFlight = board.flights?.[0] ?? matchingFocusFlights[0];

  const header = (cardFlights.length > 0 || isBrowsingFocus) && (
    <>
      <FocusCards flights={cardFlights} onOpen={onOpenFlight} />
      {focusFlights.length === 0 && !isBesideFocusCards && <NoFocusFlightHint />}
      {isBrowsingFocus && <DirectionSwitch value={direction} onChange={setDirection} />}
    </>
  );

  function renderPlaceholder(): ReactElement | null {
    const isAnsweredByCards = query !== '' && matchingFocusFlights.length > 0;
    if (isAnsweredByCards) return isBesideFocusCards ? <AlreadyInFocusNotice /> : null;
    return <BoardPlaceholder tab={tab} board={board} query={query} onSelectTab={onSelectTab} />;
  }

  return (
    <>
      <View style={[styles.controls, isBesideFocusCards && styles.topControls]}>
        <SegmentedControl label="Board" options={TAB_OPTIONS} value={tab} onChange={onSelectTab} />
        {searchText !== null && (
          <SearchField
            autoFocus={!isBesideFocusCards}
            placeholder="Flight, city or registration"
            value={searchText}
            onChangeText={props.onChangeSearchText}
          />
        )}
        {latestFlight && <StaleNotice flight={latestFlight} failure={board.failure} onRetry={board.refresh} />}
        <SlotDeliveryNotice />
      </View>
      <BoardList
        items={items}
        query={query}
        header={header}
        placeholder={renderPlaceholder()}
        scrollKey={[tab, query, cardFlights.length].join()}
        onOpenFlight={onOpenFlight}
        onRefresh={board.refresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN_STYLE, gap: SPACING.md, paddingBottom: SPACING.md },
  topControls: { paddingTop: SPACING.md },
});
