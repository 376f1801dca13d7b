import { isUnspaced, termsOf } from '@/domain/language/words';

/** Equal for mere reorderings and plurals, and for "min" and "minute". */
export function signatureOf(phrase: string): string {
  const terms = termsOf(phrase.replace(/\bmins?\b/, 'minute')).sort();
  return isUnspaced(phrase) ? [...terms.join('')].sort().join('') : terms.join(' ');
}
