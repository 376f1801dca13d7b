import { z } from 'zod';

import { Evidence, KeywordRow, KeywordRun, RankedVideo } from './keywordRun';

/** Related phrases share many of their videos, so rows hold places in one list of them. */
const PackedRun = KeywordRun.extend({
  videos: z.array(RankedVideo),
  rows: z.array(
    KeywordRow.extend({ evidence: Evidence.extend({ top: z.array(z.int().nullable()) }).nullable() }),
  ),
});
type PackedRun = z.infer<typeof PackedRun>;

export function pack(run: KeywordRun): PackedRun {
  const videos: RankedVideo[] = [];
  const indexes = new Map<string, number>();

  function indexOf(video: RankedVideo): number {
    // Rows scored on different days each keep the counts that they were scored on.
    const sighting = `${video.id} ${video.views} ${video.subscribers} ${video.kind}`;
    const index = indexes.get(sighting) ?? videos.push(video) - 1;
    indexes.set(sighting, index);
    return index;
  }

  const rows = run.rows.map(({ evidence, ...row }) => ({
    ...row,
    evidence: evidence && { ...evidence, top: evidence.top.map((video) => video && indexOf(video)) },
  }));
  return { ...run, rows, videos };
}

function unpack({ videos, ...run }: PackedRun): KeywordRun {
  const rows = run.rows.map(({ evidence, ...row }) => ({
    ...row,
    evidence: evidence && { ...evidence, top: evidence.top.map((index) => videos[index ?? -1] ?? null) },
  }));
  return { ...run, rows };
}

/** A run as History stores it. The packed form is the one that is validated. */
export const StoredRun = z.codec(PackedRun, z.custom<KeywordRun>(), { decode: unpack, encode: pack });
