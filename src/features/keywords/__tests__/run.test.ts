import { DATA_KEY, trackedItem } from '@test/builders';
import { createEndlessCatalogue } from '@test/endlessCatalogue';
import { testApi, testApp } from '@test/testApp';
import { REFUSALS } from '@test/youtubeErrors';

import { entryKey } from '@/domain/model/history';
import { generateTags } from '@/features/tags/generateTags';
import { trackVideo } from '@/features/tracker/trackVideo';
import { selectSearchesLeft } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';
import { itemTracked } from '@/store/slices/tracker';
import { HOUR_MS } from '@/utils/time';

import { addIdea, completeRun, startRun, stopRun } from '../run/runActions';

let api;
let app;
beforeEach(async () => {
  api = await testApi();
  api.catalogue = createEndlessCatalogue();
  app = await testApp({ api, withModel: true });
});

async function saved(entry) {
  await app.flush();
  return app.services.history.read(entryKey(entry));
}
async function run(seed = 'home workout') {
  const { entry, done } = await app.dispatch(startRun(seed));
  await done;
  return saved(entry);
}
const scored = (entry) => entry.output.rows.filter((row) => row.evidence);
const problems = (entry) => [...new Set(entry.output.rows.map((row) => row.problem).filter(Boolean))];
const searchesLeft = () => selectSearchesLeft(app.store.getState(), Date.now());
const entryCount = () => app.storage.keysUnder('history/').length;
const restart = async (options = {}) =>
  (app = await testApp({ api, withModel: true, storage: app.storage, ...options }));

/** Holds every search after the first few, and resolves to a way to let them go once six are in flight. */
function holdSearchesAfter(answered) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return new Promise((resolve) => {
    api.intervene = ({ method }) => {
      if (method !== 'search' || api.count('search') <= answered) return undefined;
      if (api.count('search') === answered + 6) resolve(release);
      return released;
    };
  });
}

describe('the cost of a run', () => {
  test.each([true, false])(
    'is 31 searches and at most 45 requests, six at a time (model: %s)',
    async (withModel) => {
      api.latencyMs = 15;
      await restart({ withModel });
      expect(scored(await run())).toHaveLength(31);
      expect(api.count('search')).toBe(31);
      expect(api.log.length).toBeLessThanOrEqual(45);
      expect(api.mostSearchesAtOnce).toBeLessThanOrEqual(6);
      expect(searchesLeft()).toBe(69);
    },
  );

  test('follows the phrase count', async () => {
    app.dispatch(settingsChanged({ phraseCount: 10 }));
    expect(scored(await run())).toHaveLength(11);
    expect(api.count('search')).toBe(11);
  });

  test('is nothing for six hours, after a restart and even with History cleared', async () => {
    const first = await run();
    api.log.length = 0;
    await restart();
    expect(await run()).toEqual(first);
    await app.services.history.clear();
    expect((await run()).output.rows).toEqual(first.output.rows);
    expect(api.log).toEqual([]);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * HOUR_MS);
    await run();
    expect([api.count('search'), api.count('model'), entryCount()]).toEqual([31, 1, 2]);
  });

  test('is paid again for another region', async () => {
    await run();
    app.dispatch(settingsChanged({ locale: { region: 'JP', language: 'ja' } }));
    await run();
    expect(api.log.filter(({ params }) => params.regionCode === 'JP')).toHaveLength(31);
  });

  test('covers the hand-offs', async () => {
    const { output } = await run();
    const { phrase } = output.rows[4];
    const scope = { source: 'live', locale: output.locale };
    const { output: tags } = await app.dispatch(generateTags({ phrase, ...scope }));
    const item = await app.dispatch(
      trackVideo({ keyword: phrase, videoId: api.catalogue.search(phrase)[41].id, ...scope }),
    );
    expect(tags.tags).toHaveLength(30);
    expect(item).toMatchObject({ lastRank: 42, lastCheckedAt: output.rows[4].evidence.measuredAt });
    expect(api.count('search')).toBe(31);
  });

  test('is paid once for a double tap', async () => {
    await Promise.all([run(), run()]);
    expect([api.count('search'), api.count('model'), entryCount()]).toEqual([31, 1, 1]);
  });
});

describe('a run that is cut off', () => {
  async function expectResumeToPay(entry, searches) {
    api.intervene = () => undefined;
    api.log.length = 0;
    await restart();
    await app.dispatch(completeRun(entry));
    const resumed = await saved(entry);
    expect([scored(resumed).length, problems(resumed), api.count('search'), entryCount()]).toEqual([
      31,
      [],
      searches,
      1,
    ]);
  }

  test.each([
    ['searchLimit', REFUSALS.searchesSpent],
    ['offline', 'drop'],
    ['keyInvalid', REFUSALS.badKey],
  ])('by %s keeps what it paid for and resumes for the rest', async (kind, reply) => {
    api.intervene = ({ method }) => (method === 'search' && api.count('search') > 12 ? reply : undefined);
    const entry = await run();
    expect([scored(entry).length, problems(entry)]).toEqual([12, [kind]]);
    expect(api.count('search')).toBeLessThanOrEqual(18);
    expect(searchesLeft()).toBe({ searchLimit: 0, keyInvalid: 88, offline: 100 - api.count('search') }[kind]);
    await expectResumeToPay(entry, 19);
  });

  test('by the unit limit does not pay for its searches again', async () => {
    api.intervene = ({ method }) => (method === 'videos' ? REFUSALS.unitsSpent : undefined);
    const entry = await run();
    expect([scored(entry).length, problems(entry)]).toEqual([0, ['unitLimit']]);
    await expectResumeToPay(entry, 31 - api.count('search'));
  });

  test('by Stop scores the searches in flight and starts no more', async () => {
    const held = holdSearchesAfter(4);
    const { entry, done } = await app.dispatch(startRun('home workout'));
    const release = await held;
    stopRun(entry);
    release();
    await done;
    const stopped = await saved(entry);
    expect([scored(stopped).length, problems(stopped), api.count('search')]).toEqual([10, ['stopped'], 10]);
    await expectResumeToPay(stopped, 21);
  });

  test('by a new seed lands no late answer in the new list', async () => {
    const held = holdSearchesAfter(0);
    const old = await app.dispatch(startRun('home workout'));
    const release = await held;
    api.phrases = ['yoga mat', 'yoga flow'];
    const next = run('yoga');
    await app.flush();
    release();
    expect(scored(await next).map((row) => row.phrase)).toEqual(['yoga', 'yoga mat', 'yoga flow']);
    await old.done;
    expect([scored(await saved(old.entry)).length, api.count('search'), api.mostSearchesAtOnce]).toEqual([
      6, 9, 6,
    ]);
  });

  test.each([
    ['Stop', (entry) => stopRun(entry)],
    ['a new seed', () => app.dispatch(startRun('yoga'))],
  ])('and started again before its last answers came is still ended by %s', async (_what, end) => {
    const held = holdSearchesAfter(4);
    const { entry } = await app.dispatch(startRun('home workout'));
    const release = await held;
    stopRun(entry);
    const again = await app.dispatch(startRun('home workout'));
    api.phrases = ['yoga mat'];
    const next = await end(entry);
    release();
    await Promise.all([again.done, next?.done]);
    expect(api.count('search')).toBe(next ? 12 : 10);
  });

  test('before it has any phrases keeps the reason', async () => {
    await restart({ withModel: false });
    const { phrase } = (await run()).output.rows[1];
    api.intervene = () => 'drop';
    expect((await run(phrase)).output).toMatchObject({ expanded: false, expansionProblem: 'offline' });
  });

  test("by the allowance leaves what today's Tracker checks need", async () => {
    app.dispatch(settingsChanged({ searchAllowance: 20 }));
    app.dispatch(itemTracked(trackedItem([5], {}, 25)));
    const entry = await run();
    expect([scored(entry).length, problems(entry), searchesLeft()]).toEqual([17, ['keptForTracker'], 3]);
  });

  test('does not bring back an entry that was deleted meanwhile', async () => {
    const held = holdSearchesAfter(8);
    const { entry, done } = await app.dispatch(startRun('home workout'));
    const release = await held;
    await app.services.history.remove(entryKey(entry));
    release();
    await done;
    expect(await saved(entry)).toBeUndefined();
  });
});

test('one phrase that keeps failing costs only its own row', async () => {
  api.intervene = ({ params }) => (params.q === api.phrases[2] ? REFUSALS.badRequest : undefined);
  const entry = await run();
  expect(scored(entry)).toHaveLength(30);
  expect(entry.output.rows[3]).toMatchObject({ evidence: null, problem: 'refused' });
});

test('a row whose channel sizes failed is scored, and completed later with no search', async () => {
  api.intervene = ({ method }) => (method === 'channels' ? REFUSALS.badRequest : undefined);
  const entry = await run();
  expect([scored(entry).length, problems(entry)]).toEqual([31, ['refused']]);
  api.intervene = () => undefined;
  await app.dispatch(completeRun(entry));
  expect([problems(await saved(entry)), api.count('search')]).toEqual([[], 31]);
});

test('a failed model gives only variations, until a retry replaces them in the same entry', async () => {
  api.intervene = ({ method }) => (method === 'model' ? [503, {}] : undefined);
  const entry = await run();
  const origins = ({ output }) => [...new Set(output.rows.map((row) => row.origin))];
  expect([entry.output.modelFailed, origins(entry), scored(entry).length]).toEqual([
    true,
    ['seed', 'variation'],
    31,
  ]);

  api.intervene = () => undefined;
  api.log.length = 0;
  expect([await run(), api.log]).toEqual([entry, []]);

  await app.dispatch(completeRun(entry, { retryModel: true }));
  const retried = await saved(entry);
  expect([retried.output.modelFailed, origins(retried), scored(retried).length, entryCount()]).toEqual([
    false,
    ['seed', 'model'],
    31,
    1,
  ]);
});

test('a retry does not pay for the variations that it replaces', async () => {
  api.intervene = ({ method }) => (method === 'model' ? [503, {}] : undefined);
  app.dispatch(settingsChanged({ searchAllowance: 5 }));
  const entry = await run();
  api.intervene = () => undefined;
  app.dispatch(settingsChanged({ searchAllowance: 100 }));
  await app.dispatch(completeRun(entry, { retryModel: true }));
  const phrases = api.log.filter(({ method }) => method === 'search').map(({ params }) => params.q);
  expect([scored(await saved(entry)).length, api.phrases]).toEqual([
    31,
    expect.arrayContaining(phrases.slice(5)),
  ]);
});

test('more ideas are new phrases, and each costs one search when chosen', async () => {
  const entry = await run();
  const { moreIdeas, rows } = entry.output;
  expect(moreIdeas.filter((idea) => rows.some((row) => row.phrase === idea.phrase))).toEqual([]);
  await Promise.all([0, 0, 1].map((index) => app.dispatch(addIdea(entry, moreIdeas[index]))));
  expect([scored(await saved(entry)).length, api.count('search')]).toEqual([33, 33]);
});

test('sample runs are marked, and touch neither the cache nor the allowance', async () => {
  app = await testApp();
  const entry = await run();
  expect([entry.sample, scored(entry).length, searchesLeft(), app.storage.keysUnder('cache/')]).toEqual([
    true,
    31,
    100,
    [],
  ]);
  expect(await run('quantum knitting')).toBeUndefined();
});

test('the key is in no row and no state', async () => {
  await run();
  expect(JSON.stringify([[...app.storage.rows], app.store.getState()])).not.toContain(DATA_KEY);
});
