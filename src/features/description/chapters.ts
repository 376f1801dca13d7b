import { tidy } from '@/utils/text';

const FEWEST_CHAPTERS = 3;
const SHORTEST_SECONDS = 10;

/** An editor adds a fraction of a second, or a count of frames. */
const UNDER_A_SECOND = /(?<=:\d\d?)[.,]\d+$|(?<=^\d+(?:[:;]\d\d){2})[:;]\d{2,3}$|(?<=\d)[.,]\d+(?= ?s)/;
const CLOCK = /^(?:(\d{1,2})[:;., ])?(\d{1,3})[:;., ]([0-5]\d)$/;
const SHORT_CLOCK = /^(?:(\d{1,2}):)?(\d{1,3}):(\d)$/;
const UNITS =
  /^(?:(\d{1,2}) ?(?:h|hrs?|hours?) ?)?(?:(\d{1,3}) ?(?:m|mins?|minutes?|') ?)?(?:(\d{1,5}) ?(?:s|secs?|seconds?|")?)?$/;

/** Seconds from "1:05", "01:05", "1.05", "1:02:03", "00:01:05.250", "1m 5s", "65s" or a bare "65". */
export function parseTimestamp(input: string): number | null {
  const text = tidy(input)
    .toLowerCase()
    .replace(/^[([]|[)\]]$/g, '')
    .replace(/ ?: ?/g, ':')
    .replace(UNDER_A_SECOND, '');
  const match = text === '' ? null : (text.match(CLOCK) ?? text.match(SHORT_CLOCK) ?? text.match(UNITS));
  // "1h 30" could be minutes or seconds.
  if (!match || /h[a-z]* ?\d+$/.test(text)) return null;
  const [hours = 0, minutes = 0, seconds = 0] = match.slice(1).map((part) => Number(part ?? 0));
  const total = hours * 3600 + minutes * 60 + seconds;
  return hours > 0 && minutes > 59 ? null : total;
}

export function formatTimestamp(total: number): string {
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60];
  const pad = (part: number): string => String(part).padStart(2, '0');
  return hours > 0 ? `${hours}:${pad(minutes)}:${pad(seconds)}` : `${minutes}:${pad(seconds)}`;
}

export interface ChapterRow {
  time: string;
  label: string;
}

export interface ChapterFault {
  row: number;
  field: keyof ChapterRow;
  message: string;
}

function timeFault(seconds: number | null, previous: number | null | undefined): string | null {
  if (seconds === null) return 'Not a time. Type it like 1:30 or 1:02:03';
  if (previous === undefined)
    return seconds === 0 ? null : 'YouTube ignores chapters unless the first is at 0:00';
  if (previous === null) return null;
  if (seconds <= previous)
    return `YouTube ignores chapters out of order: this must come after ${formatTimestamp(previous)}`;
  return seconds - previous < SHORTEST_SECONDS
    ? `YouTube ignores chapters shorter than ${SHORTEST_SECONDS} seconds`
    : null;
}

/** The lines for a description, and whatever would make YouTube ignore them. Empty rows are passed over. */
export function readChapters(rows: readonly ChapterRow[]): { lines: string[]; faults: ChapterFault[] } {
  const chapters = rows
    .map(({ time, label }, row) => ({
      row,
      isBlank: tidy(time + label) === '',
      seconds: parseTimestamp(time),
      label: tidy(label),
    }))
    .filter(({ isBlank }) => !isBlank);

  const faults = chapters.flatMap(({ row, seconds, label }, index): ChapterFault[] => {
    const isLastOfTooFew = index === chapters.length - 1 && chapters.length < FEWEST_CHAPTERS;
    const message = timeFault(seconds, chapters[index - 1]?.seconds);
    if (message) return [{ row, field: 'time', message }];
    if (label === '') return [{ row, field: 'label', message: 'Give this chapter a name' }];
    return isLastOfTooFew
      ? [
          {
            row,
            field: 'label',
            message: `YouTube ignores chapters unless there are at least ${FEWEST_CHAPTERS}`,
          },
        ]
      : [];
  });

  return { lines: chapters.map(({ seconds, label }) => `${formatTimestamp(seconds ?? 0)} ${label}`), faults };
}
