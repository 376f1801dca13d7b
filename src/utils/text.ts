const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u061C\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// Only these ranges are folded: NFKC on everything would also take Thai vowels apart.
const WIDE_OR_STYLED = /[\uFF01-\uFF9F\u{1D400}-\u{1D7FF}]+/gu;
const EMOJI =
  /(?:[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\uFE0F|\u20E3)\u200D?/gu;
/** Most tags and titles are, and a run reads thousands of them. */
const ALREADY_TIDY = /^[!-~]+(?: [!-~]+)*$/;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** One line of text, as it would have been typed on a plain keyboard. */
export function tidy(text: string): string {
  if (ALREADY_TIDY.test(text)) return text;
  return text
    .replace(LONE_SURROGATE, '')
    .replace(INVISIBLE, '')
    .replace(WIDE_OR_STYLED, (run) => run.normalize('NFKC'))
    .normalize('NFC')
    .replace(/[‘’‚ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function withoutEmoji(text: string): string {
  return text.replace(EMOJI, ' ');
}

const TURKISH_LETTER = /[İıĞğ]/;

/** Turkish pairs I with ı and İ with i. Text with its own letters is Turkish whatever the language given. */
function isTurkish(text: string, language: string | undefined): boolean {
  return language === 'tr' || TURKISH_LETTER.test(text);
}

export function lowerCase(text: string, language?: string): string {
  const lettered = isTurkish(text, language) ? text.replace(/I/g, 'ı') : text;
  return lettered.toLowerCase().replace(/i\u0307/g, 'i');
}

/** Letters that people write for one another. */
const SAME_LETTER: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  œ: 'oe',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const VARIANT_LETTER = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');
/** The marks of й and ї stay, as those are letters of their own. */
const ACCENT =
  /(?<!и)\u0306|(?<!і)\u0308|[\u0300-\u0305\u0307\u0309-\u036F\u0591-\u05C7\u0640\u064B-\u065F]/g;

/** For matching that ignores case and accents. */
export function fold(text: string): string {
  if (ALREADY_TIDY.test(text)) return text.toLowerCase();
  return tidy(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT, '')
    .normalize('NFC')
    .replace(VARIANT_LETTER, (letter) => SAME_LETTER[letter] ?? letter);
}

/** Length as YouTube counts it: in code points. */
export function characterCount(text: string): number {
  return [...text].length;
}

export function capitalize(text: string, language?: string): string {
  return text.replace(/^./u, (first) =>
    first === 'i' && isTurkish(text, language) ? 'İ' : first.toUpperCase(),
  );
}

const LETTER = /\p{L}/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}
