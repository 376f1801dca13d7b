import type { Video } from '@/domain/model/video';
import { listOf, uniqueBy } from '@/utils/collections';
import { once } from '@/utils/once';
import { hasLetter, tidy } from '@/utils/text';

import { isFunctionWord, isUnspaced, wordsOf } from './words';

type Source = Pick<Video, 'channelId' | 'channelTitle' | 'title' | 'tags'>;

/**
 * How surely a piece of a channel's title stands for the channel. Of "The Copper Pot Kitchen with Odile":
 * - `whole` is all of it.
 * - `short` is "copper pot kitchen", "copper pot" or the host, "odile".
 * - `core` is a lone word that is left without the common ones: "brightwell" of "Brightwell Academy".
 * - `word` is any other, such as "copper".
 */
const STRENGTHS = ['word', 'core', 'short', 'whole'] as const;
type Strength = (typeof STRENGTHS)[number];

/** A rival or two may borrow a name. When this many channels use it, it is their subject. */
const USERS_OF_A_SUBJECT = 3;
/** In a title of more words than this, those after the first describe the channel. */
const LONGEST_NAME = 3;
/** No ordinary word holds a name this long by chance. */
const UNMISTAKABLE_LENGTH = 9;

const TRIMMINGS =
  wordsOf(`the official oficial officiel offiziell ufficiale resmi официальный tv тв channel canal
  kanal канал قناة vevo yt hd org com net io`);
const UNSPACED_TRIMMINGS = /公式|チャンネル|ちゃんねる|官方|频道|頻道|공식|채널|티비/g;
const GLUED_TRIMMINGS =
  /^(?:the|official)(?=.{5})|(?<=.{3})(?:off?icial|channel|vevo|tv)$|(?<=.{5})(?:org|com|s)$/g;

/** Words that say what kind of channel it is, not whose. */
const COMMON_WORDS = new Set([
  ...TRIMMINGS,
  ...listOf(`academy, ai, animation, art, asmr, beauty, best, blog, blogs, class, classes, clips, club, code, coding,
    college, comedy, cooking, course, daily, data, diy, easy, education, engineering, english, entertainment, family, film,
    films, fitness, food, free, fun, game, gamer, gamers, games, gaming, guide, health, highlights, hindi, home,
    institute, kids, kitchen, lab, labs, learn, learning, lectures, lessons, life, live, media, movie, movies, music,
    network, news, online, pictures, plays, podcast, pro, productions, programming, radio, recipe, recipes, records,
    review, reviews, school, science, shorts, show, simple, songs, sport, sports, studio, studios, talks, tech,
    technology, tips, top, topic, training, travel, tutorial, tutorials, university, video, videos, vlog, vlogs,
    workout, world, yoga, youtube`),
]);

const TAGLINE_BREAK = / [-–—] |[|│/:•·([【]/;
const HOST = /(?: (?:with|by|con|com|avec|mit|с) (.+)|^(.+?)(?:'s |の|의 ))/i;
const POSSESSIVE = /'s\b/gi;
/** Where joined words meet: at a capital, a digit or a change of script. */
const SEAM =
  /(\p{Ll}(?=\p{Lu})|[A-Z](?=[A-Z][a-z]{2})|[a-zA-Z](?=[\d\u0370-\u1DFF\u3040-\uD7AF])|[\d\u0370-\u1DFF\u3040-\uD7AF](?=[a-zA-Z])|[\u30A0-\u30FF](?![\u30A0-\u30FF])|[^\u30A0-\u30FF](?=[\u30A0-\u30FF]))/gu;

function piecesOf(text: string): string[] {
  return wordsOf(tidy(text).replace(POSSESSIVE, '').replace(SEAM, '$1 '));
}

function withoutEnds(words: string[], isSpare: (word: string) => boolean): string[] {
  const needed = words.map((word) => !isSpare(word));
  return words.slice(Math.max(0, needed.indexOf(true)), needed.lastIndexOf(true) + 1);
}

/** A test for the names that a text spells with neighbouring words, so that "ada byte" meets "AdaByteTV". */
function spelledIn(text: string): (name: string) => boolean {
  const written = wordsOf(text);
  const runs = new Set<string>();
  for (const words of [written, piecesOf(text)]) {
    words.forEach((_, start) => {
      let run = '';
      for (const word of words.slice(start)) runs.add((run += word)).add(run.replace(GLUED_TRIMMINGS, ''));
    });
  }
  const [spaced, unbroken] = [written.join(' '), written.join('')];
  return (name) =>
    runs.has(name) ||
    (unbroken.includes(name) &&
      (isUnspaced(name) || (name.length >= UNMISTAKABLE_LENGTH && spaced.includes(name))));
}

/** Each with its words joined. */
function namesOf(channelTitle: string, isOrdinary: (word: string) => boolean): Record<Strength, string[]> {
  const title = tidy(channelTitle).replace(UNSPACED_TRIMMINGS, ' ');
  const heading = title.split(TAGLINE_BREAK).find((part) => part.trim()) ?? '';
  const bare = withoutEnds(piecesOf(heading), (word) => TRIMMINGS.includes(word));
  const core = withoutEnds(bare, isOrdinary);
  const openings = bare.map((_, last) => withoutEnds(bare.slice(0, last + 1), isFunctionWord));
  const host = piecesOf(HOST.exec(title)?.slice(1).join('').split(TAGLINE_BREAK)[0] ?? '');
  const written = wordsOf(heading.replace(POSSESSIVE, '')).filter((word) => !TRIMMINGS.includes(word));
  const joined = (runs: string[][]): string[] =>
    runs.filter((words) => !words.every(isOrdinary)).map((words) => words.join(''));

  const whole = [wordsOf(channelTitle).join(''), piecesOf(channelTitle).join('')];
  const severalWords = [core, wordsOf(heading).slice(0, 2), ...openings].filter(
    (words) => withoutEnds(words, isFunctionWord).length > 1,
  );
  return {
    whole,
    short: [...joined([...severalWords, host]), bare.length > 1 ? bare.join('') : ''],
    core: [...joined([core]), bare.join('').replace(GLUED_TRIMMINGS, (end) => (end === 's' ? end : ''))],
    word: [
      ...written.slice(0, written.length > LONGEST_NAME ? 1 : undefined),
      ...host,
      ...piecesOf(title).filter(isUnspaced),
    ],
  };
}

/**
 * A test for text that names one of these videos' channels, given how many channels use that text. A name that is part
 * of the `subject` does not count. No dictionary tells part of a name from an ordinary word: the videos do, by whether
 * other channels use it too.
 */
export function createNameCheck(
  subject: string,
  videos: readonly Source[],
): (text: string, users: number) => boolean {
  const isInSubject = spelledIn(subject);
  const isOrdinary = (word: string): boolean =>
    COMMON_WORDS.has(word) || isFunctionWord(word) || isInSubject(word);
  const canBeName = (name: string): boolean =>
    name.length >= (isUnspaced(name) ? 2 : 3) && hasLetter(name) && !isOrdinary(name);

  const channels = uniqueBy(videos, ({ channelTitle }) => channelTitle).map(({ channelTitle }) =>
    namesOf(channelTitle, isOrdinary),
  );
  const strengths = new Map<string, Strength>();
  for (const strength of STRENGTHS)
    for (const name of channels.flatMap((names) => names[strength]).filter(canBeName))
      strengths.set(name, strength);

  const writings = once(() =>
    videos.flatMap((video) =>
      [video.title, ...video.tags].map((text) => ({ video, text, unbroken: wordsOf(text).join('') })),
    ),
  );

  function isUsedAsName(name: string, strength: Strength): boolean {
    if (strength === 'whole') return true;
    const around = channels.flatMap(({ whole }) => whole).filter((whole) => whole.includes(name));
    const [owners, others] = [new Set<string>(), new Set<string>()];
    for (const { video, text, unbroken } of writings()) {
      if (!unbroken.includes(name) || around.some((whole) => unbroken.includes(whole))) continue;
      if (!spelledIn(text)(name)) continue;
      // A word in a video's title is what that video is about.
      if (strength === 'word' && text === video.title) return false;
      (spelledIn(video.channelTitle)(name) ? owners : others).add(video.channelId);
    }
    return others.size <= { short: USERS_OF_A_SUBJECT - 1, core: owners.size, word: 0 }[strength];
  }

  const names = [...strengths].map(([name, strength]) => ({
    name,
    strength,
    isName: once(() => isUsedAsName(name, strength)),
  }));
  return (text, users) => {
    const isSpelled = spelledIn(text);
    return names.some(
      ({ name, strength, isName }) => (users === 1 || strength !== 'word') && isSpelled(name) && isName(),
    );
  };
}
