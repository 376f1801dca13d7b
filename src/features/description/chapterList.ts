import { tidy } from '@/utils/text';

import { type ChapterRow, formatTimestamp, parseTimestamp } from './chapters';

const TIME = String.raw`\d{1,3}(?::\d{1,2}){1,3}(?:[.,;]\d+)?`;
/** A time that stands as a word, with any number before it, brackets around it or end time after it. */
const TIME_MARK = new RegExp(
  String.raw`(?<![\w:])(?:\d{1,3}\. )?[([]?(${TIME})(?: ?[-–—] ?${TIME})?[)\]]?(?!:?\d)`,
  'gu',
);
const SEPARATORS = /^(?:[\s:|•*,–—-]|\.(?= ))+|[\s:|•*,–—-]+$/g;

function toRow(time: string, label: string): ChapterRow {
  const seconds = parseTimestamp(time);
  return {
    time: seconds === null ? time : formatTimestamp(seconds),
    label: tidy(label.replace(SEPARATORS, '')),
  };
}

/** A line with no time keeps its words, for the form to flag. A heading such as "Chapters:" does not. */
function fromLines(lines: readonly string[]): ChapterRow[] {
  return lines.flatMap((line) => {
    const [[mark, time = ''] = []] = line.matchAll(TIME_MARK);
    if (mark) return toRow(time, line.replace(mark, ' '));
    return line.endsWith(':') ? [] : toRow('', line);
  });
}

/** A list that has lost its line ends has only its times to split by. */
function fromOneLine(text: string): ChapterRow[] {
  const parts = text.split(TIME_MARK);
  const times = parts.filter((_, place) => place % 2 === 1);
  const between = parts.filter((_, place) => place % 2 === 0).map((part) => part.replace(SEPARATORS, ''));
  // "Genesis 1:10 to 2:15" is one name.
  if (between[0] && parseTimestamp(times[0] ?? '') !== 0) return [];
  const labels = between[0] && !between.at(-1) ? between : between.slice(1);
  return times.map((time, place) => toRow(time, labels[place] ?? ''));
}

/** The rows of a chapter list, or none when the text is anything else, such as a time alone. */
export function parseChapterList(text: string): ChapterRow[] {
  const lines = text
    .split(/[\r\n]/)
    .map(tidy)
    .filter(Boolean);
  const rows = lines.length > 1 ? fromLines(lines) : fromOneLine(lines.join());
  return rows.some(({ time, label }) => time && label) ? rows : [];
}

/** What a row becomes when a list is pasted into one of its fields, or null for any other change. */
export function rowsAfterPaste(row: ChapterRow, field: keyof ChapterRow, text: string): ChapterRow[] | null {
  const held = row[field];
  // A keystroke changes the length by one.
  if (Math.abs(text.length - held.length) < 2) return null;
  // The list can land after what the field held, such as the first row's "0:00", before it, or in its place.
  const pasted = [
    text.startsWith(held) ? text.slice(held.length) : '',
    field === 'time' && text.endsWith(held) ? text.slice(0, -held.length) : '',
    text,
  ]
    .map(parseChapterList)
    .find((rows) => rows.length > (field === 'time' ? 0 : 1));
  if (!pasted) return null;
  const isOtherChapter =
    row.label !== '' && parseTimestamp(row.time) !== parseTimestamp(pasted[0]?.time ?? '');
  return isOtherChapter ? [row, ...pasted] : pasted;
}
