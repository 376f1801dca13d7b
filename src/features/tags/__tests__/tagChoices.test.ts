import { testApi, testApp } from '@test/testApp';

import { tagCharacters } from '@/domain/metadata/tagLimit';
import { entryKey } from '@/domain/model/history';

import { generateTags, reviseTags } from '../generateTags';
import { offeredTags, ownTagsInput, withChoicesOf, withOwnTags } from '../tagChoices';

const RYE = {
  tags: ['rye', 'Bread', 'oven'],
  channelCounts: [3, 2, 1],
  selected: ['rye', 'Bread'],
  videosUsed: 10,
};

test.each([
  [' my bakery ', ['my bakery']],
  ['1. Rye\r\n2. “Spelt”\r\n\r\n3. rye', ['Rye', 'Spelt']],
  ['• rye; spelt\t<b>oat', ['rye', 'spelt', 'b oat']],
  ['#rye #spelt, c# baking', ['rye', 'spelt', 'c# baking']],
  ['12" pizza, 1,000 loaves', ['12" pizza', '1000 loaves']],
  ['"top 10","rye"', ['top 10', 'rye']],
])('own tags typed as %j', (typed, tags) => expect(ownTagsInput.parse(typed)).toEqual(tags));

test.each([
  ['Type at least one tag', ' ,, 🔥'],
  ['One tag is over 500 characters', 'rye '.repeat(200)],
  ['add at most 100 tags', Array.from({ length: 101 }, (_, index) => `tag${index}`).join()],
  ['too long', 'a,'.repeat(3000)],
])('own tags are refused with "%s"', (message, typed) =>
  expect(() => ownTagsInput.parse(typed)).toThrow(message),
);

test('own tags follow the phrase, and one that is already offered is only selected', () => {
  const tags = withOwnTags(RYE, ['my bakery', 'OVEN']);
  expect(tags.selected).toEqual(['rye', 'my bakery', 'Bread', 'oven']);
  expect(offeredTags(tags).map(({ channels }) => channels)).toEqual([3, undefined, 2, 1]);
});

test('new results keep what was chosen, and add their own tags only while there is room', () => {
  const earlier = withOwnTags({ ...RYE, selected: ['rye', 'oven'] }, ['x'.repeat(480)]);
  const tags = ['rye', 'bread', 'wholemeal rye', 'crumb', 'Oven'];
  const { selected } = withChoicesOf(earlier, { tags, selected: tags.slice(0, 4), videosUsed: 10 });
  expect(selected).toEqual(['rye', 'x'.repeat(480), 'crumb', 'Oven']);
});

describe('a phrase', () => {
  const ask = (app, region = 'US', source = 'live') =>
    app.dispatch(generateTags({ phrase: 'home workout', source, locale: { region, language: 'en' } }));

  test('has one entry, which keeps its selection across a restart', async () => {
    const api = await testApi();
    const app = await testApp({ api });
    const [entry] = await Promise.all([ask(app), ask(app)]);
    app.dispatch(reviseTags(entry, (tags) => withOwnTags({ ...tags, selected: [] }, ['mine'])));
    await app.flush();

    const restarted = await testApp({ api, storage: app.storage });
    const { history } = restarted.services;
    expect((await ask(restarted)).id).toBe(entry.id);
    await history.load();
    expect(history.list().items).toHaveLength(1);
    expect(history.peek(entryKey(entry)).output.selected).toEqual(['mine']);
    expect(api.count('search')).toBe(1);
  });

  test('gets a new entry in another region, and once its own is deleted', async () => {
    const app = await testApp({ api: await testApi() });
    const [first, abroad] = [await ask(app), await ask(app, 'GB')];
    await app.services.history.remove(entryKey(first));
    expect(new Set([first.id, abroad.id, (await ask(app)).id]).size).toBe(3);
  });

  test('in the sample library offers more than fits, so that the limit can be tried with no key', async () => {
    const { output } = await ask(await testApp(), 'US', 'sample');
    expect(tagCharacters(output.selected)).toBeLessThanOrEqual(500);
    expect(tagCharacters(output.tags)).toBeGreaterThan(500);
  });
});
