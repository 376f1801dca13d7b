import { NOW, upload } from '@test/builders';
import { testApi, testApp } from '@test/testApp';

import { localDay } from '@/domain/model/quota';
import { selectAuditCredits } from '@/store/selectors';
import { auditCreditsEarned, auditCreditSpent } from '@/store/slices/quota';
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

const NINTH_LOAF = { kind: 'handle', name: 'ninthloaf' };

test('each audit reads the channel afresh, and leaves out what has not aired', async () => {
  const api = await testApi();
  const { dispatch } = await testApp({ api });
  const before = (await dispatch(auditChannel(NINTH_LOAF))).output;

  const premiere = upload({ channelId: before.channelId, kind: 'unaired', publishedAt: toIso(Date.now()) });
  const mended = api.catalogue.videos.map((video) => ({ ...video, description: 'y'.repeat(250) }));
  api.catalogue = { ...api.catalogue, videos: [premiere, ...mended] };
  const after = (await dispatch(auditChannel(NINTH_LOAF))).output;
  expect(before.metrics.descriptions).toBeLessThan(100);
  expect([after.metrics.descriptions, after.uploadCount]).toEqual([100, Math.min(19, before.uploadCount)]);

  api.intervene = () => 'drop';
  await expect(dispatch(auditChannel(NINTH_LOAF))).rejects.toMatchObject({ kind: 'offline' });
});

test('sample audits use no real credit, and a reward outlasts adding a key', async () => {
  const day = localDay(Date.now());
  const credits = ({ store }) => selectAuditCredits(store.getState(), Date.now());
  const sample = await testApp();
  const withKey = async () => (
    await sample.flush(),
    testApp({ api: await testApi(), storage: sample.storage })
  );

  for (let audit = 0; audit < 3; audit++) sample.dispatch(auditCreditSpent({ source: 'sample', day }));
  expect([credits(sample), credits(await withKey())]).toEqual([0, 3]);
  sample.dispatch(auditCreditsEarned(day));
  expect([credits(sample), credits(await withKey())]).toEqual([2, 5]);
});

test.each([
  ['a', 'Bake a loaf', 0],
  ['5', 'Top 5 loaves', 0],
  ['art', 'How to start a party', 0],
  ['java', 'JavaScript入門', 0],
  ['🔥', 'Hot loaves 🔥', 0],
  ['AI', 'Can AI bake?', 100],
  ['c#', 'C# in one hour', 100],
  ['creme brulee', 'Crème Brûlée, fast', 100],
  ['rome', 'Rome’s best bread', 100],
  ['rye, spelt', 'Baking with spelt', 100],
  ['minecraft', 'Minecraft実況', 100],
  ['猫', '猫と暮らす', 100],
])('the tag %j and the title %j align %i%%', (tag, title, share) =>
  expect(measure([upload({ title, tags: [tag] })]).keywordAlignment).toBe(share),
);
