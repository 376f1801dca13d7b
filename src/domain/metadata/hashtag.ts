import { isPresent } from '@/utils/collections';
import { characterCount, lowerCase, tidy } from '@/utils/text';

import { shapeOf } from '../language/topicShape';
import { isFunctionWord, isUnspaced } from '../language/words';

const MAX_HASHTAG_LENGTH = 60;
const CORE_WORDS = 3;

/** A valid hashtag from any text, or null when nothing valid is left. */
function toHashtag(text: string): string | null {
  const body = lowerCase(tidy(text))
    .replace(/\bc\+\+/g, 'cpp')
    .replace(/\b([cf])#/g, '$1sharp')
    .replace(/[^\p{L}\p{M}\p{N}]|\uFE0F|\u20E3/gu, '');
  return /\p{L}/u.test(body) && characterCount(body) <= MAX_HASHTAG_LENGTH ? `#${body}` : null;
}

/** The words of a topic that can stand as a hashtag: "bake", "sourdough" of "how to bake sourdough". */
function subjectWords(topic: string): string[] {
  const shape = shapeOf(topic);
  const words = (shape.kind === 'task' ? shape.action : topic).split(' ');
  // Every word of a short name belongs to it: "los angeles", "call of duty".
  if (shape.kind === 'noun' && words.length <= CORE_WORDS) return words;
  const meaningful = words.filter((word) => !isFunctionWord(word));
  return meaningful.length > 0 ? meaningful : words;
}

/** The topic as one hashtag's words: its first few that carry meaning. */
export function topicCore(topic: string): string {
  return subjectWords(topic).slice(0, CORE_WORDS).join(' ');
}

/** Hashtags that name the topic: the whole of it, then its longer words. */
export function topicHashtags(topic: string): string[] {
  const words = subjectWords(topic);
  const whole = topic.split(' ').length <= 4 ? [topic] : [];
  return toHashtags([
    topicCore(topic),
    ...whole,
    ...words.filter((word) => (word.length > 3 && !isFunctionWord(word)) || isUnspaced(word)).reverse(),
  ]);
}

export function toHashtags(texts: readonly string[]): string[] {
  return [...new Set(texts.map(toHashtag).filter(isPresent))];
}
