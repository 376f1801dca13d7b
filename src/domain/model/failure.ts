import { z } from 'zod';

/** Everything that can keep a tool from a result. No screen sees anything finer. */
export const FailureKind = z.enum([
  'offline',
  'searchLimit',
  'unitLimit',
  'keptForTracker',
  'keyMissing',
  'keyInvalid',
  'keyRestricted',
  'apiDisabled',
  'insecureAddress',
  'busy',
  'refused',
  'unreadable',
  'emptyPage',
  'videoNotFound',
  'channelNotFound',
  'notInSample',
  'stopped',
  'unexpected',
]);
export type FailureKind = z.infer<typeof FailureKind>;

interface Wording {
  message: string;
  /** For a keyword row, where the failure can be that row's alone. */
  brief?: string;
  remedy?: 'settings' | 'waitForReset';
}

const DAILY_LIMIT: Wording = {
  message: 'Daily data limit reached, try tomorrow',
  remedy: 'waitForReset',
};
const keyProblem = (message: string): Wording => ({
  message,
  remedy: 'settings',
});

export const FAILURES: Record<FailureKind, Wording> = {
  offline: {
    message: "You're offline — results from history remain available",
  },
  searchLimit: DAILY_LIMIT,
  unitLimit: DAILY_LIMIT,
  keptForTracker: {
    message: "Today's last searches are kept for your Tracker checks",
    remedy: 'waitForReset',
  },
  keyMissing: keyProblem('This needs a YouTube data key, and none is set'),
  keyInvalid: keyProblem('Your YouTube data key is not valid'),
  keyRestricted: keyProblem('Your YouTube data key is restricted to other apps, sites or APIs'),
  apiDisabled: keyProblem("The YouTube Data API is not enabled for your data key's project"),
  insecureAddress: {
    message: 'The data address must use https, unless it is on this device or your home network',
  },
  busy: { message: 'YouTube is busy or having trouble. Try again in a moment', brief: 'YouTube was busy' },
  refused: { message: 'YouTube refused this request', brief: 'YouTube refused the search' },
  unreadable: {
    message: 'The answer was not YouTube data. This network may need you to sign in',
    brief: 'The answer could not be read',
  },
  emptyPage: { message: 'YouTube sent an empty page of results, so the rank is unknown. Try again later' },
  videoNotFound: { message: 'Video not found or not public' },
  channelNotFound: { message: 'Channel not found. Check the link or @handle' },
  notInSample: {
    message: 'That is not in the sample library. Add a free YouTube data key to use real data',
    brief: 'This is not in the sample library',
    remedy: 'settings',
  },
  stopped: { message: 'The run was stopped' },
  unexpected: { message: 'Something went wrong in the app. Try again', brief: 'Something went wrong' },
};

/** Whether it can strike one request alone. Any other failure would strike the next too. */
export function isPassing(kind: FailureKind): boolean {
  return ['busy', 'refused', 'unreadable', 'emptyPage', 'unexpected'].includes(kind);
}

/** Holds only its kind: a transport error carries the request, and so the key. */
export class Failure extends Error {
  constructor(readonly kind: FailureKind) {
    super(FAILURES[kind].message);
  }
}

export function failureKindOf(error: unknown): FailureKind {
  return error instanceof Failure ? error.kind : 'unexpected';
}
