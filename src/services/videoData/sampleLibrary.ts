import type { Channel, Upload } from '@/domain/model/video';
import { indexText, shareFound, termsOf } from '@/domain/language/words';
import { countWhere } from '@/utils/collections';
import { scatter } from '@/utils/numbers';
import { once } from '@/utils/once';
import { capitalize } from '@/utils/text';
import { DAY_MS, toIso } from '@/utils/time';

import { SAMPLE_TOPICS, type SampleTopic, TITLE_PATTERNS } from './sampleTopics';

const VIDEOS_PER_PHRASE = 10;
const CHANNEL_SIZES = [2_400_000, 640_000, 310_000, 180_000, 41_000, 9_400, 6_100, 3_800, 1_900, 870];
const LARGE_CHANNELS = 4;

/** Phrases take these in turn, so that any run shows good, fair and poor ones, and one that Shorts hold. */
const CONTESTS = [
  { smallChannels: 5, monthlyViews: 9000, shorts: 0 },
  { smallChannels: 0, monthlyViews: 60_000, shorts: 0 },
  { smallChannels: 1, monthlyViews: 14_000, shorts: 1 },
  { smallChannels: 0, monthlyViews: 25_000, shorts: 7 },
  { smallChannels: 3, monthlyViews: 5000, shorts: 0 },
  { smallChannels: 6, monthlyViews: 150, shorts: 0 },
  { smallChannels: 2, monthlyViews: 2500, shorts: 2 },
];
const ABOUT =
  'An invented video from the sample library, here so that every tool can be tried without a key. ';

export interface Catalogue {
  videos: readonly Upload[];
  channels: readonly Channel[];
  /** Best match first. */
  search(phrase: string): readonly Upload[];
}

const nth = <T>(items: readonly T[], index: number): T => items[index % items.length] as T;
const pick = <T>(items: readonly T[], salt: string): T =>
  nth(items, Math.floor(scatter(salt) * items.length));

function inventChannel(title: string, index: number): Channel {
  const name = title.toLowerCase().replace(/ /g, '');
  const id = `UC${`sample-${name}`.padEnd(22, '0').slice(0, 22)}`;
  const subscribers = CHANNEL_SIZES[index] ?? 0;
  return { id, title, handle: `@${name}`, subscribers, uploadsPlaylistId: `UU${id.slice(2)}` };
}

function inventVideos(topic: SampleTopic, channels: readonly Channel[], today: number): Upload[] {
  const phrases = topic.phrases.map((pattern) => pattern.replace('_', topic.seed));
  const [large, small] = [channels.slice(0, LARGE_CHANNELS), channels.slice(LARGE_CHANNELS)];
  const hashtag = `#${topic.seed.replace(/ /g, '')}`;

  return phrases.flatMap((phrase, phraseIndex) => {
    const { smallChannels, monthlyViews, shorts } = nth(CONTESTS, phraseIndex);
    const inTitle = phrase.replace(/\S+/g, (word) => capitalize(word));
    return Array.from({ length: VIDEOS_PER_PHRASE }, (_, place): Upload => {
      const serial = phraseIndex * VIDEOS_PER_PHRASE + place;
      const id = `smpl${topic.seed.slice(0, 4)}${String(serial).padStart(3, '0')}`;
      const isSmall = place < smallChannels;
      const channel = nth(isSmall ? small : large, phraseIndex + place);
      const days = 30 + Math.ceil(scatter(`${id} age`) * 1000);
      const luck = (isSmall ? 0.4 : 0.8) * 4 ** scatter(`${id} views`);
      const views = Math.round((monthlyViews * luck * days) / 30);
      const neighbours = [7, 13, 19].map((step) => nth(phrases, phraseIndex + step + place * 2));
      const broad = [pick(topic.broadTags, id), pick(topic.broadTags, `${id} tag`)];
      return {
        id,
        title: nth(TITLE_PATTERNS, serial + phraseIndex).replace('_', inTitle),
        channelId: channel.id,
        channelTitle: channel.title,
        publishedAt: toIso(today - days * DAY_MS),
        thumbnailUrl: null,
        kind: place >= VIDEOS_PER_PHRASE - shorts ? 'short' : 'long',
        tags: serial % 23 === 22 ? [] : [...new Set([topic.seed, phrase, ...neighbours, ...broad])],
        description: `${ABOUT.repeat(1 + (serial % 4))}${serial % 3 ? hashtag : ''}`.trim(),
        views,
        likes: Math.round(views * (0.01 + scatter(`${id} likes`) * 0.04)),
        comments: Math.round(views * 0.002),
      };
    });
  });
}

/** Ranks by a real word match: a video must hold every word, and words in its title count for more. */
function createSearch(videos: readonly Upload[]): Catalogue['search'] {
  const [titles, tags] = [
    indexWords(videos, ({ title }) => [title]),
    indexWords(videos, (video) => video.tags),
  ];
  return (phrase) => {
    const matches = termsOf(phrase).map((term) => ({ titled: titles(term), tagged: tags(term) }));
    const [first] = matches;
    return (first ? [...new Set([...first.titled, ...first.tagged])] : [])
      .filter((video) => matches.every(({ titled, tagged }) => titled.has(video) || tagged.has(video)))
      .map((video) => ({
        video,
        weight: countWhere(matches, ({ titled }) => titled.has(video)) + scatter(video.id),
      }))
      .sort((a, b) => b.weight - a.weight)
      .map(({ video }) => video);
  };
}

/** Gives the videos whose texts hold a term. */
function indexWords(
  videos: readonly Upload[],
  textsOf: (video: Upload) => string[],
): (term: string) => Set<Upload> {
  const entries = once(() => {
    const holders = new Map<string, Upload[]>();
    for (const video of videos) {
      for (const word of textsOf(video).join(' ').split(' ')) {
        if (!holders.get(word)?.push(video)) holders.set(word, [video]);
      }
    }
    return [...holders].map(([word, found]) => ({ text: indexText(word), found }));
  });
  return (term) =>
    new Set(entries().flatMap(({ text, found }) => (shareFound([term], text) === 1 ? found : [])));
}

export function createSampleLibrary(now: number): Catalogue {
  const today = now - (now % DAY_MS);
  const topics = SAMPLE_TOPICS.map((topic) => ({ topic, channels: topic.channels.map(inventChannel) }));
  const videos = topics.flatMap(({ topic, channels }) => inventVideos(topic, channels, today));
  const channels = [...topics.flatMap((topic) => topic.channels), inventChannel('Empty Shelf', -1)];
  return { videos, channels, search: createSearch(videos) };
}
