import type { AppDriver } from '../support/AppDriver';
import { API_URL } from '../support/addresses';
import { expect } from '../support/fixtures';
import { getAircraftMarkers, openArrivalSheet, searchAircraft, zoomMap } from '../support/mapSteps';
import { defineScreenStates, setLargeText, setNarrowWindow } from '../support/screenStates';

async function openTraffic(app: AppDriver, path = '/map'): Promise<void> {
  await app.open(path);
  await expect(getAircraftMarkers(app).first()).toBeAttached();
}

async function openSchiphol(app: AppDriver, zoomLevelCount: number): Promise<void> {
  await openTraffic(app, '/map?airport=EHAM');
  await expect(app.getButton(/^EHAM, MVFR/)).toBeVisible();
  const response = app.page.waitForResponse(/\/traffic\?/);
  await zoomMap(app, zoomLevelCount);
  await response;
}

defineScreenStates('map', {
  async loading(app) {
    await app.stallRequests('/traffic');
    await app.open('/map');
    await expect(app.getText('Looking for aircraft…')).toBeVisible();
  },
  loaded: (app) => openSchiphol(app, -2.5),
  async clustered(app) {
    await openSchiphol(app, -4.2);
    await expect(app.getButton(/^\d+ aircraft$/).first()).toBeVisible();
  },
  runways: (app) => openSchiphol(app, 1.5),
  async 'location-denied'(app) {
    await app.setLocationState('denied');
    await app.open('/map');
    await app.getButton('Centre on my location').click();
    await expect(app.getText('Location is off for Rampside')).toBeVisible();
  },
  async offline(app) {
    await openTraffic(app);
    await app.goOffline();
    await expect(app.getText('Offline – traffic is not updating')).toBeVisible();
  },
  async failed(app) {
    await app.sendScenario('POST', 'sources', { traffic: 'off' });
    await app.open('/map');
    await expect(app.getText('Couldn’t update traffic')).toBeVisible();
  },
  async legend(app) {
    await openTraffic(app);
    await app.getButton('Map legend').click();
    await expect(app.getText('Not seen for over a minute')).toBeVisible();
  },
  async 'search-miss'(app) {
    await openTraffic(app);
    await searchAircraft(app, 'KL1017');
    await expect(app.getText('Not currently visible')).toBeVisible();
  },
  async 'search-choice'(app) {
    await openTraffic(app);
    // No two simulated aircraft share a flight number, so the search is answered with nearby traffic.
    const traffic = await (await app.page.request.get(`${API_URL}/traffic?lat=52&lon=4&nm=100`)).json();
    await app.page.route(/\/aircraft\?/, (route) => route.fulfill({ json: traffic.slice(0, 3) }));
    await searchAircraft(app, 'KL1002');
    await expect(app.getText('Which aircraft?')).toBeVisible();
  },
});

defineScreenStates('aircraft', {
  loaded: openArrivalSheet,
  async loading(app) {
    await app.stallRequests('/aircraft/');
    await openTraffic(app);
    await searchAircraft(app, 'PH-BXA');
    await expect(app.getText('PH-BXA · B738')).toBeVisible();
  },
  async old(app) {
    await app.sendScenario('POST', 'arrival', { signalLostSecondsAgo: 90, delayMin: 25 });
    await app.open('/map?icao24=484a12');
    await expect(app.getText('PH-BXA · Boeing 737-800')).toBeVisible();
  },
  async 'last-known-offline'(app) {
    await app.goOffline();
    await app.open(`/map?icao24=484a12&lat=52.1&lon=3.4&seenAt=${new Date(Date.now() - 25 * 60_000).toISOString()}`);
    await expect(app.getText('Couldn’t update this flight')).toBeVisible();
  },
  async narrow(app) {
    await setNarrowWindow(app.page);
    await openArrivalSheet(app);
  },
  async 'large-text'(app) {
    await setLargeText(app.page);
    await openArrivalSheet(app);
  },
});
