import { AndroidStorage } from '@test/AndroidStorage';
import format1 from '@test/storage/format-1.json';
import { testApp } from '@test/testApp';

import { restoreShortlist } from '../persistence';

// The dump is what released apps wrote, and is never edited. A later format must migrate it and still pass.
test('storage format 1 opens whole', async () => {
  const { store, services } = await testApp({ storage: new AndroidStorage(Object.entries(format1)) });
  await Promise.all([services.history.load(), restoreShortlist(services.rows, store)]);
  const { settings, quota, searches, recentSeeds, tracker, shortlist, session } = store.getState();
  const entries = await Promise.all(
    services.history.list().items.map(async ({ key }) => [key, await services.history.read(key)]),
  );
  const under = (prefix, items) => Object.fromEntries(items.map(([key, item]) => [prefix + key, item]));

  const stored = Object.entries(format1).filter(([key]) => !key.startsWith('cache/'));
  expect({
    ...{ settings, quota, searches, recentSeeds },
    ...under('tracker/', Object.entries(tracker)),
    ...under('shortlist/', Object.entries(shortlist)),
    ...under('history/', entries),
  }).toMatchObject(Object.fromEntries(stored.map(([key, text]) => [key, JSON.parse(text).data])));
  expect(new Set(entries.map(([, { tool }]) => tool)).size).toBe(7);
  expect(session.troubles).toEqual({});
});
