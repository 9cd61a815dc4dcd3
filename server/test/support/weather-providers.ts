import { mapValues } from 'es-toolkit';
import { gzipSync } from 'node:zlib';
import { WeatherFeeds } from '../../src/weather/feeds/weather-feeds.js';
import type { AirportWeather } from '../../src/weather/weather.schema.js';
import type { RawAtis, RawMetar, RawTaf } from '../../src/weather/weather.sources.js';
import { setCurrentTime } from './clock.js';
import { startApp } from './start-app.js';
import { createJsonReply, type RecordedRequest, startUpstreamServer, type UpstreamReply } from './upstream-server.js';

export function formatMetarRow({ raw, icao, observedAt }: RawMetar) {
  return `"${raw}",${icao},${observedAt},52.3,4.8`;
}

export function createMetarReply(rows: string[]): UpstreamReply {
  return { body: gzipSync(['raw_text,station_id,observation_time,latitude,longitude', ...rows, ''].join('\n')) };
}

export function formatTafElement({ raw, icao, issuedAt, validFrom, validTo }: RawTaf) {
  return (
    `<TAF><raw_text><![CDATA[${raw}]]></raw_text><station_id>${icao}</station_id><issue_time>${issuedAt}</issue_time>` +
    `<valid_time_from>${validFrom}</valid_time_from><valid_time_to>${validTo}</valid_time_to>` +
    `<forecast><fcst_time_from>${validFrom}</fcst_time_from><sky_condition sky_cover="SCT"/></forecast></TAF>`
  );
}

export function createTafReply(elements: string[]): UpstreamReply {
  return { body: gzipSync(`<?xml version="1.0"?><response><data>${elements.join('')}</data></response>`) };
}

export function formatFaaRecord({ icao, type, letter, text, issuedAt }: RawAtis) {
  return {
    airport: icao,
    type: { arrival: 'arr', departure: 'dep', combined: 'combined' }[type],
    code: letter,
    datis: text,
    time: issuedAt.slice(11, 16).replace(':', ''),
    updatedAt: new Date().toISOString().replace('Z', '1234Z'),
  };
}

export function createHongKongReply(arrivalHtml: string, departureHtml = ''): UpstreamReply {
  return {
    headers: { 'content-type': 'text/html' },
    body: `<html><body><div class="data_name_arr">${arrivalHtml}</div><div class="data_name_dep">${departureHtml}</div></body></html>`,
  };
}

export function formatNavCanadaRecord({ letter, text, issuedAt }: RawAtis) {
  return { letter, publish_time: issuedAt.slice(0, 19), datalinkMessage: text };
}

export function formatAirframesRecord({ icao, type, letter, text, issuedAt }: RawAtis) {
  return { airport: icao, type, letter, text, issuedAt, firstReceivedAt: issuedAt, available: true, crcOk: true };
}

/** What each provider publishes, by the feed's name in `GET /health`. */
export interface PublishedReports {
  metar: RawMetar[];
  taf: RawTaf[];
  atisFaa: RawAtis[];
  atisHongKong: RawAtis[];
  atisCanada: RawAtis[];
  atisOpenCopy: RawAtis[];
}

export type FeedName = keyof PublishedReports;

async function startProviders(published: PublishedReports) {
  function getNavCanadaReply({ url }: RecordedRequest) {
    const report = published.atisCanada.find(({ icao }) => icao === url.searchParams.get('siteId'));
    return report ? createJsonReply(formatNavCanadaRecord(report)) : { status: 500 };
  }
  return {
    metar: await startUpstreamServer(() => createMetarReply(published.metar.map(formatMetarRow))),
    taf: await startUpstreamServer(() => createTafReply(published.taf.map(formatTafElement))),
    atisFaa: await startUpstreamServer(() => createJsonReply(published.atisFaa.map(formatFaaRecord))),
    atisHongKong: await startUpstreamServer(() => createHongKongReply(published.atisHongKong[0]?.text ?? '')),
    atisCanada: await startUpstreamServer(getNavCanadaReply),
    atisOpenCopy: await startUpstreamServer(() =>
      createJsonReply({ data: published.atisOpenCopy.map(formatAirframesRecord) }),
    ),
  };
}

/** Starts the application at `NOW`, with its real weather adapters against one loopback server for each feed. */
export async function startWeatherApp(reports: Partial<PublishedReports>, env: Record<string, string> = {}) {
  setCurrentTime();
  const published = { metar: [], taf: [], atisFaa: [], atisHongKong: [], atisCanada: [], atisOpenCopy: [], ...reports };
  const providers = await startProviders(published);
  // Both files share one base address, so it redirects to the server of each.
  const aviationWeather = await startUpstreamServer(({ url }) => ({
    status: 302,
    headers: { location: (url.pathname.includes('metars') ? providers.metar : providers.taf).url + url.pathname },
  }));
  const urls = mapValues(providers, ({ url }) => url);
  const { app, logLines, close } = await startApp({
    env: {
      AVIATION_WEATHER_BASE_URL: aviationWeather.url,
      FAA_ATIS_BASE_URL: urls.atisFaa,
      HONG_KONG_ATIS_URL: urls.atisHongKong,
      NAV_CANADA_ATIS_URL: urls.atisCanada,
      NAV_CANADA_AIRPORTS: 'CYYZ',
      AIRFRAMES_BASE_URL: urls.atisOpenCopy,
      AIRFRAMES_API_KEY: 'test-key',
      ...env,
    },
  });
  const getWeather = async (icao: string) => (await app.inject(`/airport/${icao}/weather`)).json<AirportWeather>();
  const pollFeed = (name: FeedName) => app.get(WeatherFeeds).refreshFeed(name);
  return { app, logLines, close, published: published as PublishedReports, providers, getWeather, pollFeed };
}
