import { trackedItem } from '@test/builders';
import { testApi, testApp } from '@test/testApp';
import { REFUSALS } from '@test/youtubeErrors';

import { earnReward } from '@/store/rewards';
import { selectSlots, selectTrackedItems } from '@/store/selectors';
import { itemDeleted, itemTracked } from '@/store/slices/tracker';

import { checkNow, runDailyChecks } from '../checks';
import { plotRanks } from '../plot';
import { alertText } from '../rankChange';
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
    await expect(app.dispatch(checkNow('item-0'))).rejects.toThrow('Daily data limit');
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
      app.dispatch(itemTracked(trackedItem([20], { slot, videoId: `unranked00${slot}` }, 30))),
    );

  test('daily checks on one keyword share their searches', async () => {
    trackThreeDue();
    rankAt(101);
    await app.dispatch(runDailyChecks());
    expect([items().map((item) => item.lastRank), api.count('search')]).toEqual([[null, null, null], 2]);
  });

  test('a failure that would strike every daily check ends them, and is kept until they pass', async () => {
    const failure = () => app.store.getState().session.dailyCheckFailure;
    trackThreeDue();
    api.intervene = () => REFUSALS.searchesSpent;
    await app.dispatch(runDailyChecks());
    expect([failure(), api.count('search')]).toEqual(['searchLimit', 1]);
    api.intervene = () => undefined;
    await app.dispatch(runDailyChecks());
    expect(failure()).toBeNull();
  });

  test('"Check now" during the daily check takes its answer', async () => {
    rankAt(12);
    app.dispatch(itemTracked(trackedItem([20], {}, 30)));
    await Promise.all([app.dispatch(runDailyChecks()), app.dispatch(checkNow('item-0'))]);
    expect([ranks(), api.count('search')]).toEqual([[20, 12], 1]);
  });
});

test.each([
  [[20], 12, '12 (▲8)'],
  [[20], 25, '25 (▼5)'],
  [[20], 16, null],
  [[null], 99, '99 (entered the top 100)'],
  [[99], null, 'Left the top 100 (was 99)'],
  [[null], null, null],
  [[], 12, null],
])('from %j to %j the alert is %j', (history, rank, text) => {
  expect(alertText(trackedItem(history, { alertsOn: true }), rank, 5)).toBe(text);
  expect(alertText(trackedItem(history), rank, 5)).toBeNull();
});

test('a chart puts better ranks higher, with a gap where the video was unranked', () => {
  expect(plotRanks([30, 20, null, 10], 30, 20).path).toBe('M0 20L10 10M30 0');
});
