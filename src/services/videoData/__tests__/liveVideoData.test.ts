import { testApi, testApp } from '@test/testApp';
import { REFUSALS } from '@test/youtubeErrors';

import { selectSearchesLeft } from '@/store/selectors';
import * as time from '@/utils/time';

const QUERY = { phrase: 'home workout', locale: { region: 'GB', language: 'en' } };

let api;
let app;
let live;
async function start(storage = undefined) {
  app = await testApp({ api, storage });
  live = app.services.videoData.live;
}
beforeEach(async () => {
  api = await testApi();
  await start();
});

const searchesLeft = () => selectSearchesLeft(app.store.getState(), Date.now());
const passHours = (hours) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + hours * time.HOUR_MS);
const failFirst = (count, reply) => (api.intervene = () => (api.log.length <= count ? reply : undefined));

test.each([
  ['a dropped connection', 'drop', 1, 99],
  ['a refused search', REFUSALS.badRequest, 1, 99],
  ['a server fault', REFUSALS.serverFault, 4, 96],
  ['a bad key', REFUSALS.badKey, 1, 100],
])('after %s, every attempt that may have been charged stays counted', async (_what, reply, sent, left) => {
  api.intervene = () => reply;
  await expect(live.search(QUERY)).rejects.toThrow();
  expect([api.log.length, searchesLeft()]).toEqual([sent, left]);
});

test('a passing fault is retried, for look-ups too', async () => {
  failFirst(2, REFUSALS.serverFault);
  expect(await live.videos(['smplhome000'])).toMatchObject([{ id: 'smplhome000' }]);
});

describe('Retry-After', () => {
  const asking = (refusal, wait) => [...REFUSALS[refusal], { 'Retry-After': wait }];

  test.each([
    ['throttled', '30', 30_000],
    ['serverFault', 'Wed, 06 Jan 2027 12:00:07 GMT', 7000],
    ['serverFault', 'soon', 0],
  ])('on %s with %j is a wait of %i ms', async (refusal, wait, waitMs) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-06T12:00:00Z'));
    const pause = jest.spyOn(time, 'pause').mockResolvedValue();
    failFirst(1, asking(refusal, wait));
    await live.search(QUERY);
    expect([pause.mock.calls.map(([ms]) => ms), searchesLeft()]).toEqual([[waitMs], 98]);
  });

  test('beyond 30 seconds fails at once', async () => {
    failFirst(1, asking('throttled', '31'));
    await expect(live.search(QUERY)).rejects.toMatchObject({ kind: 'busy' });
  });

  test('is cut short by a stop, and nothing more is spent', async () => {
    const controller = new AbortController();
    api.intervene = () => (setTimeout(() => controller.abort(), 50), asking('throttled', '30'));
    await expect(live.search(QUERY, { signal: controller.signal })).rejects.toMatchObject({ kind: 'busy' });
    expect(api.log).toHaveLength(1);
  });
});

test.each([false, true])('a page is free for six hours from its search (restart: %s)', async (restarts) => {
  const cost = () => live.costOf([QUERY.phrase, 'yoga', 'yoga'], QUERY.locale);
  expect(cost()).toBe(2);
  await live.search(QUERY);
  await app.flush();

  passHours(5.9);
  if (restarts) await start(app.storage).then(() => app.services.cacheRows.load());
  expect(cost()).toBe(1);
  expect([await live.freePage(QUERY), api.log.length]).toEqual([await live.search(QUERY), 1]);

  passHours(0.1);
  expect([cost(), await live.freePage(QUERY)]).toEqual([2, undefined]);
  await live.search(QUERY);
  expect(api.log).toHaveLength(2);
});

test('a fresh look-up passes the cache by', async () => {
  for (const fresh of [false, false, true]) await live.video('smplhome000', { fresh });
  expect(api.log).toHaveLength(2);
});
