import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import type { Airport } from '../../airports/airport.js';
import { HealthRegistry } from '../../health/health.registry.js';
import { PolledFeed } from '../../upstream/polled-feed.js';
import type { AtisStatus } from '../weather.schema.js';
import {
  type AtisProvider,
  type AtisSource,
  type RawAtis,
  type RawMetar,
  type RawTaf,
  type ReportSource,
  WEATHER_SOURCES,
  type WeatherSources,
} from '../weather.sources.js';
import { type AtisCandidate, type AtisSelection, selectAtis } from './atis-selection.js';
import {
  ATIS_FEEDS,
  ATIS_PROVIDERS,
  ATIS_TYPES,
  type FeedDefinition,
  getAtisKey,
  METAR_FEED,
  TAF_FEED,
} from './feed-definitions.js';
import { mergeReports, type ReportSnapshot } from './report-snapshot.js';

type ReportFeed<Report> = PolledFeed<ReportSnapshot<Report>>;

interface AtisFeed {
  provider: AtisProvider;
  source: AtisSource;
  feed: ReportFeed<RawAtis>;
}

/** An airport's undecoded reports. */
export interface RawWeather extends AtisSelection {
  atisStatus: AtisStatus;
  metar: RawMetar | null;
  taf: RawTaf | null;
}

/** Polls every weather source in bulk, so that upstream load does not depend on users and reveals no pinned airport. */
@Injectable()
export class WeatherFeeds implements OnModuleInit, OnModuleDestroy {
  private readonly feedsByName = new Map<string, Pick<PolledFeed<unknown>, 'start' | 'stop' | 'refresh' | 'reload'>>();
  private readonly pollListeners: (() => Promise<void>)[] = [];
  private readonly metarFeed: ReportFeed<RawMetar> | null;
  private readonly tafFeed: ReportFeed<RawTaf> | null;
  private readonly atisFeeds: AtisFeed[];

  constructor(
    @Inject(WEATHER_SOURCES) sources: WeatherSources,
    private readonly healthRegistry: HealthRegistry,
  ) {
    this.metarFeed = this.createFeed(METAR_FEED, sources.metar);
    this.tafFeed = this.createFeed(TAF_FEED, sources.taf);
    this.atisFeeds = ATIS_PROVIDERS.flatMap((provider) => {
      const source = sources.atis[provider];
      const feed = this.createFeed(ATIS_FEEDS[provider], source);
      return source && feed ? { provider, source, feed } : [];
    });
  }

  onModuleInit(): void {
    for (const feed of this.feedsByName.values()) feed.start();
  }

  onModuleDestroy(): void {
    for (const feed of this.feedsByName.values()) feed.stop();
  }

  /** Runs `listener`, which must not reject, after each poll of any feed. */
  onPolled(listener: () => Promise<void>): void {
    this.pollListeners.push(listener);
  }

  /** Polls a feed ahead of its interval. `name` is its name in `GET /health`. */
  async refreshFeed(name: string): Promise<void> {
    await this.feedsByName.get(name)?.refresh();
  }

  /** Like `refreshFeed`, but a successful poll replaces the stored reports instead of adding to them. */
  async reloadFeed(name: string): Promise<void> {
    await this.feedsByName.get(name)?.reload();
  }

  /** Waits for the first poll of each feed that can have a report for `airport`. */
  async waitForFirstPolls(airport: Airport): Promise<void> {
    const feeds = [this.metarFeed, this.tafFeed, ...this.selectAtisFeeds(airport).map(({ feed }) => feed)];
    await Promise.all(feeds.map((feed) => feed?.waitForFirstPoll()));
  }

  getRawWeather(airport: Airport): RawWeather {
    const candidates = this.atisFeeds.flatMap((atisFeed) => listAtisCandidates(atisFeed, airport.icao));
    const selection = selectAtis(candidates, Date.now());
    return {
      ...selection,
      atisStatus: selection.atis ? 'available' : this.getMissingAtisStatus(airport),
      metar: this.findMetar(airport.icao),
      taf: this.tafFeed?.data?.reportsByKey.get(airport.icao)?.report ?? null,
    };
  }

  findMetar(icao: string): RawMetar | null {
    return this.metarFeed?.data?.reportsByKey.get(icao)?.report ?? null;
  }

  async listMetars(): Promise<RawMetar[]> {
    await this.metarFeed?.waitForFirstPoll();
    return Array.from(this.metarFeed?.data?.reportsByKey.values() ?? [], ({ report }) => report);
  }

  private selectAtisFeeds(airport: Airport): AtisFeed[] {
    return this.atisFeeds.filter(({ source }) => source.coversAirport(airport));
  }

  private getMissingAtisStatus(airport: Airport): AtisStatus {
    const hasFailed = ({ feed, source }: AtisFeed): boolean =>
      feed.isFailing || (source.hasFailedFor?.(airport.icao) ?? false);
    return this.selectAtisFeeds(airport).some(hasFailed) ? 'unreachable' : 'none';
  }

  private createFeed<Report>(
    { name, intervalMs, retryIntervalMs, identity }: FeedDefinition<Report>,
    source: ReportSource<Report> | null,
  ): ReportFeed<Report> | null {
    const monitor = this.healthRegistry.registerFeed(name, source !== null);
    if (!source) return null;
    const feed: ReportFeed<Report> = new PolledFeed({
      intervalMs,
      retryIntervalMs,
      monitor,
      load: async (previous) => mergeReports(previous, await source.fetchReports(), identity, Date.now()),
      onPolled: async () => {
        for (const listener of this.pollListeners) await listener();
      },
    });
    this.feedsByName.set(name, feed);
    return feed;
  }
}

function listAtisCandidates({ provider, feed: { data } }: AtisFeed, icao: string): AtisCandidate[] {
  return ATIS_TYPES.flatMap((type) => {
    const key = getAtisKey({ icao, type });
    const stored = data?.reportsByKey.get(key);
    return data && stored ? { ...stored, provider, isListed: data.listedKeys.has(key) } : [];
  });
}
