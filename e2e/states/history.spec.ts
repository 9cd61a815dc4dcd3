import type { Airframe } from '@/lib/history/airframe';
import type { AircraftPosition, Leg } from '@/services/api/generated';
import { DAY_MS } from '../../src/lib/format/time';
import type { AppDriver } from '../support/AppDriver';
import { API_URL } from '../support/addresses';
import { expect } from '../support/fixtures';
import { getAirframeCard, getLegCards } from '../support/historySteps';
import { defineScreenStates, setLargeText, setNarrowWindow, setWindowHeight } from '../support/screenStates';

const ARRIVAL = { icao24: '484a12', registration: 'PH-BXA', type: 'B738' };
const ARRIVAL_LEGS_URL = `${API_URL}/aircraft/${ARRIVAL.icao24}/legs`;

/** Opens History as a user who added these airframes before this launch. */
async function openHistory(app: AppDriver, entries: Partial<Airframe>[] = [ARRIVAL]): Promise<void> {
  const airframes = entries.map((entry) => ({
    typeName: null,
    airlineName: null,
    addedAtMs: Date.now(),
    refreshedAtMs: null,
    latestLeg: null,
    ...entry,
  }));
  await app.seedStorage('airframes', { airframes });
  await app.open('/history');
}

async function openBusyHistory(app: AppDriver, airframeCount = 6): Promise<void> {
  const response = await app.page.request.get(`${API_URL}/traffic?lat=52.3&lon=4.8&nm=250`);
  const positions: AircraftPosition[] = await response.json();
  const others = positions.filter(({ icao24 }) => icao24 !== ARRIVAL.icao24).slice(0, airframeCount - 1);
  await openHistory(app, [{ ...ARRIVAL, typeName: 'Boeing 737-800', airlineName: 'KLM' }, ...others]);
  await expect(app.getText(/^(Seen|Landed) /).nth(2)).toBeVisible();
}

async function openAirframe(app: AppDriver, entry: Partial<Airframe> = {}): Promise<void> {
  await openHistory(app, [{ ...ARRIVAL, ...entry }]);
  await getAirframeCard(app).click();
}

async function openLegs(app: AppDriver, entry?: Partial<Airframe>): Promise<void> {
  await openAirframe(app, entry);
  await expect(getLegCards(app).first()).toBeVisible();
}

async function openTrack(app: AppDriver, legIndex = 1): Promise<void> {
  await getLegCards(app).nth(legIndex).click();
  await expect(app.getText('Phases · UTC')).toBeVisible();
}

/** Reception in the simulation is complete, so this removes parts of the last three legs. */
async function serveIncompleteLegs(app: AppDriver): Promise<void> {
  const legs: Leg[] = await (await app.page.request.get(ARRIVAL_LEGS_URL)).json();
  const [truncated, probable, lost] = legs.slice(-3) as [Leg, Leg, Leg];
  const cruiseTrack = truncated.track.slice(truncated.track.length / 2);
  const json: Leg[] = [
    {
      ...truncated,
      fromIcao: null,
      offAt: null,
      isStartTruncated: true,
      firstSeenAt: cruiseTrack[0]!.at,
      phases: truncated.phases.slice(2),
      track: cruiseTrack,
    },
    {
      ...probable,
      state: 'probablyLanded',
      isOffAtEstimated: true,
      isOnAtEstimated: true,
      phases: probable.phases.slice(0, -2),
      track: probable.track.slice(0, -3).map((point, index) => ({ ...point, isAfterGap: index > 8 && index < 14 })),
    },
    { ...lost, state: 'lost' },
  ];
  await app.page.route(`${ARRIVAL_LEGS_URL}*`, (route) => route.fulfill({ json }));
  await app.page.route(`${API_URL}/traffic/source`, async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), historyDays: 0 } });
  });
}

defineScreenStates('history', {
  async empty(app) {
    await app.open('/history');
    await expect(app.getText('Track an aircraft’s day')).toBeVisible();
  },
  loaded: (app) => openBusyHistory(app),
  async offline(app) {
    await app.goOffline();
    await openHistory(app);
    await expect(app.getText('Couldn’t update flights')).toBeVisible();
  },
  async limit(app) {
    await openBusyHistory(app, 100);
    await expect(app.getText(/^History is full/)).toBeVisible();
  },
  async 'large-text'(app) {
    await setLargeText(app.page);
    await openBusyHistory(app);
  },
});

defineScreenStates('airframe', {
  loaded: (app) => openLegs(app),
  async loading(app) {
    await app.stallRequests('/aircraft/');
    await openAirframe(app);
    await expect(app.page.getByLabel('Loading flights')).toBeVisible();
  },
  async empty(app) {
    await app.sendScenario('PUT', 'arrival', { phase: 'ground' });
    await openAirframe(app);
    await expect(app.getText(/earlier flights can’t be fetched/)).toBeVisible();
  },
  async incomplete(app) {
    await setWindowHeight(app.page, 1100);
    await serveIncompleteLegs(app);
    await openLegs(app, { addedAtMs: Date.now() - 5 * DAY_MS });
    await expect(app.getText(/flights may be missing/)).toBeVisible();
  },
  async offline(app) {
    await openLegs(app);
    await app.goOffline();
    await app.open('/history');
    await getAirframeCard(app).click();
    await expect(app.getText(/^Offline – updated/)).toBeVisible();
  },
  async failed(app) {
    await app.sendScenario('POST', 'sources', { traffic: 'off' });
    await openAirframe(app);
    await expect(app.getText('Couldn’t load flights')).toBeVisible();
  },
  async narrow(app) {
    await setNarrowWindow(app.page);
    await serveIncompleteLegs(app);
    await openLegs(app, { typeName: 'De Havilland Canada Dash 8-400', airlineName: 'Scandinavian Airlines System' });
  },
  async 'large-text'(app) {
    await setLargeText(app.page);
    await openLegs(app);
  },
});

defineScreenStates('leg-track', {
  async loaded(app) {
    await openLegs(app);
    await openTrack(app);
  },
  async incomplete(app) {
    await serveIncompleteLegs(app);
    await openLegs(app);
    await openTrack(app);
  },
  async 'large-text'(app) {
    await setLargeText(app.page);
    await openLegs(app);
    await openTrack(app, 0);
  },
});
