import type { AppDriver } from './support/AppDriver';
import { getAirportButton, pinThroughSearch, searchAirports, seedPins } from './support/airportSteps';
import { expect, test } from './support/fixtures';

const DRAG_HOLD_MS = 700;

function getCards(app: AppDriver) {
  return app.page.getByRole('button', { name: /^[A-Z]{4} (VFR|MVFR|IFR|LIFR)/ });
}

async function openWithPins(app: AppDriver, icaoCodes: string[]) {
  await seedPins(app, icaoCodes);
  await app.open();
  await expect(getCards(app)).toHaveCount(icaoCodes.length);
}

test('acceptance 1: pinning KJFK shows one card with an official ATIS', async ({ app }) => {
  await app.open();
  await expect(app.getText('Pin an airport to begin')).toBeVisible();

  await pinThroughSearch(app, 'KJFK');

  await expect(getCards(app)).toHaveText([/^KJFK.*Official/]);
});

test('acceptance 11: a launch in airplane mode shows cached data and the offline banner', async ({ app }) => {
  await openWithPins(app, ['EHAM']);
  await app.goOffline();

  await app.open();

  await expect(app.getText(/^Offline – showing data from \d\d:\d\d/).first()).toBeVisible();
  await expect(getAirportButton(app, 'EHAM')).toContainText('210°T 18 G28 kt');
});

test('acceptance 11: search works in airplane mode', async ({ app }) => {
  await app.goOffline();
  await app.open();

  await searchAirports(app, 'zurich');

  await expect(getAirportButton(app, 'LSZH')).toBeVisible();
});

test('an unanswered request times out to cached data and the offline banner', async ({ app }) => {
  await openWithPins(app, ['EHAM']);
  await app.stallRequests('/airport');

  await app.open();

  await expect(getAirportButton(app, 'EHAM')).toContainText('210°T 18 G28 kt');
  await expect(app.getText(/^Offline – showing data from/)).toBeVisible();
});

test('briefing: the empty search offers the nearest airports', async ({ app }) => {
  await app.setLocationState('granted');
  await app.open();

  await app.getButton('Search airports').click();

  await expect(app.page.getByRole('button', { name: /\d+ NM/ }).first()).toHaveAccessibleName(/^EHAM .* 6 NM/);
});

test('a dragged card keeps its new position after a relaunch', async ({ app, page }) => {
  await openWithPins(app, ['EHAM', 'KJFK', 'VHHH']);
  const target = (await getAirportButton(app, 'KJFK').boundingBox())!;

  await getAirportButton(app, 'EHAM').hover();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.7, { steps: 15 });
  await expect.poll(async () => (await getAirportButton(app, 'KJFK').boundingBox())!.y).toBeLessThan(target.y - 50);
  await page.mouse.up();
  await expect(getCards(app)).toHaveText([/^KJFK/, /^EHAM/, /^VHHH/]);
  await app.open();

  await expect(getCards(app)).toHaveText([/^KJFK/, /^EHAM/, /^VHHH/]);
});

test('a swipe removes a card, and Undo returns it to its position', async ({ app }) => {
  await openWithPins(app, ['EHAM', 'KJFK', 'VHHH']);

  await app.swipeLeft(getAirportButton(app, 'KJFK'));
  await expect(getCards(app)).toHaveText([/^EHAM/, /^VHHH/]);
  await app.getButton('Undo').click();

  await expect(getCards(app)).toHaveText([/^EHAM/, /^KJFK/, /^VHHH/]);
});

test('a new pin below the fold is scrolled into view', async ({ app }) => {
  await openWithPins(app, ['EHAM', 'KJFK', 'VHHH', 'EGLL', 'CYYZ', 'KSEA']);

  await pinThroughSearch(app, 'LEMD');

  await expect(getCards(app).last()).toContainText('LEMD');
  await expect(getCards(app).last()).toBeInViewport();
});
