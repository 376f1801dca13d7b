import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { AUTHOR_NOTES, ResultFrame } from '@/components/tool/ResultFrame';
import { Segmented } from '@/components/ui/Segmented';
import type { ResultProps, Tool, ToolScreenProps } from '@/components/tool/types';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { Text } from '@/components/ui/Text';
import { useCopyAndShare } from '@/components/tool/useCopyAndShare';
import { useToolField } from '@/components/tool/useToolField';
import { useToolRun } from '@/components/tool/useToolRun';
import { Tone } from '@/domain/model/history';
import { topicInput } from '@/domain/input/inputs';
import { dotted } from '@/utils/format';

import { generateTitles } from './generateTitles';

const TONES = Tone.options.map((tone) => ({ value: tone, label: tone }));

function TitlesResult({ entry: { output } }: ResultProps<'titles'>): ReactElement {
  const { copy } = useCopyAndShare();
  return (
    <ResultFrame
      sample={false}
      copyText={output.titles.map(({ text }) => text).join('\n')}
      credit="Stars are a rule of thumb: one to start, and one each for a number, a power word, 40–70 characters, a bracket and the keyword in the first 40."
    >
      <Text voice="note">{`${output.tone} tone. ${AUTHOR_NOTES[output.author]}`}</Text>
      {output.titles.map(({ text, stars, merits }) => (
        <Card key={text} testID="title-row" style={{ paddingRight: 0 }}>
          <Row gap={0}>
            <Column fill gap={3}>
              <Text selectable voice="name" testID="title-text">
                {text}
              </Text>
              <Text role="img" aria-label={`${stars} of 5 stars`} color="accentText">
                {'★'.repeat(stars).padEnd(5, '☆')}
              </Text>
              {merits.length > 0 && <Text voice="measure">{dotted(...merits)}</Text>}
            </Column>
            <IconButton icon="copy-outline" label={`Copy ${text}`} onPress={() => copy(text)} />
          </Row>
        </Card>
      ))}
    </ResultFrame>
  );
}

function TitlesScreen({ tool }: ToolScreenProps): ReactElement {
  const [tone, setTone] = useState<Tone>('Curious');
  const run = useToolRun(generateTitles);
  const field = useToolField(topicInput, (topic) => run.start({ topic, tone }));

  function chooseTone(next: Tone): void {
    setTone(next);
    if (!run.entry && !run.pending) return;
    const topic = topicInput.safeParse(field.value).data;
    if (topic) run.start({ topic, tone: next });
    // The field says what is wrong, and its refusal takes the old tone's titles away.
    else field.submit();
  }

  return (
    <ToolScreen
      tool={tool}
      input={{ field, label: 'Topic', placeholder: 'Your video’s topic', runLabel: 'Generate titles' }}
      controls={<Segmented label="Tone" options={TONES} value={tone} onChoose={chooseTone} />}
      run={run}
      Result={TitlesResult}
      intro="Pick a tone and type a topic."
      suggests="topics"
      skeleton="rows"
    />
  );
}

export const titlesTool: Tool<'titles'> = {
  id: 'titles',
  name: 'Title Generator',
  blurb: 'Ten rated titles',
  icon: 'text-outline',
  Screen: TitlesScreen,
  Result: TitlesResult,
};
