import { countWhere } from '@/utils/collections';
import { parseJson } from '@/utils/parse';
import { tidy } from '@/utils/text';

const MAX_ANSWER_LENGTH = 100_000;
const MOST_ITEMS = 500;
const THINKING_STARTS = /<(?:think|thinking|thought|reasoning)>|\[THINK\]/i;
const THINKING_ENDS = /<\/(?:think|thinking|thought|reasoning)>|\[\/THINK\]/i;
const LIST_OF_STRINGS = /\[\s*(?=")/g;
const NEXT_STRING = /\s*("(?:[^"\\]|\\.)*")\s*(?:,|(?=\])|$)/gy;

const SURE_MARK = /^(?:[-*•] |\(?\d{1,2}\))/;
/** These can also open a phrase: "3. Liga", "5 - Minute Yoga". "1.21 update" and "5:2 diet" match neither. */
const ORDINAL = /^(\d{1,2})[.、](?=\D)/;
const NUMBER_AND_DASH = /^(\d{1,2})(?::| [-–]) /;
const QUOTED = /^(["'`])((?:(?!\1)[^]|(?<=[^\s,'])'(?=[^\s,']))*)\1,?$/u;

function withoutThinking(text: string): string {
  // In bare JSON, such a tag is part of an item.
  if (parseJson(text)) return text;
  const answer = text.split(THINKING_ENDS).pop() ?? '';
  return answer.split(THINKING_STARTS)[0] ?? '';
}

/** Reads string by string, so that a cut-off answer keeps its whole items and drops the broken one. */
function leadingStrings(text: string): string[] {
  return [...text.matchAll(NEXT_STRING)]
    .map(([, quoted = '']) => parseJson(quoted.replace(/\r?\n/g, '\\n')))
    .filter((value) => typeof value === 'string');
}

function undecorated(text: string): string {
  const lines = text.split('\n').map(tidy).join('\n');
  return lines
    .replace(/\n{3,}/g, '\n\n')
    .replace(/(?<!\w)\*\*(?=\S)([^*]+)(?<=\S)\*\*/g, '$1')
    .trim()
    .replace(QUOTED, '$2')
    .trim();
}

/** Drops a number only where it counts the items off. */
function withoutMark(item: string, index: number, items: readonly string[]): string {
  // An item of several lines may be a list of its own.
  if (item.includes('\n')) return item;
  const numberOf = (text: string, mark: RegExp): number => Number(text.match(mark)?.[1]);
  const ordinal = numberOf(item, ORDINAL);
  if (ordinal <= index + 1 && countWhere(items, (other) => numberOf(other, ORDINAL) === ordinal) === 1)
    return item.replace(ORDINAL, '');
  const isCounted =
    items.length > 1 && items.every((other, place) => numberOf(other, NUMBER_AND_DASH) === place + 1);
  return item.replace(isCounted ? NUMBER_AND_DASH : SURE_MARK, '');
}

function markedLines(text: string): string[] {
  return text
    .split('\n')
    .map(undecorated)
    .flatMap((line) => {
      const mark = [SURE_MARK, ORDINAL, NUMBER_AND_DASH].find((each) => each.test(line));
      return mark ? line.replace(mark, '') : [];
    });
}

/** The list in a model's answer: the longest JSON array of strings, or else its numbered or bulleted lines. */
export function parseAnswer(answer: string): string[] {
  const text = withoutThinking(answer.slice(0, MAX_ANSWER_LENGTH));
  const longest = [...text.matchAll(LIST_OF_STRINGS)]
    .map((match) => leadingStrings(text.slice(match.index + match[0].length)))
    .reduce<string[]>((best, list) => (list.length >= best.length ? list : best), []);
  const items =
    longest.length > 0 ? longest.slice(0, MOST_ITEMS).map(undecorated).map(withoutMark) : markedLines(text);
  return items.map(undecorated).filter(Boolean);
}
