import { describe, expect, it } from 'vitest';
import type { Health } from '../src/health/health.schema.js';
import { buildRawAtis, buildRawMetar, buildRawTaf } from '../src/weather/weather.fixture.js';
import type { AirportWeather } from '../src/weather/weather.schema.js';
import { setCurrentTime } from './support/clock.js';
import { HANG, setFault, UPSTREAM_FAULTS } from './support/upstream-faults.js';
import { type FeedName, type PublishedReports, startWeatherApp } from './support/weather-providers.js';

const TEN_MINUTES_LATER = '2027-01-10T12:40:00Z';

const getAtisText = (weather: AirportWeather) => weather.atis?.text;
const FEEDS: { feed: FeedName; icao: string; getText: (weather: AirportWeather) => string | undefined }[] = [
  { feed: 'metar', icao: 'EHAM', getText: (weather) => weather.metar?.raw },
  { feed: 'taf', icao: 'EHAM', getText: (weather) => weather.taf?.raw },
  { feed: 'atisFaa', icao: 'KJFK', getText: getAtisText },
  { feed: 'atisHongKong', icao: 'VHHH', getText: getAtisText },
  { feed: 'atisCanada', icao: 'CYYZ', getText: getAtisText },
  { feed: 'atisOpenCopy', icao: 'EHAM', getText: getAtisText },
];

/** Builds a report for every feed, each ending in `remark`. */
function buildReports(remark: string): PublishedReports {
  const buildAtisList = (icao: string) => [buildRawAtis({ icao, text: `${icao} ATIS A 1225Z. ${remark}` })];
  return {
    metar: [buildRawMetar({ raw: `METAR EHAM 101225Z 21018KT CAVOK RMK ${remark}` })],
    taf: [buildRawTaf({ raw: `TAF EHAM 101100Z 1012/1112 22015KT CAVOK RMK ${remark}` })],
    atisFaa: buildAtisList('KJFK'),
    atisHongKong: buildAtisList('VHHH'),
    atisCanada: buildAtisList('CYYZ'),
    atisOpenCopy: buildAtisList('EHAM'),
  };
}

/** Completes one good poll of every feed; the providers then publish newer reports. */
async function startAfterGoodPoll() {
  const context = await startWeatherApp(buildReports('FIRST'));
  await Promise.all(FEEDS.map(({ icao }) => context.getWeather(icao)));
  Object.assign(context.published, buildReports('SECOND'));
  setCurrentTime(TEN_MINUTES_LATER);
  return context;
}

describe.each(FEEDS)('the $feed feed', ({ feed, icao, getText }) => {
  it.each(UPSTREAM_FAULTS)('serves its last good report, with its true age, during $name', async (fault) => {
    const { app, providers, getWeather, pollFeed } = await startAfterGoodPoll();
    const lastGoodWeather = await getWeather(icao);

    setFault(providers[feed], fault);
    await pollFeed(feed);

    expect(await getWeather(icao)).toEqual(lastGoodWeather);
    expect((await app.inject('/health')).json<Health>().feeds[feed]).toEqual({ state: 'failing', ageSeconds: 600 });
  });

  it('serves new reports again after every fault in turn', async () => {
    const { providers, getWeather, pollFeed } = await startAfterGoodPoll();
    for (const fault of UPSTREAM_FAULTS) {
      setFault(providers[feed], fault);
      await pollFeed(feed);
    }

    setFault(providers[feed], null);
    await pollFeed(feed);

    expect(getText(await getWeather(icao))).toMatch(/SECOND$/);
  });

  it('keeps its last good report after a poll without reports', async () => {
    const { published, getWeather, pollFeed } = await startAfterGoodPoll();

    published[feed] = [];
    await pollFeed(feed);

    expect(getText(await getWeather(icao))).toMatch(/FIRST$/);
  });

  it('does not hold up the other feeds while it hangs', async () => {
    const { providers, getWeather, pollFeed } = await startAfterGoodPoll();
    const otherFeeds = FEEDS.filter((other) => other.feed !== feed);
    providers[feed].fault = HANG;
    void pollFeed(feed);

    await Promise.all(otherFeeds.map((other) => pollFeed(other.feed)));

    for (const other of otherFeeds) expect(other.getText(await getWeather(other.icao))).toMatch(/SECOND$/);
  });
});
