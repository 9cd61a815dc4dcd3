import { randomUUID } from 'node:crypto';
import { createEntry } from '../../src/lib/follows/followEntry';
import { getAirportSubject } from '../../src/lib/follows/subjects';
import { API_URL } from '../support/addresses';
import { seedPins } from '../support/airportSteps';
import type { AppDriver } from '../support/AppDriver';
import { pinFlight } from '../support/boardSteps';
import { expect } from '../support/fixtures';
import { denyNotifications, followArrival } from '../support/followSteps';
import { openArrivalSheet, searchAircraft } from '../support/mapSteps';
import { defineScreenStates, setLargeText, setNarrowWindow } from '../support/screenStates';

/** Call before `open`. */
async function seedAirportFollows(app: AppDriver, icaoCodes: string[]): Promise<void> {
  const entries = icaoCodes.map((icao) => createEntry(getAirportSubject(icao), randomUUID(), Date.now()));
  await app.seedStorage('follows', { entries, defaultThresholdMin: 15, registeredToken: null });
}

async function openDelaySheet(app: AppDriver, detailChanges: object = {}): Promise<void> {
  const detailUrl = `${API_URL}/aircraft/484a12`;
  const json = { ...(await (await app.page.request.get(detailUrl)).json()), ...detailChanges };
  await app.page.route(detailUrl, (route) => route.fulfill({ json }));
  await openArrivalSheet(app);
  await app.getButton('Notify on delay').click();
  await expect(app.page.getByRole('dialog', { name: 'Notify on delay' })).toBeVisible();
}

async function openActiveFollows(app: AppDriver): Promise<void> {
  await seedPins(app, ['EHAM', 'KJFK']);
  await seedAirportFollows(app, ['EHAM']);
  await app.open('/boards');
  await pinFlight(app, 'KL1017');
  await followArrival(app);
  await app.selectTab('Airports');
  await expect(app.getButton(/^Following KL1002, LHR/)).toBeVisible();
}

async function openFlightNumberOffer(app: AppDriver): Promise<void> {
  await app.open('/map');
  await searchAircraft(app, 'kl 1017');
  await expect(app.getButton('Follow KL1017')).toBeVisible();
}

defineScreenStates('follows', {
  following: async (app) => {
    await followArrival(app);
    await app.getButton('Notify on delay').click();
    await app.getButton('Notify me').click();
    await expect(app.page.getByRole('dialog')).toBeHidden();
  },
  'may-be-late': async (app) => {
    await app.sendScenario('PUT', 'push', { mode: 'refused' });
    await followArrival(app);
    await expect(app.getText('Alerts may be late').last()).toBeVisible();
  },
  'delay-board': openDelaySheet,
  'delay-confirmed-arrival': (app) => openDelaySheet(app, { boardFlight: null }),
  'delay-no-route': (app) => openDelaySheet(app, { boardFlight: null, route: null }),
  'delay-large-text': async (app) => {
    await setLargeText(app.page);
    await openDelaySheet(app, { boardFlight: null });
  },
  'flight-number-offer': openFlightNumberOffer,
  'flight-number-waiting': async (app) => {
    await openFlightNumberOffer(app);
    await app.getButton('Follow KL1017').click();
    await app.selectTab('Airports');
    await expect(app.getButton(/^Following KL1017, .*transmitting/)).toBeVisible();
  },
  'limit-reached': async (app) => {
    await seedAirportFollows(
      app,
      Array.from({ length: 50 }, (_, index) => `KA${index + 10}`),
    );
    await openArrivalSheet(app);
    await app.getButton('Follow').click();
    await expect(app.getText(/limit of 50 follows/)).toBeVisible();
  },
  list: openActiveFollows,
  'list-narrow-large-text': async (app) => {
    await setLargeText(app.page);
    await openActiveFollows(app);
    await setNarrowWindow(app.page);
  },
  'list-collapsed-offline': async (app) => {
    await seedAirportFollows(app, ['EHAM', 'EGLL', 'KJFK', 'VHHH', 'CYYZ']);
    await app.goOffline();
    await app.open();
    await expect(app.getButton('Show all 5')).toBeVisible();
  },
  'bell-denied': async (app) => {
    await denyNotifications(app);
    await app.open('/boards');
    await pinFlight(app, 'KL1017');
    await app.getButton('Notify on delay of KL1017').click();
    await expect(app.getButton('Open Settings').last()).toBeVisible();
  },
  airport: async (app) => {
    await app.open('/airport/EHAM');
    await app.page.getByRole('switch', { name: 'Runway and category' }).click();
    await app.page.getByRole('switch', { name: 'Each new ATIS letter' }).click();
  },
  'settings-denied': async (app) => {
    await denyNotifications(app);
    await app.open('/settings');
    await app.getText('For new bells').scrollIntoViewIfNeeded();
  },
});
