import { AndroidStorage } from '@test/AndroidStorage';
import { NOW, row, tagsEntry, trackedItem } from '@test/builders';
import { testApi, testApp } from '@test/testApp';

import { entryKey } from '@/domain/model/history';
import { unscoredRow } from '@/domain/model/keywordRun';
import { runDailyChecks } from '@/features/tracker/checks';
import { CACHE_CAPACITY } from '@/services/storage/cacheRows';
import { HOUR_MS } from '@/utils/time';

import { restoreShortlist, vacantSlots } from '../persistence';
import { slotEarned } from '../slices/quota';
import { settingsChanged } from '../slices/settings';
import { phraseStarred } from '../slices/shortlist';
import { alertsSet, itemDeleted, itemTracked } from '../slices/tracker';

const LOCALE = { region: 'US', language: 'en' };
const star = (phrase) =>
  phraseStarred({
    source: 'live',
    locale: LOCALE,
    row: unscoredRow({ phrase, origin: 'typed' }),
    starredAt: NOW,
  });
const troubles = (app) => app.store.getState().session.troubles;

async function reopen(storage) {
  const app = await testApp({ storage: new AndroidStorage(storage.rows) });
  await Promise.all([app.services.history.load(), restoreShortlist(app.services.rows, app.store)]);
  return { ...app, state: app.store.getState(), history: app.services.history.list().items };
}

async function filledApp(options = {}) {
  const app = await testApp(options);
  [settingsChanged({ theme: 'dark' }), slotEarned(), star('one'), star('two')].forEach(app.dispatch);
  [0, 1].forEach((slot) => app.dispatch(itemTracked(trackedItem([20], { slot }, slot ? 2 : 30))));
  await Promise.all([1, 2].map((serial) => app.services.history.save(tagsEntry(serial))));
  await app.flush();
  return app;
}

test('start-up writes nothing and lists nothing', async () => {
  const { storage } = await filledApp();
  const [writes, listing] = [storage.writes, jest.spyOn(storage, 'getAllKeys')];
  await (await testApp({ storage })).flush();
  expect([storage.writes, listing.mock.calls.length]).toEqual([writes, 0]);
});

describe('when space runs out', () => {
  test('the cache goes first', async () => {
    const app = await filledApp();
    await app.services.cacheRows.put('big', { body: 'x'.repeat(50_000), fetchedAt: Date.now() });
    app.storage.capacity = app.storage.bytes;
    await app.services.history.save(tagsEntry(3));
    expect([
      app.storage.keysUnder('cache/'),
      app.storage.keysUnder('history/').length,
      troubles(app),
    ]).toEqual([[], 3, {}]);
  });

  test('nothing is dropped, the creator is told, and the save is made once there is room', async () => {
    const app = await filledApp();
    const before = new Map(app.storage.rows);
    app.storage.capacity = app.storage.bytes;
    await app.services.history.save(tagsEntry(3));
    expect([app.storage.rows, troubles(app)]).toEqual([before, { unsaved: 'shown' }]);
    expect(await app.services.history.read(entryKey(tagsEntry(3)))).toEqual(tagsEntry(3));

    await app.services.history.remove(entryKey(tagsEntry(1)));
    expect((await reopen(app.storage)).history.map(({ id }) => id)).toEqual(['entry-3', 'entry-2']);
    expect(troubles(app)).toEqual({ unsaved: 'dismissed' });
  });

  test('a row too big for Android to read back is not written', async () => {
    const app = await testApp();
    await app.services.history.save(tagsEntry(1, '料'.repeat(20_000)));
    expect([app.storage.rows.size, troubles(app)]).toEqual([0, { unsaved: 'shown' }]);
  });
});

test('the cache keeps to its cap and lifetime, oldest out first', async () => {
  const { services, storage } = await testApp();
  const put = (key, hoursAgo) =>
    services.cacheRows.put(key, {
      body: 'x'.repeat(CACHE_CAPACITY / 4),
      fetchedAt: Date.now() - hoursAgo * HOUR_MS,
    });
  const kept = () => storage.keysUnder('cache/').map((key) => key.at(-1));
  await put('a', 5);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);
  await put('b', 0);
  expect(kept()).toEqual(['b']);
  for (const key of 'cdce') await put(key, 0);
  expect(kept()).toEqual(['d', 'c', 'e']);
});

describe.each([
  ['broken JSON', '{"format":1,"da', 'damaged'],
  ['the wrong shape', row({ surprise: true }), 'damaged'],
  ['a newer format', row({ surprise: true }, 99), 'locked'],
  ['too many bytes to read', 'x'.repeat(2_200_000), 'locked'],
])('a row with %s', (_fault, text, trouble) => {
  test('costs only that row', async () => {
    const { storage } = await filledApp();
    storage.capacity = Infinity;
    for (const prefix of ['history/', 'tracker/', 'shortlist/'])
      storage.put(storage.keysUnder(prefix)[0], text);
    const { services, store, history } = await reopen(storage);
    const entries = await Promise.all(history.map(({ key }) => services.history.read(key)));
    const state = store.getState();
    const counts = [entries.filter(Boolean), state.tracker, state.shortlist].map(
      (items) => Object.keys(items).length,
    );
    expect([counts, state.settings.theme, state.session.troubles]).toEqual([
      [1, 1, 1],
      'dark',
      { [trouble]: 'shown' },
    ]);
  });

  test('is never lost to defaults', async () => {
    const storage = new AndroidStorage([
      ['settings', text],
      ['tracker/live/0', text],
    ]);
    const app = await testApp({ storage });
    app.dispatch(settingsChanged({ alertThreshold: 9 }));
    await app.flush();
    expect(storage.rows.get(trouble === 'damaged' ? 'damaged/settings' : 'settings')).toBe(text);
    expect((await vacantSlots(app.services.rows, 'live'))[0]).toBe(trouble === 'damaged' ? 0 : 1);
  });
});

test('a row that failed to load once takes later changes on top of what it held', async () => {
  const { storage } = await filledApp();
  storage.unreadable = () => true;
  const app = await testApp({ storage });
  storage.unreadable = () => false;
  [settingsChanged({ alertThreshold: 9 }), slotEarned()].forEach(app.dispatch);
  await app.flush();
  expect((await reopen(storage)).state).toMatchObject({
    settings: { theme: 'dark', alertThreshold: 9 },
    quota: { bonusSlots: 2 },
  });
});

test.each([
  ['the next save', (app) => app.services.history.save(tagsEntry(4))],
  ['a return to the app', (app) => app.services.reload()],
  ['"Save again"', (app) => app.services.rows.retryUnsaved()],
])('changes made while nothing can be read are saved, in order, at %s', async (_when, recover) => {
  const app = await filledApp();
  app.storage.unreadable = () => true;
  [5, 9].forEach((alertThreshold) => app.dispatch(settingsChanged({ alertThreshold })));
  app.dispatch(itemTracked(trackedItem([7], { slot: 2 })));
  await app.services.history.save(tagsEntry(3));
  expect(troubles(app).unsaved).toBe('shown');

  app.storage.unreadable = () => false;
  await recover(app);
  const { state, history } = await reopen(app.storage);
  expect(state).toMatchObject({ settings: { alertThreshold: 9 }, tracker: { 'live/2': { lastRank: 7 } } });
  expect([history.some(({ id }) => id === 'entry-3'), troubles(app).unsaved]).toEqual([true, 'dismissed']);
});

test('a damaged History entry can be deleted, and Clear all takes its copy too', async () => {
  const key = entryKey(tagsEntry(1));
  const app = await reopen(new AndroidStorage([[`history/${key}`, row({ ...tagsEntry(1), output: 0 })]]));
  await app.services.history.remove(key);
  expect([...app.storage.rows.keys()]).toEqual([`damaged/history/${key}`]);
  await app.services.history.clear();
  expect(app.storage.rows.size).toBe(0);
});

test('dying between any two writes loses nothing that was saved, and damages nothing', async () => {
  const api = await testApi();
  const filled = await filledApp();
  for (let diesAfter = 0, hasDied = true; hasDied; diesAfter++) {
    const storage = Object.assign(new AndroidStorage(filled.storage.rows), { diesAfter });
    const app = await testApp({ api, storage });
    app.dispatch(settingsChanged({ phraseCount: 10 }));
    await app.runs.start({ mode: 'auto', phrases: ['home workout'] });
    await app.runs.settled();
    await app.dispatch(runDailyChecks());
    hasDied = storage.writes >= diesAfter;

    const { state, history } = await reopen(storage);
    expect(state).toMatchObject({ settings: { theme: 'dark' }, quota: { bonusSlots: 1 } });
    expect([
      Object.keys(state.tracker).length,
      Object.keys(state.shortlist).length,
      state.session.troubles,
    ]).toEqual([2, 2, {}]);
    expect(history.map(({ id }) => id).filter((id) => id.startsWith('entry'))).toEqual([
      'entry-2',
      'entry-1',
    ]);
  }
});

describe('two browser tabs', () => {
  let api;
  let open;
  let other;
  beforeEach(async () => {
    api = await testApi();
    api.pin = { videoId: 'smplhome000', rank: 12 };
    open = await filledApp({ api });
    other = await testApp({ api, storage: open.storage });
  });

  test("keep each other's changes", async () => {
    await other.dispatch(runDailyChecks());
    open.dispatch(alertsSet({ id: 'item-0', alertsOn: true }));
    await open.services.videoData.live.search({ phrase: 'sourdough', locale: LOCALE });
    await open.services.reload();
    expect(open.store.getState()).toMatchObject({
      tracker: { 'live/0': { alertsOn: true, lastRank: 12 } },
      searches: { used: 2 },
    });
  });

  test('do not bring back a deleted item', async () => {
    open.dispatch(itemDeleted('item-0'));
    await open.flush();
    await other.dispatch(runDailyChecks());
    expect(open.storage.keysUnder('tracker/')).toEqual(['tracker/live/1']);
  });
});
