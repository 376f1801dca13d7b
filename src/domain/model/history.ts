import { z } from 'zod';

import { StoredRun } from './storedRun';
import { Timestamp, Video } from './video';

/** Who wrote a generator's text: `modelFailed` and `templates` both mean the local templates. */
export const Author = z.enum(['model', 'modelAndTemplates', 'modelFailed', 'templates']);
export type Author = z.infer<typeof Author>;

export const Tone = z.enum(['Curious', 'Educational', 'Listicle', 'Urgent', 'Emotional', 'Funny']);
export type Tone = z.infer<typeof Tone>;

export const AuditMetric = z.enum([
  'consistency',
  'titles',
  'descriptions',
  'tags',
  'hashtags',
  'engagement',
  'keywordAlignment',
]);
export type AuditMetric = z.infer<typeof AuditMetric>;

const texts = z.array(z.string());
const Percent = z.int().min(0).max(100);
const TagChoice = z.object({ tags: texts, selected: texts });

const Details = z.object({
  id: z.string(),
  input: z.string(),
  /** What the History list shows: for a link, the name of its video or channel. */
  title: z.string(),
  createdAt: Timestamp,
  pinned: z.boolean(),
  sample: z.boolean(),
});

const entryOf = <Tool extends string, Output extends z.ZodType>(tool: Tool, output: Output) =>
  Details.extend({ tool: z.literal(tool), output });

export const HistoryEntry = z.discriminatedUnion('tool', [
  entryOf('keywords', StoredRun),
  entryOf(
    'tags',
    TagChoice.extend({
      videosUsed: z.int(),
      /** How many channels use each of the tags, in their order. */
      channelCounts: z.array(z.int()).optional(),
      /** Those that the creator added. */
      ownTags: texts.optional(),
    }),
  ),
  entryOf(
    'extract',
    TagChoice.extend({
      video: Video.pick({ id: true, title: true, channelTitle: true, thumbnailUrl: true }),
    }),
  ),
  entryOf(
    'hashtags',
    z.object({ author: Author, groups: z.array(z.object({ name: z.string(), hashtags: texts })) }),
  ),
  entryOf(
    'titles',
    z.object({
      author: Author,
      tone: Tone,
      titles: z.array(z.object({ text: z.string(), stars: z.int(), merits: texts })),
    }),
  ),
  entryOf(
    'description',
    z.object({
      author: Author,
      /** As they were asked for, so that the form can be filled again. */
      keywords: texts.optional(),
      hook: z.string(),
      body: z.string(),
      timestamps: texts,
      hashtags: texts,
      socials: texts,
    }),
  ),
  entryOf(
    'audit',
    z.object({
      channelId: z.string(),
      channelTitle: z.string(),
      uploadCount: z.int(),
      score: Percent,
      metrics: z.record(AuditMetric, Percent.nullable()),
      tips: texts,
    }),
  ),
]);
export type HistoryEntry = z.infer<typeof HistoryEntry>;

export type ToolId = HistoryEntry['tool'];
export type EntryOf<Tool extends ToolId> = Extract<HistoryEntry, { tool: Tool }>;
export type OutputOf<Tool extends ToolId> = EntryOf<Tool>['output'];

/** All that the History list needs of an entry. */
export const EntryHeading = Details.omit({ input: true }).extend({
  tool: z.enum(HistoryEntry.options.map((option) => option.shape.tool.value)),
  /** Tells entries of the same title apart. */
  detail: z.string().optional(),
  /** What a search finds it by, each word once. */
  words: z.string(),
});
export type EntryHeading = z.infer<typeof EntryHeading>;

export function headingOf(entry: HistoryEntry): EntryHeading {
  const { id, tool, input, title, createdAt, pinned, sample } = entry;
  const detail = entry.tool === 'titles' ? entry.output.tone : undefined;
  const phrases = entry.tool === 'keywords' ? entry.output.rows.map(({ phrase }) => phrase) : [];
  const words = [...new Set([title, input, detail, ...phrases].join(' ').split(/\s+/))].join(' ');
  return { id, tool, title, detail, words, createdAt, pinned, sample };
}

/** Sorts by age, so that the newest rows can be read first with no index to keep in step. */
export function entryKey({ createdAt, id }: Pick<EntryHeading, 'createdAt' | 'id'>): string {
  return `${Date.parse(createdAt)}-${id}`;
}
