import { z } from 'zod';

import { Timestamp } from '@/domain/model/video';

// Each schema sits beside the `fields` that ask for just what it reads.

const count = z.string().regex(/^\d+$/).transform(Number).nullable().catch(null);

/** YouTube leaves `items` out when nothing matches. */
const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item).default([]) });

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
  `items(id,snippet(title,channelId,channelTitle,publishedAt,tags,thumbnails/medium/url${extra}),statistics(viewCount,likeCount,commentCount))`;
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
      description: z.string().default(''),
      tags: z.array(z.string()).default([]),
      thumbnails: z.object({ medium: z.object({ url: z.string() }).optional() }).optional(),
    }),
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
