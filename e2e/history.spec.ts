import { row, tagsEntry } from '@test/builders';

import { entryKey } from '@/domain/model/history';

import { expect, expectHistory, test } from './fixtures';

function openHistory(app, length) {
  const entries = Array.from({ length }, (_, serial) => tagsEntry(serial));
  return app.open('/history', {
    rows: Object.fromEntries(entries.map((entry) => [`history/${entryKey(entry)}`, row(entry)])),
  });
}

test('a double tap pins one row', async ({ app }) => {
  await openHistory(app, 3);
  await app.button('Pin topic 0').dblclick({ delay: 40 });
  await expect(app.button(/^Unpin/)).toHaveAccessibleName('Unpin topic 0');
});

test('two deletions can both be undone', async ({ app, page }) => {
  await page.clock.install();
  await openHistory(app, 3);
  await app.button('Delete topic 2').click();
  await page.clock.runFor(1000);
  await app.button('Delete topic 0').click();
  await expect(app.button('Undo')).toHaveCount(2);
  await app.button('Undo').first().click();
  await app.button('Undo').click();
  await expect(app.id('history-row')).toHaveCount(3);
});

test('Clear all drops the filter, and titles are told apart and found by their tone', async ({
  app,
  page,
}) => {
  await openHistory(app, 2);
  await page.getByRole('radio', { name: 'Tag Generator' }).click();
  await app.id('history-search').fill('topic');
  await app.tap('history-clear', 'confirm', 'tab-tools', 'open-titles');
  await app.enter('yoga');
  await expect(app.text(/^Curious tone/)).toBeVisible();
  await page.getByRole('radio', { name: 'Funny' }).click();
  await expect(app.text(/^Funny tone/)).toBeVisible();
  await expectHistory(app, 2);
  await app.id('history-search').fill('funny');
  await expect(app.id('history-row')).toHaveText([/Title Generator · Funny/]);
});

test('Back from an entry far down returns to the same place, in a list that still works', async ({
  app,
  page,
}) => {
  await openHistory(app, 80);
  const wanted = app.id('history-row').filter({ hasText: 'topic 30' });
  await app.id('history-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(wanted).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await wanted.hover();
  const place = await wanted.boundingBox();
  await wanted.click();
  await app.tap('tag-chip', 'back');
  await expect(wanted).toBeInViewport();
  await expect.poll(() => wanted.boundingBox()).toEqual(place);
  // Opened mid-scroll, and left just after that scroll has ended behind it.
  await wanted.getByText('topic 30').evaluate(async (title) => {
    const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
    for (let parent = title; parent; parent = parent.parentElement) parent.dispatchEvent(new Event('scroll'));
    title.click();
    await wait(120);
    document.querySelector('[data-testid=back]').click();
    await wait(300);
  });
  await expect(wanted).toBeInViewport();
  await app.tap('tab-settings', 'tab-history');
  await expect.poll(() => wanted.boundingBox()).toEqual(place);
  expect(await app.id('history-row').count()).toBeLessThan(40);

  await page.mouse.move(place.x + place.width - 110, place.y + 30);
  await page.mouse.down();
  await page.mouse.move(place.x + 10, place.y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(app.text('Deleted “topic 30”')).toBeVisible();
});
