import { testApi } from '@test/testApp';
import { REFUSALS } from '@test/youtubeErrors';

import { createSampleVideoData } from '../sampleVideoData';
import { createYouTubeRequests } from '../youtubeRequests';

const QUERY = { phrase: 'home workout', locale: { region: 'GB', language: 'en' } };
const snippet = { title: 'Q&A <live>', channelId: 'UC1', publishedAt: '2026-01-01T00:00:00Z' };

let api;
let youtube;
beforeEach(async () => {
  api = await testApi();
  youtube = createYouTubeRequests({
    baseUrl: `${api.origin}/youtube/v3`,
    getKey: () => 'the-key',
  });
});

test('a search asks once for 50 videos in a region, trimmed', async () => {
  expect((await youtube.search(QUERY)).hits).toHaveLength(50);
  expect(api.log.map(({ params }) => params)).toEqual([
    {
      part: 'snippet',
      type: 'video',
      q: 'home workout',
      maxResults: '50',
      regionCode: 'GB',
      relevanceLanguage: 'en',
      key: 'the-key',
      fields: expect.any(String),
    },
  ]);
});

test('channels and repeats are left out of a page, and a page can be empty with a total', async () => {
  const items = [
    { id: { videoId: 'a' }, snippet },
    { id: {}, snippet },
    { id: { videoId: 'a' }, snippet },
  ];
  api.intervene = () => [200, { items, pageInfo: { totalResults: 9 } }];
  expect((await youtube.search(QUERY)).hits).toEqual([{ videoId: 'a', channelId: 'UC1' }]);
  api.intervene = () => [200, { pageInfo: { totalResults: 23 } }];
  expect(await youtube.search(QUERY)).toMatchObject({ hits: [], totalResults: 23, nextPageToken: null });
});

test('videos are matched by id, and an absent count is unknown', async () => {
  api.intervene = () => [
    200,
    {
      items: [
        { id: 'c', snippet, statistics: { viewCount: '0' } },
        { id: 'a', snippet },
      ],
    },
  ];
  expect(await youtube.videos(['a', 'b', 'c'])).toMatchObject([
    { id: 'a', title: 'Q&A <live>', tags: [], views: null },
    null,
    { id: 'c', views: 0, likes: null, comments: null },
  ]);
});

test('a hidden subscriber count is unknown even when it reads 0', async () => {
  api.intervene = () => [
    200,
    { items: [{ id: 'a', statistics: { subscriberCount: '0', hiddenSubscriberCount: true } }] },
  ];
  expect(await youtube.subscribers(['a', 'b'])).toEqual([null, null]);
});

test.each([
  ['https://i.ytimg.com/vi/a/mq.jpg', true],
  ['https://i.ytimg.com.example/a.jpg', false],
  ['http://i.ytimg.com/vi/a/mq.jpg', false],
])('the thumbnail %s is kept: %s', async (url, kept) => {
  api.intervene = () => [
    200,
    { items: [{ id: 'a', snippet: { ...snippet, thumbnails: { medium: { url } } } }] },
  ];
  expect((await youtube.videos(['a']))[0].thumbnailUrl).toBe(kept ? url : null);
});

test('an unknown channel is null, and a 404 playlist is no uploads', async () => {
  expect(await youtube.channel({ kind: 'handle', name: 'nobody' })).toBeNull();
  expect(await youtube.uploads(await youtube.channel({ kind: 'handle', name: 'emptyshelf' }), 20)).toEqual(
    [],
  );
});

test.each([
  ['searchesSpent', 'searchLimit'],
  ['unitsSpent', 'unitLimit'],
  ['oldDailyLimit', 'unitLimit'],
  ['badKey', 'keyInvalid'],
  ['oldBadKey', 'keyInvalid'],
  ['apiDisabled', 'apiDisabled'],
  ['keyRestricted', 'keyRestricted'],
  ['keyMissing', 'keyMissing'],
  ['badRequest', 'refused'],
  ['signInPage', 'unreadable'],
  ['throttled', 'busy'],
  ['userThrottled', 'busy'],
  ['serverFault', 'busy'],
])('%s fails as %s, without the key', async (refusal, kind) => {
  api.intervene = () => REFUSALS[refusal];
  const failure = await youtube.search(QUERY).catch((error) => error);
  expect(failure.kind).toBe(kind);
  expect(JSON.stringify(failure, Object.getOwnPropertyNames(failure))).not.toContain('the-key');
});

test('a video that cannot be read costs only itself', async () => {
  api.intervene = () => [200, { items: [{ id: 'a', snippet }, { id: 'b' }, null, { id: 'c', snippet }] }];
  expect(await youtube.videos(['a', 'b', 'c'])).toMatchObject([{ id: 'a' }, null, { id: 'c' }]);
});

test.each([
  ['short', 'PT2M30S', { embedWidth: '405', embedHeight: '720' }],
  ['short', 'PT3M', { embedWidth: '720', embedHeight: '720' }],
  ['short', 'PT45S', undefined],
  ['long', 'PT2M30S', { embedWidth: '1280', embedHeight: '720' }],
  ['long', 'PT3M1S', { embedWidth: '405', embedHeight: '720' }],
  ['long', 'P1DT2H', undefined],
  [null, undefined, undefined],
])('a video is %s with length %s and player %j', async (kind, duration, player) => {
  api.intervene = () => [200, { items: [{ id: 'a', snippet, contentDetails: { duration }, player }] }];
  expect(await youtube.videos(['a'])).toMatchObject([{ kind }]);
});

test('a dropped connection and a request that never answers are both offline', async () => {
  const hasty = createYouTubeRequests({
    baseUrl: `${api.origin}/youtube/v3`,
    getKey: () => 'the-key',
    timeoutMs: 50,
  });
  for (const intervene of [() => 'drop', () => new Promise(() => {})]) {
    api.intervene = intervene;
    await expect(hasty.search(QUERY)).rejects.toThrow(
      "You're offline — results from history remain available",
    );
  }
});

describe('the stand-in', () => {
  test('matches real words, and says what it does not cover', async () => {
    const sample = createSampleVideoData();
    const { hits } = await sample.search({ ...QUERY, phrase: 'seniors workouts' });
    expect((await sample.video(hits[0].videoId)).title).toMatch(/Workout For Seniors/i);
    const uncovered = { kind: 'notInSample' };
    await expect(sample.search({ ...QUERY, phrase: 'home cinema' })).rejects.toMatchObject(uncovered);
    await expect(sample.video('dQw4w9WgXcQ')).rejects.toMatchObject(uncovered);
    await expect(sample.channel({ kind: 'handle', name: 'anyone' })).rejects.toMatchObject(uncovered);
  });

  test("can fail in each of the spec's ways", async () => {
    const sample = createSampleVideoData();
    sample.failWith('searchLimit');
    await expect(sample.search(QUERY)).rejects.toThrow('Daily data limit reached, try tomorrow');
    sample.failWith('offline');
    await expect(sample.video('smplhome000')).rejects.toMatchObject({ kind: 'offline' });
    sample.failWith('videoNotFound');
    expect(await sample.video('smplhome000')).toBeNull();
  });
});
