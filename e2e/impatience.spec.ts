import { row, trackedItem } from '@test/builders';

import { expect, expectHistory, expectScored, fullSlots, test, withModel } from './fixtures';

/** Two taps with no frame between them, before the screen can react to the first. */
const tapTwice = (locator) => locator.first().evaluate((element) => [element.click(), element.click()]);

test('double taps spend and save once', async ({ app, api }) => {
  api.latencyMs = 20;
  await app.open('/', { settings: { ...withModel(api).settings, phraseCount: 10 } });
  for (const [tool, typed, result] of [
    ['keywords', 'home workout', 'more-ideas'],
    ['tags', 'sourdough', 'tag-chip'],
    ['extract', 'smplphon001', 'tag-chip'],
    ['audit', '@ninthloaf', 'audit-score'],
    ['titles', 'yoga', 'title-row'],
    ['hashtags', 'yoga', 'hashtag-group'],
    ['description', 'yoga', 'description-counter'],
  ]) {
    await tapTwice(app.id(`open-${tool}`));
    await app.id('tool-input').fill(typed);
    await tapTwice(app.id('tool-run'));
    await expect(app.id(result).first()).toBeVisible();
    await app.id('tool-input').press('Enter');
    await tapTwice(app.id('back'));
  }
  expect(api.count('search')).toBe(12);
  await expectHistory(app, 7);
  await app.tap('tab-settings');
  await expect(app.id('remaining-audits')).toHaveText('2');
  await expect(app.id('remaining-searches')).toHaveText('88');
});

test('double taps hand off, track and check once', async ({ app, api }) => {
  await app.open('/keywords', { settings: { phraseCount: 10 } });
  await app.enter('home workout');
  await expectScored(app, 10);
  // The second tap falls where the sheet's own buttons appear.
  await app
    .id('keyword-row')
    .nth(3)
    .dblclick({ position: { x: 100, y: 60 } });
  await app.tap('sheet-close', 'keyword-seed');
  await tapTwice(app.id('send-to-tracker'));
  await app.id('tracker-link').fill(api.catalogue.search('home workout')[0].id);
  await tapTwice(app.id('tracker-save'));
  await tapTwice(app.id('tracker-check'));
  await expect(app.text(/^2 checks/)).toBeVisible();
  await app.tap('back');
  await expectScored(app, 10);
  await app.tap('tab-tracker');
  await expect(app.id('tracker-item')).toHaveCount(1);
  expect(api.count('search')).toBe(12);
});

test('the second tap on what closes a sheet does not land on the screen beneath', async ({ app, page }) => {
  await app.open('/keywords', { settings: { phraseCount: 10 } });
  await app.enter('home workout');
  await expectScored(app, 10);
  const phrase = await app.column('phrase').first().innerText();
  await app.tap('keyword-row');
  await app.id('explore').dblclick({ position: { x: 5, y: 20 } });
  await expect(app.id('keyword-seed')).toContainText(phrase);

  await app.tap('keyword-seed');
  await app.id('sheet-close').dblclick();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.id('sort-opportunity')).toBeChecked();
});

test('a double tap on an offer earns one reward', async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-06T12:00:00Z' });
  const quota = row({ auditCreditsToday: 0, auditDate: '2027-01-06', bonusSlots: 0 });
  await app.open('/audit', { rows: { quota } });
  await tapTwice(app.id('reward-offer'));
  await expect(app.id('reward')).toBeVisible();
  await page.clock.runFor(40_000);
  await expect(app.id('audit-credits')).toHaveText('2 audits left today');
});

test('tab and Back storms mid-run leave the run whole', async ({ app, api, page }) => {
  api.latencyMs = 150;
  await app.open('/', { rows: fullSlots() });
  await app.enter('home workout', 'home-seed');
  for (let lap = 0; lap < 6; lap++) await app.tap('tab-tracker', 'tab-history', 'tab-settings', 'tab-tools');
  await expectScored(app);
  for (let lap = 0; lap < 5; lap++) {
    await app.tap('keyword-row', 'send-to-tracker');
    await (lap % 2 ? page.goBack() : tapTwice(app.id('back')));
  }
  await expectScored(app);
  await app.tap('back');
  await expect(app.id('home-seed')).toBeVisible();
  expect(api.count('search')).toBe(31);
  await expectHistory(app, 1);
});

test('a new seed mid-run shows only its own phrases', async ({ app, api }) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.intervene = ({ method }) => (method === 'search' && api.count('search') > 1 ? held : undefined);
  await app.open('/keywords');
  await app.enter('home workout');
  await expect.poll(() => api.count('search')).toBe(7);
  await app.enter('sourdough bread');
  await expect(app.id('keyword-seed')).toContainText('sourdough bread');
  release();
  await expectScored(app);
  expect(
    (await app.column('phrase').allTextContents()).filter((phrase) => !phrase.includes('bread')),
  ).toEqual([]);
  expect(api.log.filter(({ params }) => params.q && !params.q.includes('bread'))).toHaveLength(7);
  await expectHistory(app, 2);
});

test('Pacific midnight restores searches, and a clock set back grants no second check', async ({
  app,
  api,
  page,
}) => {
  const before = Date.parse('2027-01-07T07:58:00Z');
  await page.clock.install({ time: before });
  const item = { ...trackedItem([20]), lastCheckedAt: new Date(before).toISOString() };
  const searches = row({ day: '2027-01-06', used: 100, refused: false, otherKeys: {} });
  await app.open('/tags', { rows: { searches, 'tracker/live/0': row(item) } });
  await app.enter('home workout');
  await expect(app.text('The limit resets at 9:00 AM your time.')).toBeVisible();
  expect(api.log).toEqual([]);

  await page.clock.fastForward('30:00');
  await app.button('Try again').click();
  await expect(app.id('tag-counter')).toBeVisible();
  api.pin = { videoId: item.videoId, rank: 4 };
  await app.tap('tab-tracker', 'tracker-item', 'tracker-check');
  await expect(app.id('tracker-rank')).toHaveText('#4');

  await page.clock.setSystemTime(before + 5 * 60_000);
  await page.reload();
  await expect(app.id('tracker-check')).toBeDisabled();
  await app.tap('tab-settings');
  await expect(app.id('remaining-searches')).toHaveText('98');
});

test('a pasted megabyte is refused, and markup stays text', async ({ app, api }) => {
  await app.open('/keywords');
  await app.enter('home workout '.repeat(80_000));
  await expect(app.text('Too long: use at most 30 phrases of 60 characters')).toBeVisible();
  expect(api.log).toEqual([]);

  const markup = '<img src=x onerror=alert(1)> &key=1';
  await app.enter(`${markup} | -b`);
  await expect(app.id('keyword-seed').getByTestId('keyword-phrase')).toHaveText(`${markup} b`);
  await expect.poll(() => api.log[0]?.params).toMatchObject({ q: `${markup} b`, key: 'secret-data-key' });
});
