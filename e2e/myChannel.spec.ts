import { expect, expectScored, test } from './fixtures';

test('from a seed to copied tags and my own video tracked, for no search beyond the run', async ({
  app,
  api,
  page,
}) => {
  await app.open('/keywords');
  await app.tap('options');
  await app.enter('https://www.youtube.com/@DoorframeGym/videos', 'my-channel');
  await expect(app.text('Doorframe Gym has 9.4K subscribers.')).toBeVisible();
  await app.button('Done').click();
  await expect(app.id('upload-seed').first()).toContainText('home workout');
  expect(api.count('search')).toBe(0);

  await app.enter('home workout');
  await expectScored(app);
  const row = app
    .id('keyword-row')
    .filter({ has: page.getByTestId('keyword-my-rank') })
    .first();
  const phrase = await row.getByTestId('keyword-phrase').innerText();
  const opportunity = await row.getByTestId('keyword-opportunity').innerText();
  const results = api.catalogue.search(phrase);
  const place = results.findIndex(({ channelTitle }) => channelTitle === 'Doorframe Gym');
  await expect(row.getByTestId('keyword-my-rank')).toHaveText(`#${place + 1}`);

  await row.click();
  await expect(app.id('top-video').nth(place)).toContainText('Yours');
  await app.tap('send-to-tags', 'copy');
  expect((await app.clipboard()).split(',')[0]).toBe(phrase);

  await app.tap('back');
  await row.click();
  await app.tap('send-to-tracker');
  await expect(app.id('tracker-upload').first()).toContainText(results[place].title);
  await app.tap('tracker-upload', 'tracker-save');
  await expect(app.id('tracker-rank')).toHaveText(`#${place + 1}`);
  await expect(app.id('tracker-item')).toContainText(`Opportunity ${opportunity}`);

  await app.tap('back');
  await expect(row).toContainText('Tracked');
  expect(api.count('search')).toBe(31);
  await app.tap('tab-settings');
  await expect(app.id('remaining-audits')).toHaveText('3');
});

test('a channel given after a run shows its places, and one that is not found loses nothing', async ({
  app,
  api,
}) => {
  await app.open('/keywords', { settings: { phraseCount: 10 } });
  await app.enter('home workout');
  await expectScored(app, 10);
  await app.tap('options');
  await app.enter('@doorframegym', 'my-channel');
  await expect(app.text(/^Doorframe Gym has/)).toBeVisible();
  await app.enter('@nobodyatall', 'my-channel');
  await expect(app.text(/^Channel not found/)).toBeVisible();
  await expect(app.id('my-channel')).toHaveValue('@nobodyatall');
  await app.tap('sheet-close');
  await expect(app.id('keyword-my-rank').first()).toBeVisible();
  expect(api.count('search')).toBe(11);
});
