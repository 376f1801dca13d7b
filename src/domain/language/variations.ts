import { listOf } from '@/utils/collections';

import { shapeOf } from './topicShape';
import { indexText, isUnspaced, shareFound, termsOf } from './words';

// "_" stands for the seed. Each pattern must read well for a thing and for an activity.
const NOUN =
  listOf(`_ for beginners, _ tips, best _, _ tutorial, _ guide, _ explained, _ review, _ mistakes, _ ideas,
  how to get started with _, _ basics, _ hacks, _ step by step, _ on a budget, _ pros and cons, _ comparison,
  is _ worth it, _ essentials, _ challenge, advanced _, _ alternatives, _ problems, _ secrets, _ myths, _ setup,
  _ checklist, _ facts, _ questions answered, _ before and after, _ for kids`);
const TASK = listOf(`how to _, how to _ for beginners, how to _ step by step, how to _ at home, how to _ fast,
  best way to _, easiest way to _, how to _ properly, how to _ from scratch, how to _ on a budget, how to _ like a pro,
  how to _ for the first time, how not to _, how long does it take to _, is it hard to _, what you need to _,
  cheapest way to _, how to _ tutorial, how to _ tips`);
/** For a seed that already names a kind of video, or is too long to take a clause around it. */
const SPECIFIC =
  listOf(`_ for beginners, best _, advanced _, _ step by step, _ with examples, easy _, quick _, complete _,
  _ from scratch, _ for kids`);
const NAMES_FORMAT = /\b(?:tutorial|guide|review|tips|course|lesson|recipe)s?\b/;
const MOST_WORDS_IN_CLAUSE = 4;
const SENTENCE = listOf('_ explained, _ for beginners, _ in simple terms, _ short answer, _ with examples');

const IN_LANGUAGE: Record<string, string[]> = {
  es: listOf(
    '_ para principiantes, _ consejos, _ tutorial, _ paso a paso, _ trucos, _ guía, _ errores, _ desde cero',
  ),
  pt: listOf(
    '_ para iniciantes, _ dicas, _ tutorial, _ passo a passo, _ truques, _ guia, _ erros, _ do zero',
  ),
  fr: listOf('_ pour débutant, _ astuces, _ tuto, _ conseils, _ avis, _ guide, _ erreurs, _ facile'),
  de: listOf('_ für anfänger, _ tipps, _ anleitung, _ erklärt, _ test, _ fehler, _ grundlagen, _ vergleich'),
  ja: listOf('_ 初心者, _ おすすめ, _ コツ, _ 簡単, _ 解説, _ 入門, _ 基本, _ 比較, _ ランキング, _ 失敗'),
  'zh-Hans': listOf('_ 教程, _ 入门, _ 技巧, _ 推荐, _ 新手, _ 评测'),
  'zh-Hant': listOf('_ 教學, _ 入門, _ 技巧, _ 推薦, _ 新手, _ 評測'),
  ko: listOf('_ 초보, _ 추천, _ 꿀팁, _ 방법, _ 후기, _ 기초, _ 비교'),
  ru: listOf('_ для начинающих, _ советы, _ обзор, _ с нуля, _ ошибки, _ секреты'),
  uk: listOf('_ для початківців, _ поради, _ огляд, _ з нуля, _ помилки'),
  ar: listOf('_ للمبتدئين, شرح _, نصائح _, أفضل _, _ خطوة بخطوة'),
  he: listOf('_ למתחילים, מדריך _, _ טיפים'),
  hi: listOf('_ टिप्स, _ की जानकारी, _ के फायदे'),
  th: listOf('_ มือใหม่, สอน _, รีวิว _, เทคนิค _'),
};
/** Words that Japanese and Chinese share, for a seed whose characters could be either. */
const HAN = listOf('_ 入門, _ 方法, _ 基本, _ 比較, _ 初級');

/** Each script, with the languages above that are written in it. */
const SCRIPTS: [letters: RegExp, languages: string[], otherwise?: string[]][] = [
  [/[\u3040-\u30FF]/, ['ja']],
  [/[\u3400-\u9FFF]/, ['ja', 'zh-Hans', 'zh-Hant'], HAN],
  [/[\uAC00-\uD7AF]/, ['ko']],
  [/[іїєґ]/, ['uk']],
  [/[\u0400-\u04FF]/, ['ru', 'uk']],
  [/[پچژگکیٹڈڑے]/, []],
  [/[\u0600-\u06FF]/, ['ar']],
  [/[\u0590-\u05FF]/, ['he']],
  [/[\u0900-\u097F]/, ['hi']],
  [/[\u0E00-\u0E7F]/, ['th']],
  [/(?![\u0000-\u024F\u1E00-\u1EFF])\p{L}/u, []],
];
const LATIN_LANGUAGES = ['es', 'pt', 'fr', 'de'];

function patternsFor(seed: string, language: string): { patterns: string[]; subject: string } {
  const script = SCRIPTS.find(([letters]) => letters.test(seed));
  if (script) {
    const [, languages, otherwise] = script;
    const own = languages.includes(language) ? IN_LANGUAGE[language] : undefined;
    return { patterns: own ?? otherwise ?? IN_LANGUAGE[languages[0] ?? ''] ?? [], subject: seed };
  }
  const shape = shapeOf(seed);
  if (shape.kind === 'task') return { patterns: TASK, subject: shape.action };
  if (shape.kind === 'sentence') return { patterns: SENTENCE, subject: seed.replace(/\?$/, '') };
  const english = NAMES_FORMAT.test(seed) || seed.split(' ').length > MOST_WORDS_IN_CLAUSE ? SPECIFIC : NOUN;
  return {
    patterns: (LATIN_LANGUAGES.includes(language) && IN_LANGUAGE[language]) || english,
    subject: seed,
  };
}

/** Prefix and suffix variations that read naturally, in the seed's own script. */
export function variationsOf(seed: string, language: string): string[] {
  const { patterns, subject } = patternsFor(seed, language);
  const seedText = indexText(subject);
  const repeatsSeed = (term: string): boolean => shareFound([term], seedText) === 1;
  const hasAudience = !isUnspaced(seed) && / for /.test(subject);
  return patterns
    .filter((pattern) => !termsOf(pattern).some(repeatsSeed) && !(hasAudience && pattern.includes(' for ')))
    .map((pattern) => pattern.replace('_', () => subject))
    .filter((phrase) => phrase !== seed);
}

export function isLatinScript(text: string): boolean {
  return !SCRIPTS.some(([letters]) => letters.test(text));
}
