import { listOf } from '@/utils/collections';

/** What kind of words can stand around a topic. */
export type TopicShape =
  /** "iphone 17", "home workout" */
  | { kind: 'noun' }
  /** "how to bake sourdough", "bake sourdough" */
  | { kind: 'task'; action: string }
  /** "why cats purr" */
  | { kind: 'sentence' };

// Verbs that rarely open a noun phrase: "cook" and "paint" would misread "cook book" and "paint colours".
const VERBS =
  listOf(`bake, make, learn, lose, gain, grow, fix, install, create, write, get, become, earn, improve,
  remove, choose, use, speak, draw, teach, sell, buy, prepare, solve, avoid`);
const OPENS_WITH_VERB = new RegExp(`^(?:${VERBS.join('|')}) (?!up\\b|ready\\b)`, 'i');
const HOW_TO = /^how (?:to|do (?:i|you)|can (?:i|you)) (.+?)\??$/i;
const OPENS_SENTENCE =
  /^(?:how|why|what|when|where|who|which|is|are|can|do|does|should|will|i|we)(?:'\w+)? /i;

/** "bake bread" of "how to bake bread". A topic that only opens with a verb can be a name: "Get Out". */
export function askedAction(topic: string): string | undefined {
  return topic.match(HOW_TO)?.[1];
}

export function shapeOf(topic: string): TopicShape {
  const action = askedAction(topic) ?? (OPENS_WITH_VERB.test(topic) ? topic : undefined);
  if (action) return { kind: 'task', action };
  return { kind: OPENS_SENTENCE.test(topic) || topic.endsWith('?') ? 'sentence' : 'noun' };
}
