import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { BoardHeader } from '@/components/boards/BoardHeader';
import { BoardPane } from '@/components/boards/BoardPane';
import { FocusCards, NoFocusFlightHint } from '@/components/boards/FocusCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SplitView } from '@/components/ui/SplitView';
import { useBoard } from '@/hooks/boards/useBoard';
import { useOpenFlightOnMap } from '@/hooks/boards/useOpenFlightOnMap';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { BoardTab } from '@/lib/boards/boardItems';
import { selectFocusFlights, useFocusStore } from '@/stores/focusStore';

export function BoardsScreen(): ReactElement {
  const isWide = useIsWideLayout();
  const [tab, setTab] = useState<BoardTab>('focus');
  const [searchText, setSearchText] = useState<string | null>(null);
  const focusFlights = useFocusStore(useShallow(selectFocusFlights));
  const openFlight = useOpenFlightOnMap();
  // The focus tab is polled behind the other tabs too, because it updates the focus flights.
  const focusBoard = useBoard('focus');
  const board = useBoard(tab);

  if (focusBoard.failure === 'unavailable') return <BoardsUnavailable />;

  const fetchedAt = board.flights?.[0]?.fetchedAt ?? null;
  const boardPane = (
    <BoardPane
      tab={tab}
      board={board}
      focusFlights={focusFlights}
      searchText={isWide ? (searchText ?? '') : searchText}
      isBesideFocusCards={isWide}
      onSelectTab={setTab}
      onChangeSearchText={setSearchText}
      onOpenFlight={openFlight}
    />
  );

  if (isWide) {
    const focusPane = (
      <>
        <BoardHeader fetchedAt={fetchedAt} />
        <ScrollContent>
          {focusFlights.length === 0 ? (
            <NoFocusFlightHint />
          ) : (
            <FocusCards flights={focusFlights} onOpen={openFlight} />
          )}
        </ScrollContent>
      </>
    );
    return (
      <Screen>
        <SplitView list={focusPane} detail={boardPane} />
      </Screen>
    );
  }

  return (
    <Screen>
      <BoardHeader fetchedAt={fetchedAt}>
        {searchText === null ? (
          <IconButton icon={Search} label="Search flights" onPress={() => setSearchText('')} />
        ) : (
          <IconButton icon={X} label="Close search" onPress={() => setSearchText(null)} />
        )}
      </BoardHeader>
      {boardPane}
    </Screen>
  );
}

function BoardsUnavailable(): ReactElement {
  return (
    <Screen>
      <BoardHeader fetchedAt={null} />
      <ScrollContent>
        <EmptyState
          icon={MonitorOff}
          title="Boards not available"
          message="This server has no access to Schiphol’s flight data. Weather and the map work as usual."
        />
      </ScrollContent>
    </Screen>
  );
}
