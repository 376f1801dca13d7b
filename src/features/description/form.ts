import { z } from 'zod';

import { MAX_INPUT_LENGTH, topicInput } from '@/domain/input/inputs';
import { splitList } from '@/domain/input/typedList';
import type { EntryOf } from '@/domain/model/history';
import { uniqueBy } from '@/utils/collections';
import { fold, tidy } from '@/utils/text';

import { readChapters } from './chapters';

export const MAX_CHAPTERS = 100;

const text = (longest: number) => z.string().max(longest, `Too long: use at most ${longest} characters`);

export const DescriptionForm = z.object({
  topic: topicInput,
  keywords: text(500).transform((typed) => uniqueBy(splitList(typed), fold)),
  chapters: z.array(z.object({ time: text(20), label: text(100) })).transform((rows, context) => {
    const { lines, faults } = readChapters(rows);
    for (const { row, field, message } of faults)
      context.addIssue({ code: 'custom', path: [row, field], message });
    return lines;
  }),
  socials: text(MAX_INPUT_LENGTH).transform((typed) => [
    ...new Set(
      typed
        .split(/[\r\n]+/)
        .map(tidy)
        .filter(Boolean),
    ),
  ]),
});

export type TypedDescription = z.input<typeof DescriptionForm>;
export type DescriptionBrief = z.output<typeof DescriptionForm>;

/** The form as it stood when this was written. */
export function formOf({ input, output }: EntryOf<'description'>): TypedDescription {
  const chapters = output.timestamps.map((line) => {
    const [time = '', ...words] = line.split(' ');
    return { time, label: words.join(' ') };
  });
  return {
    topic: input,
    keywords: output.keywords?.join(', ') ?? '',
    chapters,
    socials: output.socials.join('\n'),
  };
}
