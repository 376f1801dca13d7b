import { trackedItem } from '@test/builders';
import { origins, RunRig, scored } from '@test/RunRig';
import { REFUSALS } from '@test/youtubeErrors';

import { settingsChanged } from '@/store/slices/settings';
import { itemTracked } from '@/store/slices/tracker';
import { DAY_MS } from '@/utils/time';

let rig;
let api;
beforeEach(async () => {
  rig = await RunRig.create();
  ({ api } = rig);
});

const failAfter = (count, reply) =>
  (api.intervene = ({ method }) => (method === 'search' && api.count('search') > count ? reply : undefined));

async function expectResumeToPay(searches, rows = 31) {
  api.intervene = () => undefined;
  api.log.length = 0;
  await rig.restart();
  expect([rig.state().name, rig.app.runs.costToResume(rig.key)]).toEqual(['cutOff', searches]);
  expect(scored(await rig.resume())).toHaveLength(rows);
  expect([rig.state().name, api.count('search'), rig.entryCount()]).toEqual(['complete', searches, 1]);
}

test.each([
  ['searchLimit', REFUSALS.searchesSpent, 0],
  ['offline', 'drop', 85],
  ['keyInvalid', REFUSALS.badKey, 91],
])(
  '%s with six searches in flight keeps what was paid for, and the rest resumes',
  async (cause, reply, left) => {
    const held = rig.holdSearchesAfter(9);
    await rig.start();
    (await held)(reply);
    expect(scored(await rig.saved())).toHaveLength(9);
    expect([rig.state().cause, api.count('search'), rig.searchesLeft()]).toEqual([cause, 15, left]);
    await expectResumeToPay(22);
  },
);

test('the unit limit does not make its searches be paid for again', async () => {
  api.intervene = ({ method }) => (method === 'videos' ? REFUSALS.unitsSpent : undefined);
  expect([scored(await rig.run()).length, rig.state().cause]).toEqual([0, 'unitLimit']);
  await expectResumeToPay(31 - api.count('search'));
});

test.each([
  ['a seed', 31, () => rig.start()],
  ['a list', 30, () => rig.start(api.phrases.join(', '), 'list')],
  [
    'chosen phrases',
    21,
    async () =>
      rig.app.runs.add(await rig.start('yoga', 'choose'), (await rig.saved()).moreIdeas.slice(0, 20)),
  ],
])('Stop scores the searches in flight for %s, and starts no more', async (_what, rows, begin) => {
  const held = rig.holdSearchesAfter(4);
  await begin();
  const release = await held;
  expect(rig.state().name).toBe('scoring');
  rig.app.runs.stop(rig.key);
  expect(rig.state().name).toBe('stopping');
  release();
  expect([scored(await rig.saved()).length, rig.state().cause, api.count('search')]).toEqual([
    10,
    'stopped',
    10,
  ]);
  await expectResumeToPay(rows - 10, rows);
});

test('a new seed stops the old run, and gets none of its late answers', async () => {
  const held = rig.holdSearchesAfter(0);
  const old = await rig.start();
  const release = await held;
  api.phrases = ['yoga mat', 'yoga flow'];
  await rig.start('yoga');
  await rig.app.flush();
  release();
  expect(scored(await rig.saved()).map((row) => row.phrase)).toEqual(['yoga', 'yoga mat', 'yoga flow']);
  expect([scored(await rig.saved(old)).length, api.count('search'), api.mostSearchesAtOnce]).toEqual([
    6, 9, 6,
  ]);
});

test.each([
  ['pays for nothing twice', () => undefined, 31],
  ['is still ended by Stop', () => rig.app.runs.stop(rig.key), 10],
  ['is still ended by a new run', () => rig.start('yoga, yoga mat', 'list'), 12],
])('a run started again before its last answers came %s', async (_what, next, searches) => {
  const held = rig.holdSearchesAfter(4);
  await rig.start();
  const release = await held;
  rig.app.runs.stop(rig.key);
  await rig.start();
  await rig.app.flush();
  await next();
  release();
  await rig.saved();
  expect(api.count('search')).toBe(searches);
});

test.each([false, true])('being offline is not blamed on the model (seed cached: %s)', async (isCached) => {
  if (isCached)
    await rig.app.services.videoData.live.search({
      phrase: 'home workout',
      locale: { region: 'US', language: 'en' },
    });
  api.intervene = ({ method }) =>
    isCached && method !== 'model' && method !== 'search' ? undefined : 'drop';
  await rig.run();
  expect(rig.state().cause).toBe('offline');
  expect(rig.app.services.history.peek(rig.key).output).toMatchObject({ modelFailed: false, rows: [{}] });

  api.intervene = () => undefined;
  api.log.length = 0;
  expect([origins(await rig.resume()), api.count('search')]).toEqual([['seed', 'model'], isCached ? 30 : 31]);
});

test('trying again while still offline is counted as one search, not six', async () => {
  failAfter(9, 'drop');
  await rig.run();
  const left = rig.searchesLeft();
  await rig.resume();
  expect(rig.searchesLeft()).toBe(left - 1);
});

test('a cause is given until it has been seen, and a limit until it resets', async () => {
  failAfter(9, 'drop');
  await rig.run();
  rig.app.runs.dismissCause(rig.key);
  expect(rig.state()).toEqual({ name: 'cutOff', waiting: [], cause: null });

  failAfter(9, REFUSALS.searchesSpent);
  await rig.resume();
  await rig.restart();
  expect(rig.state().cause).toBe('searchLimit');
  await rig.resume();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
  expect(rig.state().cause).toBeNull();
});

test("a run leaves what today's Tracker checks need", async () => {
  rig.app.dispatch(settingsChanged({ searchAllowance: 20 }));
  rig.app.dispatch(itemTracked(trackedItem([5], {}, 25)));
  expect([scored(await rig.run()).length, rig.state().cause, rig.searchesLeft()]).toEqual([
    17,
    'keptForTracker',
    3,
  ]);
});

test('a deleted run spends nothing more, and nothing brings it back', async () => {
  const held = rig.holdSearchesAfter(8);
  await rig.start();
  const release = await held;
  await rig.app.services.history.remove(rig.key);
  release();
  rig.app.runs.add(rig.key, [{ phrase: 'yoga', origin: 'typed' }]);
  expect([await rig.resume(), api.count('search')]).toEqual([undefined, 14]);
});
