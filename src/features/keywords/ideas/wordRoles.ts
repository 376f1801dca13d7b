import { isFunctionWord } from '@/domain/language/words';
import { listOf } from '@/utils/collections';
import { fold } from '@/utils/text';

/**
 * What a word does in a title or a tag:
 * - `topic` says what the video is about.
 * - `format` says what kind of video it is, or for whom: "tutorial", "beginners".
 * - `modifier` needs a word after it: "best", "full".
 * - `number` has digits and no letters.
 * - `link` joins other words: "for", "sur".
 * - `chatter` belongs to a sentence or a sales pitch, and not to a search: "my", "insane", "official".
 */
export type Role = 'topic' | 'format' | 'modifier' | 'number' | 'link' | 'chatter';

const LISTED: [Role, string][] = [
  [
    'format',
    `tutorial, tutorials, guide, review, reviews, tips, tricks, recipe, recipes, beginner, beginners, course, lesson,
    lessons, explained, ideas, basics, introduction, video, videos, update, updates, highlights, roadmap, examples,
    advice, receta, recetas, receita, receitas, recette, recettes, rezept, rezepte, рецепт, рецепты, обзор`,
  ],
  [
    'modifier',
    `best, top, new, latest, full, complete, easy, easiest, simple, quick, basic, advanced, good, great, big, first,
    next, real, most, more, absolute, major, key, self, mejor, mejores, nuevo, nueva, melhor, melhores, novo, nova,
    meilleur, nouveau, nouvelle, beste, besten, neue, neuen, лучшие, лучший, новый, новая, новые, топ`,
  ],
  [
    'link',
    `w, without, using, like, than, after, before, under, over, between, through, during, behind, inside, against,
    versus, what's, who, where, no, al, sin, sobre, como, lo, na, nas, nos, dos, os, um, uma, ao, pra, sem, dans, sur, au, aux,
    une, avec, sans, comment, die, den, dem, ein, eine, einen, von, vom, zu, zum, zur, auf, aus, bei, ohne, wie, il, di,
    per, che, della, nel, su, dan, ke, dari, cara, van, met, z, dla, jak, của, và, với, trong, cách, без, до, со, про`,
  ],
  [
    'chatter',
    `i, im, am, me, my, we, our, you, your, he, his, she, her, they, their, it, its, it's,
    this, that, these, those, here, here's, there, is, are, was, were, be, been, has, have, had, will, would, should,
    could, can, must, did, does, dont, not, but, if, so, just, only, really, actually, finally, still,
    never, ever, every, all, any, some, very, too, now, again, let's, lets, need, got, made, built, found, bought, went,
    took, spent, tried, started, gets, makes, says, amazing, awesome, insane, crazy, epic, incredible, ultimate, shocking, huge,
    massive, biggest, craziest, official, oficial, officiel, youtube, yt, channel, subscribe, viral, trending, shorts,
    fyp, hd, ep, pt, ft, feat, yo, mi, mis, tu, es, este, esta, esto, pero, se, eu, meu, minha, esse, essa, mas, mais, je, j'ai,
    mon, ma, mes, ce, cette, est, c'est, ich, wir, mein, meine, ist, aber, aku, ini, tapi, bu, ama, я, мы, мой, моя, это,
    но, не`,
  ],
];
const ROLES = new Map(
  LISTED.flatMap(([role, words]) => listOf(fold(words)).map((word) => [word, role] as const)),
);

export function roleOf(word: string): Role {
  if (/^[\d$.,/+-]+$/.test(word)) return 'number';
  if (/'(?:ll|[rv]e|[dmt])$/.test(word)) return 'chatter';
  return ROLES.get(fold(word)) ?? (isFunctionWord(word) ? 'link' : 'topic');
}
