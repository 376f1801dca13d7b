const PROBLEMS = {
  unreachable: 'The model server did not answer. Check its address and that it is running',
  insecure: 'The model address must use https, unless it is on this device or your home network',
  keyRefused: 'The model server refused the key',
  notFound: 'The model server does not know this model name or address',
  failed: 'The model server reported an error',
  unreadable: "The model's answer was not a list",
};

export class ModelFailure extends Error {
  constructor(readonly problem: keyof typeof PROBLEMS) {
    super(PROBLEMS[problem]);
  }
}

export interface TextModel {
  /** Tells models apart in the cache. It holds no secret. */
  readonly id: string;
  /** Resolves to at least one string, or rejects with a ModelFailure. The prompt holds query text only. */
  complete(prompt: string, signal?: AbortSignal): Promise<string[]>;
}
