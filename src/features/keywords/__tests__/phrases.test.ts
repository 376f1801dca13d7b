import { upload } from '@test/builders';
import { testApp } from '@test/testApp';

import { createFixedModel } from '@/services/textModel/fixedModel';

import { evidenceFrom } from '../scoring/evidence';
import { modelIdeas, videoIdeas } from '../ideas/expansions';
import { minePhrases } from '../ideas/minePhrases';

const by = (channelTitle, title, ...tags) => upload({ channelId: channelTitle, channelTitle, title, tags });

describe('phrases from videos', () => {
  test('those that several channels use come first, without reorderings or plurals', () => {
    const videos = [
      by('Ann', 'Yoga', 'chair yoga', 'Yoga Mat'),
      by('Bob', 'Yoga', 'yoga mats', 'mat yoga'),
      by('Cy', 'Yoga', 'yoga mat', 'yogas'),
    ];
    expect(minePhrases('yoga', videos, 2027)).toEqual(['yoga mat', 'chair yoga']);
  });

  test('channel names, fragments, stale years and unrelated phrases are dropped', () => {
    const videos = [
      by(
        'Code Pal',
        'I Built Python Robots',
        'codepal python',
        'pal python',
        'python for',
        'python 2019',
        'java tutorial',
        'python loops',
      ),
      by(
        'Bits',
        'I Built Python Robots | Python Full Course',
        'java tutorial',
        'python video',
        'code pal python',
      ),
      by('Bytes', 'Python Full Course (free)'),
    ];
    expect(minePhrases('python tutorial', videos, 2027).sort()).toEqual([
      'python full course',
      'python loops',
    ]);
  });

  test('so are cut-off tags, a stray number and a twin in shorthand', () => {
    const tags = ['yoga flow..', 'yoga 10', '10 min yoga', '10 minute yoga'];
    expect(minePhrases('yoga', [by('Ann', 'Yoga', ...tags)], 2027)).toEqual(['10 min yoga']);
  });

  test('a channel named after the seed does not rule out every phrase', () => {
    expect(minePhrases('minecraft', [by('Minecraft', 'Minecraft', 'minecraft mods')], 2027)).toEqual([
      'minecraft mods',
    ]);
  });

  test('a script without spaces is mined too, and variations follow', () => {
    const ideas = videoIdeas('料理', 'ja', [by('台所', '【料理】カレー', '簡単料理', '料理 簡単', '旅行')]);
    expect(ideas.slice(0, 2)).toEqual([
      { phrase: '簡単料理', origin: 'videos' },
      { phrase: '料理 初心者', origin: 'variation' },
    ]);
    expect(ideas.map(({ phrase }) => phrase)).not.toContain('料理 簡単');
  });
});

test("the model's phrases are distinct whatever their case and spacing, and an unusable answer is a failure", async () => {
  const { cache } = (await testApp()).services;
  const ask = (answer) => modelIdeas({ model: createFixedModel(answer), cache }, 'yoga', 'en');
  await expect(ask(null)).rejects.toThrow('did not answer');
  await expect(ask(['Yoga', 'x'])).rejects.toThrow('not a list');
  const ideas = await ask(['Yoga  Mat', 'yogamat', 'YOGA', 'ヨガ　初心者', 'ヨガ初心者', 'y'.repeat(101)]);
  expect(ideas.map(({ phrase }) => phrase)).toEqual(['yoga mat', 'ヨガ 初心者']);
});

test.each([
  ['workouts for seniors', 'Senior WORKOUT', [], true, 1],
  ['cafe tour', 'Café walk', ['tour'], false, 1],
  ['minecraft skyblock', 'Minecraft manhunt', [], false, 0.5],
  ['art', 'Start smart', [], false, 0],
  ['簡単 料理', '超簡単に作れる料理', [], true, 1],
])('how %j matches the title %j', (phrase, title, tags, phraseInTitle, relevance) => {
  const { top } = evidenceFrom(phrase, { totalResults: 1 }, [null, upload({ title, tags })], [1, 2]);
  expect(top).toMatchObject([{ phraseInTitle, relevance, subscribers: 2 }]);
});
