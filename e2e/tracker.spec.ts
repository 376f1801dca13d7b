import { row, trackedItem } from '@test/builders';

import { latestUploads } from '@/services/videoData/sampleVideoData';

import { expect, fullSlots, test } from './fixtures';

const VIDEO = 'smplhome000';
const LINK = `https://youtu.be/${VIDEO}`;
const BAD_KEY = 'Your YouTube data key is not valid';
const NOT_FOUND = 'Video not found or not public';

const tracking = (...item) => ({ 'tracker/live/0': row(trackedItem(...item)) });
const withChannel = (channel) => ({ settings: { myChannels: { live: { ...channel, setsSize: true } } } });

async function save(app, link = LINK) {
  await app.id('tracker-keyword').fill('home workout');
  await app.enter(link, 'tracker-link');
}

async function enterGoodKey(app) {
  await app.id('data-key').fill('good-key');
  await app.tap('test-data-key');
  await expect(app.text(/works, and is saved/)).toBeVisible();
  await app.tap('tab-tracker');
}

async function cacheSearch(app, device) {
  await app.open('/tags', device);
  await app.enter('home workout');
  await expect(app.id('tag-counter')).toBeVisible();
}

test('a hand-off offers my ranking video first, and tracks it free with its score and rivals', async ({
  app,
  api,
}) => {
  const { channels, videos } = api.catalogue;
  const channel = channels.find(({ handle }) => handle === '@ninthloaf');
  const [latest] = latestUploads(api.catalogue, channel.id).filter(({ kind }) => kind !== 'unaired');
  const old = { ...latest, id: 'myoldvideo0', title: 'My oldest video', publishedAt: '2012-01-01T00:00:00Z' };
  videos.push(old);
  api.pin = { videoId: old.id, rank: 7 };
  await cacheSearch(app, withChannel(channel));

  await app.open(`/track?q=home+workout&video=${old.id}&opportunity=64`);
  const offered = app.id('tracker-upload');
  await expect(offered.first()).toContainText(/My oldest video.*Ranks #7/);
  await expect(offered.nth(1)).toContainText(latest.title);
  await expect(offered.filter({ hasText: old.title })).toHaveCount(1);
  await expect(app.id('tracker-save')).toContainText('up to 3 searches');
  await app.tap('tracker-upload');
  await expect(offered.first()).toBeChecked();
  await expect(app.id('tracker-save')).toContainText('free');

  await app.tap('tracker-save');
  await expect(app.id('tracker-rank')).toHaveText('#7');
  await expect(app.id('tracker-item')).toContainText('Opportunity 64 on');
  const above = api.catalogue
    .search('home workout')
    .filter(({ id }) => id !== old.id)
    .slice(3, 6);
  await expect(app.id('tracker-rival')).toContainText(
    above.map(({ title }, index) => `${title}#${index + 4}`),
  );
  await expect(app.id('tracker-check')).toContainText('up to 3 searches');
  expect(api.count('search')).toBe(1);
});

test('a channel with no uploads says so, and another keyword does not take the score', async ({
  app,
  api,
}) => {
  const channel = api.catalogue.channels.find(({ handle }) => handle === '@emptyshelf');
  await app.open('/track?q=sourdough&opportunity=64', withChannel(channel));
  await expect(app.text(/has no public uploads/)).toBeVisible();
  await save(app);
  await expect(app.id('tracker-item')).toContainText('home workout');
  await expect(app.id('tracker-item')).not.toContainText('Opportunity');
});

test('a failed daily check says why in the list and on its item, and a good key mends it', async ({
  app,
  api,
}) => {
  api.pin = { videoId: VIDEO, rank: 4 };
  await app.open('/tracker', { key: 'invalid', rows: tracking([9], {}, 30) });
  await expect(app.text('1 daily check failed')).toBeVisible();
  await expect(app.text(BAD_KEY)).toBeVisible();
  await app.tap('tracker-item');
  await expect(app.id('tracker-check')).toBeVisible();
  await expect(app.text(BAD_KEY)).toBeVisible();
  await expect(app.id('tracker-rank')).toHaveText('#9');

  await app.button('Open Settings').click();
  await enterGoodKey(app);
  await expect(app.id('tracker-rank')).toHaveText('#4');
  await expect(app.text(BAD_KEY)).toBeHidden();
});

test("the form's error goes with the key or the link that caused it", async ({ app }) => {
  const unknown = 'https://youtu.be/notinsample';
  await app.open('/tracker/add', { key: null });
  await save(app, unknown);
  await app.button('Add a key').click();
  await enterGoodKey(app);
  await expect(app.id('tracker-link')).toHaveValue(unknown);
  await expect(app.text(/not in the sample library/)).toBeHidden();

  await app.tap('tracker-save');
  await expect(app.text(NOT_FOUND)).toBeVisible();
  await app.id('tracker-link').fill(LINK);
  await expect(app.text(NOT_FOUND)).toBeHidden();
});

test('a slow Save into the last slot shows its item after a change of tab', async ({ app, api }) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.intervene = () => held;
  await app.open('/tracker', { rows: fullSlots(2) });
  await app.tap('tracker-add');
  await save(app);
  await app.tap('tab-settings');
  release();
  await expect(app.id('remaining-slots')).toHaveText('0 of 3');
  await app.tap('tab-tracker');
  await expect(app.id('tracker-item')).toHaveCount(3);
  await expect(app.id('tracker-item').first()).toContainText('home workout');
});

test('a first rank from an old page gives its age, with Check now beside it', async ({ app, api, page }) => {
  await page.clock.install();
  api.pin = { videoId: VIDEO, rank: 40 };
  await cacheSearch(app);
  await page.clock.fastForward('05:00:00');
  api.pin = { videoId: VIDEO, rank: 3 };
  await app.tap('tab-tracker', 'tracker-add');
  await save(app);
  await expect(app.id('tracker-item')).toContainText(/#40\s*5 hours ago/);
  await app.id('tracker-item').getByTestId('tracker-check').click();
  await expect(app.id('tracker-item')).toContainText(/#3\s*▲37\s*just now/);
});

test('Check now works again by the time that it gave', async ({ app, page }) => {
  const checkedAt = '2027-01-06T11:15:40.000Z';
  await page.clock.setFixedTime('2027-01-06T12:15:39Z');
  const item = { ...trackedItem([20]), lastCheckedAt: checkedAt, lastManualCheckAt: checkedAt };
  await app.open('/tracker/item?id=item-0', { rows: { 'tracker/live/0': row(item) } });
  await expect(app.text(/The next is at 1:16\sPM/)).toBeVisible();
  await expect(app.id('tracker-check')).toBeDisabled();
  await page.clock.setFixedTime('2027-01-06T12:15:40Z');
  await app.tap('tracker-check');
  await expect(app.text(/^2 checks/)).toBeVisible();
});

test('a video that is gone says so, and spends no search', async ({ app, api }) => {
  await app.open('/tracker', { rows: tracking([9], { videoId: 'nowprivate0' }, 30) });
  await expect(app.id('tracker-rank')).toHaveText(NOT_FOUND);
  await app.tap('tracker-item', 'tracker-check');
  await expect.poll(() => api.count('videos')).toBe(2);
  await expect(app.id('tracker-check')).toBeEnabled();
  expect(api.count('search')).toBe(0);
});

test('with the key removed, live items are counted and say why they wait', async ({ app }) => {
  await app.open('/tracker', { key: null, rows: fullSlots() });
  await expect(app.text('3 of 3 slots used')).toBeVisible();
  await expect(app.text(/^3 items wait for a YouTube data key/)).toBeVisible();
  await app.tap('tracker-item');
  await expect(app.text(/^1 item waits/)).toBeVisible();
  await expect(app.id('tracker-check')).toBeDisabled();
});

test('an item shows its whole title, and both charts show a fall out of the top 100', async ({ app }) => {
  const videoTitle = 'A very long title that goes on and on, '.repeat(3).trim();
  const rows = tracking([20, 12, 12, ...Array(10).fill(null)], { videoTitle });
  await app.open('/tracker/item?id=item-0', { rows });
  expect(await app.text(videoTitle).evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  for (const chart of ['sparkline', 'rank-chart']) {
    const points = app.id(chart).locator('circle');
    await expect(points).toHaveCount(13);
    const depths = await points.evaluateAll((all) => all.map((point) => Number(point.getAttribute('cy'))));
    expect(Math.min(...depths.slice(3))).toBeGreaterThan(Math.max(...depths.slice(0, 3)));
  }
});
