import type { EntryOf } from '@/domain/model/history';
import type { Evidence, RankedVideo } from '@/domain/model/keywordRun';
import { type Rank, type TrackedItem, withCheck } from '@/domain/model/tracking';
import type { Upload } from '@/domain/model/video';
import { FORMAT } from '@/services/storage/migrations';
import { DAY_MS, toIso } from '@/utils/time';

export const NOW = '2027-01-06T12:00:00.000Z';
export const DATA_KEY = 'secret-data-key';

export function upload(changes: Partial<Upload> = {}): Upload {
  return {
    id: 'aaaaaaaaaaa',
    title: 'A video',
    channelId: 'UC1',
    channelTitle: 'Someone',
    publishedAt: NOW,
    thumbnailUrl: null,
    kind: 'long',
    tags: [],
    description: '',
    views: 1000,
    likes: 10,
    comments: 0,
    ...changes,
  };
}

/** By default a place with no room: a new video from a large channel. */
export function ranked(changes: Partial<RankedVideo> = {}): RankedVideo {
  const { tags, description, likes, comments, ...video } = upload();
  return { ...video, views: 100_000, subscribers: 5_000_000, ...changes };
}

export function evidenceOf(top: Evidence['top'], changes: Partial<Evidence> = {}): Evidence {
  return { top, totalResults: 1_000_000, onTopic: top.length, measuredAt: NOW, ...changes };
}

/** An item whose checks were a day apart, the last of them `hoursAgo`. */
export function trackedItem(ranks: Rank[], changes: Partial<TrackedItem> = {}, hoursAgo = 2): TrackedItem {
  const last = Date.now() - (hoursAgo * DAY_MS) / 24;
  const unchecked: TrackedItem = {
    id: `item-${changes.slot ?? 0}`,
    slot: 0,
    source: 'live',
    locale: { region: 'US', language: 'en' },
    videoId: 'smplhome000',
    videoTitle: 'A tracked video',
    thumbnailUrl: null,
    keyword: 'home workout',
    alertsOn: false,
    lastRank: null,
    bestRank: null,
    createdAt: toIso(last - ranks.length * DAY_MS),
    lastCheckedAt: null,
    lastManualCheckAt: null,
    checks: [],
    ...changes,
  };
  const checks = ranks.map((rank, index) => ({
    id: `check-${index}`,
    rank,
    checkedAt: toIso(last - (ranks.length - 1 - index) * DAY_MS),
  }));
  return checks.reduce(withCheck, unchecked);
}

export function tagsEntry(serial: number, title = `topic ${serial}`): EntryOf<'tags'> {
  const tags = Array.from({ length: 25 }, (_, index) => `${title} tag ${index}`);
  return {
    id: `entry-${serial}`,
    tool: 'tags',
    input: title,
    title,
    createdAt: toIso(Date.parse(NOW) - 1e9 + serial * 60_000),
    pinned: false,
    sample: false,
    output: { tags, selected: tags.slice(0, 10), videosUsed: 10 },
  };
}

/** A value as storage holds it. */
export function row(data: unknown, format = FORMAT): string {
  return JSON.stringify({ format, data });
}
