import fc from 'fast-check';

import { Tone } from '@/domain/model/history';

import { rateTitle } from '../rating';
import { TEMPLATES } from '../templates';
import { writeTitles } from '../writeTitles';

const titlesFor = (topic, tone, language = 'en') => writeTitles({ topic, tone, language }, []).titles;
const everyTone = (topic) => Tone.options.flatMap((tone) => titlesFor(topic, tone));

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
  ['Hiding in Plain Sight', false],
  [`${'x'.repeat(37)} Air`, false],
  [`${'x'.repeat(37)} AI: More`, true],
])('"ai" is early in %j: %s', (title, isEarly) =>
  expect(rateTitle(title, 'ai').merits.includes('keyword early')).toBe(isEarly),
);

test('no template puts the topic inside a sentence', () => {
  const apart = /^_: [^_]+$|^_ \([^_]+\)$|^[^_]+ \| _$/;
  expect(
    Object.values(TEMPLATES)
      .flat()
      .filter((template) => !apart.test(template)),
  ).toEqual([]);
});

test.each([
  ['cooking tips', /Tips.*Tips|Tips Mistakes/],
  ['beginner guide', /Guide.*Guide/],
  ['the witcher 3', /(the|7) The/i],
  ['my morning routine', /(My|This) My/],
  ['10 minute workout', /10.*10\b|\d 10/],
  ['learn python', /Learn.*Learn/],
  ['how to be happy', /(You|They) Be\b/],
])('%j stands whole in every title, and never as %s', (topic, fault) => {
  const titles = everyTone(topic);
  expect(titles.filter((title) => fault.test(title) || !title.toLowerCase().includes(topic))).toEqual([]);
});

test.each([
  ['iphone 17', 'iPhone 17:'],
  ['HOME WORKOUT', 'Home Workout:'],
  ['IRON MAN', 'Iron Man:'],
  ['.NET 8', '.NET 8:'],
  ['.net 8', '.NET 8:'],
  ['ASP.NET CORE TUTORIAL', 'ASP.NET Core Tutorial:'],
  ['LEGO 2', 'LEGO 2:'],
  ['best ai tools', 'Best AI Tools:'],
  ['r&b step-by-step (part one)', 'R&B Step-by-Step (Part One):'],
  ['vitamin a', 'Vitamin A:'],
  ['plan A for node.js', 'Plan A for Node.js:'],
  ['why do cats purr?', 'Why Do Cats Purr?'],
  ['zelda: the wind waker', 'Zelda: The Wind Waker –'],
  ['life in the u.s.', 'Life in the U.S.:'],
  ['vitamin a benefits', 'Vitamin A Benefits:'],
  ['plan a vs plan b', 'Plan A vs Plan B:'],
  ['my garden.', 'My Garden:'],
  ['my garden -', 'My Garden:'],
])('%j opens a title as %j', (topic, heading) =>
  expect(titlesFor(topic, 'Listicle')[0]).toBe(`${heading} 7 Tips I Wish I Had Known Sooner`),
);

test.each([
  ['tr', 'izmir', 'İzmir'],
  ['tr', 'KADIN SAĞLIĞI', 'Kadın Sağlığı'],
  ['tr', 'iphone ipuçları', 'iPhone İpuçları'],
  ['it', 'risotto ai funghi', 'Risotto Ai Funghi'],
])('in %s, %j is titled %j', (language, topic, heading) =>
  expect(titlesFor(topic, 'Curious', language)[0].split(':')[0]).toBe(heading),
);

test('a topic too long for any template leads whole, and is otherwise cut where a phrase ends', () => {
  const opening = 'How to Build a Complete Outdoor Kitchen';
  const topic = `${opening} on a Tiny Little Shoestring Budget with Old Reclaimed Timber`;
  for (const tone of Tone.options) {
    const [first, ...rest] = titlesFor(topic, tone);
    expect(first).toBe(topic);
    for (const title of rest) expect(title).toMatch(/Complete Outdoor Kitchen( on .* Budget)?(:| \(|$)/);
  }
});

test.each([
  [
    'I quit my job and moved to Japan. Here is what my first month there was really like for me',
    'I Quit My Job and Moved to Japan:',
  ],
  [
    'Doctor Who: The War Between The Land And The Sea New Teaser Reveals Many Old References And More',
    'Doctor Who:',
  ],
])('%j is cut to %j', (topic, opening) =>
  expect(titlesFor(topic, 'Curious').map((title) => title.slice(0, opening.length))).toContain(opening),
);

test('tones share no title, and none has a year', () => {
  const all = everyTone('home workout');
  expect(new Set(all).size).toBe(60);
  expect(all.join()).not.toMatch(/20\d\d/);
});

test("the model's titles come first, mended and filled out", () => {
  const { titles, fromModel } = writeTitles({ topic: 'yoga', tone: 'Funny', language: 'en' }, [
    'A <b>\ntitle',
    'a <B> TITLE',
    `${'word '.repeat(19)}with far too much`,
    'unbroken '.repeat(12),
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
