import { toHashtags, topicHashtags } from '@/domain/metadata/hashtag';
import type { OutputOf } from '@/domain/model/history';
import { withSafeBrackets } from '@/domain/input/phrase';
import { inPlainCase, inTitleCase, shortened } from '@/domain/language/prose';
import { shapeOf } from '@/domain/language/topicShape';
import { characterCount } from '@/utils/text';

import type { DescriptionBrief } from './form';

export const DESCRIPTION_LIMIT = 5000;
const HOOK_LENGTH = 150;
const LONGEST_MODEL_BODY = 2000;

type Sections = Omit<OutputOf<'description'>, 'author'>;

function inWords(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

function templateHook(topic: string): string {
  const shape = shapeOf(topic);
  const heading = /[?!.]$/.test(topic) ? inTitleCase(topic) : `${inTitleCase(topic)}:`;
  const hook = {
    task: `Want to ${inPlainCase(shape.kind === 'task' ? shape.action : topic)}? This video takes you through it step by step, with the mistakes to avoid on the way.`,
    sentence: `${heading} Here is the whole story, in plain words.`,
    noun: `${heading} What matters, what doesn't, and how to get the most out of it, all in one video.`,
  }[shape.kind];
  return characterCount(hook) <= HOOK_LENGTH ? hook : `${heading} All you need to know, in one video.`;
}

function templateBody(keywords: readonly string[]): string[] {
  const covered = keywords.length > 0 ? ` Along the way, we cover ${inWords(keywords)}.` : '';
  return [
    `We start with the basics, go through the details that make the biggest difference, and finish with clear takeaways that you can use today.${covered}`,
    'Have a question, or a tip of your own? Leave it in the comments. If this helped, like the video and subscribe for more.',
  ];
}

/** `answer` is the model's hook and paragraphs, or empty. `fromModel` counts which of hook and body it supplied. */
export function writeDescription(
  brief: DescriptionBrief,
  answer: readonly string[],
): { sections: Sections; fromModel: number } {
  const [opening = '', ...rest] = answer;
  // An opening too long for the hook is not cut: it leads the body instead.
  const hook = characterCount(opening) <= HOOK_LENGTH ? opening : '';
  const body = shortened((hook ? rest : answer).join('\n\n'), LONGEST_MODEL_BODY);
  const [ownHashtag = '', ...wordHashtags] = topicHashtags(brief.topic);
  return {
    sections: {
      hook: withSafeBrackets(hook || templateHook(brief.topic)),
      body: withSafeBrackets(body || templateBody(brief.keywords).join('\n\n')),
      timestamps: brief.chapters.map(withSafeBrackets),
      hashtags: toHashtags([ownHashtag, ...brief.keywords, ...wordHashtags, 'tips', 'guide', 'howto']).slice(
        0,
        3,
      ),
      socials: brief.socials.map((line) => withSafeBrackets(line.replace(/<(https?:\S+)>/g, '$1'))),
    },
    fromModel: Number(hook !== '') + Number(body !== ''),
  };
}

export function descriptionParts({
  hook,
  body,
  timestamps,
  hashtags,
  socials,
}: Sections): { name: string; text: string }[] {
  return [
    { name: 'Hook', text: hook },
    { name: 'Body', text: body },
    { name: 'Timestamps', text: timestamps.join('\n') },
    { name: 'Hashtags', text: hashtags.join(' ') },
    { name: 'Socials', text: socials.join('\n') },
  ].filter(({ text }) => text !== '');
}
