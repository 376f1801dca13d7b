import axios from 'axios';

import type { Env } from '@/config/env';
import { Failure, failureKindOf } from '@/domain/model/failure';
import { LATEST_UPLOADS, type SearchPage } from '@/domain/model/video';
import { createChatModel, LOADING_WAIT_MS } from '@/services/textModel/chatModel';
import { withRetries } from '@/services/videoData/retries';
import { createYouTubeRequests } from '@/services/videoData/youtubeRequests';
import { VIDEO_FIELDS, VideosResponse } from '@/services/videoData/youtubeResponses';
import { countWhere, isPresent } from '@/utils/collections';
import { counted } from '@/utils/format';
import { once } from '@/utils/once';

export const MOST_SEARCHES = 5;
const MISSING_VIDEO_ID = '00000000000';

export interface LiveSettings extends Env {
  modelKey: string;
  /** Must have more than a page of results. */
  phrase: string;
}

/** Resolves to what it saw, or rejects with what was wrong. */
export type Check = () => Promise<string>;

/** A check that had nothing to judge. */
export class Skipped extends Error {}

function confirm(holds: unknown, otherwise: string): asserts holds {
  if (!holds) throw new Error(otherwise);
}

/** An earlier check has already reported the failure. */
const needing = <T>(what: string, earlier: Promise<T>): Promise<T> =>
  earlier.catch(() => Promise.reject(new Skipped(`it needs ${what}`)));

/** What the app relies on from each service, asked through the app's own clients. */
export function liveChecks(settings: LiveSettings): Record<string, Check> {
  const { videoApiUrl, videoApiKey, modelUrl, modelName, modelKey, phrase } = settings;
  const clientWith = (key: string) => createYouTubeRequests({ baseUrl: videoApiUrl, getKey: () => key });
  const youtube = clientWith(videoApiKey);

  let searchesLeft = MOST_SEARCHES;
  const search = (pageToken?: string): Promise<SearchPage> =>
    withRetries(() => {
      confirm(searchesLeft-- > 0, `YouTube stayed busy, and all ${MOST_SEARCHES} searches are spent`);
      return youtube.search({ phrase, locale: { region: 'US', language: 'en' }, pageToken });
    });

  const firstPage = once(async () => {
    const page = await search();
    confirm(page.hits.length > 0 && page.totalResults > 0, `"${phrase}" found no videos`);
    confirm(
      page.hits.every(({ channelId }) => channelId),
      'A result names no channel',
    );
    return page;
  });
  const foundIds = async (): Promise<string[]> =>
    (await needing('the search', firstPage())).hits.map(({ videoId }) => videoId);

  const channel = once(async () => {
    const id = (await needing('the search', firstPage())).hits[0]?.channelId ?? '';
    const handle = (await withRetries(() => youtube.channel({ kind: 'id', name: id })))?.handle;
    confirm(handle, `Channel ${id} came with no handle`);
    const found = await withRetries(() => youtube.channel({ kind: 'handle', name: handle.replace('@', '') }));
    confirm(found?.id === id, `${handle} did not lead back to channel ${id}`);
    return found;
  });

  return {
    async 'A search'() {
      return `${counted((await firstPage()).hits.length, 'video')} for "${phrase}"`;
    },

    async 'Its second page'() {
      const seen = await foundIds();
      const { nextPageToken } = await firstPage();
      confirm(nextPageToken, 'The first page offered no second');
      const fresh = countWhere((await search(nextPageToken)).hits, ({ videoId }) => !seen.includes(videoId));
      confirm(fresh > 0, 'It holds nothing new');
      return counted(fresh, 'more video');
    },

    async 'Videos with their length'() {
      const ids = await foundIds();
      const videos = (await withRetries(() => youtube.videos(ids))).filter(isPresent);
      const complete = countWhere(videos, ({ kind, views }) => kind !== null && views !== null);
      confirm(complete > 0, 'No video came with a length and a view count');
      return `${complete} of ${ids.length} have a length and a view count`;
    },

    // The client keeps only its verdict on a video, so this reads the answer that it goes by.
    async 'Videos with their shape'() {
      const ids = await foundIds();
      const params = {
        part: 'snippet,player',
        maxHeight: 720,
        id: ids.join(),
        fields: VIDEO_FIELDS,
        key: videoApiKey,
      };
      const { items } = VideosResponse.parse(
        (await axios.get('videos', { baseURL: videoApiUrl, timeout: 10_000, params })).data,
      );
      const shaped = countWhere(items, ({ player }) => !!player?.embedWidth && !!player.embedHeight);
      if (shaped === 0) throw new Skipped('no shape was given, so length alone will tell Shorts');
      return `${shaped} of ${ids.length} have a shape`;
    },

    async 'A channel by handle'() {
      const { handle, id } = await channel();
      return `${handle} is ${id}`;
    },

    async 'Its uploads'() {
      const owner = await needing('the channel', channel());
      const uploads = await withRetries(() => youtube.uploads(owner, LATEST_UPLOADS));
      confirm(uploads.length > 0, 'A channel with a video has no uploads');
      return counted(uploads.length, 'upload');
    },

    async 'A missing video'() {
      const [video] = await withRetries(() => youtube.videos([MISSING_VIDEO_ID]));
      confirm(video === null, 'A made-up ID was found');
      return 'not found, with no error';
    },

    async 'A bad key'() {
      const outcome = await withRetries(() => clientWith('invalid').videos([MISSING_VIDEO_ID])).catch(
        failureKindOf,
      );
      confirm(typeof outcome === 'string', 'It was accepted');
      if (outcome !== 'keyInvalid') throw new Failure(outcome);
      return 'refused as not valid';
    },

    async 'A model’s list'() {
      if (!modelUrl) throw new Skipped('EXPO_PUBLIC_MODEL_URL is not set');
      const model = createChatModel({ url: modelUrl, name: modelName }, modelKey, LOADING_WAIT_MS);
      const items = await model.complete(`List five phrases that people search for about "${phrase}".`);
      confirm(items.length > 1, 'It gave one item where five were asked for');
      return `${counted(items.length, 'item')} from ${modelName}`;
    },
  };
}
