import { parseJson } from '@/utils/parse';
import { tidy } from '@/utils/text';

const MAX_ANSWER_LENGTH = 100_000;
const LIST_OF_STRINGS = /\[\s*(?=")/g;
const NEXT_STRING = /\s*("(?:[^"\\]|\\.)*")\s*([,\]]|$)/y;
// Needs the mark after the number, so that "10 minute workout" and "1.21 update" keep theirs.
const LIST_MARK = /^(?:\(?\d{1,2}(?:[.):]\s+|[.)、](?=\D)|\s+[-–]\s+)|[-*•]\s+)/;

function withoutThinking(text: string): string {
  const answer = text.split('</think>').pop() ?? '';
  return answer.split('<think>')[0] ?? '';
}

/** Reads string by string, so that a cut-off answer keeps its whole items and drops the broken one. */
function stringsFrom(text: string, start: number): string[] {
  const strings: string[] = [];
  NEXT_STRING.lastIndex = start;
  for (let match = NEXT_STRING.exec(text); match; match = NEXT_STRING.exec(text)) {
    const value = parseJson(match[1] ?? '');
    if (typeof value === 'string') strings.push(value);
    if (match[2] !== ',') break;
  }
  return strings;
}

function cleanItem(item: string): string {
  const unquoted = (text: string): string => text.replace(/^(\*\*|["'`])((?:(?!").)*)\1,?$/, '$2').trim();
  return unquoted(unquoted(tidy(item)).replace(LIST_MARK, ''));
}

/** The list in a model's answer: the longest JSON array of strings, or else its numbered or bulleted lines. */
export function parseAnswer(answer: string): string[] {
  const text = withoutThinking(answer.slice(0, MAX_ANSWER_LENGTH));
  const longest = [...text.matchAll(LIST_OF_STRINGS)]
    .map((match) => stringsFrom(text, match.index + match[0].length))
    .reduce<string[]>((best, list) => (list.length >= best.length ? list : best), []);
  const items = longest.length > 0 ? longest : text.split('\n').filter((line) => LIST_MARK.test(tidy(line)));
  return items.map(cleanItem).filter(Boolean);
}
