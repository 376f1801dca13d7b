import type { Channel, Upload } from '@/domain/model/video';
import { indexText, shareFound, termsOf, type TextIndex } from '@/domain/language/words';
import { scatter } from '@/utils/numbers';
import { capitalize } from '@/utils/text';
import { DAY_MS, toIso } from '@/utils/time';

import { SAMPLE_TOPICS, type SampleTopic, TITLE_PATTERNS } from './sampleTopics';

const VIDEOS_PER_PHRASE = 5;
const ABOUT =
  'An invented video from the sample library, here so that every tool can be tried without a key. ';

export interface Catalogue {
  videos: readonly Upload[];
  channels: readonly Channel[];
  /** Best match first. */
  search(phrase: string): readonly Upload[];
}

const pick = <T>(items: readonly T[], salt: string): T =>
  items[Math.floor(scatter(salt) * items.length)] as T;

function inventChannel(title: string, index: number): Channel {
  const name = title.toLowerCase().replace(/ /g, '');
  const id = `UC${`sample-${name}`.padEnd(22, '0').slice(0, 22)}`;
  const subscribers = [2_400_000, 640_000, 180_000, 41_000, 9_400, 870][index] ?? 0;
  return { id, title, handle: `@${name}`, subscribers, uploadsPlaylistId: `UU${id.slice(2)}` };
}

function inventVideos(topic: SampleTopic, channels: readonly Channel[], today: number): Upload[] {
  const phrases = topic.phrases.map((pattern) => pattern.replace('_', topic.seed));
  return phrases.flatMap((phrase, phraseIndex) =>
    Array.from({ length: VIDEOS_PER_PHRASE }, (_, place): Upload => {
      const serial = phraseIndex * VIDEOS_PER_PHRASE + place;
      const id = `smpl${topic.seed.slice(0, 4)}${String(serial).padStart(3, '0')}`;
      // Each phrase leans to large or to small channels, so that scores spread out.
      const first = Math.floor(scatter(`${phrase} size`) * (channels.length - 2));
      const channel = pick(channels.slice(first, first + 3), `${id} channel`);
      const views = Math.round(
        10 ** (3.4 + scatter(`${phrase} demand`) * 2.6 + scatter(`${id} views`) * 0.8),
      );
      const neighbours = [7, 19].map(
        (step) => phrases[(phraseIndex + step + place * 2) % phrases.length] ?? phrase,
      );
      const tags = [
        topic.seed,
        phrase,
        ...neighbours,
        pick(topic.broadTags, id),
        pick(topic.broadTags, `${id} tag`),
      ];
      return {
        id,
        title: pick(TITLE_PATTERNS, `${id} title`).replace(
          '_',
          phrase
            .split(' ')
            .map((word) => capitalize(word))
            .join(' '),
        ),
        channelId: channel.id,
        channelTitle: channel.title,
        publishedAt: toIso(today - Math.ceil(scatter(`${id} age`) * 1100) * DAY_MS),
        thumbnailUrl: null,
        kind: 'long',
        tags: serial % 23 === 22 ? [] : [...new Set(tags)],
        description:
          `${ABOUT.repeat(1 + (serial % 4))}${serial % 3 ? `#${topic.seed.replace(/ /g, '')}` : ''}`.trim(),
        views,
        likes: Math.round(views * (0.01 + scatter(`${id} likes`) * 0.04)),
        comments: Math.round(views * 0.002),
      };
    }),
  );
}

/** Ranks by a real word match: a video must hold every word, and words in its title count for more. */
function createSearch(videos: readonly Upload[]): Catalogue['search'] {
  let indexed: { video: Upload; title: TextIndex; whole: TextIndex }[] | undefined;
  return (phrase) => {
    indexed ??= videos.map((video) => ({
      video,
      title: indexText(video.title),
      whole: indexText([video.title, ...video.tags].join(' ')),
    }));
    const terms = termsOf(phrase);
    return indexed
      .filter(({ whole }) => shareFound(terms, whole) === 1)
      .map(({ video, title }) => ({ video, weight: shareFound(terms, title) + scatter(video.id) / 2 }))
      .sort((a, b) => b.weight - a.weight)
      .map(({ video }) => video);
  };
}

export function createSampleLibrary(now: number): Catalogue {
  const today = now - (now % DAY_MS);
  const topics = SAMPLE_TOPICS.map((topic) => ({ topic, channels: topic.channels.map(inventChannel) }));
  const videos = topics.flatMap(({ topic, channels }) => inventVideos(topic, channels, today));
  const channels = [...topics.flatMap((topic) => topic.channels), inventChannel('Empty Shelf', -1)];
  return { videos, channels, search: createSearch(videos) };
}
