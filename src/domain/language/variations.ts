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
  how to _ for the first time, how long does it take to _, is it hard to _, what you need to _,
  cheapest way to _, how to _ tutorial, how to _ tips`);
/** For a seed that already names a kind of video. */
const FORMAT =
  listOf(`_ for beginners, best _, advanced _, _ step by step, _ with examples, easy _, quick _, complete _,
  _ from scratch, simple _, detailed _, basic _, _ for kids`);
const REVIEW =
  listOf(`honest _, long term _, detailed _, _ pros and cons, _ and unboxing, _ and comparison, quick _,
  in depth _, _ after a year, _ for beginners, hands on _`);
const NAMES_FORMAT = /\b(?:tutorial|guide|review|tips|course|lesson|recipe)s?\b/;
/** For a seed that is too long to take a clause around it. */
const LONG =
  listOf(`_ explained, _ for beginners, _ review, _ guide, _ tutorial, _ tips, _ overview, _ comparison,
  _ examples, _ analysis, _ summary, _ step by step`);
const MOST_TERMS_IN_CLAUSE = 3;
const SENTENCE =
  listOf(`_ explained, _ for beginners, _ in simple terms, _ short answer, _ with examples, _ in detail,
  _ facts, _ step by step, _ animation, _ documentary, _ for kids`);
const KINDS =
  listOf(`_ gameplay, _ recipes, _ asmr, _ full course, _ projects, _ documentary, _ animation, _ highlights,
  _ update, _ news, _ trailer, _ unboxing, _ vlog, _ podcast, _ compilation, _ routine, _ motivation`);
/** "best laptops" and "best yoga mat" are whole, but "best yoga" and "best home cooking" wait for a noun. */
const TAKES_BEST = /^(?!the |an? |my |.* & ).*(?:s$| (?!.*ing$))/;

const IN_LANGUAGE: Record<string, string> = {
  es: `_ para principiantes, _ consejos, _ tutorial, _ paso a paso, _ trucos, _ guía, _ errores, _ desde cero, _ fácil,
    _ en español, _ explicación, _ ideas`,
  pt: `_ para iniciantes, _ dicas, _ tutorial, _ passo a passo, _ truques, _ guia, _ erros, _ do zero, _ fácil,
    _ vale a pena, _ como funciona, _ ideias`,
  fr: `_ pour débutant, _ astuces, _ tuto, _ conseils, _ avis, _ guide, _ erreurs, _ facile, _ explication, _ comparatif,
    _ idées, _ en français`,
  de: `_ für anfänger, _ tipps, _ anleitung, _ erklärt, _ test, _ fehler, _ grundlagen, _ vergleich, _ tricks,
    _ erfahrungen, _ ideen, _ deutsch`,
  it: `_ per principianti, _ consigli, _ tutorial, _ guida, _ trucchi, _ recensione, _ errori, _ da zero, _ facile,
    _ spiegazione, _ idee, _ in italiano`,
  nl: `_ voor beginners, _ tips, _ uitleg, _ review, _ stap voor stap, _ fouten, _ handleiding, _ ervaringen, _ test,
    _ ideeën, _ nederlands`,
  pl: `_ dla początkujących, _ poradnik, _ porady, _ krok po kroku, _ od podstaw, _ recenzja, _ błędy, _ triki, _ test,
    _ opinie, _ po polsku`,
  tr: `yeni başlayanlar için _, _ nedir, _ rehberi, _ ipuçları, _ püf noktaları, _ inceleme, en iyi _, sıfırdan _,
    kolay _, _ önerileri, _ hataları`,
  id: `_ untuk pemula, tips _, tutorial _, belajar _, review _, _ terbaik, panduan _, _ mudah, trik _, ide _, apa itu _`,
  vi: `_ cho người mới, hướng dẫn _, mẹo _, _ cơ bản, _ nâng cao, _ là gì, đánh giá _, kinh nghiệm _, _ đơn giản,
    so sánh _, _ hay nhất`,
  ja: '_ 初心者, _ おすすめ, _ コツ, _ 簡単, _ 解説, _ 入門, _ 基本, _ 比較, _ ランキング, _ 失敗, _ まとめ',
  'zh-Hans': '_ 教程, _ 入门, _ 技巧, _ 推荐, _ 新手, _ 评测, _ 攻略, _ 基础, _ 讲解, _ 对比, _ 合集',
  'zh-Hant': '_ 教學, _ 入門, _ 技巧, _ 推薦, _ 新手, _ 評測, _ 攻略, _ 基礎, _ 講解, _ 比較, _ 合集',
  ko: '_ 초보, _ 추천, _ 꿀팁, _ 방법, _ 후기, _ 기초, _ 비교, _ 리뷰, _ 입문, _ 강의, _ 모음',
  ru: `_ для начинающих, _ советы, _ обзор, _ с нуля, _ ошибки, _ секреты, _ уроки, _ пошагово, _ лайфхаки, _ отзывы,
    _ сравнение, _ идеи`,
  uk: `_ для початківців, _ поради, _ огляд, _ з нуля, _ помилки, _ секрети, _ уроки, _ покроково, _ відгуки, _ ідеї,
    _ українською`,
  ar: '_ للمبتدئين, شرح _, نصائح _, أفضل _, _ خطوة بخطوة, تعلم _, أسرار _, أخطاء _, أساسيات _, _ من الصفر, أفكار _',
  fa: 'آموزش _, بهترین _, _ برای مبتدیان, نکات _, ترفند _, بررسی _, _ چیست, _ از صفر, راهنمای _, _ آسان, مقایسه _',
  he: '_ למתחילים, מדריך _, _ טיפים, _ הסבר, _ סקירה, _ שלב אחר שלב, _ טעויות, _ רעיונות, _ השוואה, _ המלצות, _ בעברית',
  hi: `_ टिप्स, _ की जानकारी, _ के फायदे, _ क्या है, _ का तरीका, _ हिंदी में, _ के नुकसान, आसान _, _ सीखें, _ ट्रिक्स,
    _ गाइड`,
  th: '_ มือใหม่, สอน _, รีวิว _, เทคนิค _, วิธี _, _ ง่ายๆ, _ พื้นฐาน, แนะนำ _, เคล็ดลับ _, _ คืออะไร, ไอเดีย _',
  el: `_ για αρχάριους, _ συμβουλές, _ οδηγός, _ βήμα βήμα, _ μυστικά, _ λάθη, _ ιδέες, _ μαθήματα, _ κόλπα, _ σύγκριση,
    _ εύκολα`,
};
/** Words that Japanese and Chinese share, for a seed whose characters could be either. */
const HAN = '_ 入門, _ 方法, _ 基本, _ 比較, _ 初級, _ 基礎, _ 講座, _ 知識, _ 失敗, _ 練習, _ 種類';

/** Each script with its languages, the likeliest first. One with no patterns above gets no variations. */
const SCRIPTS: [letters: RegExp, languages: string[], otherwise?: string][] = [
  [/[\u3040-\u30FF]/, ['ja']],
  [/[\u3400-\u9FFF]/, ['ja', 'zh-Hans', 'zh-Hant'], HAN],
  [/[\uAC00-\uD7AF]/, ['ko']],
  [/[іїєґ]/, ['uk']],
  [/[\u0400-\u04FF]/, ['ru', 'uk']],
  [/[ٹڈڑےںھہ]/, ['ur']],
  [/[پچژگکی]/, ['fa', 'ur']],
  [/[\u0600-\u06FF]/, ['ar', 'fa', 'ur']],
  [/[\u0590-\u05FF]/, ['he']],
  [/[\u0900-\u097F]/, ['hi']],
  [/[\u0E00-\u0E7F]/, ['th']],
  [/[\u0370-\u03FF]/, ['el']],
  [/(?![\u0000-\u024F\u1E00-\u1EFF])\p{L}/u, []],
];
const LATIN_LANGUAGES = ['es', 'pt', 'fr', 'de', 'it', 'nl', 'pl', 'tr', 'id', 'vi'];

function englishPatterns(seed: string): string[] {
  if (NAMES_FORMAT.test(seed)) return /\breviews?$/.test(seed) ? REVIEW : FORMAT;
  if (termsOf(seed).length > MOST_TERMS_IN_CLAUSE) return LONG;
  return NOUN.filter((pattern) => pattern !== 'best _' || TAKES_BEST.test(seed));
}

function patternsFor(seed: string, language: string): { patterns: string[]; subject: string } {
  const script = SCRIPTS.find(([letters]) => letters.test(seed));
  if (script) {
    const [, languages, otherwise] = script;
    const table = languages.includes(language)
      ? IN_LANGUAGE[language]
      : (otherwise ?? IN_LANGUAGE[languages[0] ?? '']);
    return { patterns: table ? listOf(table) : [], subject: seed };
  }
  const shape = shapeOf(seed);
  if (shape.kind === 'task') return { patterns: TASK, subject: shape.action };
  if (shape.kind === 'sentence') return { patterns: SENTENCE, subject: seed.replace(/\?$/, '') };
  const table = LATIN_LANGUAGES.includes(language) && IN_LANGUAGE[language];
  return { patterns: table ? listOf(table) : englishPatterns(seed), subject: seed };
}

function filled(patterns: readonly string[], subject: string): string[] {
  const subjectText = indexText(subject);
  const repeatsSubject = (term: string): boolean => shareFound([term], subjectText) === 1;
  const hasAudience = !isUnspaced(subject) && / for /.test(subject);
  return patterns
    .filter(
      (pattern) => !termsOf(pattern).some(repeatsSubject) && !(hasAudience && pattern.includes(' for ')),
    )
    .map((pattern) => pattern.replace('_', () => subject));
}

/** Prefix and suffix variations that read naturally, in the seed's own script. */
export function variationsOf(seed: string, language: string): string[] {
  const { patterns, subject } = patternsFor(seed, language);
  return filled(patterns, subject).filter((phrase) => phrase !== seed);
}

/** Variations that suit only some subjects, as "gameplay" does a game. Use one only where videos bear it out. */
export function nicheVariationsOf(seed: string, year: number): string[] {
  if (shapeOf(seed).kind !== 'noun' || /\b20\d\d\b/.test(seed)) return [];
  const kinds = filled(KINDS, seed);
  const namesKind = NAMES_FORMAT.test(seed) || kinds.length < KINDS.length;
  const takesKind = isLatinScript(seed) && !namesKind && termsOf(seed).length <= MOST_TERMS_IN_CLAUSE;
  return [...(takesKind ? kinds : []), `${seed} ${year}`];
}

export function isLatinScript(text: string): boolean {
  return !SCRIPTS.some(([letters]) => letters.test(text));
}
