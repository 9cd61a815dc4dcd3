import type { AppDriver } from './support/AppDriver';
import { getFocusCard, pinFlight } from './support/boardSteps';
import { expect, test } from './support/fixtures';
import { followArrival, getNotifications, syncNow, waitForRegistration } from './support/followSteps';
import { getAirframeCard, getLegCards } from './support/historySteps';
import { openLockScreen } from './support/lockScreenSteps';

async function followArrivalWithBell(app: AppDriver): Promise<void> {
  await app.sendScenario('PUT', 'arrival', { phase: 'cruise' });
  await followArrival(app);
  await app.getButton('Notify on delay').click();
  await app.getButton('Notify me').click();
  await expect(app.getButton('Alerts on')).toBeVisible();
  await syncNow(app);
}

/** Both paths get a second chance to repeat the first notification. */
async function expectOneDelayNotification(app: AppDriver, flightNo: string): Promise<void> {
  const expected = {
    deliveryCount: 1,
    texts: [expect.stringMatching(new RegExp(`^${flightNo} is delayed 20 min.*Alerts can`))],
  };
  await expect.poll(() => getNotifications(app)).toEqual(expected);
  await app.sendScenario('POST', 'push/cycle');
  await syncNow(app);
  await syncNow(app);
  expect(await getNotifications(app)).toEqual(expected);
}

async function countPushedAlerts(app: AppDriver): Promise<number> {
  const pushes = await app.sendScenario<{ type: string }[]>('GET', 'push/messages');
  return pushes.filter(({ type }) => type === 'alert').length;
}

test('acceptance 7: a 20 minute delay is pushed exactly once', async ({ app }) => {
  await followArrivalWithBell(app);
  await app.sendScenario('POST', 'arrival', { delayMin: 20 });
  await syncNow(app);
  await app.sendScenario('POST', 'push/cycle');
  await expectOneDelayNotification(app, 'KL1002');
  expect(await countPushedAlerts(app)).toBe(1);
});

test('acceptance 7: with registration refused, the next poll notifies exactly once', async ({ app, page }) => {
  await page.clock.install();
  await app.sendScenario('PUT', 'push', { mode: 'refused' });
  await followArrivalWithBell(app);
  await expect(app.getText('Alerts may be late').last()).toBeVisible();
  await app.sendScenario('POST', 'arrival', { delayMin: 20 });
  await page.clock.fastForward('01:00');
  await expectOneDelayNotification(app, 'KL1002');
  expect(await countPushedAlerts(app)).toBe(0);
});

test('acceptance 7: a delay that moves TOBT too is one notification', async ({ app }) => {
  await app.open('/boards');
  await waitForRegistration(app, () => pinFlight(app, 'KL1017'));
  await app.getButton('Notify on delay of KL1017').click();
  await expect(app.getButton('Stop delay alerts for KL1017')).toBeVisible();
  await syncNow(app);
  await app.sendScenario('POST', 'departure', { delayMin: 20, tobtShiftMin: 20 });
  await app.sendScenario('POST', 'push/cycle');
  await expectOneDelayNotification(app, 'KL1017');
  expect(await countPushedAlerts(app)).toBe(1);
});

test('acceptance 10: an aircraft followed until landing has one leg, which a swipe deletes', async ({ app, page }) => {
  await app.sendScenario('PUT', 'arrival', { phase: 'descent' });
  await followArrival(app);
  await page.goto('about:blank');
  await app.sendScenario('POST', 'arrival', { phase: 'landed' });
  await app.sendScenario('POST', 'push/cycle');

  await app.open('/history');
  await getAirframeCard(app).click();
  await expect(getLegCards(app)).toHaveText([/EGLLEHAM.*Off \d\d:\d\d.*On \d\d:\d\d/]);
  await app.swipeLeft(getLegCards(app));
  await expect(getLegCards(app)).toHaveCount(0);
});

test('a tapped notification opens the boards while offline', async ({ app }) => {
  await app.sendScenario('POST', 'departure', { delayMin: 20 });
  await app.open('/boards');
  await pinFlight(app, 'KL1017');
  await app.getButton('Notify on delay of KL1017').click();
  await expect(app.getButton('Stop delay alerts for KL1017')).toBeVisible();
  await syncNow(app);
  await app.sendScenario('POST', 'push/cycle');
  await expect.poll(() => getNotifications(app)).toMatchObject({ deliveryCount: 1 });

  await app.goOffline();
  await app.open();
  await (await openLockScreen(app)).getByTestId('notification').click();
  await expect(getFocusCard(app, 'KL1017')).toBeVisible();
});

test('erasing all data removes the follows from the server', async ({ app }) => {
  await followArrivalWithBell(app);
  await app.selectTab('Settings');
  await app.getButton(/^Erase all data/).click();
  await app.getButton('Erase everything').click();
  await expect(app.getButton('I understand')).toBeVisible();

  await app.sendScenario('POST', 'arrival', { delayMin: 20 });
  await app.sendScenario('POST', 'push/cycle');
  expect(await countPushedAlerts(app)).toBe(0);
});
