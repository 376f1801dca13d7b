import { lowerCase, tidy, withoutEmoji } from '@/utils/text';

/** Typed text without decoration, in the creator's own letter case. */
export function toTopic(text: string): string {
  return tidy(withoutEmoji(text))
    .replace(/["«»「」]/g, ' ')
    .trim()
    .replace(/^'(.*)'$/, '$1')
    .replace(/ +/g, ' ')
    .trim();
}

/** The one form in which a phrase is searched, cached and compared. It holds none of YouTube's operators. */
export function toPhrase(text: string, language?: string): string {
  return lowerCase(toTopic(text.replace(/[|｜]/g, ' ')), language)
    .replace(/(^| )[-–—−']+/g, '$1')
    .replace(/ +/g, ' ')
    .trim();
}

/** Equal for phrases that differ only in case or spacing. */
export function phraseKey(text: string): string {
  return toPhrase(text).replace(/ /g, '');
}

/** YouTube refuses angle brackets in titles, descriptions and tags. */
export function withSafeBrackets(text: string): string {
  return text.replace(/</g, '‹').replace(/>/g, '›');
}
