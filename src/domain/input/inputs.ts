import { z } from 'zod';

import { groupedNumber } from '@/utils/format';
import { characterCount, hasLetterOrDigit } from '@/utils/text';

import { type ChannelRef, parseChannelLink, parseVideoLink } from './links';
import { toPhrase, toTopic } from './phrase';

/** Longer text is refused unread, so that a pasted megabyte costs nothing. */
export const MAX_INPUT_LENGTH = 5000;
export const MAX_SEED_LENGTH = 60;
const MAX_TOPIC_LENGTH = 100;

/** Cleans a field's text, or refuses it with a message that names the cause. */
export type InputRule<T> = z.ZodType<T, string>;

/** A rule from a parser that answers null to what it cannot read. */
export function parsedBy<T>(
  parse: (text: string) => T | null,
  refusal: string,
  tooLong = `That text is too long: over ${groupedNumber(MAX_INPUT_LENGTH)} characters`,
): InputRule<T> {
  return z
    .string()
    .max(MAX_INPUT_LENGTH, tooLong)
    .transform((text, context) => {
      const value = parse(text);
      if (value === null) context.addIssue({ code: 'custom', message: refusal });
      return value ?? z.NEVER;
    });
}

function shortText(clean: (text: string) => string, longest: number): InputRule<string> {
  const tooLong = `Too long: use at most ${longest} characters`;
  return z
    .string()
    .max(MAX_INPUT_LENGTH, tooLong)
    .transform(clean)
    .refine((text) => characterCount(text) >= 2, 'Too short: type at least 2 characters')
    .refine((text) => characterCount(text) <= longest, tooLong)
    .refine(hasLetterOrDigit, 'Use at least one letter or digit');
}

export const seedInput = (language: string): InputRule<string> =>
  shortText((text) => toPhrase(text, language), MAX_SEED_LENGTH);
export const searchInput = (language: string): InputRule<string> =>
  shortText((text) => toPhrase(text, language), MAX_TOPIC_LENGTH);
export const topicInput = shortText(toTopic, MAX_TOPIC_LENGTH);

export const videoLinkInput: InputRule<string> = parsedBy(
  parseVideoLink,
  'Not a video link',
  'Not a video link: that text is too long',
);

export const channelLinkInput: InputRule<ChannelRef> = parsedBy(
  parseChannelLink,
  'Not a channel link, @handle or channel ID',
);

export function firstMessage(error: z.ZodError): string {
  return error.issues[0]?.message ?? error.message;
}
