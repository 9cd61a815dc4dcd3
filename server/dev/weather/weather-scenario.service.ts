import { HttpStatus, Injectable } from '@nestjs/common';
import { AirportsService } from '../../src/airports/airports.service.js';
import { ParameterException } from '../../src/common/api-error.js';
import { ATIS_FEEDS, METAR_FEED, TAF_FEED } from '../../src/weather/feeds/feed-definitions.js';
import { WeatherFeeds } from '../../src/weather/feeds/weather-feeds.js';
import { ScenarioRegistry } from '../scenario/scenario.registry.js';
import type { WeatherScript } from './scripted-reports.js';
import { getAtisProvider } from './simulated-weather.sources.js';
import { WeatherSimulator } from './weather-simulator.js';

const FEED_NAMES = [METAR_FEED, TAF_FEED, ...Object.values(ATIS_FEEDS)].map(({ name }) => name);

/** Changes the simulated weather, and polls the affected feeds so that the next request sees the change. */
@Injectable()
export class WeatherScenarioService {
  constructor(
    private readonly simulator: WeatherSimulator,
    private readonly feeds: WeatherFeeds,
    private readonly airports: AirportsService,
    scenario: ScenarioRegistry,
  ) {
    for (const name of FEED_NAMES) scenario.registerFeed(name, () => feeds.refreshFeed(name));
    scenario.onReset(() => this.reset());
  }

  async applyScript(icao: string, script: WeatherScript): Promise<void> {
    const atisFeedName = this.getAtisFeedName(icao);
    this.simulator.applyScript(icao, script);
    const feedNames = { metar: METAR_FEED.name, taf: TAF_FEED.name, atis: atisFeedName };
    await this.reloadFeeds(Object.entries(feedNames).flatMap(([kind, name]) => (kind in script ? name : [])));
  }

  async advanceLetter(icao: string): Promise<void> {
    const atisFeedName = this.getAtisFeedName(icao);
    this.simulator.advanceLetter(icao);
    await this.reloadFeeds([METAR_FEED.name, atisFeedName]);
  }

  private async reset(): Promise<void> {
    if (this.simulator.isInInitialState()) return;
    this.simulator.reset();
    await this.reloadFeeds(FEED_NAMES);
  }

  private getAtisFeedName(icao: string): string {
    const airport = this.airports.findByIcao(icao);
    if (!airport) throw new ParameterException(HttpStatus.NOT_FOUND, 'icao', `no airport has the code ${icao}`);
    return ATIS_FEEDS[getAtisProvider(airport)].name;
  }

  private async reloadFeeds(names: string[]): Promise<void> {
    await Promise.all(names.map((name) => this.feeds.reloadFeed(name)));
  }
}
