import { Injectable, Logger } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import type { Airport } from '../airports/airport.js';
import { logUnexpectedError } from '../common/logging.js';
import { type SerializedJson, serializeJson } from '../common/serialized-json.js';
import { decodeAirportWeather } from './decode-airport-weather.js';
import { type RawWeather, WeatherFeeds } from './feeds/weather-feeds.js';

/** How long the update after a poll may run before it lets requests through. */
const UPDATE_TIME_SLICE_MS = 0.5;

interface WeatherEntry {
  airport: Airport;
  rawWeather: RawWeather;
  json: SerializedJson;
}

/**
 * Decodes, validates and serialises an airport's weather on first use, and again in the background when a poll changes
 * it. A request for a cached airport therefore never waits for a decoder, even while every report is replaced.
 */
@Injectable()
export class WeatherCache {
  private readonly logger = new Logger(WeatherCache.name);
  /** Bounded by the airport table. */
  private readonly entries = new Map<string, WeatherEntry>();

  constructor(private readonly feeds: WeatherFeeds) {
    feeds.onPolled(() => this.updateEntries());
  }

  async getJson(airport: Airport): Promise<SerializedJson> {
    if (!this.entries.has(airport.icao)) await this.feeds.waitForFirstPolls(airport);
    return (this.entries.get(airport.icao) ?? this.storeEntry(airport, this.feeds.getRawWeather(airport))).json;
  }

  private storeEntry(airport: Airport, rawWeather: RawWeather): WeatherEntry {
    const entry = { airport, rawWeather, json: serializeJson(decodeAirportWeather(rawWeather)) };
    this.entries.set(airport.icao, entry);
    return entry;
  }

  private async updateEntries(): Promise<void> {
    let sliceEndMs = 0;
    for (const icao of this.entries.keys()) {
      if (performance.now() >= sliceEndMs) {
        await setImmediate();
        sliceEndMs = performance.now() + UPDATE_TIME_SLICE_MS;
      }
      this.updateEntry(icao);
    }
  }

  private updateEntry(icao: string): void {
    const entry = this.entries.get(icao);
    if (!entry) return;
    try {
      const rawWeather = this.feeds.getRawWeather(entry.airport);
      if (!isEqual(rawWeather, entry.rawWeather)) this.storeEntry(entry.airport, rawWeather);
    } catch (error) {
      this.entries.delete(icao);
      logUnexpectedError(this.logger, 'Decoding a report failed', error);
    }
  }
}
