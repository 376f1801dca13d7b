import { row, trackedItem } from '@test/builders';

import { expect, test, withModel } from './fixtures';

/** Holds every answer back, and returns what lets them go. */
function holdAnswers(api) {
  const waiting = [];
  api.intervene = () => new Promise((resolve) => waiting.push(resolve));
  return () => waiting.forEach((release) => release());
}

test('what a test found goes when its field is edited', async ({ app, api }) => {
  await app.open('/settings', withModel(api));
  await app.id('data-key').fill('API key: abc123');
  await app.tap('test-data-key', 'test-model');
  await expect(app.text(/works, and is saved/)).toHaveCount(2);
  expect(api.log[0].params.key).toBe('abc123');

  await app.id('model-name').fill('other');
  await expect(app.text(/works, and is saved/)).toHaveText([/data key/]);
  await app.id('data-key').fill('invalid');
  await expect(app.text(/works, and is saved/)).toBeHidden();
  await app.tap('test-data-key');
  await expect(app.text(/key is not valid/)).toBeVisible();
  await app.id('data-key').fill('another');
  await expect(app.text(/key is not valid/)).toBeHidden();
});

test('offline, a key could not be tested', async ({ app, api }) => {
  api.intervene = () => 'drop';
  await app.open('/settings');
  await app.tap('test-data-key');
  await expect(app.text(/The data key could not be tested/)).toBeVisible();
});

test('Test waits for a model that takes minutes to load', async ({ app, api, page }) => {
  const release = holdAnswers(api);
  await page.clock.install();
  await app.open('/settings', withModel(api));
  await app.tap('test-model');
  await expect.poll(() => api.count('model')).toBe(1);
  await page.clock.fastForward('02:00');
  await expect(app.text(/can take a few minutes to load/)).toBeVisible();
  release();
  await expect(app.text('The model works, and is saved.')).toBeVisible();
});

test('a cancelled test hangs up, and neither saves nor complains', async ({ app, api, page }) => {
  holdAnswers(api);
  await app.open('/settings', withModel(api));
  await app.id('model-name').fill('large');
  await app.tap('test-model');
  await expect.poll(() => api.count('model')).toBe(1);
  await Promise.all([page.waitForEvent('requestfailed'), app.button('Cancel').click()]);
  await expect(app.id('save-model')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.reload();
  await expect(app.id('model-name')).toHaveValue('small');
});

test('a notice’s actions stand apart, on screen and in its text', async ({ app, page }) => {
  await page.setViewportSize({ width: 600, height: 844 });
  await app.open('/tracker', { key: 'invalid', rows: { 'tracker/live/0': row(trackedItem([9], {}, 30)) } });
  const notice = page.getByRole('alert').filter({ hasText: 'Open Settings' });
  await expect(notice).toHaveText(/not valid Open Settings Try again/);
  const [first, second] = await Promise.all(
    (await notice.getByRole('button').all()).map((action) => action.boundingBox()),
  );
  expect(second.x - first.x - first.width).toBeGreaterThanOrEqual(16);
});
