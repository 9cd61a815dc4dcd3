import type { Locator } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { API_URL } from './support/addresses';
import { seedPins } from './support/airportSteps';
import { getFocusCard, pinFlight } from './support/boardSteps';
import { BRIGHT_URGENT_COLOR, DIM_CARD_COLOR, DIM_SURFACE_PATTERN } from './support/colors';
import { expect, test } from './support/fixtures';
import { followArrival } from './support/followSteps';
import { getCard, openHomeScreen, openLockScreen } from './support/lockScreenSteps';
import { expectCentered } from './support/mapSteps';

/** Returns the colour of the nearest opaque surface behind `element`. */
function getSurfaceColor(element: Locator): Promise<string | undefined> {
  return element.evaluate((start) => {
    for (let node: Element | null = start; node; node = node.parentElement) {
      const color = getComputedStyle(node).backgroundColor;
      if (color.startsWith('rgb(')) return color;
    }
  });
}

async function selectDimTheme(app: AppDriver): Promise<void> {
  await app.selectTab('Settings');
  await app.page.getByRole('radio', { name: 'Dim' }).click();
}

test('acceptance 6: the Lock Screen card has the same red countdown as the board', async ({ app, page }) => {
  await app.sendScenario('POST', 'departure', { tobtInMin: 4 });
  await app.open('/boards');
  await pinFlight(app, 'KL1017');
  const boardTimer = await getFocusCard(app, 'KL1017').getByRole('timer').elementHandle();

  const cardTimer = getCard(await openLockScreen(app), 'KL1017').getByRole('timer');

  await expect(cardTimer).toHaveCSS('color', BRIGHT_URGENT_COLOR);
  const timers = [boardTimer!, (await cardTimer.elementHandle())!];
  const readTimers = () => page.evaluate((elements) => elements.map(({ textContent }) => textContent), timers);
  const [, firstCardText] = await readTimers();
  await expect(cardTimer).not.toHaveText(firstCardText!);
  const [boardText, cardText] = await readTimers();
  // iOS leaves out the leading zeros.
  expect(`00:0${cardText}`).toBe(boardText);
});

test('acceptance 9: a flight card opens the map at the aircraft', async ({ app, page }) => {
  await followArrival(app);
  await app.open('/settings');

  await getCard(await openLockScreen(app), 'KL1002').click();

  await expect(app.getText('PH-BXA · Boeing 737-800')).toBeVisible();
  await expectCentered(app, page.getByTestId(/^aircraft-selected/));
});

test('acceptance 9: a flight card opens the last known position after a relaunch offline', async ({ app, page }) => {
  await followArrival(app);
  await app.goOffline();
  await app.open('/');

  await getCard(await openLockScreen(app), 'KL1002').click();

  await expectCentered(app, page.getByTestId(/^aircraft-selected/));
});

test('a widget opens its airport', async ({ app }) => {
  await seedPins(app, ['EHAM', 'KJFK']);
  await app.open('/settings');

  await getCard(await openLockScreen(app), 'KJFK').click();

  await expect(app.page).toHaveURL(/\/airport\/KJFK/);
});

test("the real layout draws the server's Live Activity payload", async ({ app, page }) => {
  await app.open('/boards');
  const registration = page.waitForResponse(
    (response) =>
      response.url() === `${API_URL}/follows` && response.request().postDataJSON()?.activities?.length === 1,
  );
  await pinFlight(app, 'KL1017');
  await registration;
  await app.stallRequests('/follows');

  await app.sendScenario('POST', 'departure', { gate: 'E7' });
  await app.sendScenario('POST', 'push/cycle');

  await expect(getCard(await openLockScreen(app), 'KL1017')).toContainText('E7');
});

test('acceptance 12: every screen uses the dim palette after a relaunch', async ({ app, page }) => {
  await app.open('/');
  await selectDimTheme(app);

  for (const path of ['/', '/search', '/airport/EHAM', '/boards', '/map', '/history', '/settings']) {
    await app.open(path);
    const landmark = page.getByRole('tablist').or(app.getButton('Back')).or(page.getByRole('searchbox')).first();
    await expect.poll(() => getSurfaceColor(landmark), path).toMatch(DIM_SURFACE_PATTERN);
  }
});

test('acceptance 12: widgets and cards use the dim palette after a relaunch', async ({ app }) => {
  await seedPins(app, ['EHAM']);
  await followArrival(app);
  await selectDimTheme(app);

  await app.open('/');

  await expect(getCard(await openLockScreen(app), 'KL1002')).toHaveCSS('background-color', DIM_CARD_COLOR);
  await app.getButton('Simulated data').click();
  await expect(getCard(await openHomeScreen(app), 'EHAM').first()).toHaveCSS('background-color', DIM_CARD_COLOR);
});
