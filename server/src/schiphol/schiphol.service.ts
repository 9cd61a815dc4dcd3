import { Injectable, NotImplementedException, ServiceUnavailableException } from '@nestjs/common';
import { compact, differenceBy, noop, uniq, withTimeout } from 'es-toolkit';
import type { RequestPriority } from '../upstream/request-budget.js';
import type { Board } from './board/board.js';
import { BoardService } from './board/board.service.js';
import type { BoardQuery, SlotFlight } from './schiphol.schema.js';
import { SlotTimeService } from './slots/slot-time.service.js';

/** The first load takes minutes at the rate limit, far longer than a client waits. */
const FIRST_POLL_WAIT_MS = 5000;

/** Answers from the board in memory. The `find` methods match nothing while the board is off or not loaded. */
@Injectable()
export class SchipholService {
  constructor(
    private readonly boards: BoardService,
    private readonly slotTimes: SlotTimeService,
  ) {}

  async listBoard({ tab, flightIds = [] }: BoardQuery): Promise<SlotFlight[]> {
    const board = await this.waitForBoard();
    const focusFlights = tab === 'focus' ? await this.getFlightsWithSlotTimes(flightIds, 'client') : [];
    const flights = [...focusFlights, ...differenceBy(board.listTab(tab), focusFlights, ({ id }) => id)];
    return this.boards.isFailing() ? flights.map((flight) => ({ ...flight, isStale: true })) : flights;
  }

  isBoardLoaded(): boolean {
    return this.boards.getBoard() !== null;
  }

  findFlight(flightId: string): SlotFlight | null {
    return this.boards.getBoard()?.findById(flightId) ?? null;
  }

  /** Matches operating and codeshare numbers as typed. The result is in scheduled order and can span two days. */
  findFlightsByNumber(flightNumber: string): SlotFlight[] {
    return this.boards.getBoard()?.findByNumber(flightNumber) ?? [];
  }

  /** The hyphen in `registration` is optional. The result is in scheduled order. */
  findFlightsByRegistration(registration: string): SlotFlight[] {
    return this.boards.getBoard()?.findByRegistration(registration) ?? [];
  }

  /** Leaves out the `flightIds` that are not on the board. Never rejects. */
  getFlightsWithSlotTimes(flightIds: string[], priority: RequestPriority): Promise<SlotFlight[]> {
    const flights = uniq(compact(flightIds.map((flightId) => this.findFlight(flightId))));
    const focusFlights = flights.map((flight) => ({ ...flight, focus: true }));
    return this.slotTimes.addSlotTimes(focusFlights, priority);
  }

  private async waitForBoard(): Promise<Board> {
    if (!this.boards.isEnabled()) throw new NotImplementedException('The Schiphol board is not configured');
    await withTimeout(() => this.boards.waitForFirstPoll(), FIRST_POLL_WAIT_MS).catch(noop);
    const board = this.boards.getBoard();
    if (!board) throw new ServiceUnavailableException('The Schiphol board has not loaded yet');
    return board;
  }
}
