import { rankTags, tagsFrom } from '../rankTags';

const video = (views, ...tags) => ({ views, tags });
const withTags = (prefix, count) =>
  video(1, ...Array.from({ length: count }, (_, index) => `${prefix}${index}`));

test('tags merge regardless of case, count once per video, and tie by views', () => {
  const videos = [video(10, 'Abs', 'small', 'SMALL', ' small'), video(null, 'abs'), video(500, 'big')];
  expect(rankTags(videos)).toEqual(['Abs', 'big', 'small']);
});

test('there are at most 30', () => {
  expect(rankTags([withTags('a', 45)])).toHaveLength(30);
});

test('further results are drawn on only until there are 15, and nothing is padded', () => {
  const enough = tagsFrom([withTags('a', 9)], [video(1), withTags('b', 7), withTags('c', 7)]);
  expect([enough.tags.length, enough.videosUsed]).toEqual([16, 3]);
  expect(tagsFrom([video(1, 'only')], [video(1)])).toEqual({ tags: ['only'], videosUsed: 2 });
});
