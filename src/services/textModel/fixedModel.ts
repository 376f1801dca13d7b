import { ModelFailure, type TextModel } from './types';

/** The stand-in for a model server: it answers with a fixed list, or fails when it has none. */
export function createFixedModel(answer: readonly string[] | null): TextModel {
  return {
    id: 'fixed',
    async complete() {
      if (!answer) throw new ModelFailure('unreachable');
      return [...answer];
    },
  };
}
