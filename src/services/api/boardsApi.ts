import { HttpStatusCode } from 'axios';
import { z } from 'zod';
import type { BoardTab } from '@/lib/boards/boardItems';
import { ApiError, type ApiClient } from './apiClient';
import type { SlotFlight } from './generated';
import { zSlotFlight } from './generated/zod.gen';

const boardSchema = z.array(zSlotFlight);

/** The focus tab lists `flightIds` first, with their slot times. */
export function fetchBoard(api: ApiClient, tab: BoardTab, flightIds: string[] = []): Promise<SlotFlight[]> {
  const params = flightIds.length > 0 ? { tab, flightIds: flightIds.join(',') } : { tab };
  return api.request(boardSchema, { url: '/schiphol/boards', params });
}

/** True when the server has no access to the board, which a retry will not change. */
export function isBoardUnavailable(error: unknown): boolean {
  return error instanceof ApiError && error.status === HttpStatusCode.NotImplemented;
}
