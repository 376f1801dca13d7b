// Each dump is what a released app wrote, and is never edited.
import { AndroidStorage } from '@test/AndroidStorage';
import format1 from '@test/storage/format-1.json';
import format2 from '@test/storage/format-2.json';
import { testApp } from '@test/testApp';

import { pack } from '@/domain/model/storedRun';
import { scoresOf } from '@/features/keywords/scoring/assessment';

import { restoreShortlist } from '../persistence';
import { selectCreators } from '../selectors';
import { settingsChanged } from '../slices/settings';

const under = (prefix, items) => Object.fromEntries(items.map(([key, item]) => [prefix + key, item]));

/** Everything that the app reads from this storage, by its row's key. */
async function open(storage) {
  const app = await testApp({ storage });
  const { history, rows } = app.services;
  await Promise.all([history.load(), restoreShortlist(rows, app.store)]);
  const entries = await Promise.all(
    history.list().items.map(async ({ key }) => [key, await history.read(key)]),
  );
  const { settings, quota, searches, recentSeeds, tracker, shortlist, session } = app.store.getState();
  expect(session.troubles).toEqual({});
  const contents = {
    ...{ settings, quota, searches, recentSeeds },
    ...under('tracker/', Object.entries(tracker)),
    ...under('shortlist/', Object.entries(shortlist)),
    ...under('history/', entries),
  };
  return { app, contents };
}

/** A run's seed is its entry's input, and the rest fed only format 1's own Opportunity rule. */
function withoutRetiredFields(_key, value) {
  if (value?.recipe) return { ...value, recipe: undefined, optionsKey: value.recipe };
  if (value?.rows) return { ...value, seed: undefined };
  return value?.channelTitle ? { ...value, phraseInTitle: undefined, relevance: undefined } : value;
}

const fromFormat1 = () => new AndroidStorage(Object.entries(format1));

test('storage format 1 opens whole', async () => {
  const stored = Object.entries(format1)
    .filter(([key]) => !key.startsWith('cache/'))
    .map(([key, text]) => [key, JSON.parse(text).data]);
  const { contents } = await open(fromFormat1());
  expect(contents).toMatchObject(
    JSON.parse(JSON.stringify(Object.fromEntries(stored), withoutRetiredFields)),
  );
  expect(new Set(Object.values(contents).flatMap(({ tool }) => tool ?? [])).size).toBe(7);
});

test('storage format 2 opens whole', async () => {
  const { contents } = await open(new AndroidStorage(Object.entries(format2)));
  for (const [key, text] of Object.entries(format2).filter(([key]) => !/^(heading|tagEntry)\//.test(key))) {
    const read = contents[key];
    expect(read.tool === 'keywords' ? { ...read, output: pack(read.output) } : read).toEqual(
      JSON.parse(text).data,
    );
  }
  expect(new Set(Object.values(contents).flatMap(({ tool }) => tool ?? [])).size).toBe(7);
});

test('a format 1 row keeps the spec’s figures, and gets today’s Opportunity for the typed size', async () => {
  const { app, contents } = await open(fromFormat1());
  const { evidence } = Object.values(contents).find(({ tool }) => tool === 'keywords').output.rows[0];
  expect(scoresOf(evidence, selectCreators(app.store.getState()).live)).toMatchObject({
    volume: 2266,
    competition: 63,
    opportunity: 37,
    verdict: '1 channel in reach, with about 591 views a month',
  });
});

describe('format 1 is still whole when rewriting it is cut short', () => {
  async function rewriteAndReopen(storage) {
    const { app } = await open(storage);
    const { history } = app.services;
    app.dispatch(settingsChanged({ locale: { ...app.store.getState().settings.locale } }));
    for (const { key } of history.list().items) await history.revise(key, (entry) => ({ ...entry }));
    return (await open(new AndroidStorage(storage.rows))).contents;
  }

  test('by a kill after any write', async () => {
    const { contents } = await open(fromFormat1());
    for (let diesAfter = 0, hasDied = true; hasDied; diesAfter++) {
      const storage = Object.assign(fromFormat1(), { diesAfter });
      expect(await rewriteAndReopen(storage)).toEqual(contents);
      hasDied = storage.writes >= diesAfter;
    }
  });

  test.each([-5000, 0, 2500])('by storage with %i bytes to spare', async (room) => {
    const storage = fromFormat1();
    storage.capacity = storage.bytes + room;
    expect(await rewriteAndReopen(storage)).toEqual((await open(fromFormat1())).contents);
  });
});
