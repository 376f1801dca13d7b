const PROBLEMS = {
  unreachable: 'The model server did not answer. Check its address and that it is running',
  insecure: 'The model address must use https, unless it is on this device or your home network',
  keyRefused: 'The model server refused the key',
  notFound: 'The model server does not know this model name or address',
  noCredit: 'Your account with the model server has run out of credit or quota',
  loading: 'The model is still loading. Try again in a minute',
  busy: 'The model server is busy. Try again in a moment',
  slow: 'The model took too long to answer',
  failed: 'The model server reported an error',
  unreadable: "The model's answer was not a list",
};

export type ModelProblem = keyof typeof PROBLEMS;

export class ModelFailure extends Error {
  constructor(readonly problem: ModelProblem) {
    super(PROBLEMS[problem]);
  }
}

export interface TextModel {
  /** Tells models apart in the cache. It holds no secret. */
  readonly id: string;
  /** Takes query text only. Resolves to at least one string, of any number of lines, or rejects with a ModelFailure. */
  complete(prompt: string, signal?: AbortSignal): Promise<string[]>;
}
