import type { Tone } from '@/domain/model/history';
import { withSafeBrackets } from '@/domain/input/phrase';
import { inTitleCase, shortened } from '@/domain/language/prose';
import { shapeOf } from '@/domain/language/topicShape';
import { isLatinScript } from '@/domain/language/variations';
import { uniqueBy } from '@/utils/collections';
import { characterCount, fold } from '@/utils/text';

import { TEMPLATES } from './templates';

export const TITLE_COUNT = 10;
const MAX_TITLE_LENGTH = 100;
/** Longer than this, a topic reads as a clause of its own and fits only as a heading. */
const MOST_WORDS_INLINE = 4;

function fill(template: string, subject: string): string {
  const fitted = shortened(subject, MAX_TITLE_LENGTH - characterCount(template) + 1);
  if (!fitted) return template.replace('_: ', '');
  return template.replace(/[?!]$/.test(fitted) ? /_:?/ : '_', () => fitted);
}

function templateTitles(topic: string, tone: Tone): string[] {
  const { noun, task, any } = TEMPLATES[tone];
  const shape = shapeOf(topic);
  const [inline, subject] =
    shape.kind === 'task' ? [task, shape.action] : [shape.kind === 'noun' ? noun : [], topic];
  const isShort = subject.split(' ').length <= MOST_WORDS_INLINE && characterCount(subject) <= 40;
  // "Home Workout for Seniors Tips" stumbles, so a noun with a tail stays a heading too.
  const fitsInline =
    isShort && isLatinScript(subject) && !(shape.kind === 'noun' && / (?:for|with|in|at|vs) /i.test(subject));
  return [
    ...(fitsInline ? inline : []).map((template) => fill(template, inTitleCase(subject))),
    ...any.map((template) => fill(template, inTitleCase(topic))),
  ];
}

/** Always ten distinct titles that YouTube will take: the model's first, then the templates'. */
export function writeTitles(
  topic: string,
  tone: Tone,
  answer: readonly string[],
): { titles: string[]; fromModel: number } {
  const written = uniqueBy(answer.map((title) => shortened(title, MAX_TITLE_LENGTH)).filter(Boolean), fold);
  const titles = uniqueBy([...written, ...templateTitles(topic, tone)].map(withSafeBrackets), fold).slice(
    0,
    TITLE_COUNT,
  );
  return { titles, fromModel: Math.min(TITLE_COUNT, written.length) };
}
