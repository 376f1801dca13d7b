import { row } from '@test/builders';

import { expect, expectHistory, OFFLINE, test } from './fixtures';

async function openWithCredits(app, auditCreditsToday, path = '/audit') {
  await app.page.clock.install({ time: '2027-01-06T12:00:00Z' });
  await app.open(path, {
    rows: { quota: row({ auditCreditsToday, auditDate: '2027-01-06', bonusSlots: 0 }) },
  });
}

const setVisibility = (page, value) =>
  page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: '${value}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'))`);

test('my channel is audited in one tap, and again offline at no charge', async ({ app, api, context }) => {
  const channel = api.catalogue.channels.find(({ handle }) => handle === '@ninthloaf');
  await app.open('/audit', { settings: { myChannels: { live: { ...channel, setsSize: true } } } });
  await app.tap('audit-my-channel');
  await expect(app.id('audit-score')).toBeVisible();
  await context.setOffline(true);
  await app.tap('tool-run');
  await expect(app.text(OFFLINE)).toBeVisible();
  await expect(app.id('audit-credits')).toHaveText('2 audits left today');
});

test('one credit buys one audit, however many are started', async ({ app, api }) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.intervene = () => held;
  await openWithCredits(app, 1, '/');
  for (const [place, { handle }] of api.catalogue.channels.slice(0, 3).entries()) {
    if (place > 0) await app.tap('back');
    await app.tap('open-audit');
    await app.enter(handle);
  }
  release();
  await expect(app.id('reward-offer')).toBeVisible();
  expect(api.count('playlistItems')).toBe(1);
  await expectHistory(app, 1);
});

test('a reward pauses while the app is hidden, and then runs the audit that waited', async ({
  app,
  api,
  page,
}) => {
  const [first, second] = api.catalogue.channels;
  await openWithCredits(app, 1);
  await app.enter(first.handle);
  await expect(app.text(first.title)).toBeVisible();
  await app.enter(second.handle);
  await app.tap('reward-offer');
  await expect(app.id('reward')).toBeVisible();

  await setVisibility(page, 'hidden');
  await page.clock.runFor(30_000);
  await setVisibility(page, 'visible');
  await page.clock.runFor(1000);
  await expect(app.id('reward')).toBeVisible();

  await page.clock.runFor(14_500);
  await expect(app.text(second.title)).toBeVisible();
  await expect(app.id('audit-credits')).toHaveText('1 audit left today');
});

test('refused text clears a score or a failed guess', async ({ app }) => {
  await app.open('/audit');
  for (const [typed, answer] of [
    ['@ninthloaf', app.id('audit-score')],
    ['nobody', app.text(/Channel not found/)],
  ]) {
    await app.enter(typed);
    await expect(answer).toBeVisible();
    await app.enter('two words');
    await expect(app.text('Not a channel link, @handle or channel ID')).toBeVisible();
    await expect(answer).toBeHidden();
  }
});
