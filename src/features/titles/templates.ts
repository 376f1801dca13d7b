import type { Tone } from '@/domain/model/history';
import { listOf } from '@/utils/collections';

const lines = (text: string): string[] => text.trim().split(/\s*\n\s*/);
const asides = (words: string): string[] => listOf(words).map((aside) => `_ (${aside})`);

/**
 * "_" stands for the topic. Punctuation always sets it apart, since no rule can tell whether it would fit inside a
 * sentence. The short ones at the end of each tone serve a long topic, or stand in for one that repeats its words.
 */
export const TEMPLATES: Record<Tone, string[]> = {
  Curious: lines(`
    _: What Nobody Tells You (Until Now)
    The Truth Surprised Me | _
    _: The 1 Detail Everyone Misses
    _ (The Secret Hiding in Plain Sight)
    _: I Tested 3 Popular Claims [Honest Results]
    Is the Hype Real? | _
    _: Have We Had It Wrong All Along?
    _ (The Surprising Part Comes Last)
    _: 5 Questions I Finally Got Answered
    _: The Hidden Side You Never See
    _: Myth or Fact?
    _ (A Closer Look)
    _: What's the Catch?`).concat(asides('Who Knew?, Revealed, Uncovered, Decoded, Tested, Solved, Really?')),
  Educational: lines(`
    _: A Step-by-Step Guide [Start Here]
    _ (Explained in 10 Minutes)
    _: The 3 Essential Ideas, Made Simple
    The Complete Picture | _
    _: Everything You Need to Know
    _: Common Mistakes and How to Fix Them
    _ (A Quick Crash Course, with Examples)
    Your Questions, Answered | _
    _: What Works and Why (Proven Methods)
    _: Lesson 1, the Fundamentals
    _: An Easy Introduction
    _ (The Basics)
    _: Key Points`).concat(asides('In Depth, Explained, Overview, Summary, Primer, Recap, FAQ')),
  Listicle: lines(`
    _: 7 Tips I Wish I Had Known Sooner
    _: 5 Mistakes to Avoid (And Easy Fixes)
    10 Secrets, Ranked | _
    _: 9 Essential Things to Know [Checklist]
    _ (6 Myths You Can Stop Believing)
    _: Top 5 Questions, Answered Fast
    8 Surprising Facts | _
    _: 3 Lessons I Learned the Hard Way
    _ (5 Details Most People Miss)
    _: My 10 Best Takeaways
    _: 4 Dos and Don'ts
    _: 7 Golden Rules
    _ (6 Key Points)`).concat(asides('12 Ideas, 5 Facts, 3 Truths, 9 Tips, 4 Myths, Top 10, Ranked')),
  Urgent: lines(`
    _: Watch This Before It's Too Late
    _: 3 Things to Check Right Now [Quick Guide]
    Stop Scrolling! | _
    _ (1 Warning You Can't Ignore)
    _: The Mistake That Costs You Every Day
    _: What You Need to Know in 5 Minutes
    Don't Wait Another Week | _
    _: Catch Up Fast (Essential Points Only)
    _ (Start Now, Thank Yourself Later)
    _: Why Today Is the Day to Act
    _: Time Is Running Out
    _ (Don't Miss Out)
    _: Last Chance`).concat(asides('Urgent, Watch Now, Act Fast, Heads Up, Warning, Hurry, Alert')),
  Emotional: lines(`
    _: My Honest Story (The Highs and Lows)
    _: The Moment I Will Never Forget
    I Nearly Gave Up | _
    _ (Why This Means So Much to Me)
    _: What I Wish Someone Had Told Me
    _: 1 Year Later, the Whole Truth
    It Finally Makes Sense | _
    _ (I Didn't Expect to Feel This Way)
    _: 3 Memories That Kept Me Going
    _: The Day Everything Changed
    _: You Are Not Alone
    _ (From the Heart)
    _: No Regrets`).concat(asides('I Cried, My Story, At Last, Thank You, So Proud, It Hurt, Raw')),
  Funny: lines(`
    _: Expectation vs. Reality [Gone Wrong]
    _ (Explained by Someone Who Panicked)
    3 Tries, 0 Dignity Left | _
    _: What Could Possibly Go Wrong?
    _: A Very Serious Investigation (Not Really)
    _: My 7 Worst Ideas So Far
    Even My Cat Is Judging Me | _
    _ (Mistakes Were Made, Mostly by Me)
    _: The Epic Guide Nobody Asked For
    _: Confidence 100, Skill 0
    _: Pure Chaos
    _ (Send Help)
    _: I Blame Gravity`).concat(asides('Oops, Epic Fail, Why Me?, My Bad, Sorry, Yikes, Uh-Oh')),
};
