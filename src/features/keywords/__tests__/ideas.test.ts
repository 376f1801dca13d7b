import { upload } from '@test/builders';

import { findIdeas } from '../ideas/findIdeas';
import { signatureOf } from '../ideas/signature';

const NOW = Date.parse('2027-03-01');
const CHANNELS = ['Annika', 'Boris', 'Cyrus', 'Delphine', 'Emeka', 'Farida'];

const by = (channelTitle, title, ...tags) => upload({ channelId: channelTitle, channelTitle, title, tags });
/** Each title on a channel of its own. */
const titled = (...titles) => titles.map((title, index) => by(CHANNELS[index], title));
const tagged = (channels, title, ...tags) =>
  CHANNELS.slice(0, channels).map((name) => by(name, title, ...tags));
const phrasesOf = (ideas) => ideas.map(({ phrase }) => phrase);
const find = (seed, videos, language = 'en') => findIdeas(seed, language, videos, NOW);
const paidFor = async (...input) => phrasesOf((await find(...input)).supported);

async function mined(seed, videos) {
  const { supported, others } = await find(seed, videos);
  return phrasesOf([...supported, ...others].filter(({ origin }) => origin === 'videos'));
}

describe('support', () => {
  test('counts different channels, says where they use the phrase, and sets the order', async () => {
    const { supported } = await find('yoga', [
      by('Annika', 'Chair Yoga', 'Yoga Mat', 'yin yoga'),
      by('Annika', 'Chair Yoga!', 'yoga mat', 'yin yoga'),
      by('Boris', 'CHAIR YOGA 🪑', 'yoga mats'),
      by('Cyrus', 'My Yoga Mat'),
    ]);
    expect(supported).toEqual([
      { phrase: 'yoga mat', origin: 'videos', support: { channels: 3, usedIn: 'both' } },
      { phrase: 'chair yoga', origin: 'videos', support: { channels: 2, usedIn: 'titles' } },
      { phrase: 'yin yoga', origin: 'videos', support: { channels: 1, usedIn: 'tags' } },
    ]);
  });

  test('a variation needs two channels that use the words it adds', async () => {
    const { supported, others, variations } = await find(
      'yoga',
      titled('Yoga: three mistakes', 'Yoga | a mistake I made', 'Yoga! Tips inside'),
    );
    expect(supported).toEqual([
      { phrase: 'yoga mistakes', origin: 'variation', support: { channels: 2, usedIn: 'titles' } },
    ]);
    expect(others[0]).toEqual({ phrase: 'yoga tips', origin: 'variation' });
    expect(phrasesOf(variations).slice(0, 3)).toEqual(['yoga mistakes', 'yoga tips', 'yoga for beginners']);
  });

  test('a kind of video, or this year, is added only where titles bear it out', async () => {
    const { supported, variations } = await find(
      'chess',
      titled('Chess | ASMR', 'ASMR: chess (2027)', '2027: chess'),
    );
    expect(phrasesOf(supported)).toEqual(['chess asmr', 'chess 2027']);
    expect(phrasesOf(variations)).not.toContain('chess recipes');
  });

  test("one title's phrase is only offered, until three channels' titles have its words", async () => {
    const titles = ['Campfire Cooking', 'Cooking | by a campfire', 'Campfire, rain, cooking'];
    const few = await find('cooking', titled(...titles.slice(0, 2)));
    expect([few.supported, few.others[0].phrase]).toEqual([[], 'campfire cooking']);
    expect(await paidFor('cooking', titled(...titles))).toEqual(['campfire cooking']);
  });

  test("one channel's long tag list gets four searches, and the rest are offered", async () => {
    const tags = ['yin', 'hatha', 'chair', 'power', 'aerial', 'prenatal'].map((style) => `${style} yoga`);
    const { supported, others } = await find('yoga', tagged(1, 'Yoga', ...tags));
    expect([phrasesOf(supported), phrasesOf(others).slice(0, 2)]).toEqual([tags.slice(0, 4), tags.slice(4)]);
  });

  test('with no videos nothing is supported, and variations are still offered', async () => {
    const { supported, others, variations } = await find('yoga mat', []);
    expect(supported).toEqual([]);
    expect(others).toEqual(variations);
    expect(others).toHaveLength(30);
  });
});

describe("the seed's subject", () => {
  test.each([
    ['.net', '.NET Web API', '.net web api'],
    ['node.js', 'node.js unit testing', 'node.js unit testing'],
    ['node.js', 'NodeJS streams', 'node.js streams'],
    ['c#', 'C# generics', 'c# generics'],
    ['r&b', '90s R&B', '90s r&b'],
    ['what i eat in a day', 'what i eat in a day vegan', 'what i eat in a day vegan'],
    ['рецепт', 'рецепты пирогов', 'рецепты пирогов'],
    ['kahve', 'TÜRK KAHVESİ', 'türk kahvesi'],
    ['قهوة', 'تحضير القهوة', 'تحضير القهوة'],
    ['料理', '時短料理', '時短料理'],
  ])('%j stays whole in %j', async (seed, tag, phrase) => {
    for (const channels of [1, 3]) expect(await mined(seed, tagged(channels, seed, tag))).toEqual([phrase]);
  });

  test.each([
    ['chicken recipe', 'robot chicken sketch'],
    ['iphone camera', 'iphone 8'],
    ['iphone 17 camera', 'iphone 12 camera'],
    ['python tutorial', 'java tutorial'],
    ['how to make pizza', 'how to make money'],
    ['.net', 'net worth'],
    ['node.js', 'js frameworks'],
    ['java', 'javascript loops'],
  ])('%j never leads to %j, however many channels use it', async (seed, tag) => {
    for (const channels of [1, 2, 6]) expect(await mined(seed, tagged(channels, seed, tag))).toEqual([]);
  });

  test('"game" is only part of "gaming"', async () => {
    expect(await mined('gaming', tagged(1, 'Gaming', 'fishing game', 'gaming desk'))).toEqual([
      'gaming desk',
    ]);
  });

  test('part of the seed needs three channels', async () => {
    const videos = tagged(3, 'Rust tutorial', 'rust lifetimes');
    expect(await mined('rust tutorial', videos.slice(0, 1))).toEqual([]);
    expect(await paidFor('rust tutorial', videos.slice(0, 2))).toEqual([]);
    expect(await paidFor('rust tutorial', videos)).toEqual(['rust lifetimes']);
  });

  test("a long seed's shorter form counts, and is varied", async () => {
    const videos = titled('Cold Brew: my mistakes', 'Mistakes | Cold Brew', 'Cold brew');
    expect(await paidFor('homemade cold brew concentrate', videos)).toEqual([
      'cold brew',
      'cold brew mistakes',
    ]);
  });
});

describe('what is left out', () => {
  test.each([
    [['Rust Full Course', 'Rust Full Course (free)'], ['rust full course']],
    [['I Built Rust Robots', 'We Built Rust Robots'], ['rust robots']],
    [['Rust Is Hard', 'Rust is hard!'], []],
    [['How to Install Rust on Linux', 'How to install Rust on Linux?'], ['how to install rust on linux']],
    [['I hid a base in Rust', 'We lost a base in Rust'], []],
    [['Rust 2 - 1 Go', 'Rust 2 - 0 Zig'], []],
    [['Wow #rust #games', 'Oh #rust #games'], []],
  ])('fragments of %j', async (titles, whole) => {
    expect(await mined('rust', titled(...titles))).toEqual(whole);
  });

  test.each([
    'yoga 2019',
    'yoga part 2',
    'yoga ep12',
    'yoga s2e4',
    'yoga day 14',
    'yoga 3 серия',
    'yoga 第3話',
    'top 5 yoga',
    'yoga for',
    'official yoga',
    'annika yoga',
  ])('the tag %j', async (tag) => {
    expect(await mined('yoga', tagged(2, 'Yoga', tag))).toEqual([]);
  });

  test("one channel's stray number, but not a number that several use", async () => {
    expect(await mined('python', tagged(1, 'Python', 'python 3'))).toEqual([]);
    expect(await mined('python', tagged(2, 'Python', 'python 3'))).toEqual(['python 3']);
  });

  test.each([
    ['10 min yoga', '10 minute yoga'],
    ['yoga mat', 'mats for yoga'],
    ['yoga mat', 'best yoga mat 2027'],
    ['bedtime yoga', 'bed time yoga'],
    ['beginner yoga', 'yoga for beginners'],
  ])('one of %j and %j', async (...twins) => {
    const { supported, others } = await find('yoga', tagged(2, 'Yoga', ...twins));
    expect(phrasesOf([...supported, ...others]).filter((phrase) => twins.includes(phrase))).toHaveLength(1);
  });

  test('but a channel named after the seed rules nothing out', async () => {
    expect(await paidFor('chess', [by('Chess', 'Chess', 'chess openings')])).toEqual(['chess openings']);
  });
});

test.each([
  ['yoga mats', 'mat for yoga', true],
  ['簡単料理', '料理 簡単', true],
  ['how to cook rice', 'cooking rice', true],
  ['how to cook', 'cooking', false],
  ['what is yoga', 'yoga', false],
  ['c# basics', 'c++ basics', false],
])('whether %j and %j are one search: %s', (one, other, isSame) => {
  expect(signatureOf(one) === signatureOf(other)).toBe(isSame);
});
