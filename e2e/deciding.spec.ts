import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { expect, expectScored, numbersIn, test } from './fixtures';

async function runSeed(app) {
  await app.open('/keywords');
  await app.enter('home workout');
  await expectScored(app);
}

async function exported(app) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('export')]);
  return Papa.parse(await readFile(await download.path(), 'utf8'), { header: true }).data;
}

test('a newcomer sees good, fair and poor phrases, and one that Shorts hold', async ({ app }) => {
  await app.open('/keywords', { key: null });
  await app.tap('suggestion');
  await expectScored(app);
  for (const hasText of [/Good ·/, /Fair ·/, /Poor ·/, /Shorts hold/])
    await expect(app.id('keyword-row').filter({ hasText }).first()).toBeVisible();
});

test('six whole rows fit a scrolled screen', async ({ app }) => {
  await runSeed(app);
  await app
    .id('keyword-row')
    .nth(2)
    .evaluate((row) => row.scrollIntoView());
  for (const place of [2, 7]) await expect(app.id('keyword-row').nth(place)).toBeInViewport({ ratio: 0.99 });
});

test('“How is this scored?” comes into view, and arrives at the row’s score', async ({ app }) => {
  await runSeed(app);
  const score = await app.column('opportunity').first().innerText();
  await app.tap('keyword-row');
  await app.button('How is this scored?').click();
  await expect(app.text(new RegExp(`^Opportunity is .* ${score}\\.$`))).toBeInViewport({ ratio: 1 });
  await expect(app.id('send-to-tags')).toBeInViewport();
});

test('making Shorts re-ranks with no request', async ({ app, api, page }) => {
  await runSeed(app);
  const held = app.id('keyword-row').filter({ hasText: 'Shorts hold' });
  const [phrases, requests] = [await held.getByTestId('keyword-phrase').allTextContents(), api.log.length];
  await app.tap('options');
  await page.getByRole('radio', { name: 'Shorts' }).click();
  await app.button('Done').click();
  expect(phrases).toContain(await app.column('phrase').first().innerText());
  await expect(held).toHaveCount(0);
  expect(api.log).toHaveLength(requests);
});

test('filters narrow the list, and Copy and Export follow them', async ({ app }) => {
  await runSeed(app);
  await app.tap('good-only');
  const scores = await numbersIn(app.column('opportunity'));
  expect(scores.length).toBeGreaterThan(0);
  expect(Math.min(...scores)).toBeGreaterThanOrEqual(50);

  await app.tap('good-only');
  await app.id('filter').fill(' SENIOR');
  await expect(app.column('phrase')).toHaveText(['home workout for seniors']);
  await app.tap('copy');
  expect(await app.clipboard()).toBe('home workout for seniors');
  expect(await exported(app)).toMatchObject([
    {
      Phrase: 'home workout for seniors',
      Opportunity: await app.column('opportunity').innerText(),
      Volume: await app.column('volume').innerText(),
      Region: 'US',
    },
  ]);

  await app.id('filter').fill('zebra');
  await app.button('Show all').click();
  await expectScored(app);
});

test('History finds a run by any phrase in it', async ({ app }) => {
  await runSeed(app);
  await app.tap('tab-history');
  await app.id('history-search').fill('zebra');
  await expect(app.id('history-row')).toHaveCount(0);
  await app.id('history-search').fill('Workout for Seniors');
  await expect(app.id('history-row')).toHaveCount(1);
});

test('the shortlist shows its age, and Refresh shows what moved', async ({ app, api, page }) => {
  await page.clock.install();
  await app.open('/keywords');
  await app.enter('rye bread, night photography');
  await expectScored(app, 2);
  for (const star of await app.id('star').all()) await star.click();
  await app.id('tool-input').clear();
  await expect(app.id('refresh')).toHaveText('Refresh · free');

  await page.clock.fastForward('48:00:00');
  for (const video of api.catalogue.search('rye bread')) video.views += 7000;
  await expect(app.id('shortlist-row')).toContainText(['2 days ago', '2 days ago']);
  await expect(app.id('refresh')).toHaveText('Refresh · 2 searches');
  await app.tap('refresh');
  await expect(app.id('shortlist-row').filter({ hasText: 'rye bread' })).toContainText(/just now.*Vol\s▲7/);
  expect(api.count('search')).toBe(4);

  await app.tap('sort-volume', 'sort-volume');
  const [lower, higher] = await exported(app);
  expect(Number(lower.Volume)).toBeLessThan(Number(higher.Volume));
});

test('a phrase starred before it was scored is scored from the shortlist', async ({ app, api }) => {
  api.intervene = () => 'drop';
  await app.open('/keywords');
  await app.enter('rye bread, night photography');
  await expect(app.id('resume')).toBeVisible();
  await app.tap('star');

  api.intervene = () => undefined;
  api.log.length = 0;
  await app.open('/keywords');
  await app.tap('shortlist-row');
  await app.button(/^Score.* · 1 search$/).click();
  await expect(app.id('top-video')).toHaveCount(10);
  expect(api.count('search')).toBe(1);
});
