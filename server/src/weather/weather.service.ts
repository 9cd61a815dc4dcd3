import { HttpStatus, Injectable } from '@nestjs/common';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { AirportsService } from '../airports/airports.service.js';
import { ParameterException } from '../common/api-error.js';
import type { SerializedJson } from '../common/serialized-json.js';
import { WeatherFeeds } from './feeds/weather-feeds.js';
import { decodeMetar } from './metar/metar.decoder.js';
import { WeatherCache } from './weather.cache.js';
import type { AirportWeather, WeatherStations } from './weather.schema.js';
import type { RawMetar } from './weather.sources.js';

const MAX_CURRENT_METAR_AGE_MS = 90 * millisecondsInMinute;
const MAX_QNH_AGE_MS = 3 * millisecondsInHour;
const NO_WEATHER: AirportWeather = { atis: null, departureAtis: null, atisStatus: 'none', metar: null, taf: null };

@Injectable()
export class WeatherService {
  private readonly qnhByMetar = new WeakMap<RawMetar, number | null>();

  constructor(
    private readonly airports: AirportsService,
    private readonly feeds: WeatherFeeds,
    private readonly cache: WeatherCache,
  ) {}

  /** Returns the decoded reports, from memory. A code outside the airport table has none. */
  async getWeather(icao: string): Promise<AirportWeather> {
    const airport = this.airports.findByIcao(icao);
    if (!airport) return NO_WEATHER;
    const { body } = await this.cache.getJson(airport);
    return JSON.parse(body.toString()) as AirportWeather;
  }

  getSerializedWeather(icao: string): Promise<SerializedJson> {
    const airport = this.airports.findByIcao(icao);
    if (!airport) throw new ParameterException(HttpStatus.NOT_FOUND, 'icao', `no airport has the code ${icao}`);
    return this.cache.getJson(airport);
  }

  /** Returns the QNH of a METAR of the last 3 hours. It does not wait for the first poll. */
  findQnhHpa(icao: string): number | null {
    const metar = this.feeds.findMetar(icao.toUpperCase());
    if (!metar || getAgeMs(metar) > MAX_QNH_AGE_MS) return null;
    if (!this.qnhByMetar.has(metar)) this.qnhByMetar.set(metar, decodeMetar(metar).qnhHpa);
    return this.qnhByMetar.get(metar) ?? null;
  }

  async listStations(): Promise<WeatherStations> {
    const metars = await this.feeds.listMetars();
    const icaos = metars.filter((metar) => getAgeMs(metar) <= MAX_CURRENT_METAR_AGE_MS).map((metar) => metar.icao);
    return { icaos: icaos.filter((icao) => this.airports.findByIcao(icao)).toSorted() };
  }
}

function getAgeMs(metar: RawMetar): number {
  return Date.now() - Date.parse(metar.observedAt);
}
