import { expect, expectHistory, test, withModel } from './fixtures';

const RED = 'rgb(168, 56, 56)';
const chapter = (page, number, field) =>
  page.getByLabel(`Chapter ${number} ${field}`).filter({ visible: true });

async function addChapter(app, number, time) {
  await app.button('Add chapter').click();
  await chapter(app.page, number, 'time').fill(time);
  await chapter(app.page, number, 'name').fill(`Part ${number}`);
}

test('a faulty chapter is outlined until a change to any row mends it', async ({ app, page }) => {
  await app.open('/description?q=yoga');
  await addChapter(app, 1, '0:00');
  await addChapter(app, 2, '5:00');
  await app.tap('tool-run');
  await expect(app.text(/at least 3/)).toBeVisible();

  await addChapter(app, 3, '2:00');
  await expect(page.getByRole('alert')).toHaveText([/must come after 5:00/, /Mend the marked/]);
  await expect(chapter(page, 3, 'time')).toHaveAttribute('aria-invalid', 'true');
  await expect(chapter(page, 3, 'time').locator('..')).toHaveCSS('border-top-color', RED);
  await expect(chapter(page, 3, 'name').locator('..')).not.toHaveCSS('border-top-color', RED);

  await chapter(page, 2, 'time').fill('1:00');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.button('Remove chapter 3').click();
  await expect(app.text(/at least 3/)).toBeVisible();
  await app.button('Remove chapter 2').click();
  await app.button('Remove chapter 1').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

for (const field of ['time', 'name']) {
  test(`a chapter list pasted into a ${field} becomes rows`, async ({ app, page }) => {
    await app.open('/description?q=bread');
    await app.button('Add chapter').click();
    await page.evaluate(() =>
      navigator.clipboard.writeText('0:00 Intro\r\n1:05 - My 5:30 AM mix, step 1.\r\n\r\n(12:40) Baking'),
    );
    await chapter(page, 1, field).click();
    await page.keyboard.press('ControlOrMeta+V');
    await expect(chapter(page, 3, 'name')).toHaveValue('Baking');
    await app.tap('tool-run', 'copy');
    expect(await app.clipboard()).toContain('\n\n0:00 Intro\n1:05 My 5:30 AM mix, step 1.\n12:40 Baking\n\n');
  });
}

test('a description arrives and stays though Topic is tapped, and Back asks nothing', async ({
  app,
  api,
  page,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.intervene = () => held;
  await app.open('/description?q=yoga', withModel(api));
  await page.getByLabel('Keywords').fill('calm');
  await app.tap('tool-run', 'tool-input');
  release();
  await expect(app.id('description-counter')).toBeVisible();
  await app.tap('copy', 'tool-input');
  await expect(app.id('description-counter')).toBeVisible();
  await app.button('Edit').click();
  await app.tap('back');
  await expect(app.id('home-seed')).toBeVisible();
});

test('a saved description that is too long can be shortened, and keeps its wording', async ({
  app,
  api,
  page,
}) => {
  api.phrases = ['A hook.', 'You will learn:\n- Breath\n- Balance'];
  await app.open('/description?q=yoga', withModel(api));
  await page.getByLabel('Keywords').fill('calm, focus');
  for (const [index, time] of ['0', '1m', '2m'].entries()) await addChapter(app, index + 1, time);
  await page.getByLabel('Social links').fill('x'.repeat(4990));
  await app.tap('tool-run');
  await expectHistory(app, 1);
  await app.tap('history-row');
  await expect(app.id('copy')).toBeDisabled();

  await app.button('Edit').click();
  await page.reload();
  await expect(chapter(page, 3, 'time')).toHaveValue('2:00');
  await page.getByLabel('Social links').fill('example.com/me');
  await app.tap('tool-run', 'copy');
  expect(await app.clipboard()).toBe(
    `${api.phrases.join('\n\n')}\n\n0:00 Part 1\n1:00 Part 2\n2:00 Part 3\n\n#yoga #calm #focus\n\nexample.com/me`,
  );
  expect(api.count('model')).toBe(1);
});

test('a tone chosen with no topic shows no other tone’s titles', async ({ app, page }) => {
  await app.open('/titles');
  await app.enter('yoga');
  await expect(app.text(/^Curious tone/)).toBeVisible();
  await app.button('Clear text').click();
  await page.getByRole('radio', { name: 'Funny' }).click();
  await expect(app.text(/Too short/)).toBeVisible();
  await expect(app.id('title-row')).toHaveCount(0);
  await app.enter('yoga');
  await expect(app.text(/^Funny tone/)).toBeVisible();
});
