import { milliseconds } from 'date-fns/milliseconds';
import { parse as parseDuration } from 'tinyduration';
import { z } from 'zod';

import { Timestamp } from '@/domain/model/video';
import { isPresent } from '@/utils/collections';

// Each schema sits beside the `fields` that ask for just what it reads.

const count = z.string().regex(/^\d+$/).transform(Number).nullable().catch(null);

const seconds = z.iso
  .duration()
  .transform((text) => milliseconds(parseDuration(text)) / 1000)
  .optional()
  .catch(undefined);

/** YouTube leaves `items` out when nothing matches. An item that cannot be read costs only itself. */
const listOf = <Item>(item: z.ZodType<Item>) =>
  z.object({
    items: z
      .array(item.nullable().catch(null))
      .default([])
      .transform((items) => items.filter(isPresent)),
  });

// The channel id lets channel sizes be fetched beside the videos rather than after them.
export const SEARCH_FIELDS = 'nextPageToken,pageInfo/totalResults,items(id/videoId,snippet/channelId)';
export const SearchResponse = listOf(
  z.object({
    id: z.object({ videoId: z.string().optional() }).optional(),
    snippet: z.object({ channelId: z.string().optional() }).optional(),
  }),
).extend({
  nextPageToken: z.string().optional(),
  pageInfo: z.object({ totalResults: z.number().nonnegative() }),
});

const videoFields = (extra: string): string =>
  `items(id,snippet(title,channelId,channelTitle,publishedAt,liveBroadcastContent,tags,thumbnails/medium/url${extra}),contentDetails/duration,player(embedWidth,embedHeight),statistics(viewCount,likeCount,commentCount))`;
export const VIDEO_FIELDS = videoFields('');
export const UPLOAD_FIELDS = videoFields(',description');
export const VideosResponse = listOf(
  z.object({
    id: z.string(),
    snippet: z.object({
      title: z.string(),
      channelId: z.string(),
      channelTitle: z.string().default(''),
      publishedAt: Timestamp,
      liveBroadcastContent: z.string().optional(),
      description: z.string().default(''),
      tags: z.array(z.string()).default([]),
      thumbnails: z.object({ medium: z.object({ url: z.string() }).optional() }).optional(),
    }),
    contentDetails: z.object({ duration: seconds }).optional(),
    player: z.object({ embedWidth: count, embedHeight: count }).optional(),
    statistics: z.object({ viewCount: count, likeCount: count, commentCount: count }).optional(),
  }),
);

const ChannelSize = z.object({
  id: z.string(),
  statistics: z
    .object({ subscriberCount: count, hiddenSubscriberCount: z.boolean().optional() })
    .transform(({ subscriberCount, hiddenSubscriberCount }) =>
      hiddenSubscriberCount ? null : subscriberCount,
    )
    .optional(),
});
const SIZE_FIELDS = 'id,statistics(subscriberCount,hiddenSubscriberCount)';

export const SUBSCRIBER_FIELDS = `items(${SIZE_FIELDS})`;
export const SubscribersResponse = listOf(ChannelSize);

export const CHANNEL_FIELDS = `items(${SIZE_FIELDS},snippet(title,customUrl),contentDetails/relatedPlaylists/uploads)`;
export const ChannelsResponse = listOf(
  ChannelSize.extend({
    snippet: z.object({ title: z.string(), customUrl: z.string().optional() }),
    contentDetails: z.object({ relatedPlaylists: z.object({ uploads: z.string().optional() }) }).optional(),
  }),
);

export const PLAYLIST_FIELDS = 'items/contentDetails/videoId';
export const PlaylistResponse = listOf(z.object({ contentDetails: z.object({ videoId: z.string() }) }));
