import type { Video } from '@/domain/model/video';
import type { Pacer } from '@/utils/pacer';

import { createClauseReader, type Word } from './clauses';
import { signatureFrom } from './signature';
import { createStretchFinder, type Stretch } from './stretches';
import { noUsage, type Place, type Usage } from './usage';

/** A phrase in its commonest spelling, with the use of all its spellings and word orders. */
export interface Candidate {
  phrase: string;
  words: readonly Word[];
  usage: Usage;
  /** Some video has it as a whole tag. */
  isTag: boolean;
  /** Somewhere, nothing follows it. */
  endsClause: boolean;
}

/** A tag is written to be searched for, so its spelling outweighs a title's. */
const TAG_VOTES = 2;

/** The phrases with a word of the seed that stand alone in at least one title or tag. */
export async function gatherCandidates(
  seed: string,
  videos: readonly Video[],
  pacer: Pacer,
): Promise<Candidate[]> {
  const [clausesOf, stretchesOf] = [createClauseReader(seed), createStretchFinder(seed)];
  const bySignature = new Map<string, Candidate>();
  const bySpelling = new Map<string, Candidate>();
  const votes = new Map<string, number>();

  function candidateFor({ phrase, words }: Stretch): Candidate {
    const signature = signatureFrom(
      phrase,
      words.flatMap(({ stems }) => stems),
    );
    const candidate = bySignature.get(signature) ?? {
      phrase,
      words,
      usage: noUsage(),
      isTag: false,
      endsClause: false,
    };
    bySignature.set(signature, candidate);
    bySpelling.set(phrase, candidate);
    return candidate;
  }

  function read(text: string, place: Place, channelId: string): void {
    const clauses = clausesOf(text);
    for (const stretch of clauses.flatMap(stretchesOf)) {
      const { phrase, words, standsAlone } = stretch;
      const candidate = bySpelling.get(phrase) ?? candidateFor(stretch);
      candidate.usage[place].add(channelId);
      if (!standsAlone) continue;
      const isTag = place === 'tags' && clauses.length === 1 && words.length === clauses[0]?.length;
      const count = (votes.get(phrase) ?? 0) + (isTag ? TAG_VOTES : 1);
      // On a tie the longer spelling has kept its small words: "history of jazz", not "history jazz".
      const lead = count - (votes.get(candidate.phrase) ?? 0) || phrase.length - candidate.phrase.length;
      if (lead > 0) Object.assign(candidate, { phrase, words });
      votes.set(phrase, count);
      candidate.isTag ||= isTag;
      candidate.endsClause ||= stretch.endsClause;
    }
  }

  await pacer.map(videos, ({ title, tags, channelId }) => {
    read(title, 'titles', channelId);
    for (const tag of tags) read(tag, 'tags', channelId);
  });
  return [...bySignature.values()].filter(({ phrase }) => votes.has(phrase));
}
