import { REFUSALS } from '@test/youtubeErrors';

import { DAILY_LIMIT, expect, expectHistory, expectScored, OFFLINE, test, withModel } from './fixtures';

const never = () => new Promise(() => {});
const afterSearches =
  (api, count, reply) =>
  ({ method }) =>
    method === 'search' && api.count('search') > count ? reply() : undefined;

async function start(app, api) {
  await app.open('/keywords', withModel(api));
  await app.enter('home workout');
}

async function expectResume(app, api, searches) {
  api.intervene = () => undefined;
  api.log.length = 0;
  await expect(app.id('resume')).toContainText(searches === 0 ? 'free' : `up to ${searches} search`);
  await app.id('resume').dblclick();
  await expectScored(app);
  expect(api.count('search')).toBe(searches);
}

for (const [name, reply, message] of [
  ['the network drops', () => 'drop', OFFLINE],
  ["the day's searches run out", () => REFUSALS.searchesSpent, DAILY_LIMIT],
  ['an HTML page answers', () => REFUSALS.signInPage, /not YouTube data/],
]) {
  test(`when ${name} mid-run, scored rows stay and History resumes the rest`, async ({ app, api }) => {
    api.intervene = afterSearches(api, 11, reply);
    await start(app, api);
    await expect(app.text(message)).toBeVisible();
    await expectScored(app, 10);
    await app.tap('sort-competition');
    await expect(app.id('keyword-row').nth(10)).toContainText('Not scored');

    await expectHistory(app, 1);
    await app.tap('history-row');
    await expectResume(app, api, 20);
    await app.tap('back');
    await expect(app.id('history-row')).toHaveCount(1);
  });
}

test("when the day's units run out, no figure is invented and no search is paid for twice", async ({
  app,
  api,
}) => {
  api.intervene = ({ method }) => (method === 'videos' ? REFUSALS.unitsSpent : undefined);
  await start(app, api);
  await expect(app.text(DAILY_LIMIT)).toBeVisible();
  await expectScored(app, 0);
  await expectResume(app, api, 31 - api.count('search'));
});

test('every seventh request a 503 changes no figure', async ({ app, api }) => {
  api.intervene = () => (api.log.length % 7 === 0 ? REFUSALS.serverFault : undefined);
  await start(app, api);
  await expectScored(app);
  for (const line of await app.id('keyword-row').all()) {
    const top = api.catalogue.search(await line.getByTestId('keyword-phrase').innerText()).slice(0, 5);
    await expect(line.getByTestId('keyword-volume')).toHaveText(
      String(Math.round(top.reduce((sum, { views }) => sum + views, 0) / 5000)),
    );
  }
  await expect(app.id('searches-left')).toHaveText(`${100 - api.count('search')} searches left today`);
});

test('a request that never answers holds up only its own row, and times out', async ({ app, api }) => {
  api.intervene = ({ params }) => (params.q === api.phrases[3] ? never() : undefined);
  await start(app, api);
  await expect(app.column('volume')).toHaveCount(29);
  await expect(app.text(OFFLINE)).toBeVisible();
  await expectResume(app, api, 1);
});

test('Stop starts no further search', async ({ app, api }) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.intervene = afterSearches(api, 3, () => held);
  await start(app, api);
  await expect.poll(() => api.count('search')).toBe(9);
  await app.tap('stop');
  await expect(app.text('Not scored')).toHaveCount(22);
  release();
  await expect(app.text('The run was stopped')).toBeVisible();
  await expectResume(app, api, 22);
});

test('on a slow device, a resumed run shows Stop while it still has searches to save', async ({
  app,
  api,
  page,
}) => {
  api.intervene = afterSearches(api, 1, () => REFUSALS.badKey);
  await start(app, api);
  await expect(app.id('resume')).toBeVisible();
  Object.assign(api, { intervene: () => undefined, latencyMs: 200 });
  const device = await page.context().newCDPSession(page);
  await device.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  // Tapped from inside the page, in the frame in which it appears.
  await page.evaluate(`new MutationObserver(() => document.querySelector('[data-testid=stop]')?.click())
    .observe(document.body, { childList: true, subtree: true })`);
  await app.tap('resume');
  await expect(app.text('The run was stopped')).toBeVisible();
  expect(api.count('search')).toBeLessThan(30);
});

test('a run stopped before it has phrases shows no count of them', async ({ app, api }) => {
  api.intervene = ({ method }) => (method === 'model' ? never() : undefined);
  await start(app, api);
  await expect(app.id('keyword-seed').getByTestId('keyword-volume')).toBeVisible();
  await app.tap('stop');
  await expect(app.id('run-progress')).toContainText('No ideas yet');
  await expectResume(app, api, 30);
});

test('a reload mid-run keeps the run, and spends nothing until asked', async ({ app, api, page }) => {
  api.intervene = afterSearches(api, 27, never);
  await start(app, api);
  await expect(app.column('volume')).toHaveCount(26);
  const searches = api.count('search');
  await page.reload();
  await expectScored(app, 26);
  expect(api.count('search')).toBe(searches);
  await expectResume(app, api, 4);
  await expectHistory(app, 1);
});

test('a result that cannot be saved still shows, and the creator is told', async ({ app, page }) => {
  await app.open('/titles');
  await page.evaluate(() => {
    for (let size = 1 << 22; size >= 1; size >>= 1) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  await app.enter('yoga');
  await expect(app.id('title-row')).toHaveCount(10);
  await expect(app.text(/could not be saved/)).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.button('Save again').click();
  await expect(app.text(/could not be saved/)).toBeHidden();
  await page.reload();
  await expectHistory(app, 1);
});
