import fc from 'fast-check';

import { Tone } from '@/domain/model/history';

import { rateTitle } from '../rating';
import { writeTitles } from '../writeTitles';

const titlesFor = (topic, tone, answer = []) => writeTitles(topic, tone, answer).titles;

test.each([
  ['Hello', 1],
  ['Yoga', 2],
  ['Snowy yoga 3', 3],
  ['The best (new) stretch', 3],
  [`${'x'.repeat(35)} yoga`, 3],
  [`${'x'.repeat(36)} yoga`, 2],
  ['x'.repeat(71), 1],
  ['7 Proven Yoga Poses for a Calm Morning [Guide]', 5],
])('%j earns %i star(s)', (title, stars) => expect(rateTitle(title, 'yoga').stars).toBe(stars));

test.each([
  ['iphone 17', '7 iPhone 17 Tips I Wish I Had Known Sooner'],
  ['HOME WORKOUT', '7 Home Workout Tips I Wish I Had Known Sooner'],
  ['how to bake sourdough', '7 Simple Ways to Bake Sourdough (Ranked)'],
  ['why do cats purr?', 'Why Do Cats Purr? 9 Essential Things to Know [Checklist]'],
])('templates fit the shape of %j', (topic, first) => expect(titlesFor(topic, 'Listicle')[0]).toBe(first));

test('tones share no title, and none has a year', () => {
  const all = Tone.options.flatMap((tone) => titlesFor('home workout', tone));
  expect(new Set(all).size).toBe(60);
  expect(all.join()).not.toMatch(/20\d\d/);
});

test("the model's titles come first, mended and filled out", () => {
  const { titles, fromModel } = writeTitles('yoga', 'Funny', [
    'A <b> title',
    'a <B> TITLE',
    `${'word '.repeat(19)}of overflowing`,
  ]);
  expect([titles.length, fromModel, ...titles.slice(0, 2)]).toEqual([
    10,
    2,
    'A ‹b› title',
    'word '.repeat(19).trim(),
  ]);
});

test('any topic gives ten distinct titles within 100 characters, with no word cut', () => {
  const word = fc
    .integer({ min: 1, max: 90 })
    .chain((most) => fc.nat(most))
    .map((length) => `qq${'z'.repeat(length)}x`);
  const topic = fc
    .array(fc.oneof(word, fc.constantFrom('for', '$&', '<', '料理')), { minLength: 1 })
    .map((words) => words.join(' '))
    .filter((text) => text.length <= 100);
  fc.assert(
    fc.property(topic, fc.constantFrom(...Tone.options), (text, tone) => {
      const titles = titlesFor(text, tone);
      expect(new Set(titles).size).toBe(10);
      expect(titles.filter((title) => [...title].length > 100 || /[<>_]|qqz*(?![zx])/i.test(title))).toEqual(
        [],
      );
    }),
  );
});
