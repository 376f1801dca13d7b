import { listOf } from '@/utils/collections';
import { capitalize, characterCount, lowerCase } from '@/utils/text';

import { isFunctionWord } from './words';

/** Dots, "@" and "#" stay with their word, so that "node.js" and "@name" gain no capital inside. */
const WORD = /(?:[@#]|(?<!\S)\.)?(?![.'])(?:(?:\.'?|')?[\p{L}\p{N}][\p{M}_]*)+/gu;
const SMALL_WORD = /^(?:a|an|the|and|or|but|of|in|on|at|to|for|from|with|by|as|vs)$/i;
/** "RTX", "EC2", "ASP.NET" and "VII" are not Caps Lock. */
const CODE_NAME = /^[B-DF-HJ-NP-TV-XZ]+$|^[IVX]+$|[\d.]/;
const NAMED_BY_LETTER = /\b(?:vitamin|hepatitis|series?) $/i;
const ENDS_IN_WORD = /[\p{L}\p{N},+#%'][ -]$/u;
const LAST_DOT = /(?<!\.[^\s\d]?)\.$/u;
const DOTTED_INITIALS = /^[a-z](?:\.[a-z])+$/;

/** Common names that one leading capital would misspell. */
const NAMES = new Map(
  listOf(`iPhone, iPhones, iPad, iPads, iMac, iPod, iOS, macOS, MacBook, AirPods, YouTube, TikTok, ChatGPT, GitHub,
    JavaScript, TypeScript, PlayStation, .NET, AI, API, ASMR, AWS, BBQ, BMW, CPU, CSS, DIY, DJ, FIFA, FPS, GPU, GTA, HIIT,
    HTML, NASA, NBA, NFL, PC, PDF, PHP, POV, PS4, PS5, RPG, RTX, SEO, SMP, SQL, TV, UFC, UK, USA, USB, VR, WWE, 2D, 3D, 4K,
    ASP.NET, II, III, IV, VI, VII, VIII`).map((name) => [name.toLowerCase(), name]),
);

/** A few short words in capitals, such as "AWS IAM" or "LEGO 2", are more likely names than Caps Lock. */
function isShouted(text: string): boolean {
  const ordinary = (text.match(WORD) ?? []).filter(
    (word) => !CODE_NAME.test(word) && !NAMES.has(word.toLowerCase()) && word !== word.toLowerCase(),
  );
  const longestName = ordinary.length > 1 ? 3 : 4;
  return (
    text === text.toUpperCase() &&
    ordinary.some((word) => word.length > longestName || (ordinary.length > 1 && SMALL_WORD.test(word)))
  );
}

/** Outside English, what looks like initials can be a word: Italian "ai", Spanish "usa". */
function asName(typed: string, language: string): string | undefined {
  const name = DOTTED_INITIALS.test(typed) ? typed.toUpperCase() : NAMES.get(typed.toLowerCase());
  return language === 'en' || name === typed || !/^[A-Z]*[AEIOU][A-Z]*$/.test(name ?? '') ? name : undefined;
}

/** Undoes Caps Lock. Any other capitals are the creator's, and stay. */
export function inTitleCase(text: string, language = 'en'): string {
  const isAllCapitals = isShouted(text);
  return text.replace(WORD, (typed: string, start: number) => {
    const [before, after] = [text.slice(0, start), text.slice(start + typed.length)];
    const touchesAmpersand = before.endsWith('&') || after.startsWith('&');
    if (touchesAmpersand && typed.length <= 2) return typed.toUpperCase();
    const isMidPhrase = ENDS_IN_WORD.test(before) && /^\.?[ -][^|(–—-]/.test(after);
    const isLetterA =
      /^a$/i.test(typed) && (NAMED_BY_LETTER.test(before) || SMALL_WORD.test(after.split(' ')[1] ?? ''));
    if (
      isMidPhrase &&
      !isLetterA &&
      SMALL_WORD.test(typed) &&
      (isAllCapitals || typed !== typed.toUpperCase())
    )
      return typed.toLowerCase();
    const word = isAllCapitals && !CODE_NAME.test(typed) ? lowerCase(typed, language) : typed;
    return asName(typed, language) ?? (word === word.toLowerCase() ? capitalize(word, language) : word);
  });
}

function withoutLooseEnd(text: string): string {
  return text.replace(/[\s,:;|/、，،–—-]+$/, '');
}

/** Only an abbreviation, such as "U.S.", keeps it. */
function withoutLastDot(text: string): string {
  return text.replace(LAST_DOT, '');
}

/** A topic as it stands apart in a title or a hook. */
export function asHeading(topic: string, language: string): string {
  return withoutLastDot(withoutLooseEnd(inTitleCase(topic, language)));
}

/** Puts a heading in the place of "_". A colon after it gives way to the heading's own punctuation. */
export function framed(frame: string, heading: string): string {
  const colon = /(?:[?!…。؟]|\.\.)$/.test(heading) ? '' : /:(?!\d)/.test(heading) ? ' –' : ':';
  return frame.replace(/_(:?)/, (_, hasColon) => withoutLastDot(heading) + (hasColon ? colon : ''));
}

const OPENS_PHRASE =
  listOf(`for, with, without, in, on, at, from, using, while, when, because, before, after, during, but,
  even, until, that, which, para, avec, für, ohne, для, без`);

/** What follows one limits it: "never drink water" is not "never drink water while running". */
const NEGATION = String.raw`(?:\b(?:never|not|no|stop|avoid|quit|dont|nunca|jamais|nie|nicht)|n't)\b`;

/** Where a text can end, the surest first: after a sentence, at other punctuation, or before a further phrase. */
const BREAKS = [
  /(?<=[?!…؟।]|\.\.|[^\s.]{4}\.)\s|\n|(?<=。)/gu,
  /[:;]\s|\s[|/•–—-]+\s|[|([【]|(?<=】)| #(?=\p{L})/gu,
  /[,،]\s|、|(?<=[\u3040-\u9FFF]) /g,
  // Not within the first three words, which may be a name: "Attack on Titan".
  new RegExp(` (?<=(?:\\S+ ){3})(?<!${NEGATION}.*)(?=(?:${OPENS_PHRASE.join('|')}) )`, 'gi'),
];

function isWhole(text: string): boolean {
  return !/[([【][^)\]】]*$/.test(text) && !isFunctionWord(text.split(' ').at(-1) ?? '');
}

/** The text, or an opening of it that ends where a phrase ends. Empty when none is short enough. */
export function shortened(text: string, longest: number): string {
  if (characterCount(text) <= longest) return text;
  const room = [...text].slice(0, longest).join('').length;
  const openings = BREAKS.map(
    (mark) =>
      [...text.matchAll(mark)]
        .filter(({ index }) => index <= room)
        .map(({ index }) => withoutLooseEnd(text.slice(0, index)))
        .filter(isWhole)
        .at(-1) ?? '',
  );
  // A break is passed over when it leaves little more than a label, such as "Live".
  return (
    openings.find((opening) => opening.length >= room / 5) ??
    openings.find((opening) => opening.includes(' ')) ??
    ''
  );
}
