import { stemOf } from '@/domain/language/inflection';
import { isUnspaced, termsOf } from '@/domain/language/words';

/** Equal for mere reorderings and plurals, and for "min" and "minute". */
export function signatureOf(phrase: string): string {
  const stems = termsOf(phrase).map(stemOf).sort();
  return isUnspaced(phrase) ? [...stems.join('')].sort().join('') : stems.join(' ');
}
