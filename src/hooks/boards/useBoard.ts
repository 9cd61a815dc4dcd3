import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/useServices';
import type { BoardTab } from '@/lib/boards/boardItems';
import { SECOND_MS } from '@/lib/format/time';
import { getApiFailure, type ApiFailure } from '@/services/api/apiClient';
import { fetchBoard, isBoardUnavailable } from '@/services/api/boardsApi';
import type { SlotFlight } from '@/services/api/generated';
import { refreshFocusBoard } from '@/stores/focusStore';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export interface BoardState {
  /** The last list that loaded, also after a failure; null before the first. */
  flights: SlotFlight[] | null;
  failure: ApiFailure | 'unavailable' | null;
  refresh: () => Promise<void>;
}

export function getBoardQueryKey(tab: BoardTab): string[] {
  return ['schipholBoard', tab];
}

/** Polls `tab` while the screen is in front. The focus tab also updates the focus store. */
export function useBoard(tab: BoardTab): BoardState {
  const { api } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: getBoardQueryKey(tab),
    queryFn: () => (tab === 'focus' ? refreshFocusBoard(api) : fetchBoard(api, tab)),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
    // Every row carries the time of its poll, so no row is ever unchanged.
    structuralSharing: false,
  });

  async function refreshBoard(): Promise<void> {
    await refetch({ cancelRefetch: false });
  }

  return {
    flights: data ?? null,
    failure: isBoardUnavailable(error) ? 'unavailable' : getApiFailure(error),
    refresh: refreshBoard,
  };
}
