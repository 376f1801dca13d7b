import { stemOf } from '@/domain/language/inflection';
import { isUnspaced, termsOf } from '@/domain/language/words';

/** Words that dress a phrase up without making it another search. Those on a line say the same, and the first say nothing. */
const TRIMMINGS = [
  /^(?:full|complete|absolute|complet[oa])$/,
  /^(?:new|latest|nuev[oa]s?|nov[oa]s?|nouveau|nouvelle|neuen?|нов(?:ый|ая|ые)|terbaru|yeni|20\d\d)$/,
  /^(?:best|top|good|great|mejor(?:es)?|melhor(?:es)?|meilleure?s?|besten?|лучши[йе]|топ)$/,
  /^(?:videos?|видео|4k)$/,
];

/** "what is yoga" is another search than "yoga", and "how to cook" than "cooking". "how to cook rice" is "cook rice". */
function questionOf(phrase: string, termCount: number): string {
  return (termCount > 1 ? /^wh(?:at|y)\b/ : /^(?:wh(?:at|y)|how)\b/).exec(phrase)?.[0] ?? '';
}

/** For a phrase whose stems are known already. */
export function signatureFrom(phrase: string, stems: readonly string[]): string {
  const parts = isUnspaced(phrase) ? [...stems.join('')] : [...new Set(stems)];
  return `${questionOf(phrase, parts.length)}:${parts.sort().join(' ')}`;
}

/** Equal for mere reorderings and plurals, and for "min" and "minute". */
export function signatureOf(phrase: string): string {
  return signatureFrom(phrase, termsOf(phrase).map(stemOf));
}

/**
 * Makes a key that is looser than a signature: for the seed "music", "new soul music" is "soul music". A trimming counts
 * only when it is all that was added, as in "new music".
 */
export function createGist(seed: string): (phrase: string) => string {
  const joinedTermsOf = (phrase: string): string[] => termsOf(phrase.replace(/-/g, ''));
  const seedTerms = joinedTermsOf(seed);
  const seedSignature = signatureFrom(seed, seedTerms.map(stemOf));
  return (phrase) => {
    const terms = joinedTermsOf(phrase);
    const kinds = terms.map((term) =>
      seedTerms.includes(term) ? -1 : TRIMMINGS.findIndex((kind) => kind.test(term)),
    );
    const signature = signatureFrom(phrase, terms.filter((_, place) => kinds[place] === -1).map(stemOf));
    return signature === seedSignature ? `${signature} ${Math.max(0, ...kinds)}` : signature;
  };
}
