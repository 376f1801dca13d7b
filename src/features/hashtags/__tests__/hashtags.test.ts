import fc from 'fast-check';

import { GROUPS, hashtagGroups } from '../hashtagGroups';

const groupsFor = (topic, answers = []) =>
  hashtagGroups(topic, 'en', answers).groups.map(({ hashtags }) => hashtags);

test.each([
  ['iPhone 17', '#iphone17', '#iphone17tips'],
  ['how to bake sourdough', '#howtobakesourdough', '#bakesourdoughtips'],
  ['Los Angeles', '#losangeles', '#losangelestips'],
  ['IT jobs', '#itjobs', '#itjobstips'],
  ['cooking tips', '#cookingtips', '#cookingtipsforbeginners'],
  ['C++', '#cpp', '#cpptips'],
  ['ラーメン', '#ラーメン', '#ラーメン初心者'],
])('templates for %j', (topic, trending, niche) => {
  expect(groupsFor(topic).map(([first]) => first)).toEqual([trending, niche, '#shorts']);
});

test.each([
  ['the last of us part 2', '#thelastofuspart2'],
  ['what i eat in a day', '#whatieatinaday'],
  ['how to tie a tie', '#howtotieatie'],
  ['how to lose weight without exercise', '#howtoloseweightwithoutexercise'],
  ['iphone 17 pro max', '#iphone17promax'],
  ['cooking tips', '#cookingtips'],
  ['deep dive', '#deepdive'],
  ['r&b', '#rnb'],
  ['D & D', '#dnd'],
  ['mac & cheese', '#macandcheese'],
  ['.net', '#dotnet'],
  ['node.js', '#nodejs'],
  ['notepad++', '#notepadplusplus'],
  ['galaxy s24+', '#galaxys24plus'],
  ['g# minor', '#gsharpminor'],
  ['B♭ major', '#bflatmajor'],
  ['$1,000 pc', '#1000dollarpc'],
  ['1.5 mile run', '#1_5milerun'],
  ['episode #5', '#episode5'],
  ['#game_dev', '#game_dev'],
  ['کتاب\u200cها', '#کتاب\u200cها'],
  [
    'how to build an outdoor kitchen with reclaimed timber and second-hand tools',
    '#howtobuildanoutdoorkitchen',
  ],
])('%j opens with %s, and no hashtag picks words out of it or says one twice', (topic, first) => {
  const hashtags = groupsFor(topic).flat();
  expect(hashtags[0]).toBe(first);
  const own = hashtags.slice(1).filter((hashtag) => !GROUPS.some(({ general }) => general.includes(hashtag)));
  const name = first.replace('#howto', '#');
  expect(own.filter((hashtag) => !hashtag.includes(name.slice(1)) || hashtag.endsWith('tipstips'))).toEqual(
    [],
  );
});

test.each([
  'never drink water while eating spicy food according to nutrition scientists',
  "don't water your plants before reading the advice on the label very carefully",
])('%j is not cut to a different warning', (topic) => expect(groupsFor(topic).join()).not.toContain('water'));

test.each(['#yoga,#fit,#calm', '#yoga#fit #calm', 'yoga, fit\ncalm'])(
  'the model’s item %j is three hashtags',
  (item) => expect(groupsFor('stretching', [[item]])[0].slice(1, 4)).toEqual(['#yoga', '#fit', '#calm']),
);

test("the model's hashtags are cleaned, and templates fill a group that it left short", () => {
  const [trending] = groupsFor('yoga', [['#Yoga-Flow #zen', 'yoga flow', '#2027', '🔥']]);
  expect(trending.slice(0, 3)).toEqual(['#yoga', '#yogaflow', '#zen']);
});

test('there are always three groups of 5 to 10 valid hashtags, none repeated', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 100 }),
    fc.constantFrom('shorts', 'viral', 'tutorial', '17', 'howto', 'explore'),
  );
  fc.assert(
    fc.property(text, fc.array(fc.array(text, { maxLength: 15 }), { maxLength: 3 }), (topic, answers) => {
      const groups = groupsFor(topic, answers);
      expect(groups.map(({ length }) => length >= 5 && length <= 10)).toEqual([true, true, true]);
      expect(new Set(groups.flat()).size).toBe(groups.flat().length);
      expect(
        groups.flat().filter((hashtag) => !/^#(?=.*\p{L})[\p{L}\p{M}\p{N}_\u200c\u200d]+$/u.test(hashtag)),
      ).toEqual([]);
    }),
  );
});
