import { row, tagsEntry, trackedItem } from '@test/builders';

import { entryKey } from '@/domain/model/history';

import { expect, expectHistory, fullSlots, OFFLINE, test } from './fixtures';

// Acceptance 3, the share intent, needs a phone: it is in src/shell/__tests__/shares.test.tsx.

test('Acceptance 1, tag counter limit', async ({ app }) => {
  await app.open('/tags', { key: null });
  await app.enter('home workout');
  const counter = app.id('tag-counter');
  await expect(app.id('copy')).toBeEnabled();
  await app.tap('copy');
  const copied = (await app.clipboard()).split(',');
  await expect(counter).toHaveText(
    `${copied.map((tag) => (tag.includes(' ') ? `"${tag}"` : tag)).join().length}/500`,
  );

  while (parseInt(await counter.innerText()) <= 500)
    await app.page.getByRole('checkbox', { checked: false }).first().click();
  await expect(counter).toHaveCSS('color', 'rgb(168, 56, 56)');
  await expect(app.id('copy')).toBeDisabled();
  await expect(app.text('Over 500 characters — deselect tags')).toBeVisible();
});

test('Acceptance 2, Extractor with a tagged video', async ({ app, api }) => {
  const video = api.catalogue.videos[7];
  await app.open('/extract');
  await app.id('tool-input').fill(`https://youtu.be/${video.id}?si=x`);
  await expect(app.id('tag-chip')).toHaveText(video.tags);
  await expect(app.text(video.channelTitle)).toBeVisible();
  await expectHistory(app, 1);
});

test('Acceptance 4, slot limit', async ({ app, page }) => {
  await page.clock.install();
  await app.open('/tracker', { rows: fullSlots() });
  await app.tap('tracker-add');
  await expect(app.id('tracker-link')).toBeHidden();
  await app.button('Watch video for +1 slot').click();
  await expect(app.id('reward')).toBeVisible();
  await page.clock.runFor(15_500);
  await expect(app.id('tracker-link')).toBeVisible();
  await expect(app.text('3 of 4 slots used')).toBeVisible();
});

test('Acceptance 5, early-closed reward', async ({ app, page }) => {
  await page.clock.install();
  await app.open('/tracker', { rows: fullSlots() });
  await app.tap('tracker-add', 'reward-offer');
  await page.clock.runFor(5000);
  await app.tap('reward-close');
  await expect(app.text('Watch to the end to unlock')).toBeVisible();
  await page.clock.runFor(15_000);
  await app.tap('tab-settings');
  await expect(app.id('remaining-slots')).toHaveText('0 of 3');
  await expect(app.id('remaining-audits')).toHaveText('3');
});

test('Acceptance 6, audit credits', async ({ app, api, page }) => {
  await page.clock.install({ time: '2027-01-06T23:00:00+01:00' });
  await app.open('/audit', {
    rows: { quota: row({ auditCreditsToday: 1, auditDate: '2027-01-06', bonusSlots: 0 }) },
  });
  await app.enter('@ninthloaf');
  await expect(app.id('audit-score')).toBeVisible();
  await app.enter('@rugandreps');
  await expect(app.button('Watch video for +2 audits')).toBeVisible();
  expect(api.log).toHaveLength(3);

  await page.clock.fastForward('01:01:00');
  await expect(app.id('audit-credits')).toHaveText('3 audits left today');
});

test('Acceptance 7, audit with no uploads', async ({ app }) => {
  await app.open('/audit');
  await app.enter('https://youtube.com/@EmptyShelf');
  await expect(app.id('audit-score')).toHaveText('0');
  await expect(app.text('No public uploads')).toBeVisible();
});

test('Acceptance 8, rank alert', async ({ app, api, page }) => {
  await page.addInitScript(
    'window.alerts = []; window.Notification = function (title, { body }) { alerts.push(body) }',
  );
  api.pin = { videoId: 'smplhome000', rank: 12 };
  await app.open('/tracker', { rows: { 'tracker/live/0': row(trackedItem([20], { alertsOn: true })) } });
  await app.tap('tracker-item', 'tracker-check');
  await expect(app.id('tracker-rank')).toHaveText('#12');
  await expect.poll(() => page.evaluate('alerts')).toEqual(['12 (▲8)']);
  await expect(app.id('sparkline').locator('circle')).toHaveCount(2);
  await expect(app.id('tracker-check')).toBeDisabled();
});

test('Acceptance 9, offline history', async ({ app, page, context }) => {
  await app.open('/audit');
  await app.enter('@ninthloaf');
  const score = await app.id('audit-score').innerText();
  await page.reload();
  await expect(app.id('tool-input')).toBeVisible();

  await context.setOffline(true);
  await app.tap('tab-history', 'history-row');
  await expect(app.id('audit-score')).toHaveText(score);
  await expect(app.id('audit-metric')).toHaveCount(7);
  await app.tap('tab-tools', 'back', 'open-keywords');
  await app.enter('home workout');
  await expect(app.text(OFFLINE)).toBeVisible();
  await expect(app.id('tool-input')).toHaveValue('home workout');
});

test('Acceptance 10, theme', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(app.id('theme-dark')).toHaveCSS('background-color', 'rgb(14, 13, 16)');

  // Before the app has loaded, too.
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(14, 13, 16)');
});

test('Acceptance 11, title ratings', async ({ app, page }) => {
  await app.open('/titles');
  await page.getByRole('radio', { name: 'Listicle' }).click();
  await app.enter('home workout');
  await expect(app.id('title-row')).toHaveCount(10);
  for (const line of await app.id('title-row').all()) {
    const title = await line.getByTestId('title-text').innerText();
    const merits = [
      /\d/.test(title),
      /\b(mistakes|easy|secrets|worst|best|essential|fast|stop|quick|surprising)\b/i.test(title),
      title.length >= 40 && title.length <= 70,
      /[([]/.test(title),
      /home workout/i.test(title.slice(0, 40)),
    ];
    expect(title.length).toBeLessThanOrEqual(100);
    await expect(line.getByRole('img')).toHaveAccessibleName(
      `${Math.min(5, 1 + merits.filter(Boolean).length)} of 5 stars`,
    );
  }
});

test('Acceptance 12, clear history', async ({ app, page }) => {
  const entries = [1, 2].map((serial) => [`history/${entryKey(tagsEntry(serial))}`, row(tagsEntry(serial))]);
  await app.open('/history', { rows: { ...fullSlots(2), ...Object.fromEntries(entries) } });
  await app.tap('history-clear');
  await app.button('Cancel').click();
  await expect(app.id('history-row')).toHaveCount(2);
  await app.tap('history-clear', 'confirm');
  await expect(app.text('History cleared')).toBeVisible();
  await page.reload();
  await expect(app.text('No history yet')).toBeVisible();
  await app.tap('tab-tracker');
  await expect(app.id('tracker-item')).toHaveCount(2);
});
