import type { Services } from '@/store/services';

import { findIdeas, type FoundIdeas } from '../ideas/findIdeas';
import { modelIdeas } from '../ideas/modelIdeas';
import { NO_IDEAS, type Sources } from './runRules';
import type { Scorer } from './Scorer';

/** Null if the seed's videos cannot be had. Where there are none, even its variations are not worth offering. */
export async function ideasFromResults(
  scorer: Scorer,
  seed: string,
  language: string,
): Promise<FoundIdeas | null> {
  const videos = await scorer.firstPageVideos(seed);
  return videos && (videos.length > 0 ? findIdeas(seed, language, videos, Date.now()) : NO_IDEAS);
}

export async function askModel(
  { textModel, cache }: Services,
  signal: AbortSignal,
  seed: string,
  language: string,
): Promise<Sources['model']> {
  const model = textModel();
  return model && modelIdeas({ model, cache, signal }, seed, language).catch(() => 'failed' as const);
}
