import { AndroidStorage } from '@test/AndroidStorage';
import { row, tagsEntry } from '@test/builders';
import { testApp } from '@test/testApp';

import { entryKey, headingOf } from '@/domain/model/history';

const [first, second] = [1, 2].map((serial) => entryKey(tagsEntry(serial)));
const withoutHeadings = () =>
  new AndroidStorage(
    [1, 2].map((serial) => [`history/${entryKey(tagsEntry(serial))}`, row(tagsEntry(serial), 1)]),
  );

async function open(storage) {
  const { history } = (await testApp({ storage })).services;
  await history.load();
  return history;
}

test('once an entry has a heading, listing does not read it', async () => {
  const storage = withoutHeadings();
  await (await open(storage)).save(tagsEntry(3));
  const reads = jest.spyOn(storage, 'getItem');
  expect((await open(storage)).list().items).toHaveLength(3);
  expect(reads.mock.calls.filter(([key]) => key.startsWith('history/'))).toEqual([]);
});

test('wherever the app dies, the list agrees with the entries', async () => {
  for (let diesAfter = 0, hasDied = true; hasDied; diesAfter++) {
    const storage = Object.assign(withoutHeadings(), { diesAfter });
    const dying = await open(storage);
    await dying.setPinned(first, true);
    await dying.save(tagsEntry(3));
    await dying.remove(second);
    hasDied = storage.writes >= diesAfter;

    const survivor = new AndroidStorage(storage.rows);
    const history = await open(survivor);
    const { items } = history.list();
    const entries = await Promise.all(items.map(({ key }) => history.read(key)));
    expect(items).toMatchObject(JSON.parse(JSON.stringify(entries.map(headingOf))));
    expect(items.map(({ key }) => key)).toContain(first);
    for (const prefix of ['history/', 'heading/'])
      expect(survivor.keysUnder(prefix)).toHaveLength(items.length);
  }
});

test('a damaged heading is made again, with no alarm', async () => {
  const storage = withoutHeadings();
  storage.put(`heading/${first}`, '{"form');
  const { services, store } = await testApp({ storage });
  await services.history.load();
  expect([services.history.list().items.length, store.getState().session.troubles]).toEqual([2, {}]);
});

test('a revision is seen at once by every reader, and never brings back a deleted entry', async () => {
  const storage = withoutHeadings();
  const history = await open(storage);
  const rename = () => history.revise(first, (entry) => ({ ...entry, title: 'renamed' }));
  await history.read(first);
  void rename();
  expect(history.peek(first).title).toBe('renamed');

  void history.remove(first);
  await rename();
  expect([history.peek(first), storage.keysUnder('history/')]).toEqual([null, [`history/${second}`]]);
});

test('a draft is stored only once it is kept', async () => {
  const storage = new AndroidStorage();
  const history = await open(storage);
  history.draft(tagsEntry(1));
  await history.setPinned(first, true);
  expect([storage.rows.size, history.list().items]).toEqual([0, []]);
  await history.keep(first);
  expect((await open(storage)).list().items).toMatchObject([{ key: first, pinned: true }]);
});
