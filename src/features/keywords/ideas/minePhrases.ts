import { MAX_SEED_LENGTH } from '@/domain/input/inputs';
import { toPhrase } from '@/domain/input/phrase';
import { createNameCheck } from '@/domain/language/channelNames';
import type { Video } from '@/domain/model/video';
import { indexText, isFunctionWord, isUnspaced, shareFound, termsOf } from '@/domain/language/words';
import { characterCount, fold } from '@/utils/text';

import { signatureOf } from './signature';

const MAX_WORDS = 6;
/** Words that say what kind of video it is, not what it is about: "java tutorial" is no kin of "python tutorial". */
const FORMAT_TERMS = new Set(
  termsOf('tutorial guide review tips recipe beginners best easy course explained ideas video'),
);
/** A phrase must add more to the seed than these. */
const FILLER_TERMS = new Set(
  termsOf('video official youtube yt channel new viral trending shorts fyp part ep episode hd'),
);
const CLAUSE_BREAK = /[^\p{L}\p{M}\p{N}\s'.+]|\.(?!\d)|\p{Extended_Pictographic}/u;
/** A stretch of title that opens with one of these was cut out of "I built…" or "Part 2…". */
const MID_STORY = /^(?:\d+|\w{3,}ed|built|made|found|got|bought|all|every)$/;
const PLAIN_WORDS = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} '.+#&-]*[\p{L}\p{M}\p{N}+#]$/u;

interface Candidate {
  /** How often each spelling or word order was seen. */
  spellings: Map<string, number>;
  channels: Set<string>;
  uses: number;
  tagged: boolean;
  /** Some title has it between natural breaks. */
  standsAlone: boolean;
}

/** Every run of neighbouring words within one clause of a title, and whether it has a natural break at each end. */
function stretchesOf(title: string): Map<string, boolean> {
  const stretches = new Map<string, boolean>();
  for (const clause of toPhrase(title).split(CLAUSE_BREAK)) {
    const words = clause.trim().split(' ');
    const breaks = words.map(isFunctionWord);
    for (let start = 0; start < words.length; start++) {
      for (let end = start + 1; end <= Math.min(words.length, start + MAX_WORDS); end++) {
        stretches.set(
          words.slice(start, end).join(' '),
          (breaks[start - 1] ?? true) && (breaks[end] ?? true),
        );
      }
    }
  }
  return stretches;
}

function isWhole(phrase: string, tagged: boolean): boolean {
  const words = phrase.split(' ');
  const [first = ''] = words;
  const opensWell = tagged
    ? first !== 'i'
    : first === 'how' || !(isFunctionWord(first) || MID_STORY.test(first));
  const fits = words.length <= MAX_WORDS && characterCount(phrase) <= MAX_SEED_LENGTH;
  return fits && PLAIN_WORDS.test(phrase) && opensWell && !isFunctionWord(words.at(-1) ?? '');
}

function collect(videos: readonly Video[], mentionsSeed: (text: string) => boolean): Candidate[] {
  const candidates = new Map<string, Candidate>();
  for (const { tags, title, channelId } of videos) {
    const fromTags = new Set(tags.filter(mentionsSeed).map((tag) => toPhrase(tag)));
    const stretches = stretchesOf(title);
    for (const phrase of new Set([...fromTags, ...[...stretches.keys()].filter(mentionsSeed)])) {
      const tagged = fromTags.has(phrase);
      if (!isWhole(phrase, tagged)) continue;
      const signature = signatureOf(phrase);
      const candidate = candidates.get(signature) ?? {
        spellings: new Map(),
        channels: new Set(),
        uses: 0,
        tagged,
        standsAlone: false,
      };
      // A tag is written to be searched for, so its spelling outweighs a title's.
      candidate.spellings.set(phrase, (candidate.spellings.get(phrase) ?? 0) + (tagged ? 10 : 1));
      candidate.channels.add(channelId);
      candidate.uses++;
      candidate.tagged ||= tagged;
      candidate.standsAlone ||= stretches.get(phrase) === true;
      candidates.set(signature, candidate);
    }
  }
  return [...candidates.values()];
}

/** Phrases about the seed from videos' tags and titles, those that more channels use first. */
export function minePhrases(seed: string, videos: readonly Video[], year: number): string[] {
  const seedTerms = termsOf(seed);
  const subjectTerms = seedTerms.filter((term) => !FORMAT_TERMS.has(term));
  const anchors = subjectTerms.length > 0 ? subjectTerms : seedTerms;
  const kinship = (text: string): number => shareFound(anchors, indexText(text));
  // A stem can end in a letter that its word lacks ("puppi"), so this quick first sieve drops the last one.
  const hints = anchors.map((term) => term.slice(0, isUnspaced(term) ? 2 : Math.max(2, term.length - 1)));
  const mentionsSeed = (text: string): boolean => {
    const folded = fold(text);
    return hints.some((hint) => folded.includes(hint));
  };

  const onTopic = videos.filter(
    ({ title, tags }) => kinship([title, ...tags].filter(mentionsSeed).join(' ')) > 0.6,
  );
  const namesChannel = createNameCheck(seed, videos);
  const isNews = (term: string): boolean =>
    shareFound([term], indexText(seed)) < 1 && !FILLER_TERMS.has(term);
  const isPastYear = (term: string): boolean => /^20[12]\d$/.test(term) && Number(term) < year;

  const found = collect(onTopic, mentionsSeed)
    .filter(({ tagged, standsAlone, channels }) => tagged || (standsAlone && channels.size > 1))
    .map(({ spellings, channels, uses, tagged }) => {
      const [phrase] = [...spellings].reduce((best, next) => (next[1] > best[1] ? next : best));
      return {
        phrase,
        users: channels.size,
        firstUser: [...channels][0],
        uses,
        tagged,
        kin: kinship(phrase),
      };
    })
    .filter(({ phrase, users, kin }) => {
      const added = termsOf(phrase).filter(isNews);
      const isNeighbour = kin >= 0.5 && users > 1 && /^\D\S* /.test(phrase);
      const isRelated = kin === 1 || isNeighbour;
      // One channel's "yoga 10" is a piece of something longer, while several channels' "python 3" is a name.
      const addsEnough = added.some((term) => users > 1 || !/^\d{1,3}$/.test(term));
      return isRelated && addsEnough && !added.some(isPastYear) && !namesChannel(phrase, users);
    })
    .sort(
      (a, b) => b.kin - a.kin || b.users - a.users || b.uses - a.uses || a.phrase.length - b.phrase.length,
    );

  // A stretch of title that no more channels use than a longer phrase around it is a fragment of that phrase.
  const whole = found.filter(
    (piece) =>
      piece.tagged ||
      !found.some(
        (other) => other !== piece && other.users >= piece.users && other.phrase.includes(piece.phrase),
      ),
  );

  // Among phrases that one channel alone uses, the channels take turns.
  const turns = new Map<string | undefined, number>();
  return whole
    .map(({ phrase, users, firstUser }) => {
      const turn = users > 1 ? 0 : (turns.get(firstUser) ?? 0) + 1;
      if (turn > 0) turns.set(firstUser, turn);
      return { phrase, turn };
    })
    .sort((a, b) => a.turn - b.turn)
    .map(({ phrase }) => phrase);
}
