import { z } from 'zod';

import { Channel, DataSource, SearchLocale, VideoFormat } from './video';

export const MAX_ALERT_THRESHOLD = 50;
export const PHRASE_COUNTS = [10, 20, 30] as const;

export const ModelSettings = z.object({ url: z.string(), name: z.string() });
export type ModelSettings = z.infer<typeof ModelSettings>;

export const MyChannel = Channel.extend({
  /** False once the creator has typed a size of their own over the channel's. */
  setsSize: z.boolean(),
});
export type MyChannel = z.infer<typeof MyChannel>;

export const Settings = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  alertThreshold: z.int().min(1).max(MAX_ALERT_THRESHOLD),
  searchAllowance: z.int().positive(),
  locale: SearchLocale,
  /** Subscribers, as typed by hand. */
  channelSize: z.int().nonnegative().nullable(),
  myChannels: z.partialRecord(DataSource, MyChannel),
  /** What the creator makes. */
  videoFormat: VideoFormat,
  phraseCount: z.literal(PHRASE_COUNTS),
  model: ModelSettings.nullable(),
});
export type Settings = z.infer<typeof Settings>;

/** Whom a phrase is scored for. */
export interface Creator extends Pick<Settings, 'videoFormat' | 'channelSize'> {
  channelId?: string;
}

export function defaultSettings(locale: SearchLocale): Settings {
  return {
    theme: 'system',
    alertThreshold: 5,
    searchAllowance: 100,
    locale,
    channelSize: null,
    myChannels: {},
    videoFormat: 'long',
    phraseCount: 30,
    model: null,
  };
}
