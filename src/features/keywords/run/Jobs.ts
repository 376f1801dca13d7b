import { type FailureKind, failureKindOf } from '@/domain/model/failure';
import { Listeners } from '@/utils/Listeners';
import { isWithin, MINUTE_MS } from '@/utils/time';

import type { Scorer } from './Scorer';

/** After this long, "You're offline" is more likely to mislead than to help. */
const CAUSE_LIFETIME_MS = 10 * MINUTE_MS;

/** One piece of work on a run. */
export interface Job {
  key: string;
  scorer: Scorer;
  isFindingIdeas: boolean;
}

/** The work under way on runs, and how the last of it ended. None of this is stored. */
export class Jobs {
  /** Whether the last job ended for want of a network. */
  foundNetworkDown = false;

  private readonly underWay = new Map<Job, Promise<void>>();
  private readonly causes = new Map<string, { kind: FailureKind; at: number }>();
  private readonly listeners = new Listeners();

  readonly subscribe = this.listeners.subscribe;
  readonly notify = this.listeners.notify;

  run(job: Job, work: () => Promise<unknown>): void {
    const done = work()
      .catch((error: unknown) => job.scorer.halt(failureKindOf(error)))
      .then(() => this.end(job));
    this.underWay.set(job, done);
    this.forgetCause(job.key);
  }

  /** The jobs that can still spend searches. */
  active(isWanted: (key: string) => boolean): Job[] {
    return [...this.underWay.keys()].filter(({ key, scorer }) => isWanted(key) && !scorer.signal.aborted);
  }

  /** With those that are only scoring what they had paid for. */
  on(wanted: string): Job[] {
    return [...this.underWay.keys()].filter(({ key }) => key === wanted);
  }

  stop(isWanted: (key: string) => boolean): void {
    for (const { scorer } of this.active(isWanted)) {
      scorer.halt('stopped');
      this.notify();
    }
  }

  /** What cut a run off, for as long as that is news. */
  cause(key: string): FailureKind | null {
    const cause = this.causes.get(key);
    return cause && isWithin(CAUSE_LIFETIME_MS, cause.at, Date.now()) ? cause.kind : null;
  }

  forgetCause(key: string): void {
    this.causes.delete(key);
    this.notify();
  }

  async settled(): Promise<void> {
    await Promise.all(this.underWay.values());
  }

  private end(job: Job): void {
    const { problem } = job.scorer;
    this.underWay.delete(job);
    this.foundNetworkDown = problem === 'offline';
    if (problem) this.causes.set(job.key, { kind: problem, at: Date.now() });
    this.notify();
  }
}
