import axios, { isAxiosError } from 'axios';
import type { z } from 'zod';

import { Failure } from '@/domain/model/failure';
import { isSafeAddress } from '@/domain/input/serverAddress';
import { kindOf, type Upload } from '@/domain/model/video';
import { isPresent, uniqueBy } from '@/utils/collections';
import { parseUrl } from '@/utils/parse';
import { toIso } from '@/utils/time';

import { Busy } from './retries';
import { PAGE_SIZE, type VideoRequests } from './types';
import { classifyResponse } from './youtubeErrors';
import * as responses from './youtubeResponses';

const CHANNEL_FILTERS = { id: 'id', handle: 'forHandle', custom: 'forHandle', user: 'forUsername' };

export interface YouTubeConnection {
  baseUrl: string;
  getKey(): string;
  timeoutMs?: number;
}

export function createYouTubeRequests({
  baseUrl,
  getKey,
  timeoutMs = 10_000,
}: YouTubeConnection): VideoRequests {
  const http = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  async function list<T>(method: string, params: object, schema: z.ZodType<T>): Promise<T> {
    const key = getKey();
    if (!key) throw new Failure('keyMissing');
    if (!isSafeAddress(baseUrl)) throw new Failure('insecureAddress');
    // In the address, the key spares browsers a preflight request.
    const { data } = await http
      .get<unknown>(method, { params: { ...params, key } })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw new Failure('unexpected');
        const kind = classifyResponse(error.response);
        if (kind === 'noUploads') return { data: {} };
        throw kind === 'busy' ? new Busy(error.response?.headers['retry-after']) : new Failure(kind);
      });
    const parsed = schema.safeParse(data);
    if (!parsed.success) throw new Failure('unreadable');
    return parsed.data;
  }

  /** Showing a picture is a request too, so it may go only to YouTube's image hosts or the data service. */
  function trustedThumbnail(address = ''): string | null {
    const isYouTubes = /^https:\/\/[\w-]+\.ytimg\.com\//.test(address);
    return isYouTubes || address.startsWith(`${parseUrl(baseUrl)?.origin}/`) ? address : null;
  }

  async function videos(ids: readonly string[], fields: string): Promise<(Upload | null)[]> {
    if (ids.length === 0) return [];
    // The player takes the video's shape only when it is given a size.
    const params = {
      part: 'snippet,statistics,contentDetails,player',
      maxHeight: 720,
      id: ids.join(),
      fields,
    };
    const { items } = await list('videos', params, responses.VideosResponse);
    return ids.map((wanted) => {
      const item = items.find(({ id }) => id === wanted);
      if (!item) return null;
      const { thumbnails, liveBroadcastContent, ...snippet } = item.snippet;
      return {
        id: item.id,
        ...snippet,
        thumbnailUrl: trustedThumbnail(thumbnails?.medium?.url),
        kind: kindOf({
          seconds: item.contentDetails?.duration,
          isWide: (item.player?.embedWidth ?? 0) > (item.player?.embedHeight ?? Infinity),
          isUnaired: liveBroadcastContent === 'upcoming',
        }),
        views: item.statistics?.viewCount ?? null,
        likes: item.statistics?.likeCount ?? null,
        comments: item.statistics?.commentCount ?? null,
      };
    });
  }

  return {
    async search({ phrase, locale, pageToken }) {
      const params = {
        part: 'snippet',
        type: 'video',
        q: phrase,
        maxResults: PAGE_SIZE,
        regionCode: locale.region,
        relevanceLanguage: locale.language,
        pageToken,
        fields: responses.SEARCH_FIELDS,
      };
      const page = await list('search', params, responses.SearchResponse);
      // Channels slip in despite type=video.
      const hits = page.items.flatMap(({ id, snippet }) =>
        id?.videoId ? { videoId: id.videoId, channelId: snippet?.channelId ?? '' } : [],
      );
      return {
        hits: uniqueBy(hits, (hit) => hit.videoId),
        totalResults: page.pageInfo.totalResults,
        nextPageToken: page.nextPageToken ?? null,
        fetchedAt: toIso(Date.now()),
      };
    },

    videos: (ids) => videos(ids, responses.VIDEO_FIELDS),

    async subscribers(channelIds) {
      const params = {
        part: 'statistics',
        id: channelIds.join(),
        maxResults: PAGE_SIZE,
        fields: responses.SUBSCRIBER_FIELDS,
      };
      const { items } = await list('channels', params, responses.SubscribersResponse);
      return channelIds.map((wanted) => items.find(({ id }) => id === wanted)?.statistics ?? null);
    },

    async channel({ kind, name }) {
      const params = {
        part: 'snippet,statistics,contentDetails',
        [CHANNEL_FILTERS[kind]]: name,
        fields: responses.CHANNEL_FIELDS,
      };
      const [item] = (await list('channels', params, responses.ChannelsResponse)).items;
      if (!item) return null;
      return {
        id: item.id,
        title: item.snippet.title,
        handle: item.snippet.customUrl ?? null,
        subscribers: item.statistics ?? null,
        uploadsPlaylistId: item.contentDetails?.relatedPlaylists.uploads || null,
      };
    },

    async uploads({ uploadsPlaylistId: playlistId }, count) {
      if (!playlistId) return [];
      const params = {
        part: 'contentDetails',
        playlistId,
        maxResults: count,
        fields: responses.PLAYLIST_FIELDS,
      };
      const { items } = await list('playlistItems', params, responses.PlaylistResponse);
      const ids = items.map((item) => item.contentDetails.videoId);
      return (await videos(ids, responses.UPLOAD_FIELDS)).filter(isPresent);
    },
  };
}
