import { expect, test } from './support/fixtures';

test('a link shows only the disclaimer on the first launch', async ({ app, page }) => {
  await page.goto('/airport/EHAM');
  await expect(app.getButton('I understand')).toBeVisible();
  await expect(app.getText('EHAM')).toBeHidden();
});

test('the link opens once the disclaimer is acknowledged', async ({ app }) => {
  await app.open('/airport/eham');
  await expect(app.page.getByRole('heading', { name: 'EHAM', exact: true })).toBeVisible();
});

test('the disclaimer is not shown again after a relaunch', async ({ app, page }) => {
  await app.open();
  await page.reload();
  await expect(app.getText('Pin an airport to begin')).toBeVisible();
});
