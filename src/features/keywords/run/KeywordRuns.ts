import type { FailureKind } from '@/domain/model/failure';
import { entryKey } from '@/domain/model/history';
import {
  type Idea,
  type KeywordRun,
  needsScoring,
  type Outcome,
  scopedKey,
  type ScopedRow,
  type SearchScope,
} from '@/domain/model/keywordRun';
import { newEntry } from '@/store/newEntry';
import { selectMyChannel, selectScope, selectSearchesKept, selectSearchesLeft } from '@/store/selectors';
import type { AppStore, Services } from '@/store/services';
import { seedRun } from '@/store/slices/recentSeeds';
import { phrasesScored } from '@/store/slices/shortlist';
import { uniqueBy } from '@/utils/collections';
import { sum } from '@/utils/numbers';

import type { RunRequest } from '../ideas/runRequest';
import { placingOf } from '../scoring/evidence';
import { askModel, ideasFromResults } from './ideaSources';
import { type Job, Jobs } from './Jobs';
import { optionsKeyOf, recentRunKey } from './recentRun';
import * as rules from './runRules';
import { Scorer } from './Scorer';

/** Stands for the shortlist where a run's key is asked for. */
export const SHORTLIST = 'shortlist';

export interface RunState {
  /** `stopping` scores what is already paid for, and spends nothing more. */
  name: 'findingIdeas' | 'scoring' | 'stopping' | 'cutOff' | 'complete';
  /** The phrases whose scores are on their way. */
  waiting: string[];
  /** Why it is cut off, if that still holds. */
  cause?: FailureKind | null;
}

export function isAtWork({ name }: RunState): boolean {
  return name !== 'cutOff' && name !== 'complete';
}

/** The one owner of keyword runs, which go by the keys of their History entries. Screens only read and ask. */
export class KeywordRuns {
  private readonly jobs = new Jobs();

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
  ) {
    // A run that is deleted spends nothing more.
    services.history.subscribe(() => this.jobs.stop((key) => key !== SHORTLIST && !this.read(key)));
  }

  /** Resolves to the run's key once it has begun. The same request within six hours carries on the same run. */
  async start(request: RunRequest): Promise<string> {
    const { history } = this.services;
    const recentKey = this.recentKey(request);
    if (recentKey) await history.read(recentKey);

    // Asked again, as the first tap of a double tap may have made the run meanwhile.
    const recent = history.peek(this.recentKey(request) ?? '');
    const entry = recent ?? newEntry(rules.draftRun(request, this.scope()));
    const key = entryKey(entry);
    if (!recent) history.draft(entry);
    this.change(key, (run) => rules.inMode(run, request.mode));

    const ran = { seed: entry.input, entryKey: key, ranAt: entry.createdAt, mode: request.mode };
    const optionsKey = optionsKeyOf(request, this.store.getState(), this.services);
    this.store.dispatch(seedRun({ ...this.scope(), ...ran, optionsKey }));
    this.resume(key, rules.goalOf(request));
    return key;
  }

  /** Does what the run still lacks, and pays only for that. It stops any other run. */
  resume(key: string, goal: rules.Goal = 'rest'): void {
    const run = this.read(key);
    if (!run) return;
    this.jobs.stop(isOtherRun(key));
    this.work(key, run, rules.workLeft(run, goal));
  }

  add(key: string, ideas: readonly Idea[]): void {
    const phrases = this.listPhrases(key, (run) => rules.withIdeas(run, ideas));
    const run = this.read(key);
    if (run) this.work(key, run, { phrases, findsIdeas: false });
  }

  /** Scores just these rows of a run or the shortlist, each where it was first searched. */
  score(key: string, items: readonly ScopedRow[]): void {
    for (const scope of uniqueBy(items, (item) => scopedKey(item, ''))) {
      const inScope = items.filter((item) => scopedKey(item, '') === scopedKey(scope, ''));
      this.work(key, scope, { phrases: inScope.map(({ row }) => row.phrase), findsIdeas: false });
    }
  }

  stop(key: string): void {
    this.jobs.stop((other) => other === key);
  }

  /** For a channel given after these rows were scored: its places, from the pages that are still cached. */
  async findMyPlaces(key: string, items: readonly ScopedRow[]): Promise<void> {
    for (const { source, locale, row } of items) {
      const { phrase, evidence, problem } = row;
      const channel = selectMyChannel(this.store.getState(), source);
      if (!channel || !evidence || evidence.mine?.channelId === channel.id) continue;
      const page = await this.services.videoData[source].freePage({ phrase, locale }).catch(() => undefined);
      const mine = page && placingOf(channel.id, page);
      if (mine) this.record(key, { source, locale }, [{ phrase, problem, evidence: { ...evidence, mine } }]);
    }
  }

  state(key: string): RunState {
    const jobs = this.jobs.on(key);
    const active = this.jobs.active((other) => other === key);
    const waiting = jobs.flatMap(({ scorer }) => [...scorer.waiting]);
    if (active.some((job) => job.isFindingIdeas)) return { name: 'findingIdeas', waiting };
    if (jobs.length > 0) return { name: active.length > 0 ? 'scoring' : 'stopping', waiting };

    const run = this.read(key);
    const cause = this.jobs.cause(key);
    const isCutOff = run ? !run.expanded || run.rows.some(needsScoring) : !!cause;
    return isCutOff
      ? { name: 'cutOff', waiting, cause: cause ?? this.limitOn(key) }
      : { name: 'complete', waiting };
  }

  /** Once the creator has seen why a run was cut off, it shows only what is missing. */
  dismissCause(key: string): void {
    this.jobs.forgetCause(key);
  }

  /** The most searches that `start` can spend. */
  costToStart(request: RunRequest): number {
    const recent = this.read(this.recentKey(request) ?? '');
    const run = recent ? rules.inMode(recent, request.mode) : rules.draftRun(request, this.scope()).output;
    return this.costOf(run, rules.goalOf(request));
  }

  /** The most searches that `resume` can spend. */
  costToResume(key: string, goal: rules.Goal = 'rest'): number {
    const run = this.read(key);
    return run ? this.costOf(run, goal) : 0;
  }

  costToAdd({ source, locale }: SearchScope, phrases: readonly string[]): number {
    return this.services.videoData[source].costOf(phrases, locale);
  }

  costToScore(items: readonly ScopedRow[]): number {
    return sum(items.map((item) => this.costToAdd(item, [item.row.phrase])));
  }

  wouldStopRun(request: RunRequest): boolean {
    return this.jobs.active(isOtherRun(this.recentKey(request))).length > 0;
  }

  /** The run that `start` would carry on, unless it has been deleted. */
  recentKey(request: RunRequest): string | undefined {
    return recentRunKey(request, this.store.getState(), this.services);
  }

  /** Calls back whenever a state or a cost may have changed. */
  readonly subscribe = (listener: () => void): (() => void) => {
    const { history, videoData } = this.services;
    const sources = [
      this.jobs.subscribe,
      history.subscribe,
      videoData.live.subscribeToCosts,
      this.store.subscribe,
    ];
    const ends = sources.map((subscribe) => subscribe(listener));
    return () => ends.forEach((end) => end());
  };

  /** Resolves once the work under way has ended. */
  settled(): Promise<void> {
    return this.jobs.settled();
  }

  private work(key: string, { source, locale }: SearchScope, wanted: rules.Work): void {
    // What is under way is not begun again, so a double tap pays once.
    const active = this.jobs.active((other) => other === key);
    const phrases = wanted.phrases.filter(
      (phrase) => !active.some(({ scorer }) => scorer.waiting.has(phrase)),
    );
    const isFindingIdeas = wanted.findsIdeas && !active.some((job) => job.isFindingIdeas);
    if (phrases.length === 0 && !isFindingIdeas) return;

    const state = this.store.getState();
    const scorer = new Scorer({
      data: this.services.videoData[source],
      locale,
      searchesToKeep: selectSearchesKept(state, Date.now()),
      myChannelId: selectMyChannel(state, source)?.id,
      isWary: this.jobs.foundNetworkDown,
      onOutcomes: (outcomes) => this.record(key, { source, locale }, outcomes),
    });
    const job = { key, scorer, isFindingIdeas };
    this.jobs.run(job, () => Promise.all([scorer.score(phrases), isFindingIdeas && this.expand(job)]));
  }

  /** Finds the seed's ideas, and scores those that are worth it. */
  private async expand(job: Job): Promise<void> {
    const { key, scorer } = job;
    const entry = this.services.history.peek(key);
    if (entry?.tool !== 'keywords') return;
    const { input: seed, sample } = entry;
    const { language } = entry.output.locale;
    const { phraseCount } = this.store.getState().settings;

    const mining = ideasFromResults(scorer, seed, language);
    const model = await askModel(this.services, scorer.signal, seed, language);
    // A model's phrases go ahead without the seed's videos, but not to a sample library that lacks the seed.
    const goesAhead = Array.isArray(model) && entry.output.mode === 'auto' && !sample;
    const mined = goesAhead ? rules.NO_IDEAS : await mining;
    // A model that was interrupted has not failed.
    if (!mined || (model === 'failed' && scorer.signal.aborted)) return;

    job.isFindingIdeas = false;
    const scoring = scorer.score(
      this.listPhrases(key, (run) => rules.expanded(run, { mined, model }, phraseCount)),
    );
    this.jobs.notify();
    const late = goesAhead && (await mining);
    if (late) this.change(key, (run) => rules.withIdeas(run, [], [...late.supported, ...late.others]));
    await scoring;
    if (scorer.problem === 'offline') this.change(key, rules.withModelExcused);
  }

  private record(key: string, scope: SearchScope, outcomes: Outcome[]): void {
    if (outcomes.length > 0) {
      this.change(key, (run) => rules.withOutcomes(run, outcomes));
      this.store.dispatch(phrasesScored({ scope, outcomes }));
    }
    this.jobs.notify();
  }

  /** Makes a change, and returns the phrases that it added. */
  private listPhrases(key: string, update: (run: KeywordRun) => KeywordRun): string[] {
    const before = this.read(key)?.rows ?? [];
    this.change(key, update);
    return (this.read(key)?.rows ?? []).filter((row) => !before.includes(row)).map(({ phrase }) => phrase);
  }

  /** Shows a change and saves it. */
  private change(key: string, update: (run: KeywordRun) => KeywordRun): void {
    const { history } = this.services;
    if (!this.read(key)) return;
    void history.revise(key, (entry) => {
      if (entry.tool !== 'keywords') return entry;
      const output = update(entry.output);
      return output === entry.output ? entry : { ...entry, output };
    });
    const run = this.read(key);
    if (run && rules.isWorthKeeping(run)) void history.keep(key);
  }

  private read(key: string): KeywordRun | undefined {
    const entry = this.services.history.peek(key);
    return entry?.tool === 'keywords' ? entry.output : undefined;
  }

  private costOf(run: KeywordRun, goal: rules.Goal): number {
    const { phrases, findsIdeas } = rules.workLeft(run, goal);
    const picks = findsIdeas && run.mode === 'auto' && run.source === 'live';
    return this.costToAdd(run, phrases) + (picks ? this.store.getState().settings.phraseCount : 0);
  }

  /** The limit that keeps a run from going on today, if one does. */
  private limitOn(key: string): FailureKind | null {
    const left = selectSearchesLeft(this.store.getState(), Date.now());
    if (left > selectSearchesKept(this.store.getState(), Date.now()) || this.costToResume(key) === 0)
      return null;
    return left === 0 ? 'searchLimit' : 'keptForTracker';
  }

  private scope(): SearchScope {
    return selectScope(this.store.getState());
  }
}

const isOtherRun =
  (own: string | undefined) =>
  (key: string): boolean =>
    key !== own && key !== SHORTLIST;
