import AxeBuilder from '@axe-core/playwright';
import rows from '@test/storage/format-1.json';

import { expect, fullSlots, test } from './fixtures';

const stored = (prefix) => Object.entries(rows).filter(([key]) => key.startsWith(prefix));
const entries = stored('history/').map(([key, text]) => [
  JSON.parse(text).data.tool,
  `/history/entry?entry=${key.replace('history/', '')}`,
]);
const keywordRun = entries.find(([tool]) => tool === 'keywords')[1];
const item = JSON.parse(rows['tracker/sample/0']).data;

/** A path, and the taps that lead on from it. */
const SCREENS = [
  ...[
    '',
    'keywords',
    'tags',
    'extract',
    'hashtags',
    'titles',
    'description',
    'audit',
    'tracker',
    'tracker/add',
    'history',
    'settings',
  ].map((path) => [`/${path}`]),
  ...entries.map(([, path]) => [path]),
  [`/tracker/item?id=${item.id}`],
  ['/keywords', 'options'],
  ['/keywords', 'options', 'option-region'],
  [keywordRun, 'keyword-row'],
  [keywordRun, 'more-ideas', 'idea-row'],
  ['/history', 'history-clear'],
  ['/description', 'tool-run'],
];

async function faultsOn(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const [theme, width] of [
  ['light', 320],
  ['dark', 430],
]) {
  test.describe(`${theme} theme, ${width} wide`, () => {
    test.use({ viewport: { width, height: 700 }, contextOptions: { reducedMotion: 'reduce' } });
    const { settings: _, ...saved } = rows;

    test('no screen has a serious accessibility fault', async ({ app, page }) => {
      test.slow();
      await app.install({ key: null, settings: { theme }, rows: saved });
      for (const [path, ...taps] of SCREENS) {
        await app.open(path);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await app.tap(...taps);
        expect.soft(await faultsOn(page), [path, ...taps].join(' ')).toEqual([]);
      }
    });

    test('nor has the offer or its reward', async ({ app, page }) => {
      await app.open('/tracker/add', { settings: { theme }, rows: fullSlots() });
      await expect(app.id('reward-offer')).toBeVisible();
      expect(await faultsOn(page)).toEqual([]);
      await app.tap('reward-offer');
      expect(await faultsOn(page)).toEqual([]);
    });
  });
}
