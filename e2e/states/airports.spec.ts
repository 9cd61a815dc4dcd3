import { searchAirports as searchTable } from '../../src/lib/airports/searchAirports';
import { API_URL } from '../support/addresses';
import type { AppDriver } from '../support/AppDriver';
import { getAirportButton, searchAirports, seedPins } from '../support/airportSteps';
import { expect } from '../support/fixtures';
import { defineScreenStates, setLargeText, setNarrowWindow, setWindowHeight } from '../support/screenStates';

const TYPICAL_CODES = ['EHAM', 'KJFK', 'VHHH', 'EGLL'];
const LONG_NAME_CODES = ['SBGR', 'EHAM', 'CYYZ'];
const THIRTY_CODES = [...searchTable('ka'), ...searchTable('ed')].slice(0, 30).map(({ icao }) => icao);

async function openList(app: AppDriver, icaoCodes: string[]) {
  await seedPins(app, icaoCodes);
  await app.open();
  await expect(getAirportButton(app, icaoCodes[0]!)).toBeVisible();
  await expect(app.page.getByLabel('Loading weather', { exact: true })).toHaveCount(0);
}

async function openSearch(app: AppDriver, query: string, expectedText: string | RegExp) {
  await app.open();
  await searchAirports(app, query);
  await expect(app.getText(expectedText).first()).toBeVisible();
}

defineScreenStates('airports', {
  empty: async (app) => {
    await app.open();
    await expect(app.getText('Pin an airport to begin')).toBeVisible();
  },
  loading: async (app) => {
    await app.stallRequests('/airport');
    await seedPins(app, TYPICAL_CODES);
    await app.open();
    await expect(getAirportButton(app, 'EHAM')).toBeVisible();
  },
  loaded: (app) => openList(app, TYPICAL_CODES),
  'missing-and-old': (app) => openList(app, ['EHRD', 'LPMA', 'LFPG', 'EHHV']),
  offline: async (app) => {
    await openList(app, TYPICAL_CODES);
    await app.goOffline();
    await app.open();
    await expect(app.getText(/^Offline – showing/).first()).toBeVisible();
  },
  'offline-without-cache': async (app) => {
    await app.goOffline();
    await openList(app, TYPICAL_CODES);
  },
  failed: async (app) => {
    await app.page.route(`${API_URL}/airport/KJFK/**`, (route) => route.fulfill({ status: 503 }));
    await openList(app, TYPICAL_CODES);
    await app.page.route(`${API_URL}/airport/EHAM/**`, (route) => route.fulfill({ status: 503 }));
    await app.open();
    await expect(app.getText('Could not refresh the weather.').first()).toBeVisible();
  },
  removed: async (app) => {
    await openList(app, TYPICAL_CODES);
    await app.swipeLeft(getAirportButton(app, 'KJFK'));
    await expect(app.getButton('Undo')).toBeVisible();
  },
  narrow: async (app) => {
    await setNarrowWindow(app.page);
    await openList(app, LONG_NAME_CODES);
  },
  'large-text': async (app) => {
    await setLargeText(app.page);
    await setWindowHeight(app.page, 1300);
    await openList(app, LONG_NAME_CODES);
  },
});

defineScreenStates('airport-search', {
  'first-use': (app) => openSearch(app, '', 'Show nearby airports'),
  nearby: async (app) => {
    await app.setLocationState('granted');
    await openSearch(app, '', 'Amsterdam Schiphol');
  },
  'location-denied': async (app) => {
    await app.setLocationState('denied');
    await openSearch(app, '', 'Open settings');
  },
  'location-unavailable': async (app) => {
    await app.setLocationState('unavailable');
    await openSearch(app, '', 'Your location is not available.');
  },
  results: async (app) => {
    await seedPins(app, ['EGLL']);
    await openSearch(app, 'london', 'London Gatwick');
  },
  'no-result': (app) => openSearch(app, 'qqqq', 'No airport found'),
  'limit-reached': async (app) => {
    await seedPins(app, THIRTY_CODES);
    await openSearch(app, 'paris', 'Charles de Gaulle Intl');
  },
  'narrow-large-text': async (app) => {
    await setNarrowWindow(app.page);
    await setLargeText(app.page);
    await openSearch(app, 'sao paulo', 'SBGR');
  },
});
