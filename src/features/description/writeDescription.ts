import { toHashtags, topicHashtags } from '@/domain/metadata/hashtag';
import type { OutputOf } from '@/domain/model/history';
import { withSafeBrackets } from '@/domain/input/phrase';
import { asHeading, framed, shortened } from '@/domain/language/prose';
import { askedAction } from '@/domain/language/topicShape';
import { characterCount } from '@/utils/text';

import type { DescriptionBrief } from './form';

export const DESCRIPTION_LIMIT = 5000;
const HOOK_LENGTH = 150;
const LONGEST_MODEL_BODY = 2000;
const HASHTAG_COUNT = 3;

type Sections = Omit<OutputOf<'description'>, 'author' | 'keywords'>;

// As in titles, what the creator typed stands apart from our sentences, so that it need not fit their grammar.
const HOW_TO = {
  hook: '_: This video takes you through it, and shows what to watch out for on the way.',
  hashtags: ['howto', 'tutorial', 'stepbystep'],
};
const ANY_TOPIC = {
  hook: '_: Here is what matters most and what is easy to miss, all in one video.',
  hashtags: ['newvideo', 'mustwatch', 'explore'],
};
const SHORT_HOOK = '_: It is all here, in one video.';

function templateBody(keywords: readonly string[]): string {
  return [
    'We start with the big picture, go through the details that make the most difference, and finish with what is worth remembering.',
    ...(keywords.length > 0 ? [`In this video: ${keywords.join(', ')}`] : []),
    'Have a question, or a thought of your own? Leave it in the comments. If you enjoyed this, like the video and subscribe for more.',
  ].join('\n\n');
}

/** The sections that are the creator's own words. */
export function typedSections({
  chapters,
  socials,
}: DescriptionBrief): Pick<Sections, 'timestamps' | 'socials'> {
  return {
    timestamps: chapters.map(withSafeBrackets),
    socials: socials.map((line) => withSafeBrackets(line.replace(/<(https?:\S+)>/g, '$1'))),
  };
}

/** `answer` is the model's hook and paragraphs, or empty. `fromModel` counts which of hook and body it supplied. */
export function writeDescription(
  brief: DescriptionBrief,
  language: string,
  answer: readonly string[],
): { sections: Sections; fromModel: number } {
  const written = answer.join('\n\n');
  const [opening = ''] = written.split('\n\n');
  // An opening too long for the hook is not cut: it leads the body instead.
  const hook = characterCount(opening) <= HOOK_LENGTH ? opening : '';
  const body = shortened(written.slice(hook.length).trim(), LONGEST_MODEL_BODY);

  const template = askedAction(brief.topic) ? HOW_TO : ANY_TOPIC;
  const heading = asHeading(brief.topic, language);
  const hasRoom = characterCount(framed(template.hook, heading)) <= HOOK_LENGTH;
  const [own = '', ...others] = topicHashtags(brief.topic, language);
  const hashtags = toHashtags([own, ...brief.keywords, ...others, ...template.hashtags], language);
  return {
    sections: {
      hook: withSafeBrackets(hook || framed(hasRoom ? template.hook : SHORT_HOOK, heading)),
      body: withSafeBrackets(body || templateBody(brief.keywords)),
      hashtags: hashtags.slice(0, HASHTAG_COUNT),
      ...typedSections(brief),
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
