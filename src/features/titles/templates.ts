import type { Tone } from '@/domain/model/history';

export interface ToneTemplates {
  /** Around a thing or an activity: "iPhone 17", "Home Workout". */
  noun: string[];
  /** Around an action: "Bake Sourdough". */
  task: string[];
  /** The topic stands as a heading, which suits any shape. There are ten, so that they alone are enough. */
  any: string[];
}

const lines = (text: string): string[] => text.trim().split(/\s*\n\s*/);

/** "_" stands for the topic. */
export const TEMPLATES: Record<Tone, ToneTemplates> = {
  Curious: {
    noun: lines(`
      The Truth About _ (It Surprised Me)
      The _ Secret Hiding in Plain Sight
      Is the _ Hype Real? I Had to Find Out`),
    task: lines(`
      What Happens When You _ for 30 Days?
      Is There a Secret Way to _?
      Why Is It So Hard to _? (I Found Out)`),
    any: lines(`
      _: What Nobody Tells You (Until Now)
      _: The 1 Detail Everyone Misses
      _: I Tested 3 Popular Claims [Honest Results]
      _: The Surprising Part Comes Last
      _: What Are the Experts Not Saying?
      _: The Hidden Side You Never See
      _: Have We Had It Wrong All Along?
      _: 5 Questions I Finally Got Answered
      _: I Looked Closer and Found This
      _: Myth or Truth? (You Decide)`),
  },
  Educational: {
    noun: lines(`
      _ Explained in 10 Minutes (Simple Guide)
      The Complete _ Guide, from Zero to Confident
      _ Basics: What to Know Before You Start`),
    task: lines(`
      How to _ in 5 Simple Steps (Full Tutorial)
      Learn to _: A Complete Walkthrough
      The Easy Way to _ (No Experience Needed)`),
    any: lines(`
      _: A Step-by-Step Guide [Start Here]
      _: The 3 Essential Ideas, Made Simple
      _: Everything You Need to Know
      _: A 15-Minute Crash Course (With Examples)
      _: Common Mistakes and How to Fix Them
      _: Your Questions, Answered Clearly
      _: From First Steps to Advanced
      _: What Works and Why (Proven Methods)
      _: Lesson 1, the Fundamentals
      _: A Plain-English Introduction`),
  },
  Listicle: {
    noun: lines(`
      7 _ Tips I Wish I Had Known Sooner
      5 _ Mistakes to Avoid (And Easy Fixes)
      10 _ Secrets, Ranked from Worst to Best`),
    task: lines(`
      7 Simple Ways to _ (Ranked)
      5 Mistakes People Make When They _
      10 Things to Know Before You _`),
    any: lines(`
      _: 9 Essential Things to Know [Checklist]
      _: Top 5 Questions, Answered Fast
      _: 6 Myths You Can Stop Believing
      _: 12 Quick Tips in Under 10 Minutes
      _: 3 Lessons I Learned the Hard Way
      _: 8 Surprising Facts (With Proof)
      _: 4 Dos and 4 Don'ts for Beginners
      _: My 10 Best Takeaways
      _: 5 Details Most People Miss
      _: 7 Rules Worth Remembering`),
  },
  Urgent: {
    noun: lines(`
      Stop Making This _ Mistake (Fix It Today)
      _ Warning: Watch This Before You Start
      The _ Advice You Need Right Now`),
    task: lines(`
      Don't _ Until You Watch This (Warning)
      How to _ Today: No More Waiting
      About to _? Stop and Check These 3 Things`),
    any: lines(`
      _: Watch This Before It's Too Late
      _: 3 Things to Check Right Now [Quick Guide]
      _: Stop Getting This Wrong
      _: The Mistake That Costs You Every Day
      _: Don't Wait Another Week
      _: What You Need to Know in 5 Minutes
      _: Start Now, Thank Yourself Later
      _: 1 Warning You Can't Ignore
      _: Catch Up Fast (Essential Points Only)
      _: Why Today Is the Day to Act`),
  },
  Emotional: {
    noun: lines(`
      My Honest _ Story (The Highs and Lows)
      The _ Moment I Will Never Forget
      30 Days into My _ Journey, I Nearly Quit`),
    task: lines(`
      I Finally Learned to _ (And I Cried)
      I Was Afraid to _ Until This Happened
      Learning to _ Changed More Than I Expected`),
    any: lines(`
      _: Why This Means So Much to Me
      _: What I Wish Someone Had Told Me
      _: It Finally Makes Sense (My Story)
      _: For Anyone Who Feels Like Giving Up
      _: 1 Year Later, the Honest Truth
      _: I Didn't Expect to Feel This Way
      _: The Day Everything Changed
      _: A Letter to My Younger Self
      _: 3 Moments That Kept Me Going
      _: You Are Not Alone in This`),
  },
  Funny: {
    noun: lines(`
      _ vs. Me: Guess Who Won (Not Me)
      If _ Ads Were Actually Honest
      The 5 Types of _ People You Will Meet`),
    task: lines(`
      I Tried to _ and It Went Terribly (Epic Fail)
      How Not to _: A 10-Step Disaster
      Watch Me _ with Zero Talent`),
    any: lines(`
      _: Expectation vs. Reality [Gone Wrong]
      _: Explained by Someone Who Panicked
      _: My 7 Worst Ideas So Far
      _: What Could Possibly Go Wrong?
      _: A Very Serious Investigation (Not Really)
      _: 3 Tries, 0 Dignity Left
      _: Mistakes Were Made, Mostly by Me
      _: The Guide Nobody Asked For
      _: Even My Cat Is Judging Me
      _: Confidence 100, Skill 0`),
  },
};
