import { evidenceOf, NOW, ranked, upload } from '@test/builders';
import fc from 'fast-check';

import { DAY_MS, toIso } from '@/utils/time';

import { scoresOf } from '../scoring/assessment';
import { evidenceFrom } from '../scoring/evidence';
import { bandOf, competitionOf, isSkewed, volumeOf } from '../scoring/specFigures';

const viewed = (...counts) => counts.map((views) => ranked({ views }));
const daysAgo = (days) => toIso(Date.parse(NOW) - days * DAY_MS);
/** Videos by different channels. */
const some = (count, changes = {}) =>
  Array.from({ length: count }, (_, index) =>
    ranked({ channelId: `${index} ${JSON.stringify(changes)}`, ...changes }),
  );
const small = (count, changes = {}) => some(count, { subscribers: 8000, views: 12_000, ...changes });

const assess = (top, creator = {}, changes = {}) =>
  scoresOf(evidenceOf(top, changes), { videoFormat: 'long', channelSize: null, ...creator });
const score = (top, creator = {}) => assess(top, creator).opportunity;

describe("the spec's figures", () => {
  test.each([
    [0, 0],
    [9, 12],
    // log10(54,322) = 4.735, × 12 = 56.8
    [54_321, 57],
    [1_000_000, 72],
    [1e12, 100],
  ])('%i results are competition %i', (total, competition) => expect(competitionOf(total)).toBe(competition));

  test.each([
    // 2,060,000 / 5 = 412,000
    [[910_000, 488_000, 305_000, 240_000, 117_000], 412],
    [[3000, null, 2000, null, null], 3],
    [[0, 0, 1499], 0],
    [[1000, 1000, 1000, 1000, 1000, 9e9], 1],
    [[], null],
    [[null, null], null],
  ])('views of %j are volume %j', (counts, volume) => expect(volumeOf(viewed(...counts))).toBe(volume));

  test('bands change at 100 and 1,000', () => {
    expect([0, 99, 100, 999, 1000].map(bandOf)).toEqual(['Low', 'Low', 'Med', 'Med', 'High']);
  });

  test('one video can skew the mean', () => {
    expect(isSkewed(viewed(9_000_000, 2000, 1000, 1000, 500))).toBe(true);
    expect(isSkewed(viewed(5000, 2000, 1000, 1000, 500))).toBe(false);
    expect(isSkewed(viewed(0, 0))).toBe(false);
  });
});

describe('opportunity', () => {
  test('the worked example in the manual', () => {
    expect(assess([...small(4), ...some(6, { views: 12_000 })])).toMatchObject({
      opportunity: 69,
      grade: 'Good',
    });
  });

  test('demand is views for a video’s age, and a few days count as a month', () => {
    const aged = (days, views = 200_000) => score(small(10, { views, publishedAt: daysAgo(days) }));
    expect(aged(9 * 365)).toBeLessThanOrEqual(0.7 * aged(364));
    expect(aged(2, 500)).toBe(aged(30, 500));
  });

  test('room counts different channels within reach that get real views, and nothing else', () => {
    expect(score(small(10, { channelId: 'one' }))).toBeLessThanOrEqual(0.7 * score(small(10)));
    const closed = score(some(10));
    expect(score([...some(7), ...small(3, { views: 299 })])).toBe(closed);
    expect(score([...some(7), ...some(3, { publishedAt: daysAgo(3000), title: '' })])).toBe(closed);
  });

  test.each([
    [null, 99_999],
    [500, 5000],
    [0, 1000],
  ])('for a channel of %j, within reach ends at %i', (channelSize, largest) => {
    const grades = [largest, largest + 1].map(
      (subscribers) => assess(some(10, { subscribers }), { channelSize }).grade,
    );
    expect(grades).toEqual(['Good', 'Poor']);
  });

  test('only the creator’s own format counts, and no unaired video', () => {
    const top = [...small(6, { kind: 'short', views: 9e6 }), ...some(4)];
    expect([score(top), score(top, { videoFormat: 'short' })]).toEqual([
      score(some(4)),
      score(small(6, { views: 9e6 })),
    ]);
    expect(score([...small(6, { kind: 'unaired', views: 0 }), ...small(4)])).toBe(score(small(4)));
  });

  test('the creator’s own video is no rival', () => {
    const top = [...some(6, { channelId: 'me', subscribers: 9e7 }), ...some(4)];
    expect(assess(top, { channelId: 'me' })).toMatchObject({
      rivalSize: 5_000_000,
      opportunity: score([...small(1), ...some(9)]),
      verdict: 'You already rank here, with about 100K views a month',
      mine: { place: 1 },
    });
  });

  const anyTop = fc.array(
    fc
      .record({
        views: fc.option(fc.nat(9).chain((digits) => fc.nat(10 ** digits))),
        subscribers: fc.option(fc.nat(300_000)),
        channelId: fc.constantFrom(...'abcdefgh'),
        kind: fc.constantFrom('long', 'long', 'short', 'unaired', null),
        publishedAt: fc.integer({ min: -2, max: 4000 }).map(daysAgo),
      })
      .map(ranked),
    { minLength: 1, maxLength: 10, size: 'max' },
  );

  test('more views, a smaller channel or a newer video never lowers it', () => {
    const gain = fc.constantFrom(
      ({ views }) => ({ views: views && views * 10 }),
      ({ subscribers }) => ({ subscribers: subscribers && 0 }),
      () => ({ publishedAt: NOW }),
    );
    fc.assert(
      fc.property(anyTop, gain, ([first, ...rest], change) => {
        const [before, after] = [first, { ...first, ...change(first) }].map(
          (video) => score([video, ...rest]) ?? -1,
        );
        expect(after).toBeGreaterThanOrEqual(before);
      }),
    );
  });

  test('any results get a score from 0 to 100 or none, and a whole sentence', () => {
    const anyCreator = fc.record({
      channelId: fc.constantFrom('a', undefined),
      channelSize: fc.option(fc.nat(50_000)),
      videoFormat: fc.constantFrom('long', 'short'),
    });
    fc.assert(
      fc.property(anyTop, anyCreator, (top, creator) => {
        const { opportunity, verdict } = assess(top, creator);
        expect(String(opportunity)).toMatch(/^(null|\d\d?|100)$/);
        expect(verdict).toMatch(/^[A-Z\d](?!.*(NaN|Infinity|null|undefined))/);
      }),
    );
  });
});

test.each([
  [[], 'Unknown', 'No videos found'],
  [some(2), 'Unknown', 'Only 2 videos found: too few to judge'],
  [some(10, { kind: 'unaired' }), 'Unknown', 'Too few of its videos have aired'],
  [[null, null, null], 'Unknown', 'Too few of its videos could be read'],
  [[...some(6, { views: null }), ...small(4)], 'Unknown', 'Most view counts are hidden'],
  [
    [...some(6, { subscribers: null }), ...some(4)],
    'Unknown',
    'Most channel sizes are hidden; about 100K views a month',
  ],
  [small(10, { views: 80 }), 'Poor', 'Little demand: top videos get about 80 views a month'],
  [small(10, { views: 0 }), 'Poor', 'Little demand: top videos get hardly any views'],
  [
    [...some(9), ...some(1, { subscribers: 240_000 })],
    'Poor',
    'Large channels hold the top, from 240K subs up',
  ],
  [[...some(8), ...small(2, { views: 9 })], 'Poor', 'No small channel here gets 300 views a month'],
  [small(10, { kind: 'short' }), 'Poor', 'Shorts hold all of the top 10'],
  [
    [...small(7, { kind: 'short' }), ...some(3)],
    'Poor',
    'Shorts hold 7 of the top 10. Large channels hold the rest, from 5M subs up',
  ],
  [[...some(9), ...small(1)], 'Fair', '1 small channel ranks here, with about 12K views a month'],
  [[...some(6), ...small(4)], 'Good', '4 small channels rank here, with about 12K views a month'],
])('the sentence gives the fact that decided it (%#)', (top, grade, verdict) => {
  expect(assess(top)).toMatchObject({ grade, verdict });
});

test.each([
  [[{ title: 'Laptops' }, { tags: ['Reviews'] }], false],
  [[{ title: 'My laptop' }, { channelTitle: 'Laptop Lab' }], false],
  [[{ title: 'Laptop review' }], true],
])('among ten results for “laptop review”, only %j share a word: off topic is %s', (sharing, isOffTopic) => {
  const videos = small(10).map((video, place) => upload({ ...video, ...sharing[place] }));
  const { onTopic } = evidenceFrom('laptop review', { totalResults: 1, fetchedAt: NOW }, videos, []);
  expect(assess(small(10), {}, { onTopic })).toMatchObject(
    isOffTopic ? { opportunity: 0, verdict: 'The results are about something else' } : assess(small(10)),
  );
});

test('a channel that holds most places is described by all its videos, not its best', () => {
  const rest = small(9, { channelId: 'one', views: 40_000 });
  expect(assess([{ ...rest[0], views: 900_000 }, ...rest]).verdict).toBe(
    '1 small channel holds 10 places, with about 40K views a month',
  );
});
