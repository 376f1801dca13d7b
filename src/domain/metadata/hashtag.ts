import { isPresent } from '@/utils/collections';
import { characterCount, hasLetter, lowerCase, tidy } from '@/utils/text';

import { shortened } from '../language/prose';
import { askedAction } from '../language/topicShape';

/** Nobody types or taps a longer one. */
const USABLE_LENGTH = 50;

/** A hashtag ends at any punctuation but "_", so the symbols that carry meaning are spelled out. */
const SPELLINGS: [symbol: RegExp, spelled: string][] = [
  [/\bc\+\+/g, 'cpp'],
  [/(?<=[a-z\d]\+*)\+/g, 'plus'],
  [/(?<=\b[a-z])[#♯]/g, 'sharp'],
  [/(?<=\b[a-g])♭/g, 'flat'],
  [/(?<=(?<![a-zà-ɏ'])[a-z]) ?& ?(?=[a-z](?![a-zà-ɏ]))/gu, 'n'],
  [/(?<=[a-z\d] ?)&/g, 'and'],
  [/(?<![^\s#(])\.(?=[a-z])/g, 'dot'],
  [/(?<=\d),(?=\d{3}\b)/g, ''],
  [/\$(\d+(?:\.\d+)?(?:[km]| [mb]illion)?)\b/g, '$1 dollar'],
  [/(?<=\d)%(?=[ -~]*$)/g, 'percent'],
  // "1.5" is not "15".
  [/(?<=\d)[.,:/–-](?=\d)/g, '_'],
];
/** Persian and Indic scripts spell with joiners, which stay between letters. */
const UNUSABLE =
  /[^\p{L}\p{M}\p{N}_\u200C\u200D]|\uFE0F|\u20E3|(?<![\u0600-\u0DFF])[\u200C\u200D]|[\u200C\u200D](?![\u0600-\u0DFF])/gu;
/** The "#" that opens a hashtag, unlike those of "C#" and "episode #5". */
const OPENING_MARK = /(?<!(?<![\dà-ɏa-z])[a-z])#(?=[\p{N}_]*\p{L})/iu;

/** A valid hashtag from any text, or null when nothing usable is left. */
function toHashtag(text: string, language: string): string | null {
  const body = SPELLINGS.reduce(
    (spelling, [symbol, spelled]) => spelling.replace(symbol, spelled),
    lowerCase(tidy(text), language),
  ).replace(UNUSABLE, '');
  return hasLetter(body) && characterCount(body) <= USABLE_LENGTH ? `#${body}` : null;
}

/** One hashtag for each text, or several where it holds several: "#yoga #calm". */
export function toHashtags(texts: readonly string[], language: string): string[] {
  const parts = texts.flatMap((text) => text.split(OPENING_MARK));
  return [...new Set(parts.map((part) => toHashtag(part, language)).filter(isPresent))];
}

/**
 * The ways to name a topic in a hashtag, the fullest first. No word is picked out of it, as that can change its
 * meaning: it loses only "how to" and, when it is too long to use, its later phrases.
 */
export function topicNames(topic: string, language: string): string[] {
  const whole = topic.split(OPENING_MARK).find(Boolean)?.trim() ?? '';
  const namesOf = (text: string): string[] =>
    [text, askedAction(text)].filter(isPresent).filter((name) => toHashtag(name, language));
  const names = namesOf(whole);
  return names.length > 0 ? names : namesOf(shortened(whole, USABLE_LENGTH));
}

/** The topic's names, then any hashtags typed into it. */
export function topicHashtags(topic: string, language: string): string[] {
  return toHashtags([...topicNames(topic, language), ...topic.split(OPENING_MARK).slice(1)], language);
}
