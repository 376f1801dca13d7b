import type { Tone } from '@/domain/model/history';
import { withSafeBrackets } from '@/domain/input/phrase';
import { asHeading, framed, shortened } from '@/domain/language/prose';
import { indexText, shareFound, termsOf } from '@/domain/language/words';
import { uniqueBy } from '@/utils/collections';
import { characterCount, fold, tidy } from '@/utils/text';

import { TEMPLATES } from './templates';

export const TITLE_COUNT = 10;
const MAX_TITLE_LENGTH = 100;

/** What a template can make of a topic, the best first. */
const FITS = ['whole', 'repetitive', 'shortened', 'leftOut'] as const;

/** "Cooking Tips: 7 Tips", or one pair of brackets after another. */
function repeats(template: string, heading: string): boolean {
  const doublesBrackets = /[)\]]$/.test(heading) && template.startsWith('_ (');
  return doublesBrackets || shareFound(termsOf(template), indexText(heading)) > 0;
}

function fill(template: string, heading: string): { title: string; fit: (typeof FITS)[number] } {
  const title = framed(template, heading);
  if (characterCount(title) <= MAX_TITLE_LENGTH)
    return { title, fit: repeats(template, heading) ? 'repetitive' : 'whole' };
  const opening = shortened(heading, MAX_TITLE_LENGTH - characterCount(template));
  return opening
    ? { title: framed(template, opening), fit: 'shortened' }
    : { title: template.replace(/^_: | \| _$|^_ \((.*)\)$/, '$1'), fit: 'leftOut' };
}

function templateTitles(heading: string, tone: Tone): string[] {
  const filled = TEMPLATES[tone].map((template) => fill(template, heading));
  const titles = FITS.flatMap((wanted) => filled.filter(({ fit }) => fit === wanted)).map(
    ({ title }) => title,
  );
  // A topic that leaves room for no template is a title by itself.
  return titles[0]?.includes(heading) ? titles : [shortened(heading, MAX_TITLE_LENGTH), ...titles];
}

const distinct = (titles: readonly string[]): string[] =>
  uniqueBy(titles.filter(Boolean).map(withSafeBrackets), fold).slice(0, TITLE_COUNT);

/** Always ten distinct titles that YouTube will take: the model's first, then the templates'. */
export function writeTitles(
  { topic, tone, language }: { topic: string; tone: Tone; language: string },
  answer: readonly string[],
): { titles: string[]; fromModel: number } {
  const written = distinct(answer.map((title) => shortened(tidy(title), MAX_TITLE_LENGTH)));
  return {
    titles: distinct([...written, ...templateTitles(asHeading(topic, language), tone)]),
    fromModel: written.length,
  };
}
