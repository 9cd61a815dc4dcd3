import { DAY_MS } from '../src/lib/format/time';
import type { AppDriver } from './support/AppDriver';
import { API_URL } from './support/addresses';
import { getAirportButton, pinThroughSearch, seedPins } from './support/airportSteps';
import { getFocusCard, pinFlight } from './support/boardSteps';
import { expect, test } from './support/fixtures';

const EHAM_WIND = '210°T 18 G28 kt';
const YEAR_MS = 365 * DAY_MS;

async function openWithCachedWeather(app: AppDriver) {
  await seedPins(app, ['EHAM', 'KJFK']);
  await app.open();
  await expect(getAirportButton(app, 'EHAM')).toContainText(EHAM_WIND);
}

function getStoredText(app: AppDriver, key: string) {
  return app.page.evaluate((storageKey) => localStorage.getItem(storageKey)!, key);
}

/** Takes effect at the next launch, so that the running app cannot overwrite it. */
async function setStoredText(app: AppDriver, key: string, text: string) {
  await app.page.addInitScript((entry) => localStorage.setItem(entry.key, entry.text), { key, text });
}

async function dismissStorageProblem(app: AppDriver, title: string) {
  await expect(app.getText(title)).toBeVisible();
  await app.getButton('OK').click();
}

async function expectBothPins(app: AppDriver) {
  await expect(getAirportButton(app, 'EHAM')).toBeVisible();
  await expect(getAirportButton(app, 'KJFK')).toBeVisible();
}

async function replyWithWrongShape(app: AppDriver) {
  await app.page.route(`${API_URL}/**`, (route) => route.fulfill({ json: [{ metar: 'EHAM' }] }));
}

test('truncated pins are rebuilt from their codes', async ({ app }) => {
  await openWithCachedWeather(app);
  await setStoredText(app, 'pins', (await getStoredText(app, 'pins')).slice(0, -100));

  await app.open();
  await dismissStorageProblem(app, 'Some saved data was damaged');

  await expectBothPins(app);
});

test('corrupt cached weather is fetched again for its pin', async ({ app }) => {
  await seedPins(app, ['EHAM']);
  await app.open();
  await setStoredText(app, 'weather:EHAM', '{"version":1,"data":{"weather":7}}');

  await app.open();
  await dismissStorageProblem(app, 'Some saved data was damaged');

  await expect(getAirportButton(app, 'EHAM')).toContainText(EHAM_WIND);
});

test('a pin that full storage refuses is reported, and the earlier pins stay', async ({ app, page }) => {
  await openWithCachedWeather(app);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });

  await pinThroughSearch(app, 'VHHH');
  await expect(app.getText('Your changes weren’t saved')).toBeVisible();
  await app.open();

  await expectBothPins(app);
});

test('pins from a newer version are not overwritten', async ({ app }) => {
  const newerPins = JSON.stringify({ version: 2, data: { groups: [['EHAM']] } });
  await app.open();
  await setStoredText(app, 'pins', newerPins);
  await app.open();
  await dismissStorageProblem(app, 'Some saved data can’t be opened');

  await pinThroughSearch(app, 'KJFK');
  await expect(getAirportButton(app, 'KJFK')).toContainText('Official');

  expect(await getStoredText(app, 'pins')).toBe(newerPins);
});

test('a phone clock a year slow still marks an old ATIS', async ({ app, page }) => {
  await page.clock.setSystemTime(Date.now() - YEAR_MS);
  await seedPins(app, ['EGLL']);

  await app.open();

  // The report is 77 minutes old when the simulation starts, and a reset keeps a start of up to 2 minutes ago.
  await expect(getAirportButton(app, 'EGLL')).toContainText(/Old · 1 h [12]\d min/);
});

test('a phone clock a year fast still shows the age of a current ATIS', async ({ app, page }) => {
  await page.clock.setSystemTime(Date.now() + YEAR_MS);
  await seedPins(app, ['KJFK']);

  await app.open();

  await expect(getAirportButton(app, 'KJFK')).toContainText(/Official\d+ min ago/);
});

test('a focus flight stays pinned when the phone clock jumps a year ahead', async ({ app, page }) => {
  await app.open('/boards');
  await pinFlight(app, 'KL1017');
  await page.clock.setSystemTime(Date.now() + YEAR_MS);

  await app.open('/boards');

  await expect(getFocusCard(app, 'KL1017').getByRole('timer')).toHaveText(/^00:\d\d:\d\d$/);
});

test('weather of the wrong shape leaves the cached weather on the card', async ({ app }) => {
  await openWithCachedWeather(app);
  await replyWithWrongShape(app);

  await app.open();

  await expect(app.getText('Could not refresh the weather.')).toHaveCount(2);
  await expect(getAirportButton(app, 'EHAM')).toContainText(EHAM_WIND);
});

test('a board of the wrong shape leaves the focus flight pinned', async ({ app }) => {
  await app.open('/boards');
  await pinFlight(app, 'KL1017');
  await replyWithWrongShape(app);

  await app.open('/boards');

  await expect(app.getText('stale')).toBeVisible();
  await expect(getFocusCard(app, 'KL1017')).toBeVisible();
});
