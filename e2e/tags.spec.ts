import { upload } from '@test/builders';

import { expect, expectHistory, test } from './fixtures';

const by = (channelTitle, views, ...tags) =>
  upload({ id: `video${views}`.padEnd(11, '0'), channelId: channelTitle, channelTitle, views, tags });

const VIDEOS = [
  by('Ninth Loaf TV', 9, 'ninth loaf', 'my cat', 'starter, "crumb"'),
  by('Crumb Almanac', 8, 'Starter', 'crumbalmanac rye'),
  by('Warm Shelf', 7, 'rye bread', 'dark rye'),
];

test.beforeEach(({ api }) => {
  api.catalogue = { ...api.catalogue, videos: VIDEOS, search: () => VIDEOS };
});

test('the default Copy leads with the phrase, names no other channel, and says what it costs', async ({
  app,
  page,
}) => {
  const mine = { id: 'UC1', title: 'Crumb Almanac', handle: null, subscribers: 5, uploadsPlaylistId: null };
  await app.open('/tags?q=Rye Bread', { settings: { myChannels: { live: { ...mine, setsSize: true } } } });
  await expect(app.id('tags-cost')).toHaveText('Cost: 1 search');
  await app.tap('tool-run', 'copy');
  expect(await app.clipboard()).toBe('rye bread,starter,crumbalmanac rye,dark rye');
  await expect(page.getByRole('checkbox', { name: 'starter, used by 2 channels' })).toHaveText('starter×2');
  await expect(page.getByRole('checkbox', { name: 'my cat' })).not.toBeChecked();
  await expect(app.text('ninth loaf')).toBeHidden();
  await expect(app.id('tags-cost')).toHaveText('Cost: free');
});

test('own tags count against the limit, and the same phrase returns to them the next day', async ({
  app,
  api,
  page,
}) => {
  await page.clock.install();
  await app.open('/tags');
  await app.enter('rye bread');
  await page.getByRole('checkbox', { name: 'dark rye' }).click();
  await app.tap('add-tags', 'own-tags-save');
  await expect(app.text('Type at least one tag')).toBeVisible();
  await app.id('own-tags').fill(`- my bakery\n- ${'x'.repeat(490)}`);
  await app.tap('sheet-close', 'add-tags', 'own-tags-save');
  await expect(app.id('copy')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'xxx' }).click();
  await expect(app.id('tag-counter')).toHaveText('31/500');

  await page.clock.fastForward('24:00:00');
  await page.reload();
  await app.enter('RYE bread');
  await app.tap('copy');
  expect(await app.clipboard()).toBe('rye bread,my bakery,starter');
  expect(api.count('search')).toBe(2);
  await expectHistory(app, 1);
});

test('the Extractor reads a wrapped link, shows tags exactly and copies them apart', async ({ app, api }) => {
  await app.open('/extract');
  const address = encodeURIComponent(`https://www.youtube.com/watch?v=${VIDEOS[0].id}`);
  await app.id('tool-input').fill(`https://www.google.com/url?sa=t&url=${address}`);
  await expect(app.id('tag-chip')).toHaveText(VIDEOS[0].tags);
  await app.tap('copy');
  expect(await app.clipboard()).toBe('ninth loaf,my cat,starter,crumb');
  expect(api.log).toHaveLength(1);
});

test('refused text leaves one message, and no earlier result or failure', async ({ app, page }) => {
  await app.open('/extract');
  for (const [typed, answer] of [
    [VIDEOS[0].id, app.id('copy')],
    ['missing0000', app.text('Video not found or not public')],
  ]) {
    await app.enter(typed);
    await expect(answer).toBeVisible();
    await app.enter('not a link');
    await expect(page.getByRole('alert')).toHaveText(['Not a video link']);
    await app.id('tool-input').fill('not a');
    await expect(app.text('Not a video link')).toBeHidden();
    await expect(answer).toBeHidden();
  }
});
