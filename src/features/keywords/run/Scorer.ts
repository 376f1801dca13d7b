import pLimit from 'p-limit';

import { Failure, type FailureKind, failureKindOf, isPassing } from '@/domain/model/failure';
import type { KeywordRow } from '@/domain/model/keywordRun';
import type { SearchLocale, SearchPage, Video } from '@/domain/model/video';
import { MAX_SEARCHES_IN_FLIGHT } from '@/services/videoData/liveVideoData';
import { PAGE_SIZE, type VideoData } from '@/services/videoData/types';
import { isPresent } from '@/utils/collections';

import { evidenceFrom, topHits } from '../scoring/evidence';
import { TOP_PLACES } from '../scoring/specFigures';

const FIRST_BATCH = 2;
/** Ten phrases' top five fill one request for videos and one for channels. */
const FULL_BATCH = PAGE_SIZE / TOP_PLACES;
/** So that one search that hangs does not hold back those that have answered. */
const LONGEST_LULL_MS = 2000;

export type Outcome = Omit<KeywordRow, 'origin'>;

interface Options {
  data: VideoData;
  locale: SearchLocale;
  searchesToKeep: number;
  signal: AbortSignal;
  onOutcomes(outcomes: Outcome[]): void;
}

/**
 * Turns phrases into evidence: one search each, with their look-ups pooled. Once stopped, or halted by a failure,
 * it starts no search but still scores those that are paid for or cached.
 */
export class Scorer {
  /** Every video fetched on the way, for More ideas. */
  readonly videosSeen = new Map<string, Video>();
  private haltedBy: FailureKind | null = null;
  private failuresInARow = 0;
  private readonly searches = new Map<string, Promise<SearchPage>>();
  private readonly inTurn = pLimit(MAX_SEARCHES_IN_FLIGHT);
  private unanswered = 0;
  private lookedUp = 0;
  private waiting: (() => Promise<Outcome>)[] = [];
  private readonly batches: Promise<void>[] = [];
  private lull?: ReturnType<typeof setTimeout>;
  private readonly stopped: Promise<unknown>;

  constructor(private readonly options: Options) {
    this.stopped = new Promise((resolve) => options.signal.addEventListener('abort', resolve));
  }

  /** Calls may overlap, and share batches. Once all of them have resolved, every outcome has been reported. */
  async score(phrases: readonly string[]): Promise<void> {
    this.unanswered += phrases.length;
    await Promise.all(phrases.map((phrase) => this.searchAndQueue(phrase)));
    await Promise.all(this.batches);
  }

  /** All the videos on a phrase's first page. It shares that phrase's search. */
  async firstPageVideos(phrase: string): Promise<Video[]> {
    const { hits } = await this.search(phrase);
    return (await this.fetchVideos(hits)).filter(isPresent);
  }

  private search(phrase: string): Promise<SearchPage> {
    const { data, locale, searchesToKeep, signal } = this.options;
    const search =
      this.searches.get(phrase) ??
      new Promise<SearchPage>((resolve, reject) => {
        let isPaidFor = false;
        // A phrase still in the queue answers Stop at once, not when its turn comes.
        void this.stopped.then(() => isPaidFor || reject(new Failure('stopped')));
        const guard = async (spend: () => Promise<SearchPage>): Promise<SearchPage> => {
          const refusal = signal.aborted ? 'stopped' : this.haltedBy;
          if (refusal) throw new Failure(refusal);
          isPaidFor = true;
          const page = await spend().catch((error: unknown) => Promise.reject(new Failure(this.note(error))));
          this.failuresInARow = 0;
          return page;
        };
        const spend = (): Promise<SearchPage> => data.search({ phrase, locale }, { searchesToKeep, signal });
        data
          .freePage({ phrase, locale })
          .then((page) => page ?? this.inTurn(guard, spend))
          .then(resolve, reject);
      });
    this.searches.set(phrase, search);
    return search;
  }

  private async searchAndQueue(phrase: string): Promise<void> {
    try {
      const page = await this.search(phrase);
      this.waiting.push(() => this.lookUp(phrase, page));
    } catch (error) {
      this.options.onOutcomes([{ phrase, evidence: null, problem: failureKindOf(error) }]);
    }
    clearTimeout(this.lull);
    this.unanswered--;
    if (this.isBatchDue()) this.sendBatch();
    else this.lull = setTimeout(() => this.sendBatch(), LONGEST_LULL_MS);
  }

  private isBatchDue(): boolean {
    if (this.unanswered === 0) return true;
    // The seed and the first phrase to answer go ahead alone, so that a row shows early.
    if (this.lookedUp < FIRST_BATCH) return this.lookedUp + this.waiting.length >= FIRST_BATCH;
    // Near the end, a look-up would take a connection from the last searches and add a round trip.
    return this.waiting.length >= FULL_BATCH && this.unanswered >= FULL_BATCH;
  }

  /** Look-ups that start in the same moment share their requests. */
  private sendBatch(): void {
    const batch = this.waiting.splice(0);
    if (batch.length === 0) return;
    this.lookedUp += batch.length;
    this.batches.push(Promise.all(batch.map((lookUp) => lookUp())).then(this.options.onOutcomes));
  }

  private async lookUp(phrase: string, page: SearchPage): Promise<Outcome> {
    const hits = topHits(page);
    const [videos, sizes] = await Promise.allSettled([
      this.fetchVideos(hits),
      this.options.data.subscribers(hits.map(({ channelId }) => channelId)),
    ]);
    if (videos.status === 'rejected')
      return { phrase, evidence: null, problem: this.note(videos.reason, false) };
    // Without channel sizes the row is still scored, cautiously, and stays on the list to be completed.
    const isComplete = sizes.status === 'fulfilled';
    return {
      phrase,
      evidence: evidenceFrom(phrase, page, videos.value, isComplete ? sizes.value : []),
      problem: isComplete ? null : this.note(sizes.reason, false),
    };
  }

  private async fetchVideos(hits: SearchPage['hits']): Promise<(Video | null)[]> {
    const videos = await this.options.data.videos(hits.map(({ videoId }) => videoId));
    for (const video of videos) if (video) this.videosSeen.set(video.id, video);
    return videos;
  }

  private note(error: unknown, isSearch = true): FailureKind {
    const kind = failureKindOf(error);
    if (isSearch) this.failuresInARow++;
    if (!isPassing(kind) || this.failuresInARow >= MAX_SEARCHES_IN_FLIGHT) this.haltedBy ??= kind;
    return kind;
  }
}
