import { AxiosError, isAxiosError } from 'axios';

import type { ModelProblem } from './types';

/** Servers agree on neither the status nor the shape of a refusal, so its whole body is read as text. */
interface Refusal {
  status: number;
  text: string;
}

function refusalIn(error: unknown): Refusal | undefined {
  const response = isAxiosError(error) ? error.response : undefined;
  return response && { status: response.status, text: JSON.stringify(response.data ?? '') };
}

/** The first that applies, by its words or else by its status. */
const CAUSES: { problem: ModelProblem; words: RegExp; statuses: number[] }[] = [
  { problem: 'busy', words: /rate.?limit|overloaded/i, statuses: [429] },
  { problem: 'noCredit', words: /quota|credit|billing|balance\b/i, statuses: [402] },
  { problem: 'keyRefused', words: /api.?key|unauthori[sz]ed/i, statuses: [401, 403] },
  {
    problem: 'loading',
    words: /(?<!error )\bloading (?:the )?model|(?:is|still|currently) loading/i,
    statuses: [],
  },
  {
    problem: 'notFound',
    words: /(?:valid|unknown|no such).model|model.{0,80}(?:not.found|not exist)/i,
    statuses: [404],
  },
];

export function problemOf(error: unknown): ModelProblem {
  const refusal = refusalIn(error);
  if (!refusal) return isAxiosError(error) && error.code === AxiosError.ETIMEDOUT ? 'slow' : 'unreachable';
  const cause =
    CAUSES.find(({ words }) => words.test(refusal.text)) ??
    CAUSES.find(({ statuses }) => statuses.includes(refusal.status));
  return cause?.problem ?? 'failed';
}

export type Preferences = Record<string, unknown>;

/** What to send in place of preferences that the server may have refused, or null if they were not the trouble. */
export function preferencesAfter(error: unknown, sent: Preferences): Preferences | null {
  const refusal = refusalIn(error);
  const fields = Object.keys(sent);
  if (!refusal || ![400, 422].includes(refusal.status) || fields.length === 0) return null;
  const named = fields.filter((field) => refusal.text.includes(field));
  if (named.length === 0) return problemOf(error) === 'failed' ? {} : null;
  const kept = Object.fromEntries(Object.entries(sent).filter(([field]) => !named.includes(field)));
  // A model that asks for the newer limit counts its thinking against it.
  const wantsNewLimit = named.includes('max_tokens') && refusal.text.includes('max_completion_tokens');
  return wantsNewLimit ? { ...kept, max_completion_tokens: 8000 } : kept;
}
