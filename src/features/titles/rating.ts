import { containsPhrase, wordsOf } from '@/domain/language/words';
import { listOf } from '@/utils/collections';
import { characterCount } from '@/utils/text';

const MOST_STARS = 5;
const EARLY_LENGTH = 40;

const POWER_WORDS = new Set(
  listOf(`amazing, best, complete, easy, epic, essential, fast, finally, free, hidden, honest, incredible, instantly,
    mistake, mistakes, never, now, perfect, powerful, proven, quick, secret, secrets, shocking, simple, stop, surprising,
    truth, ultimate, unbelievable, warning, worst`),
);

function isEarly(keyword: string, title: string): boolean {
  // One character more shows whether the last word really ends there.
  return [EARLY_LENGTH, EARLY_LENGTH + 1].every((length) =>
    containsPhrase([...title].slice(0, length).join(''), keyword),
  );
}

/** One star to start with and one for each merit, up to five. */
export function rateTitle(title: string, keyword: string): { stars: number; merits: string[] } {
  const length = characterCount(title);
  const earned = {
    number: /\p{Nd}/u.test(title),
    'power word': wordsOf(title).some((word) => POWER_WORDS.has(word)),
    'good length': length >= 40 && length <= 70,
    bracket: /[()[\]{}（）【】]/.test(title),
    'keyword early': isEarly(keyword, title),
  };
  const merits = Object.entries(earned).flatMap(([merit, has]) => (has ? merit : []));
  return { stars: Math.min(MOST_STARS, 1 + merits.length), merits };
}
