import { z } from 'zod';

import {
  firstMessage,
  type InputRule,
  MAX_INPUT_LENGTH,
  MAX_SEED_LENGTH,
  seedInput,
} from '@/domain/input/inputs';
import { phraseKey } from '@/domain/input/phrase';
import { splitList } from '@/domain/input/typedList';
import type { KeywordRun } from '@/domain/model/keywordRun';
import { uniqueBy } from '@/utils/collections';

export const MOST_PHRASES = 30;
const QUOTED_LENGTH = 24;

export interface RunRequest {
  mode: KeywordRun['mode'];
  /** A list, or just the seed. */
  phrases: string[];
}

export function textOf({ phrases }: RunRequest): string {
  return phrases.join(', ');
}

/** A phrase in the form that the field reads as one seed. */
export function asSeed(phrase: string): string {
  return splitList(phrase).join(' ');
}

function quoted(phrase: string): string {
  const characters = [...phrase];
  return `“${characters.slice(0, QUOTED_LENGTH).join('')}${characters.length > QUOTED_LENGTH ? '…' : ''}”`;
}

/** One phrase is a seed to expand. Several are a list, to score as they stand. */
export function runInput(language: string): InputRule<RunRequest> {
  const phraseInput = seedInput(language);
  return z
    .string()
    .max(MAX_INPUT_LENGTH, `Too long: use at most ${MOST_PHRASES} phrases of ${MAX_SEED_LENGTH} characters`)
    .transform((text, context): RunRequest => {
      const items = uniqueBy(splitList(text), phraseKey);
      const isList = items.length > 1;
      if (items.length > MOST_PHRASES) {
        context.addIssue(`Too many phrases: ${items.length}. Use at most ${MOST_PHRASES} at a time`);
        return z.NEVER;
      }
      const phrases = (items.length > 0 ? items : [text]).map((item) => {
        const { data = '', error } = phraseInput.safeParse(item);
        if (error) context.addIssue(firstMessage(error) + (isList ? ` in ${quoted(item)}` : ''));
        return data;
      });
      return { mode: isList ? 'list' : 'auto', phrases };
    });
}
