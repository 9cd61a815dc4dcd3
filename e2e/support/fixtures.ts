import { expect, test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Each test starts as a fresh install against a reset server, and fails on an uncaught error in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page);
    await app.sendScenario('POST', 'reset');
    await provide(app);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
