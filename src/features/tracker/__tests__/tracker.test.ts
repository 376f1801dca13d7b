import { trackedItem } from '@test/builders';
import { testApi, testApp } from '@test/testApp';
import { REFUSALS } from '@test/youtubeErrors';

import { earnReward } from '@/store/rewards';
import { selectSearchesKept, selectSlots, selectSlotsInWords, selectTrackedItems } from '@/store/selectors';
import { itemDeleted, itemTracked } from '@/store/slices/tracker';
import { DAY_MS } from '@/utils/time';

import { checkNow, retryDailyChecks, runDailyChecks } from '../checks';
import { scanRank } from '../rankScan';
import { trackVideo } from '../trackVideo';

const VIDEO = 'smplhome000';
const REQUEST = {
  videoId: VIDEO,
  keyword: 'home workout',
  source: 'live',
  locale: { region: 'US', language: 'en' },
};

let api;
let app;
beforeEach(async () => {
  api = await testApi();
  app = await testApp({ api });
});
const rankAt = (rank) => (api.pin = { videoId: VIDEO, rank });
const items = () => selectTrackedItems(app.store.getState());
const ranks = () => items()[0].checks.map(({ rank }) => rank);
const failures = () => Object.values(app.store.getState().session.checkFailures).map(({ kind }) => kind);
const emptyPage = (totalResults) => [200, { items: [], pageInfo: { totalResults } }];
const aDayPasses = () => {
  const tomorrow = Date.now() + DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(tomorrow);
};
afterEach(() => jest.restoreAllMocks());

describe('a scan', () => {
  const scan = async () => (await scanRank(app.services.videoData.live, REQUEST, 'first')).rank;

  test.each([
    [50, 50, 1],
    [51, 51, 2],
    [100, 100, 2],
    [101, null, 2],
  ])('finds place %i as %j with %i search(es)', async (place, rank, searches) => {
    rankAt(place);
    expect([await scan(), api.count('search')]).toEqual([rank, searches]);
  });

  test('counts a repeated video once, and follows short pages for three searches at most', async () => {
    const serve =
      (pages) =>
      ({ params }) => {
        const page = Number(params.pageToken ?? 0);
        return [
          200,
          {
            items: pages[page].map((videoId) => ({ id: { videoId } })),
            nextPageToken: String(page + 1),
            pageInfo: { totalResults: 999 },
          },
        ];
      };
    api.intervene = serve([
      ['a', 'b'],
      ['b', 'c'],
      ['a', VIDEO],
    ]);
    expect(await scan()).toBe(4);
    api.intervene = serve([['a'], ['b'], ['c'], [VIDEO]]);
    expect([await scan(), api.count('search')]).toEqual([null, 6]);
  });

  test('takes an empty page for the end only when nothing more was counted', async () => {
    rankAt(null);
    api.intervene = () => emptyPage(0);
    expect(await scan()).toBeNull();
    api.intervene = ({ params }) => (params.pageToken ? emptyPage(1) : undefined);
    expect(await scan()).toBeNull();
    api.intervene = ({ params }) => (params.pageToken ? emptyPage(1_000_000) : undefined);
    await expect(scan()).rejects.toThrow('empty page');
  });

  test('searches afresh when the cached page lacks the video', async () => {
    rankAt(null);
    await app.services.videoData.live.search({ phrase: REQUEST.keyword, locale: REQUEST.locale });
    rankAt(7);
    expect([await scan(), api.count('search')]).toEqual([7, 2]);
  });
});

describe('adding', () => {
  test('the same video and keyword twice adds one item', async () => {
    const results = await Promise.all([app.dispatch(trackVideo(REQUEST)), app.dispatch(trackVideo(REQUEST))]);
    expect([results[1], items().length]).toEqual(['duplicate', 1]);
  });

  test.each([{ region: 'GB' }, { language: 'es' }])('it again for %j adds a second item', async (change) => {
    await app.dispatch(trackVideo(REQUEST));
    await app.dispatch(trackVideo({ ...REQUEST, locale: { ...REQUEST.locale, ...change } }));
    expect(items()).toHaveLength(2);
  });

  test('in one app does not wait for another', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    api.intervene = () => held;
    const slow = app.dispatch(trackVideo(REQUEST));
    const other = await testApp();
    expect(await other.dispatch(trackVideo({ ...REQUEST, source: 'sample' }))).toMatchObject({ slot: 0 });
    expect(items()).toEqual([]);
    release();
    await slow;
  });

  test('a missing video adds nothing and costs no search', async () => {
    await expect(app.dispatch(trackVideo({ ...REQUEST, videoId: 'missing0000' }))).rejects.toThrow(
      'Video not found or not public',
    );
    expect([items(), api.count('search')]).toEqual([[], 0]);
  });

  test('needs a slot, which sample items do not take and deleting frees', async () => {
    for (const slot of [0, 1, 2])
      app.dispatch(itemTracked(trackedItem([5], { slot, keyword: `other ${slot}` })));
    app.dispatch(itemTracked(trackedItem([5], { id: 'sample', source: 'sample' })));
    expect(await app.dispatch(trackVideo(REQUEST))).toBe('noSlot');
    app.dispatch(itemDeleted('item-1'));
    expect(await app.dispatch(trackVideo(REQUEST))).toMatchObject({ slot: 1 });
  });

  test.each([
    ['completed', 1, 4],
    ['completed', 9, 10],
    ['closedEarly', 1, 3],
    ['unavailable', 1, 3],
  ])('a reward that is %s, watched %i time(s), leaves %i slots', async (reward, times, slots) => {
    app = await testApp({ reward });
    for (let time = 0; time < times; time++) await app.dispatch(earnReward('slot'));
    expect(selectSlots(app.store.getState()).available).toBe(slots);
  });
});

describe('checking', () => {
  test('"Check now" bypasses the cache, once an hour', async () => {
    rankAt(20);
    const { id } = await app.dispatch(trackVideo(REQUEST));
    rankAt(12);
    await Promise.all([app.dispatch(checkNow(id)), app.dispatch(checkNow(id))]);
    expect([ranks(), api.count('search')]).toEqual([[20, 12], 2]);
  });

  test('a failed check records no point, raises no alert and can be tried again', async () => {
    app.dispatch(itemTracked(trackedItem([20], { alertsOn: true })));
    rankAt(70);
    api.intervene = ({ params }) => (params.pageToken ? REFUSALS.searchesSpent : undefined);
    expect(await app.dispatch(checkNow('item-0'))).toBe('searchLimit');
    expect([ranks(), app.alerts]).toEqual([[20], []]);
    api.intervene = () => undefined;
    await app.dispatch(checkNow('item-0'));
    expect([ranks(), app.alerts]).toEqual([[20, 70], ['70 (▼50)']]);
  });

  test('daily checks take each due item once, however often they run', async () => {
    rankAt(3);
    app.dispatch(itemTracked(trackedItem([20], {}, 80)));
    app.dispatch(itemTracked(trackedItem([9], { slot: 1, keyword: 'sourdough' }, 23)));
    await Promise.all([app.dispatch(runDailyChecks()), app.dispatch(runDailyChecks())]);
    expect([items().map((item) => item.lastRank), api.count('search')]).toEqual([[9, 3], 1]);
  });

  const trackThreeDue = () =>
    [0, 1, 2].forEach((slot) =>
      app.dispatch(itemTracked(trackedItem([20], { slot, videoId: `smplsour00${slot}` }, 30))),
    );

  test('daily checks on one keyword share their searches', async () => {
    trackThreeDue();
    rankAt(101);
    await app.dispatch(runDailyChecks());
    expect([items().map((item) => item.lastRank), api.count('search')]).toEqual([[null, null, null], 2]);
  });

  test('a failure that would strike every daily check ends them, and is kept until they pass', async () => {
    trackThreeDue();
    api.intervene = ({ method }) => (method === 'search' ? REFUSALS.searchesSpent : undefined);
    await app.dispatch(runDailyChecks());
    expect([failures(), api.count('search')]).toEqual([Array(3).fill('searchLimit'), 1]);
    api.intervene = () => undefined;
    await app.dispatch(runDailyChecks());
    expect(failures()).toEqual([]);
  });

  test('"Check now" during the daily check takes its answer', async () => {
    rankAt(12);
    app.dispatch(itemTracked(trackedItem([20], {}, 30)));
    await Promise.all([app.dispatch(runDailyChecks()), app.dispatch(checkNow('item-0'))]);
    expect([ranks(), api.count('search')]).toEqual([[20, 12], 1]);
  });

  test('an empty page with a total fails the check, which then rests until it is asked for', async () => {
    app.dispatch(itemTracked(trackedItem([20], { alertsOn: true }, 30)));
    api.intervene = ({ method }) => (method === 'search' ? emptyPage(23) : undefined);
    await app.dispatch(runDailyChecks());
    await app.dispatch(runDailyChecks());
    expect([ranks(), app.alerts, failures(), api.count('search')]).toEqual([[20], [], ['emptyPage'], 1]);

    api.intervene = () => undefined;
    rankAt(19);
    await app.dispatch(retryDailyChecks(items()));
    expect([ranks(), failures()]).toEqual([[20, 19], []]);
  });

  test('a video that is not public spends no search, until it is public again', async () => {
    app.dispatch(itemTracked(trackedItem([20], { alertsOn: true }, 30)));
    await app.services.videoData.live.video(VIDEO);
    api.intervene = ({ method }) => (method === 'videos' ? [200, { items: [] }] : undefined);
    for (const action of [runDailyChecks(), runDailyChecks(), checkNow('item-0')]) await app.dispatch(action);
    expect([ranks(), app.alerts, api.count('search'), api.count('videos')]).toEqual([[20], [], 0, 3]);
    expect([items()[0].missingAt, selectSearchesKept(app.store.getState(), Date.now())]).toEqual([
      expect.any(String),
      0,
    ]);

    api.intervene = () => undefined;
    rankAt(18);
    aDayPasses();
    await app.dispatch(runDailyChecks());
    expect([ranks(), items()[0].missingAt]).toEqual([[20, 18], undefined]);
  });

  test.each([
    [1, []],
    [3, [1, 2]],
    [52, [49, 50, 51]],
    [null, []],
  ])('at rank %j it keeps the videos at %j, and not those of the check before', async (rank, places) => {
    app.dispatch(itemTracked(trackedItem([20], {}, 30)));
    rankAt(10);
    await app.dispatch(runDailyChecks());
    rankAt(rank);
    await app.dispatch(checkNow('item-0'));
    await app.flush();

    app = await testApp({ api, storage: app.storage });
    const others = api.catalogue.search(REQUEST.keyword).filter(({ id }) => id !== VIDEO);
    expect(items()[0].rivals ?? []).toMatchObject(
      places.map((place) => ({ rank: place, title: others[place - 1].title })),
    );
  });

  test('a rank stands when the videos above it cannot be looked up', async () => {
    app.dispatch(itemTracked(trackedItem([20])));
    rankAt(12);
    api.intervene = ({ method, params }) => (method === 'videos' && params.id !== VIDEO ? 'drop' : undefined);
    await app.dispatch(checkNow('item-0'));
    expect([ranks(), items()[0].rivals, failures()]).toEqual([[20, 12], undefined, []]);
  });

  test('with no key, live items wait and are counted, and sample items go on', async () => {
    app = await testApp();
    trackThreeDue();
    expect(selectSlotsInWords(app.store.getState())).toBe('3 of 3 slots used');
    app.dispatch(itemTracked(trackedItem([20], { id: 'sample', source: 'sample' }, 25)));
    await app.dispatch(runDailyChecks());
    expect([items().map(({ checks }) => checks.length), failures()]).toEqual([[2, 1, 1, 1], []]);
    expect(selectSlotsInWords(app.store.getState())).toBe('3 of 3 slots used · 1 of 3 sample slots');
  });
});
