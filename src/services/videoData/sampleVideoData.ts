import { Failure, type FailureKind } from '@/domain/model/failure';
import type { Upload } from '@/domain/model/video';
import { isPresent } from '@/utils/collections';
import { once } from '@/utils/once';
import { Pacer } from '@/utils/pacer';
import { pause, toIso } from '@/utils/time';

import { type Catalogue, createSampleLibrary } from './sampleLibrary';
import { SAMPLE_TOPICS } from './sampleTopics';
import { PAGE_SIZE, type VideoData } from './types';

interface Suggestion {
  label: string;
  value: string;
}

export interface SampleVideoData extends VideoData {
  /** Makes every call fail in one way, until it is given null. `videoNotFound` hides every video. */
  failWith(kind: FailureKind | null): void;
  /** One-tap inputs. Videos are those that rank for `phrase`, if any do. */
  suggest(what: 'topics' | 'videos' | 'channels', phrase?: string): Suggestion[];
}

export function latestUploads({ videos }: Catalogue, channelId: string): Upload[] {
  return videos
    .filter((video) => video.channelId === channelId)
    .sort((a, b) => (a.publishedAt < b.publishedAt ? 1 : -1));
}

/** The stand-in for YouTube, and what the app runs on without a key. It answers at once and caches nothing. */
export function createSampleVideoData(): SampleVideoData {
  let failure: FailureKind | null = null;
  const pacer = new Pacer();
  const library = once(() => createSampleLibrary(Date.now()));
  // A run's first search would otherwise invent the library and index it in one long stretch.
  const warmUp = once(() => {
    library();
    return pause(0);
  });

  async function answer<T>(find: (catalogue: Catalogue) => T | undefined): Promise<T> {
    if (failure && failure !== 'videoNotFound') throw new Failure(failure);
    const found = find(library());
    // "Not found" would be a claim about YouTube, which the library cannot make.
    if (found === undefined) throw new Failure('notInSample');
    return found;
  }

  const video: VideoData['video'] = (wanted) =>
    answer(({ videos }) => (failure ? null : videos.find(({ id }) => id === wanted)));

  const search: VideoData['search'] = ({ phrase, pageToken }) =>
    answer((catalogue) => {
      const matches = catalogue.search(phrase);
      const start = Number(pageToken ?? 0);
      const end = start + PAGE_SIZE;
      if (matches.length === 0) return undefined;
      return {
        hits: matches.slice(start, end).map(({ id, channelId }) => ({ videoId: id, channelId })),
        totalResults: matches.length,
        nextPageToken: end < matches.length ? String(end) : null,
        fetchedAt: toIso(Date.now()),
      };
    });

  return {
    search,
    video,
    videos: (ids) => Promise.all(ids.map((id) => video(id))),
    subscribers: (ids) =>
      answer(({ channels }) =>
        ids.map((wanted) => channels.find(({ id }) => id === wanted)?.subscribers ?? null),
      ),
    channel: ({ name }) =>
      answer(({ channels }) =>
        channels.find(({ id, handle }) => id === name || handle === `@${name.toLowerCase()}`),
      ),
    uploads: ({ id }, count) => answer((catalogue) => latestUploads(catalogue, id).slice(0, count)),
    freePage: (query) => warmUp().then(() => pacer.run(() => search(query))),
    costOf: () => 0,
    subscribeToCosts: () => () => undefined,

    failWith(kind) {
      failure = kind;
    },

    suggest(what, phrase = '') {
      if (what === 'topics') return SAMPLE_TOPICS.map(({ seed }) => ({ label: seed, value: seed }));
      const { channels, search: rank } = library();
      if (what === 'channels') {
        return channels
          .filter((_, index) => index % 10 === 0)
          .map(({ title, handle }) => ({ label: title, value: handle ?? '' }));
      }
      const ranking = phrase ? rank(phrase).slice(1, 4) : [];
      const videos =
        ranking.length > 0 ? ranking : SAMPLE_TOPICS.map(({ seed }) => rank(seed)[0]).filter(isPresent);
      return videos.map(({ id, title }) => ({ label: title, value: `https://youtu.be/${id}` }));
    },
  };
}
