import { suggestTags } from '../rankTags';

const by = (channelTitle, views, ...tags) => ({
  channelId: channelTitle,
  channelTitle,
  title: '',
  views,
  tags,
});
const withTags = (prefix, count) =>
  by(prefix, 1, ...Array.from({ length: count }, (_, index) => `${prefix}${index}`));
const suggest = (...videos) => suggestTags({ phrase: 'home workout' }, videos);

test('the phrase leads, and the rest go by channels and then by views', () => {
  const boilerplate = Array.from({ length: 5 }, () => by('Ann', 1, 'subscribe'));
  expect(
    suggest(
      ...boilerplate,
      by('Bob', 10, 'Abs', 'small', 'SMALL'),
      by('Cyd', null, '#abs'),
      by('Dee', 500, 'big'),
    ),
  ).toMatchObject({
    tags: ['home workout', 'Abs', 'big', 'small', 'subscribe'],
    channelCounts: [0, 2, 1, 1, 1],
  });
});

test('the phrase is one tag that YouTube accepts, and is not offered twice', () => {
  expect(suggest(by('Ann', 1, 'Home Workout'))).toMatchObject({ tags: ['home workout'], channelCounts: [1] });
  expect(suggestTags({ phrase: 'rye, <3 spelt' }, []).selected).toEqual(['rye 3 spelt']);
});

test('a tag of one channel that shares no word with the phrase is offered but not selected', () => {
  const { tags, selected } = suggest(by('Ann', 1, 'my cat', 'quick workouts', 'abs'), by('Bob', 1, 'abs'));
  expect(tags).toContain('my cat');
  expect(selected).toEqual(['home workout', 'abs', 'quick workouts']);
});

test('nor is a whole sentence that one channel uses as a tag', () => {
  const sentence = 'Workout with me in a tiny Lisbon hotel room (chaotic)';
  expect(suggest(by('Ann', 1, sentence, 'home workout for bad knees over 50'))).toMatchObject({
    tags: expect.arrayContaining([sentence]),
    selected: ['home workout', 'home workout for bad knees over 50'],
  });
});

test("ranking channels' names are left out, unless they are in the phrase or the creator's own", () => {
  const videos = [
    by('Rug and Reps', 2, 'rugandreps', 'abs'),
    by('HallwayFit', 1, 'hallway fit workout', 'yt:cc=on'),
  ];
  const offered = (topic) => suggestTags(topic, videos).tags.slice(1);
  expect(offered({ phrase: 'workout' })).toEqual(['abs']);
  expect(offered({ phrase: 'rug and reps workout' })).toEqual(['rugandreps', 'abs']);
  expect(offered({ phrase: 'workout', ownName: 'HallwayFit' })).toEqual(['abs', 'hallway fit workout']);
});

test.each([
  [['"evening jazz"', 'evening jazz'], ['evening jazz']],
  [
    ['"slow piano', 'rain sounds"'],
    ['slow piano', 'rain sounds'],
  ],
  [['bread, rye, starter'], ['bread', 'rye', 'starter']],
  [['12" vinyl'], ['12" vinyl']],
  [['KADIN', 'kadın'], ['KADIN']],
])('%j is offered as %j', (stored, offered) => {
  expect(suggest(by('Ann', 1, ...stored)).tags.slice(1)).toEqual(offered);
});

test('there are at most 30', () => {
  expect(suggest(withTags('a', 45)).tags).toHaveLength(30);
});

test('further results are drawn on only until there are 15, and nothing is padded', () => {
  const top = [withTags('a', 9), ...Array(9).fill(by('Ann', 1))];
  const { tags, videosUsed } = suggest(...top, by('Bob', 1), withTags('b', 7), withTags('c', 7));
  expect([tags.length, videosUsed]).toEqual([17, 12]);
  expect(suggest(by('Ann', 1, 'only'), by('Bob', 1))).toMatchObject({
    tags: ['home workout', 'only'],
    videosUsed: 2,
  });
});
