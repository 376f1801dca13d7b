import { evidenceOf, ranked } from '@test/builders';
import fc from 'fast-check';

import { scoresOf } from '../scoring/assessment';
import { GOOD_FROM, isWithinReach, opportunityOf } from '../scoring/opportunity';
import { bandOf, competitionOf, isSkewed, volumeOf } from '../scoring/specFigures';

const viewed = (...counts) => counts.map((views) => ranked({ views }));
const five = (changes = {}) => Array(5).fill(ranked(changes));
const OLD = '2020-01-01T00:00:00Z';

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
    [[], 0],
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
  const video = fc
    .record({
      views: fc.option(fc.nat(9).chain((digits) => fc.nat(10 ** digits))),
      subscribers: fc.option(fc.nat(300_000)),
      phraseInTitle: fc.boolean(),
      publishedAt: fc.constantFrom(OLD, '2026-12-01T00:00:00Z'),
      relevance: fc.constantFrom(0.5, 1, 1, 1),
    })
    .map(ranked);
  const top = fc.array(video, { minLength: 5, maxLength: 5 });
  const size = fc.option(fc.nat(50_000));
  const score = (videos, channelSize = null) => opportunityOf(evidenceOf(videos), channelSize).score ?? -1;
  const changed = (videos, place, changes) => videos.with(place, { ...videos[place], ...changes });

  test('the worked example in the docs', () => {
    const videos = [
      ranked({ views: 910_000, publishedAt: OLD }),
      ranked({ views: 488_000, subscribers: 41_000, phraseInTitle: false }),
      ranked({ views: 305_000, subscribers: 18_000, publishedAt: OLD }),
      ranked({ views: 240_000 }),
      ranked({ views: 117_000, subscribers: 9400 }),
    ];
    const { demand, room, fit, score: result } = opportunityOf(evidenceOf(videos), null);
    expect([demand.toFixed(2), room.toFixed(2), fit, result]).toEqual(['0.78', '0.48', 1, 45]);
  });

  test('within reach is under 100K, or up to ten times the given size', () => {
    expect([99_999, 100_000, null].map((subscribers) => isWithinReach(subscribers, null))).toEqual([
      true,
      false,
      false,
    ]);
    expect([5000, 5001].map((subscribers) => isWithinReach(subscribers, 500))).toEqual([true, false]);
  });

  test('more demand or more room never lowers it', () => {
    const gain = fc.constantFrom(
      { views: 2e9 },
      { subscribers: 0 },
      { publishedAt: OLD },
      { phraseInTitle: false },
    );
    fc.assert(
      fc.property(top, size, fc.nat(4), gain, (videos, channelSize, place, changes) => {
        expect(score(changed(videos, place, changes), channelSize)).toBeGreaterThanOrEqual(
          score(videos, channelSize),
        );
      }),
    );
  });

  test('one viral video barely moves it', () => {
    const peers = fc.tuple(
      fc.integer({ min: 100, max: 1e6 }),
      fc.array(fc.double({ min: 1, max: 2, noNaN: true }), { minLength: 5, maxLength: 5 }),
    );
    fc.assert(
      fc.property(top, peers, fc.nat(4), (base, [typical, spread], place) => {
        const videos = base.map((each, index) => ({ ...each, views: Math.round(typical * spread[index]) }));
        expect(score(changed(videos, place, { views: 2e9 })) - score(videos)).toBeLessThanOrEqual(7);
      }),
    );
  });

  test('an unknown count never makes a phrase look easier', () => {
    fc.assert(
      fc.property(
        top,
        size,
        fc.nat(4),
        fc.constantFrom('views', 'subscribers'),
        (videos, channelSize, place, count) => {
          expect(score(changed(videos, place, { [count]: null }), channelSize)).toBeLessThanOrEqual(
            score(videos, channelSize),
          );
        },
      ),
    );
  });

  test('no demand, or results about something else, is never good', () => {
    const flaw = fc.oneof(
      fc.record({ views: fc.nat(1000) }),
      fc.record({ relevance: fc.double({ min: 0, max: 0.6, noNaN: true }) }),
    );
    fc.assert(
      fc.property(top, size, flaw, (videos, channelSize, changes) => {
        expect(
          score(
            videos.map((each) => ({ ...each, ...changes })),
            channelSize,
          ),
        ).toBeLessThan(GOOD_FROM);
      }),
    );
  });
});

test.each([
  [[], 'No videos were found'],
  [five({ relevance: 0.5 }), 'The results are about something else'],
  [five({ relevance: 0.67 }), 'The top 5 only partly match this phrase'],
  [viewed(5e6, 4e6), 'Only 2 videos found: too few to show demand'],
  [five({ views: null }), 'The top videos hide their view counts'],
  [five({ views: 800 }), 'Little demand: a typical top video has 800 views'],
  [five(), 'Large channels hold all of the top 5'],
  [five({ subscribers: null }), 'Channel size is unknown for all of the top 5'],
  [
    [9, 9, 1e6, 1e6, null].map((subscribers) => ranked({ subscribers, views: 20_000 })),
    'Large channels hold 2 of the top 5',
  ],
  [five({ views: 9e6, publishedAt: OLD }), 'High demand, but large channels hold all of the top 5'],
  [five({ subscribers: 10 }).fill(ranked(), 3), '3 of the top 5 are small channels'],
  [five({ publishedAt: OLD, phraseInTitle: false }), 'All of the top 5 are over two years old'],
])('the sentence gives the fact that mattered most (%#)', (top, sentence) => {
  expect(scoresOf({ evidence: evidenceOf(top) }, null).verdict).toBe(sentence);
});
