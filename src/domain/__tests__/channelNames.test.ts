import { createNameCheck } from '../language/channelNames';

const by = (channelTitle, ...tags) => ({ channelId: channelTitle, channelTitle, title: 'A video', tags });
const namesChannel = (channel, tag, subject = 'sourdough') =>
  createNameCheck(subject, [by(channel, tag)])(tag, 1);

test.each([
  ['AdaByte', ['ada byte', 'ADABYTE sourdough', '#adabyte', 'adabytetv', 'the adabyte', "adabyte's loaf"]],
  ['Ninth Loaf', ['ninthloaf', 'NinthLoafOfficial', '#ninthloafsourdough', 'ninth-loaf']],
  ['The Crumb Club', ['crumb club', 'thecrumbclub', 'crumb club official']],
  ['thecrumbguy', ['the crumb guy', 'crumb guy sourdough']],
  ['Ovenly Official', ['ovenly', 'sourdough by ovenly', 'ovenly tv']],
  ['Ovenly TV', ['ovenlytv', 'ovenly sourdough']],
  ['OvenlyVEVO', ['ovenly']],
  ['freeBakeSchool.org', ['freebakeschool', 'free bake school', 'freebakeschool.org']],
  ['Baking with Odile', ['odile', 'odile marchand', 'sourdough with odile', 'odiles starter']],
  ["Odile's Oven Notes", ['odiles oven', 'odile oven notes', 'Odile’s sourdough']],
  ['Brightwell Academy', ['sourdough by brightwell']],
  ['Tomas Verhagen', ['verhagen', 'tomas sourdough']],
  ['Rye Society | Bread for Everyone', ['rye society']],
  ['Crème Fraîche!', ['creme fraiche']],
  ['Хлебный Дом ТВ', ['хлебный дом', 'ХлебныйДом рецепты']],
  ['قناة مخبز سلمى', ['مخبز سلمى', 'وصفات سلمى']],
  ['こむぎ屋公式チャンネル', ['こむぎ屋', 'こむぎ屋レシピ']],
  ['パン職人ミノルの台所', ['ミノル', 'パン職人ミノル']],
  ['밀가루씨의 부엌', ['밀가루씨', '밀가루씨 레시피']],
])('%s is named by %j', (channel, tags) => {
  expect(tags.filter((tag) => !namesChannel(channel, tag))).toEqual([]);
});

test.each([
  ['Art', ['sourdough starter', 'party bread']],
  ['Ory', ['sourdough theory']],
  ['Ted', ['toasted sourdough']],
  ['Odile Cooking Academy', ['cooking', 'sourdough academy']],
  ['The Kitchen TV', ['kitchen', 'the best sourdough', 'tv dinner']],
  ['BreadHead', ['bread', 'sourdough bread']],
  ['Bake 2027', ['sourdough 2027']],
  ['Recipes', ['sourdough recipes']],
  ['🍞', ['sourdough']],
])('%s is not named by %j', (channel, tags) => {
  expect(tags.filter((tag) => namesChannel(channel, tag))).toEqual([]);
});

test('a name that is part of the subject does not count, though a longer one does', () => {
  expect(namesChannel('NinthLoaf', 'ninth loaf starter', 'ninth loaf sourdough')).toBe(false);
  expect(namesChannel("Odile's Oven", 'odiles oven', 'odile’s oven')).toBe(false);
  expect(namesChannel('Sourdough Sam', 'sourdough starter')).toBe(false);
  expect(namesChannel('Sourdough Sam', 'sourdough sam starter')).toBe(true);
});

test('part of a name is an ordinary word once other channels use it', () => {
  const check = createNameCheck('sourdough', [
    by('Wild Yeast Diaries', 'yeast', 'wild yeast'),
    by('Flour TV', 'flour tv'),
    ...['Ann', 'Bob', 'Cyd'].map((name) => by(name, 'wild yeast')),
    by('Dee', 'rye flour'),
  ]);
  expect(['yeast', 'wild yeast', 'rye flour'].filter((tag) => check(tag, 1))).toEqual([]);
  expect([check('wild yeast diaries', 1), check('flour tv', 1)]).toEqual([true, true]);
});

test('a name stays one when a sister channel or a rival borrows it', () => {
  const check = createNameCheck('sourdough', [
    by('The Verhagen Show', 'tomas verhagen'),
    by('Verhagen Clips', 'tomas verhagen'),
    by('Baking with Odile'),
    ...['Ann', 'Bob'].map((name) => by(name, 'odile sourdough')),
  ]);
  expect([check('tomas verhagen', 2), check('odile sourdough', 2)]).toEqual([true, true]);
});
