import { DATA_KEY } from '@test/builders';
import { origins, RunRig, scored } from '@test/RunRig';
import { testApp } from '@test/testApp';
import { ANSWERS } from '@test/youtubeAnswers';
import { REFUSALS } from '@test/youtubeErrors';

import { generateTags } from '@/features/tags/generateTags';
import { trackVideo } from '@/features/tracker/trackVideo';
import { settingsChanged } from '@/store/slices/settings';
import { HOUR_MS } from '@/utils/time';

import { scoresOf } from '../scoring/assessment';

let rig;
let api;
beforeEach(async () => {
  rig = await RunRig.create();
  ({ api } = rig);
});

const costOf = (mode, ...phrases) => rig.app.runs.costToStart({ mode, phrases });

describe('the cost of a run', () => {
  test.each([true, false])(
    'is 31 searches and at most 48 requests, six at a time (model: %s)',
    async (withModel) => {
      api.latencyMs = 15;
      await rig.restart({ withModel });
      expect(costOf('auto', 'home workout')).toBe(31);
      expect(scored(await rig.run())).toHaveLength(31);
      expect([api.count('search'), rig.searchesLeft(), rig.state().name]).toEqual([31, 69, 'complete']);
      expect(api.log.length).toBeLessThanOrEqual(48);
      expect(api.mostSearchesAtOnce).toBeLessThanOrEqual(6);
    },
  );

  test('follows the phrase count', async () => {
    rig.app.dispatch(settingsChanged({ phraseCount: 10 }));
    expect(scored(await rig.run())).toHaveLength(11);
    expect(api.count('search')).toBe(11);
  });

  test('is nothing for six hours, after a restart and even with History cleared', async () => {
    const first = await rig.run();
    api.log.length = 0;
    await rig.restart();
    expect([costOf('auto', 'home workout'), await rig.run()]).toEqual([0, first]);
    await rig.app.services.history.clear();
    expect((await rig.run()).rows).toEqual(first.rows);
    expect(api.log).toEqual([]);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * HOUR_MS);
    await rig.run();
    expect([api.count('search'), api.count('model'), rig.entryCount()]).toEqual([31, 1, 2]);
  });

  test('is paid again for another region', async () => {
    await rig.run();
    rig.app.dispatch(settingsChanged({ locale: { region: 'JP', language: 'ja' } }));
    await rig.run();
    expect(api.log.filter(({ params }) => params.regionCode === 'JP')).toHaveLength(31);
  });

  test('covers the hand-offs', async () => {
    const { rows, locale } = await rig.run();
    const { phrase } = rows[4];
    const scope = { source: 'live', locale };
    const { output: tags } = await rig.app.dispatch(generateTags({ phrase, ...scope }));
    const item = await rig.app.dispatch(
      trackVideo({ keyword: phrase, videoId: api.catalogue.search(phrase)[41].id, ...scope }),
    );
    expect(tags.tags).toHaveLength(30);
    expect(item).toMatchObject({ lastRank: 42, lastCheckedAt: rows[4].evidence.measuredAt });
    expect(api.count('search')).toBe(31);
  });

  test('is paid once for a double tap', async () => {
    await Promise.all([rig.run(), rig.run()]);
    expect([api.count('search'), api.count('model'), rig.entryCount()]).toEqual([31, 1, 1]);
  });
});

describe('with no model', () => {
  beforeEach(() => rig.restart({ withModel: false }));

  test('only what the results support is paid for, and the rest is offered', async () => {
    const supported = ['yoga mat', 'chair yoga', 'yoga nidra'];
    api.catalogue.search('yoga').forEach((video) => Object.assign(video, { title: 'Yoga', tags: supported }));
    const run = await rig.run('yoga');
    expect(
      scored(run)
        .map(({ phrase }) => phrase)
        .sort(),
    ).toEqual(['yoga', ...supported].sort());
    expect(run.moreIdeas).toContainEqual({ phrase: 'yoga for beginners', origin: 'variation' });
    expect(api.count('search')).toBe(4);
  });

  test('a seed that finds nothing costs one search', async () => {
    api.catalogue.search = () => [];
    expect(await rig.run('yogga')).toMatchObject({ rows: [{ evidence: { top: [] } }], moreIdeas: [] });
    expect([api.log.length, rig.state().name]).toEqual([1, 'complete']);
  });
});

describe('choosing phrases', () => {
  test.each([true, false])(
    'costs the seed’s search, and one for each idea (model: %s)',
    async (withModel) => {
      await rig.restart({ withModel });
      expect(costOf('choose', 'home workout')).toBe(1);
      const { rows, moreIdeas } = await rig.run('home workout', 'choose');
      expect([rows.length, api.count('search')]).toEqual([1, 1]);
      expect(moreIdeas.some(({ origin }) => origin === 'model')).toBe(withModel);

      const chosen = [moreIdeas[0], moreIdeas[5], moreIdeas.at(-1)];
      rig.app.runs.add(rig.key, chosen);
      rig.app.runs.add(rig.key, chosen);
      const run = await rig.saved();
      expect(scored(run).slice(1)).toMatchObject(chosen);
      expect([run.moreIdeas.length, api.count('search')]).toEqual([moreIdeas.length - 3, 4]);
    },
  );

  test('can be followed by Enter, which fills the same run', async () => {
    await rig.run('home workout', 'choose');
    expect(costOf('auto', 'home workout')).toBe(30);
    expect([scored(await rig.run()).length, api.count('search'), rig.entryCount()]).toEqual([31, 31, 1]);
  });

  test('does not resume a run that was cut off', async () => {
    rig.app.dispatch(settingsChanged({ searchAllowance: 5 }));
    await rig.run();
    rig.app.dispatch(settingsChanged({ searchAllowance: 100 }));
    expect(costOf('choose', 'home workout')).toBe(0);
    await rig.run('home workout', 'choose');
    expect(api.count('search')).toBe(5);
  });
});

test('a list is scored as it stands, once', async () => {
  expect(costOf('list', 'yoga mat', 'chair yoga')).toBe(2);
  await rig.run('yoga mat, chair yoga', 'list');
  const run = await rig.run('yoga mat, chair yoga', 'list');
  expect(scored(run).map(({ phrase }) => phrase)).toEqual(['yoga mat', 'chair yoga']);
  expect([api.count('search'), api.count('model'), rig.entryCount()]).toEqual([2, 0, 1]);
});

describe('a failed model', () => {
  beforeEach(() => {
    api.intervene = ({ method }) => (method === 'model' ? [400, {}] : undefined);
  });

  test('gives ten variations, which stay when a retry adds its phrases', async () => {
    const run = await rig.run();
    expect([run.modelFailed, origins(run), scored(run).length]).toEqual([true, ['seed', 'variation'], 11]);
    expect(run.moreIdeas.filter(({ origin }) => origin === 'variation').length).toBeGreaterThan(5);

    api.intervene = () => undefined;
    api.log.length = 0;
    expect([await rig.run(), api.log]).toEqual([run, []]);

    const retried = await rig.resume('model');
    expect([retried.modelFailed, retried.rows.slice(0, 11), rig.entryCount()]).toEqual([false, run.rows, 1]);
    expect(scored(retried).map(({ phrase }) => phrase)).toEqual(expect.arrayContaining(api.phrases));
  });

  test('is retried without paying for the variations that were not scored', async () => {
    rig.app.dispatch(settingsChanged({ searchAllowance: 5 }));
    await rig.run();
    api.intervene = () => undefined;
    rig.app.dispatch(settingsChanged({ searchAllowance: 100 }));
    await rig.resume('model');
    const phrases = api.log.filter(({ method }) => method === 'search').map(({ params }) => params.q);
    expect([rig.state().name, api.phrases]).toEqual(['complete', expect.arrayContaining(phrases.slice(5))]);
  });
});

test('one phrase that keeps failing costs only its own row', async () => {
  api.intervene = ({ params }) => (params.q === api.phrases[2] ? REFUSALS.badRequest : undefined);
  const run = await rig.run();
  expect(scored(run)).toHaveLength(30);
  expect(run.rows[3]).toMatchObject({ evidence: null, problem: 'refused' });
});

test('one video that cannot be read leaves only its own place unknown', async () => {
  const { id } = api.catalogue.search('home workout')[1];
  api.intervene = ({ method, params }) => {
    if (method !== 'videos') return undefined;
    const [, { items }] = ANSWERS.videos(params, api);
    return [200, { items: items.map((item) => (item.id === id ? { id } : item)) }];
  };
  const places = scored(await rig.run()).flatMap(({ evidence }) => evidence.top);
  expect([places.length, places.indexOf(null), places.lastIndexOf(null)]).toEqual([310, 1, 1]);
});

test('a row whose channel sizes failed is scored, and completed later with no search', async () => {
  api.intervene = ({ method }) => (method === 'channels' ? REFUSALS.badRequest : undefined);
  expect([scored(await rig.run()).length, rig.state().cause]).toEqual([31, 'refused']);
  api.intervene = () => undefined;
  await rig.resume();
  expect([rig.state().name, api.count('search')]).toEqual(['complete', 31]);
});

test('two apps share nothing: a run in one does not stop a run in the other', async () => {
  const other = await RunRig.create();
  const runs = await Promise.all([rig.run(), other.run('yoga')]);
  expect(runs.map((run) => scored(run).length)).toEqual([31, 31]);
});

describe('the sample library', () => {
  beforeEach(async () => void (rig.app = await testApp()));

  test.each(['home workout', 'sourdough bread', 'phone photography'])(
    'shows each kind of verdict for %s, and touches neither the cache nor the allowance',
    async (seed) => {
      const run = await rig.run(seed);
      const scores = scored(run).map(({ evidence }) =>
        scoresOf(evidence, { videoFormat: 'long', channelSize: null }),
      );
      expect(new Set(scores.map(({ grade }) => grade))).toEqual(new Set(['Good', 'Fair', 'Poor']));
      expect(scores.map(({ verdict }) => verdict)).toContainEqual(expect.stringMatching(/^Shorts hold/));
      expect([scores.length, rig.searchesLeft(), rig.app.storage.keysUnder('cache/')]).toEqual([31, 100, []]);
    },
  );

  test('saves nothing for a seed that it lacks', async () => {
    expect(await rig.run('quantum knitting')).toBeUndefined();
  });
});

test('a stored run holds each video once, and the key is in no row and no state', async () => {
  const results = api.catalogue.search('yoga');
  api.catalogue.search = () => results;
  await rig.run();
  expect(rig.app.storage.rows.get(`history/${rig.key}`).split(results[0].title)).toHaveLength(2);
  expect(JSON.stringify([[...rig.app.storage.rows], rig.app.store.getState()])).not.toContain(DATA_KEY);
});
