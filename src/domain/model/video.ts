import { z } from 'zod';

export const Timestamp = z.iso.datetime({ offset: true });
/** Null where YouTube hides the figure: unknown, not zero. */
export const Count = z.number().nonnegative().nullable();

export const DataSource = z.enum(['live', 'sample']);
export type DataSource = z.infer<typeof DataSource>;

export const SearchLocale = z.object({ region: z.string(), language: z.string() });
export type SearchLocale = z.infer<typeof SearchLocale>;

export const Video = z.object({
  id: z.string(),
  title: z.string(),
  channelId: z.string(),
  channelTitle: z.string(),
  publishedAt: Timestamp,
  thumbnailUrl: z.string().nullable(),
  tags: z.array(z.string()),
  views: Count,
  likes: Count,
  comments: Count,
});
export type Video = z.infer<typeof Video>;

/** Descriptions are most of a response's weight, so only the audit's uploads carry them. */
export const Upload = Video.extend({ description: z.string() });
export type Upload = z.infer<typeof Upload>;

export const Channel = z.object({
  id: z.string(),
  title: z.string(),
  handle: z.string().nullable(),
  subscribers: Count,
  uploadsPlaylistId: z.string().nullable(),
});
export type Channel = z.infer<typeof Channel>;

export const SearchPage = z.object({
  hits: z.array(z.object({ videoId: z.string(), channelId: z.string() })),
  totalResults: z.number().nonnegative(),
  nextPageToken: z.string().nullable(),
  fetchedAt: Timestamp,
});
export type SearchPage = z.infer<typeof SearchPage>;
