import type { Author } from '@/domain/model/history';

import type { TextModel } from './types';

/** The model's answer, or an empty list when it fails or none is set up: either way the templates step in. */
export async function askOrNothing(model: TextModel | null, prompt: string): Promise<string[]> {
  return (await model?.complete(prompt).catch(() => undefined)) ?? [];
}

export function authorOf(model: TextModel | null, fromModel: number, total: number): Author {
  if (!model) return 'templates';
  if (fromModel === 0) return 'modelFailed';
  return fromModel < total ? 'modelAndTemplates' : 'model';
}
