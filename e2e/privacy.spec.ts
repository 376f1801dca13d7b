import { DATA_KEY } from '@test/builders';

import { expect, expectScored, test, withModel } from './fixtures';

const PARAMS =
  'part fields key type q maxResults maxHeight regionCode relevanceLanguage pageToken id forHandle playlistId'.split(
    ' ',
  );

test("requests go only to the two services and YouTube's thumbnails, each with only its own key", async ({
  app,
  api,
  page,
}) => {
  api.catalogue.videos.forEach((video, index) => {
    video.thumbnailUrl =
      index % 2 ? `https://i.ytimg.com/vi/${video.id}/mqdefault.jpg` : 'https://tracker.invalid/pixel.gif';
  });
  // Answered here, so that nothing leaves the machine.
  const elsewhere = new Set();
  await page.route(
    ({ hostname }) => hostname !== '127.0.0.1',
    (route) => {
      elsewhere.add(new URL(route.request().url()).origin);
      return route.fulfill({ status: 204 });
    },
  );
  await app.open('/keywords', {
    settings: { ...withModel(api).settings, channelSize: 4321, phraseCount: 10 },
    rows: { 'secret/modelKey': 'secret-model-key' },
  });

  await app.enter('home workout');
  await expectScored(app, 10);
  await app.tap('share', 'keyword-row', 'send-to-tracker');
  expect(await app.clipboard()).not.toContain('secret');
  await app.enter('https://youtu.be/smplhome001?si=private-token', 'tracker-link');
  await expect(app.id('tracker-rank')).toBeVisible();
  await app.tap('back', 'back', 'open-audit');
  await app.enter('@ninthloaf');
  await expect(app.id('audit-score')).toBeVisible();
  await app.tap('back', 'open-description');
  await app.id('tool-input').fill('yoga');
  await page.getByLabel('Social links').fill('https://social.invalid/private-name');
  await app.tap('tool-run');
  await expect(app.id('description-counter')).toBeVisible();

  expect([...elsewhere]).toEqual(['https://i.ytimg.com']);
  for (const { method, params, headers, body } of api.log) {
    const sent = JSON.stringify([params, headers.authorization, headers.cookie, body]);
    expect(sent).not.toMatch(/private|4321/);
    expect(sent.match(/secret-[a-z]+-key/g)).toEqual([method === 'model' ? 'secret-model-key' : DATA_KEY]);
    expect(PARAMS).toEqual(expect.arrayContaining(Object.keys(params)));
  }
  const stored = await page.evaluate(() =>
    Object.entries(localStorage).filter(([key]) => !key.startsWith('secret/')),
  );
  expect(JSON.stringify(stored)).not.toMatch(/secret-[a-z]+-key/);
});
