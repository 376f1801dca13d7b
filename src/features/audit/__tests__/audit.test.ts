import { NOW, upload } from '@test/builders';
import { testApi, testApp } from '@test/testApp';

import { DAY_MS, toIso } from '@/utils/time';

import { auditChannel } from '../auditChannel';
import { hashtagCount, measure, overallScore } from '../metrics';
import { tipsFor } from '../tips';

const daysAgo = (days) => toIso(Date.parse(NOW) - days * DAY_MS);

const UPLOADS = [
  upload({
    publishedAt: daysAgo(0),
    title: `SOURDOUGH ${'x'.repeat(30)}`,
    tags: ['Sourdough', 'b', 'c', 'd', 'e'],
    views: 1000,
    likes: 20,
    comments: 10,
  }),
  upload({
    publishedAt: daysAgo(2),
    title: 'x'.repeat(71),
    description: `#bread ${'y'.repeat(243)}`,
    views: 3000,
    likes: 50,
    comments: null,
  }),
  upload({
    publishedAt: daysAgo(8),
    title: 'x'.repeat(70),
    description: 'y'.repeat(249),
    views: 9000,
    likes: null,
    comments: 900,
  }),
];

test('a channel worked by hand', () => {
  // Gaps of 2 and 6 days: mean 4, deviation 2, so 100 − 50 × 0.5. Engagement is 80 / 4,000 = 2% of the 5% for full marks.
  const metrics = {
    consistency: 75,
    titles: 67,
    descriptions: 33,
    tags: 33,
    hashtags: 33,
    engagement: 40,
    keywordAlignment: 33,
  };
  expect(measure(UPLOADS)).toEqual(metrics);
  expect(overallScore(metrics)).toBe(45);
});

test('what cannot be measured stays out of the mean', () => {
  const metrics = measure([upload({ title: 'x'.repeat(40), likes: null })]);
  expect([metrics.consistency, metrics.engagement, overallScore(metrics)]).toEqual([null, null, 20]);
});

test('metrics stay within 0 and 100', () => {
  const burst = [0, 0.01, 0.02, 0.03, 0.04, 0.05, 0.06, 900].map((days) =>
    upload({ publishedAt: daysAgo(days), likes: 900 }),
  );
  expect(measure(burst)).toMatchObject({ consistency: 0, engagement: 100 });
});

test.each([
  ['#Bread', '#bread #BREAD #rye', 2],
  ['Episode #12', 'https://example.com/a#top example.com/b#c', 0],
  ['C# basics #3d', '#料理#レシピ #खाना', 4],
])('%j with %j has %i hashtags', (title, description, count) =>
  expect(hashtagCount({ title, description })).toBe(count),
);

test("tips address the weakest metrics with the channel's numbers", () => {
  const tips = tipsFor({ ...measure(UPLOADS), engagement: 10, descriptions: null }, UPLOADS);
  expect(tips).toEqual([
    expect.stringContaining('2.0% of views'),
    expect.stringContaining('tags: 1 of 3'),
    expect.stringContaining('hashtags: 1 of 3'),
  ]);
});

test.each([
  [[0, 1, 11], '6 days apart, but the longest gap was 10 days'],
  [[0, 1 / 24, 13 / 24 + 0.01], '7 hours apart, but the longest gap was 12 hours'],
  [[0, 0.01, 0.06], '43 minutes apart, but the longest gap was 72 minutes'],
])('uploads %j days ago are %s', (days, words) => {
  const uploads = days.map((ago) => upload({ publishedAt: daysAgo(ago) }));
  expect(tipsFor({ consistency: 0 }, uploads)).toEqual([expect.stringContaining(words)]);
});

test('an audit makes three requests and no search', async () => {
  const api = await testApi();
  const { output } = await (
    await testApp({ api })
  ).dispatch(auditChannel({ kind: 'handle', name: 'KitchenTimerFit' }));
  expect([output.uploadCount, api.log.map(({ method }) => method)]).toEqual([
    20,
    ['channels', 'playlistItems', 'videos'],
  ]);
});
