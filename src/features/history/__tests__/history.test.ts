import { tagsEntry } from '@test/builders';
import { testApp } from '@test/testApp';

import { entryKey } from '@/domain/model/history';

import { findEntries } from '../findEntries';

let history;
const titles = (tool = null, query = '') =>
  findEntries(history.list().items, tool, query).map(({ title }) => title);

beforeEach(async () => {
  const app = await testApp();
  await Promise.all(
    ['Crème Brûlée', 'ＡＢＳ workout', 'йога'].map((title, serial) =>
      app.services.history.save(tagsEntry(serial, title)),
    ),
  );
  ({ history } = (await testApp({ storage: app.storage })).services);
  await history.load();
});

test('entries are newest first, under the pinned ones', async () => {
  expect(titles()).toEqual(['йога', 'ＡＢＳ workout', 'Crème Brûlée']);
  await history.setPinned(entryKey(tagsEntry(0)), true);
  expect(titles()).toEqual(['Crème Brûlée', 'йога', 'ＡＢＳ workout']);
});

test.each([
  [' BRULEE creme ', ['Crème Brûlée']],
  ['“abs” 💪', ['ＡＢＳ workout']],
  ['ЙОГА', ['йога']],
  ['.*', []],
])('a search for %j', (query, found) => expect(titles('tags', query)).toEqual(found));

test('a filter leaves out other tools', () => {
  expect(titles('audit')).toEqual([]);
});

test('what is removed can be put back as it was', async () => {
  const removed = await history.remove(entryKey(tagsEntry(1)));
  expect(titles()).toEqual(['йога', 'Crème Brûlée']);
  await history.save(removed);
  expect(await history.read(entryKey(removed))).toEqual(tagsEntry(1, 'ＡＢＳ workout'));
});
