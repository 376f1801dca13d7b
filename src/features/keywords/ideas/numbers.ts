import type { Candidate } from './candidates';
import type { Word } from './clauses';

const BEFORE_EPISODE = `part|parte|partie|pt|eps?|[eé]pis[oó]d(?:e|io)|season|temporada|saison|staffel|day|d[ií]a|week|lesson
  |lecture|chapter|cap|cap[ií]tulo|aula|vol|folge|teil|bölüm|tập|odc|серия|часть|выпуск|сезон|урок|الحلقة|भाग|ตอนที่`;
const AFTER_EPISODE = 'bölüm|серия|часть|выпуск|сезон|[話话集期화회]';
const EPISODE = new RegExp(
  `(?:^| )(?:${BEFORE_EPISODE.replace(/\s/g, '')})\\.? ?(?!20\\d\\d)\\d|\\d\\.? ?(?:${AFTER_EPISODE})|\\bs\\d+ ?e\\d|\\b\\dx\\d\\d\\b`,
);
const YEAR = /(?<!\d)(?:19|20)\d\d(?![\ds])/g;
/** The length of one video's list: "7 yoga poses", "top 5 laptops". */
const COUNTDOWN = /(?:^|\b(?:top|best) )\d{1,3}(?: |$)/;
const AMOUNT = /\b\d+ (?:min|minute|minuto|hour|day|week|month|year|ingredient)[sn]?\b/;

/** "iphone 12 camera" for the seed "iphone 17 camera". "python 3" is only a shorter "python 3.14". */
function swapsNumber(words: readonly Word[], seed: string): boolean {
  const asked = seed.match(/\b\d+(?:\.\d+)*\b/g) ?? [];
  const given = words.filter(({ role }) => role === 'number');
  return (
    given.length > 0 &&
    asked.length > 0 &&
    !asked.some((number) => given.some(({ text }) => `${number}.`.startsWith(`${text}.`)))
  );
}

/** Whether a number that the seed did not ask for ties the phrase to an episode, a list, a past year or another model. */
export function hasWrongNumber({ phrase, words }: Candidate, seed: string, year: number): boolean {
  if (!/\d/.test(phrase)) return false;
  const unasked = phrase.replace(/\d+/g, (digits) => (seed.split(/\D+/).includes(digits) ? '_' : digits));
  return (
    EPISODE.test(unasked) ||
    (COUNTDOWN.test(unasked) && !AMOUNT.test(unasked)) ||
    (unasked.match(YEAR) ?? []).some((found) => Number(found) < year) ||
    swapsNumber(words, seed)
  );
}

/** One channel's "yoga 10" or "yoga b" is a piece of something longer, while several channels' "python 3" is a name. */
export function hasStrayNumber(phrase: string, added: readonly Word[], year: number): boolean {
  return added.some(({ role, text }) =>
    role === 'number' ? Number(text) !== year && !AMOUNT.test(phrase) : /^[a-z]$/.test(text),
  );
}
