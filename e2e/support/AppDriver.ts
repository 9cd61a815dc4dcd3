import { expect, type Locator, type Page } from '@playwright/test';
import { API_URL } from './addresses';

/** Operates the app and the dev server's scenario routes. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens a link's path as a cold start, and acknowledges the disclaimer on the first launch. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(path);
    const isFirstLaunch = await this.page.evaluate(() => localStorage.getItem('settings') === null);
    if (isFirstLaunch) await this.getButton('I understand').click();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds text on the visible screen; inactive tabs and covered screens stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async selectTab(name: 'Airports' | 'Map' | 'History' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Calls `/dev/scenario/{path}` and returns its body. */
  async sendScenario<Body = unknown>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    data?: object,
  ): Promise<Body> {
    const response = await this.page.request.fetch(`${API_URL}/dev/scenario/${path}`, { method, data });
    await expect(response).toBeOK();
    const text = await response.text();
    return text === '' ? (undefined as Body) : JSON.parse(text);
  }

  /** Airplane mode: API requests fail, while the app, which a phone has installed, still loads. */
  async goOffline(): Promise<void> {
    await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  }

  /** Call before `open`. Stores `data` under `key` as an earlier launch would have, unless the key exists. */
  async seedStorage(key: string, data: object): Promise<void> {
    await this.page.addInitScript(
      (entry) => {
        if (localStorage.getItem(entry.key) === null) localStorage.setItem(entry.key, entry.text);
      },
      { key, text: JSON.stringify({ version: 1, data }) },
    );
  }

  /** Leaves requests whose path starts with `pathPrefix` unanswered, for loading states. */
  async stallRequests(pathPrefix: string): Promise<void> {
    await this.page.route(
      (url) => url.href.startsWith(API_URL + pathPrefix),
      () => {},
    );
  }

  /** Takes effect at the next launch. */
  async setLocationState(state: 'undetermined' | 'granted' | 'denied' | 'unavailable'): Promise<void> {
    await this.page.addInitScript((value) => localStorage.setItem('dev:location', value), state);
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 30, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 10, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }
}
