import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { AirportsService } from '../../airports/airports.service.js';
import { HealthRegistry } from '../../health/health.registry.js';
import { PolledFeed } from '../../upstream/polled-feed.js';
import { SchipholSources } from '../schiphol.sources.js';
import { Board } from './board.js';
import { BoardLoader } from './board-loader.js';

const POLL_INTERVAL_MS = 30_000;

/** Keeps one board in memory for all clients, so upstream load does not depend on their number. */
@Injectable()
export class BoardService implements OnModuleInit, OnModuleDestroy {
  private readonly feed: PolledFeed<Board | null>;
  private loader = new BoardLoader();

  constructor(
    private readonly sources: SchipholSources,
    private readonly airports: AirportsService,
    health: HealthRegistry,
  ) {
    const monitor = health.registerFeed('schipholBoard', this.isEnabled());
    this.feed = new PolledFeed({ intervalMs: POLL_INTERVAL_MS, monitor, load: () => this.loadBoard() });
  }

  onModuleInit(): void {
    if (this.isEnabled()) this.feed.start();
  }

  onModuleDestroy(): void {
    this.feed.stop();
  }

  isEnabled(): boolean {
    return this.sources.board !== null;
  }

  isFailing(): boolean {
    return this.feed.isFailing;
  }

  /** Returns the last complete board, or null when the source is off or has never loaded. */
  getBoard(): Board | null {
    return this.feed.data;
  }

  waitForFirstPoll(): Promise<void> {
    return this.feed.waitForFirstPoll();
  }

  /** Loads the whole window again. The current board is served until that succeeds. */
  reload(): Promise<void> {
    this.loader = new BoardLoader();
    return this.feed.refresh();
  }

  private async loadBoard(): Promise<Board | null> {
    if (!this.sources.board) return null;
    const records = await this.loader.load(this.sources.board, Date.now());
    return new Board(records, this.airports, Date.now());
  }
}
