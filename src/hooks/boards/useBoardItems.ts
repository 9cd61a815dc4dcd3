import { useMemo } from 'react';
import { useNow } from '@/hooks/useNow';
import {
  buildSection,
  buildUpcomingItems,
  buildUpcomingResultItems,
  selectUpcomingFlights,
  type BoardItem,
  type BoardTab,
} from '@/lib/boards/boardItems';
import { formatBoardDate } from '@/lib/boards/boardTime';
import { searchFlights } from '@/lib/boards/searchFlights';
import { HOUR_MS } from '@/lib/format/time';
import type { FlightDirection, SlotFlight } from '@/services/api/generated';

interface BoardSelection {
  tab: BoardTab;
  flights: SlotFlight[] | null;
  focusFlights: SlotFlight[];
  direction: FlightDirection;
  query: string;
}

export function useBoardItems({ tab, flights, focusFlights, direction, query }: BoardSelection): BoardItem[] {
  const todayDate = formatBoardDate(useNow(HOUR_MS));
  const tabFlights = useMemo(
    () => (tab === 'focus' ? selectUpcomingFlights(flights ?? [], focusFlights) : (flights ?? [])),
    [tab, flights, focusFlights],
  );

  return useMemo(() => {
    const matches = searchFlights(tabFlights, query);
    if (tab !== 'focus') return buildSection(matches);
    return query === ''
      ? buildUpcomingItems(matches, direction, todayDate)
      : buildUpcomingResultItems(matches, todayDate);
  }, [tab, tabFlights, direction, query, todayDate]);
}
