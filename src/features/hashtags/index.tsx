import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { AUTHOR_NOTES, ResultFrame } from '@/components/ResultFrame';
import type { ResultProps, Tool, ToolScreenProps } from '@/components/tool';
import { ToolScreen } from '@/components/ToolScreen';
import { SectionLabel, Type } from '@/components/Type';
import { useTakeAway } from '@/components/useTakeAway';
import { useToolField } from '@/components/useToolField';
import { useToolRun } from '@/components/useToolRun';
import { topicInput } from '@/domain/inputs';

import { generateHashtags } from './generateHashtags';

function HashtagsResult({ entry: { output } }: ResultProps<'hashtags'>): ReactElement {
  const { copy, share } = useTakeAway();
  const groups = output.groups.map(({ name, hashtags }) => ({ name, text: hashtags.join(' ') }));
  return (
    <ResultFrame
      sample={false}
      copyText={groups.map(({ text }) => text).join(' ')}
      credit="These are suggestions, not measured trends."
    >
      <Type voice="note">{AUTHOR_NOTES[output.author]}</Type>
      {groups.map(({ name, text }) => (
        <Card key={name} testID="hashtag-group" style={{ gap: 0, paddingTop: 2 }}>
          <Row gap={0}>
            <Column fill>
              <SectionLabel>{name}</SectionLabel>
            </Column>
            <IconButton icon="copy-outline" label={`Copy ${name} hashtags`} onPress={() => copy(text)} />
            <IconButton icon="share-outline" label={`Share ${name} hashtags`} onPress={() => share(text)} />
          </Row>
          <Type selectable style={{ lineHeight: 25 }}>
            {text}
          </Type>
        </Card>
      ))}
    </ResultFrame>
  );
}

function HashtagsScreen({ tool }: ToolScreenProps): ReactElement {
  const run = useToolRun(generateHashtags);
  const field = useToolField(topicInput, run.start);
  return (
    <ToolScreen
      tool={tool}
      input={{ field, label: 'Topic', placeholder: 'Your video’s topic', runLabel: 'Generate hashtags' }}
      run={run}
      Result={HashtagsResult}
      intro="Get three groups of hashtags for a topic."
      suggests="topics"
      skeleton="chips"
    />
  );
}

export const hashtagsTool: Tool<'hashtags'> = {
  id: 'hashtags',
  name: 'Hashtags',
  blurb: 'Trending, niche, Shorts',
  icon: 'flash-outline',
  Screen: HashtagsScreen,
  Result: HashtagsResult,
};
