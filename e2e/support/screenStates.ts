import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

const COLOR_SCHEMES = { dim: 'dark', bright: 'light' } as const;
const TRANSITION_DURATION_MS = 400;

/**
 * Registers two tests for each state: one writes its screenshots in both themes, and one runs axe on it.
 * A state's function brings the app into that state and waits until it is visible.
 */
export function defineScreenStates(
  screenName: string,
  states: Record<string, (app: AppDriver) => Promise<void>>,
): void {
  for (const [stateName, enterState] of Object.entries(states)) {
    test(`screenshot: ${screenName} ${stateName}`, async ({ app, page }, { project }) => {
      await enterState(app);
      for (const [paletteName, colorScheme] of Object.entries(COLOR_SCHEMES)) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        const deviceName = project.name.replace('screenshots-', '');
        await page.screenshot({
          path: `screenshots/${deviceName}/${screenName}-${stateName}-${paletteName}.png`,
        });
      }
    });

    test(`accessibility: ${screenName} ${stateName}`, async ({ app, page }) => {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await enterState(app);
      // Polling lets a fade end, during which text has less contrast.
      await expect.poll(() => findSeriousViolations(page)).toEqual([]);
    });
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

/** Makes the window tall enough to show a scrolling screen whole. */
export async function setWindowHeight(page: Page, height: number): Promise<void> {
  await page.setViewportSize({ width: page.viewportSize()!.width, height });
}

/** Narrows the window to the smallest supported width, which is also a tablet's narrowest split view. */
export async function setNarrowWindow(page: Page): Promise<void> {
  await page.setViewportSize({ width: 320, height: 640 });
}

/** Call before `open`. Browsers have no system text size, so this doubles the sizes in the app's style rules. */
export async function setLargeText(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      // Browsers also ignore `maxFontSizeMultiplier`, which holds the countdown's 38 pt to 120%.
      const scaledRule = rule.replace(
        /(font-size|line-height):([\d.]+)px/g,
        (_, property, size) => `${property}:${size * (size >= 38 ? 1.2 : 2)}px`,
      );
      return insertRule.call(this, scaledRule, index);
    };
  });
}
