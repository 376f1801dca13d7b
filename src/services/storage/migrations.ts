import { z } from 'zod';

import { Evidence, KeywordRow, KeywordRun, RankedVideo } from '@/domain/model/keywordRun';
import { pack } from '@/domain/model/storedRun';
import { countWhere } from '@/utils/collections';

export const FORMAT = 2;

/** Format 1 kept five videos, without their channels' ids or their lengths. A name tells channels apart as well. */
const Format1Row = KeywordRow.extend({
  evidence: Evidence.omit({ onTopic: true })
    .extend({
      top: z.array(RankedVideo.omit({ channelId: true, kind: true }).extend({ relevance: z.number() })),
    })
    .transform(({ top, ...evidence }): Evidence => ({
      ...evidence,
      top: top.map((video) => ({ ...video, channelId: video.channelTitle, kind: null })),
      onTopic: countWhere(top, ({ relevance }) => relevance > 0),
    }))
    .nullable(),
});

const Format1Run = KeywordRun.omit({ mode: true })
  .extend({ rows: z.array(Format1Row) })
  .transform((run) => pack({ ...run, mode: 'auto' }));

/** By the first part of a row's key. A row that none of these fits is the same in both formats. */
const FROM_FORMAT_1: Record<string, z.ZodType | undefined> = {
  settings: z.looseObject({}).transform((settings) => ({ videoFormat: 'long', myChannels: {}, ...settings })),
  searches: z.looseObject({}).transform((tally) => ({ ...tally, otherKeys: {} })),
  recentSeeds: z.array(
    z
      .looseObject({ recipe: z.string() })
      .transform((recent) => ({ ...recent, optionsKey: recent.recipe, mode: 'auto' })),
  ),
  shortlist: z.looseObject({ row: Format1Row }),
  history: z.looseObject({ tool: z.literal('keywords'), output: Format1Run }),
};

/**
 * A row's data in today's format. Rows are migrated as they are read, and rewritten only when they next change, so
 * no kill or lack of space can leave one half done.
 */
export function migrate(key: string, format: number, data: unknown): unknown {
  const migration = format === 1 ? FROM_FORMAT_1[key.split('/')[0] ?? ''] : undefined;
  return migration?.safeParse(data).data ?? data;
}
