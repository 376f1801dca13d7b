import fc from 'fast-check';

import { hashtagGroups } from '../hashtagGroups';

const groupsFor = (topic, answers = []) =>
  hashtagGroups(topic, 'en', answers).groups.map(({ hashtags }) => hashtags);

test.each([
  ['iPhone 17', '#iphone17', '#iphone17tips'],
  ['how to bake sourdough', '#bakesourdough', '#bakesourdoughtips'],
  ['Los Angeles', '#losangeles', '#losangelestips'],
  ['IT jobs', '#itjobs', '#itjobstips'],
  ['what is python', '#python', '#pythontips'],
  ['C++', '#cpp', '#cpptips'],
  ['ラーメン', '#ラーメン', '#ラーメン初心者'],
])('templates for %j', (topic, trending, niche) => {
  expect(groupsFor(topic).map(([first]) => first)).toEqual([trending, niche, '#shorts']);
});

test("the model's hashtags are cleaned, and templates fill a group that it left short", () => {
  const [trending] = groupsFor('yoga', [['#Yoga-Flow #zen', 'yoga flow', '#2027', '🔥']]);
  expect(trending.slice(0, 3)).toEqual(['#yogaflow', '#zen', '#yoga']);
});

test('there are always three groups of 5 to 10 valid hashtags, none repeated', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 100 }),
    fc.constantFrom('shorts', 'viral', 'tutorial', '17', 'howto'),
  );
  fc.assert(
    fc.property(text, fc.array(fc.array(text, { maxLength: 15 }), { maxLength: 3 }), (topic, answers) => {
      const groups = groupsFor(topic, answers);
      expect(groups.map(({ length }) => length >= 5 && length <= 10)).toEqual([true, true, true]);
      expect(new Set(groups.flat()).size).toBe(groups.flat().length);
      expect(groups.flat().filter((hashtag) => !/^#(?=.*\p{L})[\p{L}\p{M}\p{N}]+$/u.test(hashtag))).toEqual(
        [],
      );
    }),
  );
});
