import { variationsOf } from '@/domain/language/variations';
import type { Idea } from '@/domain/model/keywordRun';
import type { Video } from '@/domain/model/video';

import { minePhrases } from './minePhrases';
import { signatureOf } from './signature';

const MOST_SUPPORTED = 60;

export interface FoundIdeas {
  /** What the seed's results bear out, the best supported first. */
  supported: Idea[];
  /** Weaker ideas, none a near-duplicate of a supported one. */
  others: Idea[];
  /** Every prefix and suffix variation, best first. */
  variations: Idea[];
}

export async function findIdeas(
  seed: string,
  language: string,
  videos: readonly Video[],
  now: number,
): Promise<FoundIdeas> {
  const supported = minePhrases(seed, videos, new Date(now).getFullYear())
    .slice(0, MOST_SUPPORTED)
    .map((phrase): Idea => ({ phrase, origin: 'videos', support: { channels: 1, usedIn: 'tags' } }));
  const variations = variationsOf(seed, language).map((phrase): Idea => ({ phrase, origin: 'variation' }));
  const taken = new Set(supported.map(({ phrase }) => signatureOf(phrase)));
  return {
    supported,
    others: variations.filter(({ phrase }) => !taken.has(signatureOf(phrase))),
    variations,
  };
}
