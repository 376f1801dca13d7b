import { z } from 'zod';

export const Timestamp = z.iso.datetime({ offset: true });
/** Null where YouTube hides the figure: unknown, not zero. */
export const Count = z.number().nonnegative().nullable();

export const DataSource = z.enum(['live', 'sample']);
export type DataSource = z.infer<typeof DataSource>;

export const SearchLocale = z.object({ region: z.string(), language: z.string() });
export type SearchLocale = z.infer<typeof SearchLocale>;

/** YouTube ranks each for its own viewers, so they are separate contests. */
export const VideoFormat = z.enum(['long', 'short']);
export type VideoFormat = z.infer<typeof VideoFormat>;

export const Video = z.object({
  id: z.string(),
  title: z.string(),
  channelId: z.string(),
  channelTitle: z.string(),
  publishedAt: Timestamp,
  thumbnailUrl: z.string().nullable(),
  /** Null when its length is unknown. */
  kind: z.enum([...VideoFormat.options, 'unaired']).nullable(),
  tags: z.array(z.string()),
  views: Count,
  likes: Count,
  comments: Count,
});
export type Video = z.infer<typeof Video>;

const LONGEST_SHORT_SECONDS = 180;

/** No field says that a video is a Short. Where its shape is unknown, its length alone decides. */
export function kindOf({
  seconds,
  isWide,
  isUnaired,
}: {
  seconds?: number;
  isWide: boolean;
  isUnaired: boolean;
}): Video['kind'] {
  if (isUnaired) return 'unaired';
  // A stream that is on air has a length of zero.
  if (isWide || seconds === 0) return 'long';
  if (seconds === undefined) return null;
  return seconds <= LONGEST_SHORT_SECONDS ? 'short' : 'long';
}

export const LATEST_UPLOADS = 20;

/** Descriptions are most of a response's weight, so only a channel's uploads carry them. */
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
