import { characterCount, lowerCase, tidy } from '@/utils/text';

import { shapeOf } from './topicShape';
import { isFunctionWord } from './words';

const MAX_HASHTAG_LENGTH = 60;

/** A valid hashtag from any text, or null when nothing valid is left. */
export function toHashtag(text: string): string | null {
  const body = lowerCase(tidy(text))
    .replace(/\bc\+\+/g, 'cpp')
    .replace(/\b([cf])#/g, '$1sharp')
    .replace(/[^\p{L}\p{M}\p{N}]|\uFE0F|\u20E3/gu, '');
  return /\p{L}/u.test(body) && characterCount(body) <= MAX_HASHTAG_LENGTH ? `#${body}` : null;
}

/** The words of a topic that can stand as a hashtag: "bake", "sourdough" of "how to bake sourdough". */
export function subjectWords(topic: string): string[] {
  const shape = shapeOf(topic);
  const words = (shape.kind === 'task' ? shape.action : topic).split(' ');
  const meaningful = words.filter((word) => !isFunctionWord(word));
  return meaningful.length > 0 ? meaningful : words;
}
