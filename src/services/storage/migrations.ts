import { z } from 'zod';

export const FORMAT = 2;

/** What format 2 changed, by the first part of a row's key. Each schema reads only the fields that it alters. */
const FROM_FORMAT_1: Record<string, z.ZodType | undefined> = {
  settings: z.looseObject({}).transform((settings) => ({ videoFormat: 'long', myChannels: {}, ...settings })),
  searches: z.looseObject({}).transform((tally) => ({ ...tally, otherKeys: {} })),
};

/**
 * A row's data in today's format. Rows are migrated as they are read, and rewritten only when they next change, so
 * no kill or lack of space can leave one half done.
 */
export function migrate(key: string, format: number, data: unknown): unknown {
  const migration = format === 1 ? FROM_FORMAT_1[key.split('/')[0] ?? ''] : undefined;
  return migration?.safeParse(data).data ?? data;
}
