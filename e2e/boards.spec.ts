import { getFlightRow, getFocusCard, pinFlight, searchBoard } from './support/boardSteps';
import { BRIGHT_URGENT_COLOR } from './support/colors';
import { expect, test } from './support/fixtures';

test('acceptance 6: a focus flight 4 minutes from TOBT has a red countdown that ticks every second', async ({
  app,
  page,
}) => {
  await app.open('/airport/EHAM');
  await app.sendScenario('POST', 'departure', { tobtInMin: 4 });
  await app.getButton('Schiphol boards').click();

  await pinFlight(app, 'KL1017');

  const countdown = getFocusCard(app, 'KL1017').getByRole('timer');
  await expect(countdown).toHaveText(/^00:0[2-4]:\d\d$/);
  await expect(countdown).toHaveCSS('color', BRIGHT_URGENT_COLOR);
  const shownSeconds = await countdown.evaluateHandle((element) => {
    const values: number[] = [];
    const observer = new MutationObserver(() => values.push(Number(element.textContent.slice(-2))));
    observer.observe(element, { characterData: true, childList: true, subtree: true });
    return values;
  });
  await page.waitForFunction((values) => values.some((value, index) => value === values[index - 1]! - 1), shownSeconds);
});

test('a focus flight counts down after a relaunch without a connection', async ({ app }) => {
  await app.open('/boards');
  await pinFlight(app, 'KL1017');
  await expect(app.page.getByRole('timer')).toBeVisible();
  await app.goOffline();

  await app.open('/boards');

  await expect(app.getText('stale')).toBeVisible();
  await expect(getFocusCard(app, 'KL1017').getByRole('timer')).toHaveText(/^00:\d\d:\d\d$/);
});

test('a row found by its codeshare opens the aircraft on the map', async ({ app }) => {
  await app.open('/boards');
  await searchBoard(app, 'dl 9402');

  await getFlightRow(app, 'KL1002').click();

  await expect(app.getText('KLM1002').first()).toBeVisible();
});

test('a board of 1,500 flights mounts only the visible rows, and finds its last flight', async ({ app, page }) => {
  await app.sendScenario('POST', 'sources', { board: 'large' });
  await app.open('/boards');
  const pinButtons = page.getByRole('button', { name: /^Pin / });
  await expect(pinButtons.first()).toBeVisible();
  expect(await pinButtons.count()).toBeLessThan(50);

  await searchBoard(app, 'or 1700');

  await expect(getFlightRow(app, 'OR1700')).toBeVisible();
});
