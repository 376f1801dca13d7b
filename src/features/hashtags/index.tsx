import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { AUTHOR_NOTES, ResultFrame } from '@/components/tool/ResultFrame';
import type { ResultProps, Tool, ToolScreenProps } from '@/components/tool/types';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useCopyAndShare } from '@/components/tool/useCopyAndShare';
import { useToolField } from '@/components/tool/useToolField';
import { useToolRun } from '@/components/tool/useToolRun';
import { topicInput } from '@/domain/input/inputs';

import { generateHashtags } from './generateHashtags';

function HashtagsResult({ entry: { output } }: ResultProps<'hashtags'>): ReactElement {
  const { copy, share } = useCopyAndShare();
  const groups = output.groups.map(({ name, hashtags }) => ({ name, text: hashtags.join(' ') }));
  return (
    <ResultFrame
      sample={false}
      copyText={groups.map(({ text }) => text).join(' ')}
      credit="These are suggestions, not measured trends."
    >
      <Text voice="note">{AUTHOR_NOTES[output.author]}</Text>
      {groups.map(({ name, text }) => (
        <Card key={name} testID="hashtag-group" style={{ gap: 0, paddingTop: 2 }}>
          <Row gap={0}>
            <Column fill>
              <SectionLabel>{name}</SectionLabel>
            </Column>
            <IconButton icon="copy-outline" label={`Copy ${name} hashtags`} onPress={() => copy(text)} />
            <IconButton icon="share-outline" label={`Share ${name} hashtags`} onPress={() => share(text)} />
          </Row>
          <Text selectable style={{ lineHeight: 25 }}>
            {text}
          </Text>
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
