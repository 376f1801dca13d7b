import { REFUSALS } from '@test/youtubeErrors';

import { DAILY_LIMIT, expect, expectHistory, expectScored, test } from './fixtures';

const LIST = ['rye bread', 'night photography', 'chair workout'];

async function tickThree(app) {
  await app.id('tool-input').fill('home workout');
  await expect(app.id('choose-phrases')).toContainText('1 search');
  await app.tap('choose-phrases');
  await expect(app.id('score-chosen')).toBeDisabled();
  for (const place of [0, 2, 5]) await app.id('idea-row').nth(place).click();
}

test('three ticked ideas cost three searches', async ({ app, api }) => {
  await app.open('/keywords');
  await tickThree(app);
  expect(api.count('search')).toBe(1);
  await expect(app.id('idea-row').first()).toContainText(/in \d+ channels’/);
  await expect(app.id('score-chosen')).toHaveText('Score 3 · 3 searches');
  const offered = await app.id('idea-row').count();
  await app.tap('score-chosen');
  await expectScored(app, 3);
  await expect(app.id('idea-row')).toHaveCount(offered - 3);
  await expect(app.text(/^The arrow chooses for you · up to \d+ searches/)).toBeVisible();

  await app.id('tool-input').clear();
  await app.tap('recent-seed');
  await expectScored(app, 3);
  expect(api.count('search')).toBe(4);
});

test('a pasted list is scored as it stands, for one search a phrase', async ({ app, api }) => {
  await app.open('/keywords');
  await app.id('tool-input').fill('1. "Rye Bread"\n\n- 1,000 subscribers;\trye bread\n');
  await expect(app.id('run-cost')).toContainText('This list of 2 phrases costs 2 searches');
  await app.id('tool-input').press('Enter');
  await expectScored(app, 1);
  await expect(app.column('phrase')).toHaveText(['rye bread', '1,000 subscribers']);
  await expect(app.id('keyword-row').last()).toContainText('No videos found');
  await expect(app.id('keyword-row').last()).not.toContainText('Low');
  await expect(app.id('keyword-seed')).toHaveCount(0);
  expect(api.count('search')).toBe(2);
});

test('a list of 31 is refused, and its text stays', async ({ app, api }) => {
  const text = Array.from({ length: 31 }, (_, index) => `phrase ${index}`).join('\n');
  await app.open('/keywords');
  await app.enter(text);
  await expect(app.text('Too many phrases: 31. Use at most 30 at a time')).toBeVisible();
  await expect(app.id('tool-input')).toHaveValue(text);
  expect(api.log).toEqual([]);
});

test('a typo costs one search, and says to check the spelling', async ({ app, api }) => {
  await app.open('/keywords');
  await app.enter('hmoe wrokout');
  await expect(app.text(/Check the spelling/)).toBeVisible();
  await expectScored(app, 0);
  expect(api.count('search')).toBe(1);
});

for (const [kind, begin] of [
  ['chosen', (app) => tickThree(app).then(() => app.tap('score-chosen'))],
  ['pasted', (app) => app.enter(LIST.join())],
]) {
  test(`the daily limit and a restart keep a ${kind} run`, async ({ app, api, page }) => {
    const allowed = kind === 'chosen' ? 2 : 1;
    let searches = 0;
    api.intervene = ({ method }) =>
      method === 'search' && ++searches > allowed ? REFUSALS.searchesSpent : undefined;
    await page.clock.install();
    await app.open('/keywords');
    await begin(app);
    await expect(app.text(DAILY_LIMIT)).toBeVisible();
    await expectScored(app, 1);

    api.intervene = () => undefined;
    api.log.length = 0;
    await page.clock.fastForward('24:00:00');
    await page.reload();
    await expect(app.text('2 phrases are not scored yet')).toBeVisible();
    await expect(app.id('resume')).toContainText('up to 2 searches');
    await app.tap('resume');
    await expectScored(app, 3);
    expect(api.count('search')).toBe(2);
    await expectHistory(app, 1);
  });
}
