import type { Channel, Upload } from '@/domain/model/video';
import type { Catalogue } from '@/services/videoData/sampleLibrary';
import { scatter } from '@/utils/numbers';
import { DAY_MS, toIso } from '@/utils/time';

const SHARED_TAGS = 60;

const word = (salt: string): string =>
  [0, 1, 2]
    .map((part) => 'kalomirunesatovidepu'.substr(Math.floor(scatter(salt + part) * 10) * 2, 2))
    .join('');

/** Invents 50 videos for any query, no two sharing a channel: the dearest case for pooled look-ups. */
export function createEndlessCatalogue(tagsPerVideo = 20): Catalogue {
  const videos: Upload[] = [];
  const channels: Channel[] = [];
  const results = new Map<string, Upload[]>();

  function invent(query: string): Upload {
    const id = String(videos.length).padStart(11, 'v');
    const channelId = `UC${id.padStart(22, 'c')}`;
    const subscribers = Math.round(10 ** (2 + scatter(channelId) * 5));
    channels.push({
      id: channelId,
      title: `Channel ${id}`,
      handle: `@${id}`,
      subscribers,
      uploadsPlaylistId: `UU${channelId.slice(2)}`,
    });
    const views = Math.round(10 ** (3 + scatter(id) * 4));
    const video: Upload = {
      id,
      title: `The ${query} ${word(id)} that nobody shows you (${word(channelId)} edition)`,
      channelId,
      channelTitle: `Channel ${id}`,
      publishedAt: toIso(Date.now() - scatter(`${id} age`) * 1500 * DAY_MS),
      thumbnailUrl: null,
      kind: 'long',
      tags: Array.from({ length: tagsPerVideo }, (_, index) =>
        // Half come from a pool that the channels share, so that the results support a full run of phrases.
        index % 2
          ? `${query} ${word(`${query} ${Math.floor(scatter(id + index) * SHARED_TAGS)}`)}`
          : `${word(`${id}${index}a`)} ${word(`${id}${index}`)}`,
      ),
      description: '',
      views,
      likes: Math.round(views / 40),
      comments: Math.round(views / 400),
    };
    videos.push(video);
    return video;
  }

  return {
    videos,
    channels,
    search(query) {
      if (!results.has(query))
        results.set(
          query,
          Array.from({ length: 50 }, () => invent(query)),
        );
      return results.get(query) ?? [];
    },
  };
}
