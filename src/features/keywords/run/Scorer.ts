import pLimit from 'p-limit';

import { type FailureKind, failureKindOf, isPassing } from '@/domain/model/failure';
import type { Outcome } from '@/domain/model/keywordRun';
import type { SearchLocale, SearchPage, Video } from '@/domain/model/video';
import { MAX_SEARCHES_IN_FLIGHT } from '@/services/videoData/liveVideoData';
import { PAGE_SIZE, type VideoData } from '@/services/videoData/types';
import { isPresent } from '@/utils/collections';
import { Pacer } from '@/utils/pacer';

import { evidenceFrom, placingOf, TOP_PLACES, topHits } from '../scoring/evidence';

/** Five phrases' top tens fill one request for videos and one for channels. */
const FULL_BATCH = PAGE_SIZE / TOP_PLACES;
const REQUESTS_IN_A_BATCH = 2;
/** A look-up that went ahead of this many last searches would add a round trip. */
const LAST_SEARCHES = 2 * FULL_BATCH;
/** So that one search that hangs does not hold back those that have answered. */
const LONGEST_LULL_MS = 2000;

interface Options {
  data: VideoData;
  locale: SearchLocale;
  searchesToKeep: number;
  myChannelId?: string;
  /** Sends one search at a time until one is answered, since even those that fail are counted. */
  isWary: boolean;
  onOutcomes(outcomes: Outcome[]): void;
}

/**
 * Turns phrases into evidence: one search each, with their look-ups pooled. Once stopped, or halted by a failure,
 * it starts no search but still scores those that are paid for or cached.
 */
export class Scorer {
  /** The phrases whose outcomes are still to come. */
  readonly waiting = new Set<string>();
  /** What halted it, or else its last failure. */
  problem: FailureKind | null = null;

  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private readonly inTurn = pLimit(MAX_SEARCHES_IN_FLIGHT);
  private readonly pacer = new Pacer();
  private readonly searches = new Map<string, Promise<SearchPage | FailureKind>>();
  private failuresInARow = 0;
  private unanswered = 0;
  private readonly answered: { phrase: string; page: SearchPage }[] = [];
  private readonly batches: Promise<void>[] = [];
  private awaitsFirstBatch = false;
  private lull?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: Options) {
    if (options.isWary) this.inTurn.concurrency = 1;
  }

  /** Calls may overlap, and share batches. Once all of them have resolved, every outcome has been reported. */
  async score(phrases: readonly string[]): Promise<void> {
    phrases.forEach((phrase) => this.waiting.add(phrase));
    this.unanswered += phrases.length;
    this.awaitsFirstBatch = true;
    await Promise.all(phrases.map((phrase) => this.searchAndQueue(phrase)));
    await Promise.all(this.batches);
  }

  /** All the videos on a phrase's first page, or null if they cannot be had. It shares that phrase's search. */
  async firstPageVideos(phrase: string): Promise<Video[] | null> {
    const page = await this.search(phrase);
    if (typeof page === 'string') return null;
    try {
      const videos = await this.options.data.videos(page.hits.map(({ videoId }) => videoId));
      return await this.pacer.run(() => videos.filter(isPresent));
    } catch (error) {
      this.note(error);
      return null;
    }
  }

  halt(cause: FailureKind): void {
    if (this.signal.aborted) return;
    this.problem = cause;
    this.controller.abort();
    // Phrases in the queue are turned away now, not when their turn comes.
    this.inTurn.concurrency = Infinity;
  }

  private search(phrase: string): Promise<SearchPage | FailureKind> {
    const { data, locale } = this.options;
    const search =
      this.searches.get(phrase) ??
      data.freePage({ phrase, locale }).then(
        (page) => page ?? this.inTurn(() => this.pay(phrase)),
        (error) => this.note(error),
      );
    this.searches.set(phrase, search);
    return search;
  }

  private async pay(phrase: string): Promise<SearchPage | FailureKind> {
    const { data, locale, searchesToKeep } = this.options;
    if (this.signal.aborted) return this.problem ?? 'stopped';
    try {
      const page = await data.search({ phrase, locale }, { searchesToKeep, signal: this.signal });
      this.failuresInARow = 0;
      this.shareConnections();
      return page;
    } catch (error) {
      this.failuresInARow++;
      return this.note(error);
    }
  }

  private async searchAndQueue(phrase: string): Promise<void> {
    const page = await this.search(phrase);
    if (typeof page === 'string') this.report([{ phrase, evidence: null, problem: page }]);
    else this.answered.push({ phrase, page });

    clearTimeout(this.lull);
    this.unanswered--;
    const wouldDelayEnd = this.inTurn.pendingCount > 0 && this.unanswered <= LAST_SEARCHES;
    const isFull = this.answered.length % FULL_BATCH === 0;
    if ((isFull && !wouldDelayEnd) || this.unanswered === 0) this.sendBatch();
    else this.lull = setTimeout(() => this.sendBatch(), LONGEST_LULL_MS);
  }

  /** Look-ups that start in the same moment share their requests. */
  private sendBatch(): void {
    const lookUps = this.answered.splice(0).map(({ phrase, page }) => this.lookUp(phrase, page));
    if (lookUps.length === 0) return;
    this.batches.push(
      Promise.all(lookUps).then((outcomes) => {
        this.awaitsFirstBatch = false;
        this.shareConnections();
        return this.pacer.run(() => this.report(outcomes));
      }),
    );
  }

  /** A device makes only a few requests at once, so searches leave room for the look-ups behind the first scores. */
  private shareConnections(): void {
    const leavesRoom = this.awaitsFirstBatch && this.unanswered > LAST_SEARCHES + FULL_BATCH;
    this.inTurn.concurrency = MAX_SEARCHES_IN_FLIGHT - (leavesRoom ? REQUESTS_IN_A_BATCH : 0);
  }

  private async lookUp(phrase: string, page: SearchPage): Promise<Outcome> {
    const { data, myChannelId } = this.options;
    const hits = topHits(page);
    const [videos, sizes] = await Promise.allSettled([
      data.videos(hits.map(({ videoId }) => videoId)),
      data.subscribers(hits.map(({ channelId }) => channelId)),
    ]);
    if (videos.status === 'rejected') return { phrase, evidence: null, problem: this.note(videos.reason) };
    // Without channel sizes the row still gets the spec's figures, and stays on the list to be completed.
    const isComplete = sizes.status === 'fulfilled';
    const evidence = await this.pacer.run(() =>
      evidenceFrom(phrase, page, videos.value, isComplete ? sizes.value : []),
    );
    return {
      phrase,
      evidence: { ...evidence, mine: placingOf(myChannelId, page) },
      problem: isComplete ? null : this.note(sizes.reason),
    };
  }

  private report(outcomes: Outcome[]): void {
    outcomes.forEach(({ phrase }) => this.waiting.delete(phrase));
    // What halted the whole run says nothing about a phrase.
    this.options.onOutcomes(
      outcomes.filter(
        ({ evidence, problem }) => evidence || !this.signal.aborted || problem !== this.problem,
      ),
    );
  }

  private note(error: unknown): FailureKind {
    const kind = failureKindOf(error);
    if (kind === 'notInSample') return kind;
    if (!isPassing(kind) || this.failuresInARow >= MAX_SEARCHES_IN_FLIGHT) this.halt(kind);
    else if (!this.signal.aborted) this.problem = kind;
    return kind;
  }
}
