import { stemmer as dutch } from '@orama/stemmers/dutch';
import { stemmer as finnish } from '@orama/stemmers/finnish';
import { stemmer as french } from '@orama/stemmers/french';
import { stemmer as german } from '@orama/stemmers/german';
import { stemmer as greek } from '@orama/stemmers/greek';
import { stemmer as hindi } from '@orama/stemmers/indian';
import { stemmer as italian } from '@orama/stemmers/italian';
import { stemmer as portuguese } from '@orama/stemmers/portuguese';
import { stemmer as romanian } from '@orama/stemmers/romanian';
import { stemmer as russian } from '@orama/stemmers/russian';
import { stemmer as spanish } from '@orama/stemmers/spanish';
import { stemmer as swedish } from '@orama/stemmers/swedish';
import { stemmer as ukrainian } from '@orama/stemmers/ukrainian';
// Orama's English stemmer compiles its patterns on every call, which Hermes does not cache.
import { stemmer as porter } from 'stemmer';

import { clamp } from '@/utils/numbers';

/** Whether two folded words are forms of one word. */
type FormTest = (shorter: string, longer: string) => boolean;

/** Porter also cuts endings that make a new word. The start of such an ending is kept, to tell "animal" from "animation". */
function english(word: string): string {
  if (word === 'news') return word;
  const stem = porter(word);
  const derivation = word.replace(/(?:ings?|i?e[ds]|[esy])$/, '').slice(stem.length, stem.length + 2);
  return derivation.length === 2 ? stem + derivation : stem;
}

function byRoots(rootsOf: (word: string) => string[]): FormTest {
  return (shorter, longer) => {
    const roots = rootsOf(longer);
    return [shorter, ...rootsOf(shorter)].some((root) => roots.includes(root));
  };
}

const byStem = (stem: (word: string) => string): FormTest => byRoots((word) => [stem(word)]);

/** For languages with no stemmer, or whose stemmer gives one word's forms different stems. Every cut is tried. */
function byAffixes(prefix: string, ending: string, shortestRoot = 3): FormTest {
  const [isPrefix, isEnding] = [new RegExp(`^(?:${prefix})?$`), new RegExp(`^(?:${ending})?$`)];
  return byRoots((word) => {
    const cuts = Array.from({ length: word.length + 1 }, (_, cut) => cut);
    const ends = cuts.filter((cut) => isEnding.test(word.slice(cut)));
    return cuts
      .filter((cut) => isPrefix.test(word.slice(0, cut)))
      .flatMap((start) => ends.map((end) => word.slice(start, end)))
      .filter((root) => root.length >= shortestRoot);
  });
}

/** Evens out the letters that change before an ending, as in "kitap" and "kitabı". */
function evened(letters: Record<string, string>, test: FormTest): FormTest {
  const changing = new RegExp(Object.keys(letters).join('|'), 'g');
  const even = (word: string): string => word.replace(changing, (letter) => letters[letter] ?? letter);
  return (shorter, longer) => test(even(shorter), even(longer));
}

const turkish = evened(
  { b: 'p', d: 't', g: 'k' },
  byAffixes('', '(l[ae]r)?(s?[iu]|[iu]?[mn]([iu]z)?)?(n?t[ae](n|ki)?|[yn]?[aeiu]|n?[iu]n|y?l[aeiu])?'),
);
const slavic = byAffixes('', '[aeiouy]|i[aeiu]|o[mvw][aeiy]?|ou|em|[aeiy](ch|m[ai]?)|e[gh]o|ej');
// Orama's Bulgarian stemmer throws on words such as "модели".
const bulgarian = byAffixes('', '[ъя]т|[аяое](т[ао])?|(и|ове)(те)?', 4);
const hungarian = byAffixes('', '([aeo]?k|j?[ae]i?)?([aeo]?[tn]|[bnr][ae][nk]?|v[ae]l|[brt]ol|h[eo]z)?');
const indonesian = byAffixes('[mp]e(m|n|ng)?|ber|ter|di|ke|per', '(k?an|i)?(nya)?', 4);
const arabic = byAffixes('[وف]?([بك]?ال|لل|[بل])?', '[هيا]|ات|[وي]ن|ان|يه|ت?(ي|ك|ها?|هم|نا)|هاي|وں|يں|ے');
const hebrew = evened(
  { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' },
  byAffixes('ו?ש?(מ?ה|[בלכמ])?', 'ימ|ות|יות|[היתו]'),
);
/** Case endings follow the whole word, and replace only its last vowel sign. */
const southAsian: FormTest = (shorter, longer) =>
  shorter.length > 3 && longer.startsWith(shorter.replace(/\p{M}$/u, ''));

/** Languages that a word's own letters give away. */
const BY_SCRIPT: [letters: RegExp, areForms: FormTest][] = [
  [/[\u0400-\u04FF]/, byStem(russian)],
  [/[\u0400-\u04FF]/, byStem(ukrainian)],
  [/[\u0400-\u04FF]/, bulgarian],
  [/[\u0370-\u03FF]/, byStem(greek)],
  [/[\u0590-\u05FF]/, hebrew],
  [/[\u0600-\u06FF]/, arabic],
  [/[\u0900-\u097F]/, byStem(hindi)],
  [/[\u0900-\u0DFF]/, southAsian],
];

const signs = (letters: string, words: string): RegExp =>
  new RegExp(`[${letters}]|(?:^| )(?:${words.replace(/ /g, '|')}) `);

/** Languages that share the Latin alphabet, each with the letters and small words that give its text away. */
const BY_SIGNS: [signs: RegExp, areForms: FormTest][] = [
  [signs('ñ¿¡áíóú', 'de del el para como'), byStem(spanish)],
  [signs('ãõ', 'de em uma para como'), evened({ oes: 'ao', aes: 'ao', ns: 'm' }, byStem(portuguese))],
  [signs('àâèéêœ', 'le les des du et pour avec'), evened({ eux: 'eu' }, byStem(french))],
  [signs('àèìòù', 'il di della che gli'), byStem(italian)],
  [signs('äöüß', 'der das und mit ein eine im'), byStem(german)],
  [signs('ë', 'het een voor hoe'), byStem(dutch)],
  [signs('åæø', 'och og att för'), byStem(swedish)],
  [signs('ä', 'ja miten'), byStem(finnish)],
  [signs('ășț', 'cu pentru'), byStem(romanian)],
  [signs('ışğçöü\u0307', 've ile bir'), turkish],
  [signs('ąćęłńśźżčěřšůžý', 'na jak dla za'), slavic],
  [signs('őűá', 'az és egy'), hungarian],
  [signs('', 'dan yang untuk dengan cara di'), indonesian],
];
const ENGLISH_SIGNS = signs('', 'the how and with your you this what why');

/** Shorter words meet by chance, as "plan" and "planet" would in Swedish. */
const SHORTEST_UNSIGNED = 5;
const LONGEST_UNSIGNED_AFFIX = 3;
/** What another form of a word may lack. */
const LOOSE_END = /(?:i?e[ds]|ing|.)$/;

/**
 * Whether two folded words are forms of one. The text around them tells the language, since a search's results can be
 * in any. Where it gives no sign, every language is tried.
 */
export function areFormsOfOneWord(one: string, other: string, context: string): boolean {
  const [shorter, longer] = one.length <= other.length ? [one, other] : [other, one];
  if (!/^[a-z\d]+$/.test(longer))
    return BY_SCRIPT.some(([letters, areForms]) => letters.test(longer) && areForms(shorter, longer));
  if (!longer.includes(shorter.replace(LOOSE_END, ''))) return false;
  if (english(shorter) === english(longer)) return true;
  if (/\d/.test(longer) || !longer.includes(shorter.slice(0, -1))) return false;

  const text = context.toLowerCase();
  if (ENGLISH_SIGNS.test(text)) return false;
  const triesAll =
    shorter.length >= SHORTEST_UNSIGNED &&
    longer.length - shorter.length <= LONGEST_UNSIGNED_AFFIX &&
    longer.includes(shorter.replace(/[aeiouy]$/, ''));
  return BY_SIGNS.some(([sign, areForms]) => (triesAll || sign.test(text)) && areForms(shorter, longer));
}

const SEMITIC = /[\u0590-\u06FF]/;
const SEMITIC_PREFIX = /^(?:[وف]?(?:[بك]?ال|لل|[بل])?|ו?ש?(?:מ?ה|[בלכמ])?)(?=...)/;

/** Two or three letters that the word's other forms keep. */
export function coreOf(word: string): string {
  if (SEMITIC.test(word)) return word.replace(SEMITIC_PREFIX, '').slice(0, 2);
  return word.slice(0, clamp(word.search(LOOSE_END), 2, 3));
}

/** A quick first test, which spares nearly every word of a text the stemmers. */
export function createFormSieve(word: string): (other: string) => boolean {
  const core = coreOf(word);
  if (SEMITIC.test(word)) return (other) => other.includes(core);
  const mayTakePrefix = word.length > 3;
  return (other) =>
    other.startsWith(core) ||
    (mayTakePrefix && other.length > 3 && (other.endsWith(word) || word.endsWith(other)));
}

/** One key for a folded word's common forms, for grouping words without comparing each pair. */
export function stemOf(word: string): string {
  if (word < '\u0370') return english(word);
  if (/[\u0400-\u04FF]/.test(word)) return /[іїєґ]/.test(word) ? ukrainian(word) : russian(word);
  if (/[\u0370-\u03FF]/.test(word)) return greek(word);
  if (/[\u0900-\u097F]/.test(word)) return hindi(word);
  return word.replace(/^(?:[وب]?ال|لل)(?=...)/, '');
}
