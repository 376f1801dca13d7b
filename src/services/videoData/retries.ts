import pRetry, { AbortError } from 'p-retry';

import { Failure } from '@/domain/model/failure';
import { pause } from '@/utils/time';

const RETRIES = 3;
const FIRST_RETRY_MS = 300;
/** If YouTube asks for a longer wait than this, the request fails at once. */
const LONGEST_WAIT_MS = 30_000;

/** A passing fault, with the wait that YouTube asked for. */
export class Busy extends Failure {
  readonly waitMs: number;

  /** The Retry-After header holds seconds or a date. */
  constructor(retryAfter = '0') {
    super('busy');
    const waitMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
    this.waitMs = waitMs || 0;
  }
}

/** Tries again after a passing fault. The signal ends the retries, never a request in flight. */
export function withRetries<T>(request: () => Promise<T>, signal?: AbortSignal): Promise<T> {
  return pRetry(
    (attempt) => (attempt > 1 && signal?.aborted ? Promise.reject(new AbortError(new Busy())) : request()),
    {
      retries: RETRIES,
      minTimeout: FIRST_RETRY_MS,
      async shouldRetry({ error }) {
        if (!(error instanceof Busy) || error.waitMs > LONGEST_WAIT_MS) return false;
        await pause(error.waitMs, signal);
        return !signal?.aborted;
      },
    },
  );
}
