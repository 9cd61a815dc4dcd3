import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { addArrivalToHistory, getAirframeCard, getDayTotals, getLegCards } from './support/historySteps';

async function openArrivalLegs(app: AppDriver, setup: object): Promise<void> {
  await app.sendScenario('PUT', 'arrival', setup);
  await addArrivalToHistory(app);
  await getAirframeCard(app).click();
  await expect(getLegCards(app).first()).toBeVisible();
}

/** Closes the app, lands the flight, and opens the airframe after a cold start. */
async function landWhileClosed(app: AppDriver): Promise<void> {
  await app.page.goto('about:blank');
  await app.sendScenario('POST', 'arrival', { phase: 'landed' });
  await app.open('/history');
  await getAirframeCard(app).click();
}

test('acceptance 10: a landing while the app is closed gives one leg with off and on times', async ({ app }) => {
  await openArrivalLegs(app, { phase: 'descent' });
  await expect(getLegCards(app)).toHaveText([/EGLL.*Off \d\d:\d\dIn flight/]);

  await landWhileClosed(app);

  await expect(getLegCards(app)).toHaveText([/EGLLEHAM.*Off \d\d:\d\d.*On \d\d:\d\d.*Takeoff.*Landed$/]);
});

test('acceptance 10: an aircraft first seen in cruise gets one leg with an unknown origin', async ({ app }) => {
  await openArrivalLegs(app, { phase: 'descent', isFirstSeenInCruise: true });

  await landWhileClosed(app);

  await expect(getLegCards(app)).toHaveText([/EHAMUnknown airportFirst seen \d\d:\d\dZ.*On \d\d:\d\d.*Landed$/]);
});

test('acceptance 10: a swiped leg stays deleted after the next refresh', async ({ app, page }) => {
  await openArrivalLegs(app, { phase: 'landed' });

  await app.swipeLeft(getLegCards(app));
  await expect(app.getText('KLM1002 deleted')).toBeVisible();
  await app.open('/history');
  await getAirframeCard(app).click();

  await expect(page.getByRole('heading', { name: 'No flights yet' })).toBeVisible();
  await expect(getLegCards(app)).toHaveCount(0);
});

test('Undo returns a swiped day, which can be swiped again', async ({ app }) => {
  await openArrivalLegs(app, { phase: 'landed' });

  await app.swipeLeft(getDayTotals(app));
  await expect(getLegCards(app)).toHaveCount(0);
  await app.getButton('Undo').click();
  await expect(getLegCards(app)).toHaveCount(1);
  await app.swipeLeft(getDayTotals(app));

  await expect(getLegCards(app)).toHaveCount(0);
});

test('a swiped airframe leaves History empty', async ({ app }) => {
  await addArrivalToHistory(app);

  await app.swipeLeft(getAirframeCard(app));

  await expect(app.getText('Track an aircraft’s day')).toBeVisible();
});

test('tablet: a leg opens its track with both airports', async ({ app }) => {
  await openArrivalLegs(app, { phase: 'landed' });

  await getLegCards(app).click();

  await expect(app.getText('EGLL to EHAM')).toBeVisible();
  await expect(app.getButton('EGLL')).toBeInViewport();
  await expect(app.getButton('EHAM')).toBeInViewport();
});
