import type { AppDriver } from './AppDriver';
import { API_URL } from './addresses';
import { expect } from './fixtures';
import { openArrivalSheet } from './mapSteps';

/** Follows the scripted arrival, KL1002, and waits for its first registration. */
export async function followArrival(app: AppDriver): Promise<void> {
  await openArrivalSheet(app);
  await waitForRegistration(app, () => app.getButton('Follow').click());
  await expect(app.getButton('Following')).toBeVisible();
}

/** Runs `action`, and waits until the server has answered the registration that it causes. */
export async function waitForRegistration(app: AppDriver, action: () => Promise<void>): Promise<void> {
  const request = app.page.waitForRequest((sent) => sent.url() === `${API_URL}/follows` && sent.method() === 'PUT');
  await action();
  await (await request).response();
}

/** Makes the app sync, as it does on returning to the foreground, and waits for the statuses. */
export async function syncNow(app: AppDriver): Promise<void> {
  const request = app.page.waitForRequest(`${API_URL}/follows/status`);
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await (await (await request).response())?.finished();
}

/** Call before `open`. */
export async function denyNotifications(app: AppDriver): Promise<void> {
  await app.page.addInitScript(() =>
    localStorage.setItem('dev:notifications', JSON.stringify({ version: 0, state: { permission: 'denied' } })),
  );
}

/** `deliveryCount` includes notifications that replaced another on screen. */
export async function getNotifications(app: AppDriver): Promise<{ deliveryCount: number; texts: string[] }> {
  const { state } = await app.page.evaluate(() => JSON.parse(localStorage.getItem('dev:notifications')!));
  const texts = state.delivered.map(({ title, body }: { title: string; body: string }) => `${title}. ${body}`);
  return { deliveryCount: state.deliveryCount, texts };
}
