import { row } from '@test/builders';

import { sum } from '@/utils/numbers';

import { expect, expectHistory, expectScored, numbersIn, test, withModel } from './fixtures';

const ascending = (numbers) => [...numbers].sort((a, b) => a - b);

test('from a seed to tags to a tracked rank, for one search a phrase', async ({ app, api, page }) => {
  await app.open('/', withModel(api));
  await app.id('home-seed').fill(' Home  Workout ');
  await expect(app.id('run-cost')).toContainText('up to 31 searches. 100 left today');
  await app.id('home-seed').press('Enter');
  await expectScored(app);
  await expect(app.id('keyword-seed').getByTestId('keyword-volume')).toBeVisible();

  await app.tap('sort-volume');
  const phrases = await app.column('phrase').allTextContents();
  const chosen = app.id('keyword-row').nth(20);
  await chosen.click();
  const { y } = await chosen.boundingBox();
  await expect(app.id('top-video')).toHaveCount(10);
  await app.tap('send-to-tags');
  await expect(app.id('tool-input')).toHaveValue(phrases[20]);
  await expect(app.id('tag-chip').first()).toBeVisible();

  await app.tap('back');
  await chosen.click();
  await app.tap('send-to-tracker');
  await expect(app.id('tracker-keyword')).toHaveValue(phrases[20]);
  await app.id('tracker-link').fill(`youtu.be/${api.catalogue.search(phrases[20])[2].id}`);
  await app.tap('tracker-save');
  await expect(app.id('tracker-rank')).toHaveText('#3');

  await page.goBack();
  await expect(app.column('phrase')).toHaveText(phrases);
  expect(await chosen.boundingBox()).toMatchObject({ y });
  expect(api.count('search')).toBe(31);
  await expectHistory(app, 2);
});

test('a newcomer finishes the whole flow on labelled samples, by taps alone', async ({ app, api }) => {
  await app.open('/keywords', { key: null });
  await app.tap('suggestion');
  await expectScored(app);
  await expect(app.text(/^Sample data/)).toBeVisible();
  await app.tap('share');
  await expect.poll(() => app.clipboard()).toContain('Sample data');
  await app.tap('keyword-row', 'send-to-tracker', 'suggestion', 'tracker-save');
  await expect(app.id('tracker-rank')).toHaveText('#2');
  await app.tap('tab-history');
  await expect(app.id('history-row')).toContainText('Sample');

  await app.tap('tab-tools', 'back');
  await app.enter('quantum knitting');
  await expect(app.text(/not in the sample library/)).toBeVisible();
  expect(api.log).toEqual([]);

  await app.button('Add a key').click();
  await app.id('data-key').fill('any-key');
  await app.tap('test-data-key', 'tab-tracker');
  await expect(app.text('0 of 3 slots used')).toBeVisible();
  await expect(app.id('tracker-item')).toContainText('Sample');
});

test('rows sort, reverse and copy', async ({ app }) => {
  await app.open('/keywords');
  await app.enter('sourdough bread');
  await expectScored(app);
  for (const [sort, column, isAscending] of [
    [null, 'opportunity', false],
    ['sort-volume', 'volume', false],
    ['sort-volume', 'volume', true],
    ['sort-competition', 'competition', true],
    ['sort-competition', 'competition', false],
  ]) {
    if (sort) await app.tap(sort);
    const figures = await numbersIn(app.column(column));
    expect(figures).toEqual(isAscending ? ascending(figures) : ascending(figures).reverse());
  }
  await app.tap('copy');
  expect((await app.clipboard()).split('\n')).toEqual(await app.column('phrase').allTextContents());
});

test('a sort starts from the top, and leaves every row drawn', async ({ app }) => {
  await app.open('/keywords');
  await app.enter('home workout');
  await expectScored(app);
  await app.id('keyword-row').last().scrollIntoViewIfNeeded();
  await app.tap('sort-volume');
  await expect(app.id('keyword-row').first()).toBeInViewport({ ratio: 1 });
  await expect(app.id('keyword-row').getByTestId('star').filter({ visible: true })).toHaveCount(30);
});

test('a sheet holds the keyboard while it is open, and gives it back', async ({ app, page }) => {
  await app.open('/keywords', { settings: { phraseCount: 10 } });
  await app.enter('home workout');
  await expectScored(app, 10);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toHaveCount(0);

  for (const place of [3, 7]) {
    const row = app.id('keyword-row').nth(place);
    await row.getByRole('button').first().press('Enter');
    await expect(sheet).toHaveAccessibleName(await row.getByTestId('keyword-phrase').innerText());
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveAttribute('aria-label', /^Shortlist|^Close/);
    await page.keyboard.press('Escape');
    await expect(sheet).toHaveCount(0);
    await expect(row.getByRole('button').first()).toBeFocused();
  }
});

test('Escape steps back from a picker, and then closes its sheet', async ({ app, page }) => {
  await app.open('/keywords');
  await app.tap('options', 'option-region');
  await page.getByLabel('Find a region').press('Escape');
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Options');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a link fills a tool but spends nothing', async ({ app, api }) => {
  for (const path of ['/keywords', '/tags']) {
    await app.open(`${path}?q=home%20workout&ticket=guess`);
    await expect(app.id('tool-input')).toHaveValue('home workout');
    await app.tap('back');
    await expect(app.id('home-seed')).toBeVisible();
  }
  expect(api.log).toEqual([]);
});

test('a failed model gives scored variations and a retry', async ({ app, api }) => {
  api.intervene = ({ method }) => (method === 'model' ? [503, {}] : undefined);
  await app.open('/keywords', withModel(api));
  await app.enter('home workout');
  await expect(app.id('run-progress')).toContainText('10/10 scored');
  await expect(app.text(/only variations of your seed/)).toBeVisible();
  const paidFor = await app.column('phrase').allTextContents();

  await app.tap('retry-model');
  await expect(app.text(/failed or timed out again/)).toBeVisible();
  api.intervene = () => undefined;
  await app.tap('retry-model');
  const all = new Set([...paidFor, ...api.phrases]);
  await expect(app.id('run-progress')).toContainText(`${all.size}/${all.size} scored`);
  expect(new Set(await app.column('phrase').allTextContents())).toEqual(all);
  expect(api.count('search')).toBe(all.size + 1);
});

test('options are remembered, and a new size re-ranks with no request', async ({ app, api, page }) => {
  await app.open('/keywords');
  await app.tap('options');
  await page.getByRole('radio', { name: '10' }).click();
  await app.tap('option-region');
  await page.getByLabel('Find a region').fill('JAP');
  await page.getByRole('radio', { name: 'Japan' }).click();
  await app.button('Done').click();
  await page.reload();
  await app.enter('home workout');
  await expectScored(app, 10);
  expect(api.log[0].params.regionCode).toBe('JP');

  const [before, requests] = [await numbersIn(app.column('opportunity')), api.log.length];
  await app.tap('options');
  await app.id('channel-size').fill('1.5M');
  await page.keyboard.press('Escape');
  expect(sum(await numbersIn(app.column('opportunity')))).toBeGreaterThan(sum(before));
  expect(api.log).toHaveLength(requests);
});

test('the cost shows whenever the arrow would start a new run', async ({ app, page }) => {
  await app.open('/keywords', { settings: { phraseCount: 10 } });
  await app.enter('home workout');
  await expectScored(app, 10);
  await expect(app.id('run-cost')).toHaveCount(0);
  await app.tap('options');
  await page.getByRole('radio', { name: '20' }).click();
  await app.button('Done').click();
  await expect(app.id('run-cost')).toContainText('up to 20 searches');
});

for (const [used, warning] of [
  [95, 'It may stop early.'],
  [100, 'It cannot search until the count resets.'],
] as const) {
  test(`the cost carries a warning with ${used} searches used`, async ({ app, page }) => {
    await page.clock.install({ time: '2027-01-06T20:00:00Z' });
    const searches = row({ day: '2027-01-06', used, refused: false, otherKeys: {} });
    await app.open('/keywords?q=yoga', { rows: { searches } });
    await expect(app.id('run-cost')).toContainText(warning);
  });
}

test('a run stays on screen, with Stop, when its seed is cleared', async ({ app, api, page }) => {
  api.intervene = ({ method }) => (method === 'search' ? new Promise(() => undefined) : undefined);
  await app.open('/keywords', withModel(api));
  await app.enter('home workout');
  await expect(app.id('keyword-row')).toHaveCount(30);
  await app.id('tool-input').clear();
  await expect(app.id('run-cost')).toBeVisible();
  await expect(app.id('stop')).toBeVisible();
  await app.tap('keyword-row');
  await expect(page.getByRole('dialog')).toContainText('Looking at its top videos');
});

test('Explore shows its cost, and Back returns to the old list', async ({ app }) => {
  await app.open('/keywords', { settings: { phraseCount: 10 } });
  await app.enter('home workout');
  await expectScored(app, 10);
  const phrases = await app.column('phrase').allTextContents();
  await app.tap('keyword-row');
  await expect(app.id('explore')).toContainText('up to 10 searches');
  await app.tap('explore');
  await expect(app.id('keyword-seed')).toContainText(phrases[0]);
  await app.tap('back');
  await expect(app.column('phrase')).toHaveText(phrases);
});

test('more ideas are scored when chosen, and a star outlives a restart', async ({ app, api }) => {
  await app.open('/keywords', { settings: { phraseCount: 10 } });
  await app.enter('home workout');
  await expectScored(app, 10);
  await app.tap('more-ideas');
  await expect(app.id('idea-row').first()).toBeInViewport();
  await app.tap('idea-row', 'score-chosen');
  await app.enter('Chair Exercise', 'own-phrase');
  await expectScored(app, 12);
  const own = app.id('keyword-row').filter({ hasText: 'chair exercise' });
  await own.getByTestId('star').click();

  await app.open('/keywords');
  await expect(app.id('recent-seed')).toHaveText(['home workout']);
  await expect(app.id('shortlist-row').getByTestId('keyword-phrase')).toHaveText(['chair exercise']);
  await app.tap('shortlist-row', 'send-to-tags');
  await expect(app.id('tag-chip').first()).toBeVisible();
  expect(api.count('search')).toBe(13);
});

test('rows do not move under a finger', async ({ app, api, page }) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.intervene = ({ method }) => (method === 'search' ? held : undefined);
  await page.setViewportSize({ width: 320, height: 844 });
  await app.open('/keywords', withModel(api));
  await app.enter('home workout');
  const third = app.id('keyword-row').filter({ hasText: api.phrases[2] });
  await third.hover();
  const place = (await third.boundingBox()).y;
  await page.mouse.down();
  release();
  await expectScored(app);
  await expect(app.column('phrase')).toHaveText(api.phrases);
  expect((await third.boundingBox()).y).toBe(place);

  await page.mouse.up();
  await expect(page.getByRole('dialog', { name: api.phrases[2] })).toBeVisible();
  await expect(app.column('phrase')).not.toHaveText(api.phrases);
});
