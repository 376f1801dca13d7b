import { test as base, expect } from '@playwright/test';
import { row, trackedItem } from '@test/builders';
import { Creator } from '@test/Creator';
import { type LoopbackApi, startLoopbackApi } from '@test/loopbackApi';
import { serveSite } from '@test/site';

export const OFFLINE = "You're offline — results from history remain available";
export const DAILY_LIMIT = 'Daily data limit reached, try tomorrow';

/** Each test has its own API and site, and fails on any uncaught error in the page. */
export const test = base.extend<{ api: LoopbackApi; app: Creator }>({
  async api({ browserName: _ }, provide) {
    const api = await startLoopbackApi();
    await provide(api);
    api.close();
  },
  async app({ page, api }, provide) {
    const site = await serveSite(api.origin);
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(new Creator(page, site.origin));
    site.close();
    expect(errors).toEqual([]);
  },
});

export { expect };

export const withModel = (api) => ({ settings: { model: { url: `${api.origin}/v1`, name: 'small' } } });

export const fullSlots = (count = 3) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, slot) => [
      `tracker/live/${slot}`,
      row(trackedItem([9], { slot, keyword: `keyword ${slot}` })),
    ]),
  );

export async function expectScored(app, count = 30) {
  await expect(app.column('volume')).toHaveCount(count);
  await expect(app.id('more-ideas').or(app.id('score-chosen'))).toBeVisible();
}

export async function expectHistory(app, count) {
  await app.tap('tab-history');
  await expect(count === 0 ? app.text('No history yet') : app.id('history-row')).toHaveCount(count || 1);
}

export const numbersIn = async (locator) => (await locator.allTextContents()).map(Number);
