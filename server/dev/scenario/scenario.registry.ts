import { HttpStatus, Injectable } from '@nestjs/common';
import { ParameterException } from '../../src/common/api-error.js';
import { UpstreamError } from '../../src/upstream/upstream-error.js';

type Listener = () => Promise<void> | void;

/** What the simulated sources share: the set of failing feeds, and the reset. */
@Injectable()
export class ScenarioRegistry {
  private readonly resetListeners: Listener[] = [];
  private readonly feedListeners = new Map<string, Listener>();
  private readonly failingFeeds = new Set<string>();

  /** Runs `listener` on `POST /dev/scenario/reset`, after every feed is restored. */
  onReset(listener: Listener): void {
    this.resetListeners.push(listener);
  }

  /** Lets the scenario routes fail `feed`. `onChange` makes a failure or recovery take effect at once. */
  registerFeed(feed: string, onChange: Listener): void {
    this.feedListeners.set(feed, onChange);
  }

  /** A simulated source calls this first, so that it fails as its real adapter would. */
  throwIfFailing(feed: string): void {
    if (this.failingFeeds.has(feed)) throw new UpstreamError('simulated failure', { status: HttpStatus.BAD_GATEWAY });
  }

  listFeeds(): { feed: string; isFailing: boolean }[] {
    return [...this.feedListeners.keys()].map((feed) => ({ feed, isFailing: this.failingFeeds.has(feed) }));
  }

  async setFeedFailing(feed: string, isFailing: boolean): Promise<void> {
    const onChange = this.feedListeners.get(feed);
    if (!onChange) {
      const feeds = [...this.feedListeners.keys()].join(', ');
      throw new ParameterException(HttpStatus.NOT_FOUND, 'feed', `expected one of ${feeds}`);
    }
    if (isFailing) this.failingFeeds.add(feed);
    else this.failingFeeds.delete(feed);
    await onChange();
  }

  async reset(): Promise<void> {
    for (const feed of this.failingFeeds) await this.setFeedFailing(feed, false);
    for (const listener of this.resetListeners) await listener();
  }
}
