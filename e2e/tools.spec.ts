import { row, tagsEntry, trackedItem } from '@test/builders';

import { entryKey } from '@/domain/model/history';

import { expect, expectHistory, fullSlots, test, withModel } from './fixtures';

test('the Extractor names each way that it can come up empty, and keeps the text', async ({ app, api }) => {
  await app.open('/extract');
  for (const [typed, message] of [
    ['https://example.com/watch', 'Not a video link'],
    ['missing0000', 'Video not found or not public'],
    [api.catalogue.videos.find(({ tags }) => tags.length === 0).id, 'This video has no public tags'],
  ]) {
    await app.enter(typed);
    await expect(app.text(message)).toBeVisible();
    await expect(app.id('tool-input')).toHaveValue(typed);
  }
});

test('generators say who wrote their text', async ({ app, api }) => {
  await app.open('/hashtags', withModel(api));
  await app.enter('home workout');
  await expect(app.text('Written by your model.')).toBeVisible();
  api.intervene = () => [503, {}];
  await app.enter('iphone 17');
  await expect(app.text('The model failed, so this is from local templates.')).toBeVisible();
  await app.button('Copy Niche hashtags').click();
  expect(await app.clipboard()).toMatch(/^#iphone17tips( #\w+){4,9}$/);
});

function holdModel(api) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.intervene = () => held;
  return () => release();
}

test('going back to an input that is still being answered shows its result', async ({ app, api }) => {
  const release = holdModel(api);
  await app.open('/titles', withModel(api));
  for (const topic of ['home workout', 'yoga', 'home workout']) await app.enter(topic);
  await expect.poll(() => api.count('model')).toBe(3);
  release();
  await expect(app.id('title-row')).toHaveCount(10);
  await expectHistory(app, 1);
});

test('what is typed while a description is being written stays in the form', async ({ app, api, page }) => {
  const release = holdModel(api);
  await app.open('/description?q=yoga', withModel(api));
  await app.tap('tool-run');
  await expect(app.id('tool-run')).toBeDisabled();
  await page.getByLabel('Social links').fill('example.com/me');
  release();
  await app.tap('tool-run', 'copy');
  expect(await app.clipboard()).toContain('example.com/me');
});

test('a description flags its chapters, guards its text and copies whole', async ({ app, page }) => {
  await app.open('/description');
  await app.id('tool-input').fill('how to bake sourdough');
  for (const [index, time] of ['0', '0.05', '2m'].entries()) {
    await app.button('Add chapter').click();
    await page.getByLabel(`Chapter ${index + 1} time`).fill(time);
    await page.getByLabel(`Chapter ${index + 1} name`).fill(`Part ${index + 1}`);
  }
  await app.tap('tool-run');
  await expect(app.text('YouTube ignores chapters shorter than 10 seconds')).toBeVisible();
  await app.tap('back');
  await app.button('Cancel').click();

  await page.getByLabel('Chapter 2 time').fill('45');
  await app.tap('tool-run', 'copy');
  const copied = await app.clipboard();
  expect(copied).toMatch(
    /^How to Bake Sourdough: [^]+\n\n0:00 Part 1\n0:45 Part 2\n2:00 Part 3\n\n#howtobakesourdough #\w+ #\w+$/,
  );
  await expect(app.id('description-counter')).toHaveText(`${copied.length}/5000`);
  await app.tap('back');
  await expect(app.id('home-seed')).toBeVisible();
});

test('an audit takes a credit only after success, and a /c/ name only once confirmed', async ({ app }) => {
  await app.open('/audit');
  await app.enter('@nobody');
  await expect(app.text(/Channel not found/)).toBeVisible();
  await app.enter('youtube.com/c/NinthLoaf');
  await expect(app.text(/Ninth Loaf · @ninthloaf/)).toBeVisible();
  await expect(app.id('audit-credits')).toHaveText('3 audits left today');
  await app.tap('confirm');
  await expect(app.id('audit-score')).toBeVisible();
  await expect(app.id('audit-credits')).toHaveText('2 audits left today');
});

test('the Tracker refuses a duplicate, and deleting frees a slot', async ({ app }) => {
  await app.open('/tracker', { rows: { 'tracker/live/0': row(trackedItem([20])) } });
  await app.tap('tracker-add');
  await app.id('tracker-link').fill('https://www.youtube.com/watch?v=smplhome000');
  await app.enter('HOME workout ', 'tracker-keyword');
  await expect(app.text('You already track this video for this keyword.')).toBeVisible();
  await app.enter('sourdough', 'tracker-keyword');
  await expect(app.id('tracker-rank')).toHaveText(['Not in the top 100', '#20']);
  await app.tap('tracker-item', 'tracker-delete', 'confirm');
  await expect(app.text('1 of 3 slots used')).toBeVisible();
});

test('at ten slots the offer gives way to an explanation', async ({ app }) => {
  const quota = row({ auditCreditsToday: 3, auditDate: '', bonusSlots: 7 });
  await app.open('/tracker/add', { rows: { ...fullSlots(10), quota } });
  await expect(app.text(/10 is the most/)).toBeVisible();
  await expect(app.id('reward-offer')).toBeHidden();
});

test('History searches, pins, and deletes by swipe or button with Undo', async ({ app, page }) => {
  const entries = ['Crème brûlée', 'yoga', 'chess'].map((title, serial) => tagsEntry(serial, title));
  await app.open('/history', {
    rows: Object.fromEntries(entries.map((entry) => [`history/${entryKey(entry)}`, row(entry)])),
  });
  const rows = app.id('history-row');
  const topRow = async () =>
    (
      await Promise.all(
        (await rows.all()).map(async (each) => [(await each.boundingBox()).y, await each.innerText()]),
      )
    ).sort((a, b) => a[0] - b[0])[0][1];
  await app.button('Pin yoga').click();
  await expect.poll(topRow).toContain('yoga');

  const { x, y, width } = await rows.filter({ hasText: 'chess' }).boundingBox();
  await page.mouse.move(x + width - 110, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(rows).toHaveCount(2);
  await app.button('Undo').click();
  await expect(rows).toHaveCount(3);

  await app.id('history-search').fill('CREME');
  await expect(rows).toHaveText([/Crème brûlée/]);
  await app.button('Delete Crème brûlée').click();
  await expect(app.text('No matches')).toBeVisible();
});

test('a saved result opens with the tags that were chosen', async ({ app }) => {
  await app.open('/tags');
  await app.enter('phone photography');
  await app.tap('tag-chip');
  const counter = await app.id('tag-counter').innerText();
  await expectHistory(app, 1);
  await app.tap('history-row');
  await expect(app.id('tag-counter')).toHaveText(counter);
  await expect(app.text(/^Saved /)).toBeVisible();
});

test('Settings tests a key and a model, and names what is wrong', async ({ app, api, page }) => {
  await app.open('/settings', { key: null });
  await app.id('data-key').fill('invalid');
  await app.tap('test-data-key');
  await expect(app.text('Your YouTube data key is not valid')).toBeVisible();
  await app.id('data-key').fill('good-key');
  await app.tap('test-data-key');
  await expect(app.text('The data key works, and is saved.')).toBeVisible();

  await app.id('model-name').fill('small');
  await app.id('model-url').fill('http://models.invalid/v1');
  await app.tap('save-model');
  await expect(app.text(/Plain http is allowed only/)).toBeVisible();
  await app.id('model-url').fill(api.origin);
  await app.tap('test-model');
  await expect(app.text('The model works, and is saved.')).toBeVisible();

  await app.id('alert-threshold').fill('7');
  await app.id('search-allowance').focus();
  await app.id('alert-threshold').fill('70');
  await expect(app.text('Enter a whole number from 1 to 50')).toBeVisible();
  await page.reload();
  await expect(app.id('alert-threshold')).toHaveValue('7');
  await expect(app.id('model-url')).toHaveValue(`${api.origin}/v1`);
  expect(api.count('search')).toBe(0);
});

test('a saved model key does not follow its address to another server', async ({ app, api }) => {
  const model = { url: 'https://hosted.invalid/v1', name: 'small' };
  await app.open('/settings', { settings: { model }, rows: { 'secret/modelKey': 'hosted-key' } });
  await app.id('model-url').fill(api.origin);
  await expect(app.id('model-key')).toHaveValue('');
  await app.id('model-url').fill('hosted.invalid/v2');
  await expect(app.id('model-key')).toHaveValue('hosted-key');

  await app.id('model-url').fill(api.origin);
  await app.tap('test-model');
  await expect(app.text('The model works, and is saved.')).toBeVisible();
  expect(JSON.stringify(api.log)).not.toContain('hosted-key');
});

test('a refused key says so and leads to Settings', async ({ app }) => {
  await app.open('/tags', { key: 'invalid' });
  await app.enter('yoga');
  await expect(app.text('Your YouTube data key is not valid')).toBeVisible();
  await app.button('Open Settings').click();
  await expect(app.id('data-key')).toBeVisible();
});
