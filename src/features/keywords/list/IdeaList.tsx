import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, listFieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { SectionLabel, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { firstMessage } from '@/domain/input/inputs';
import type { Idea, KeywordRun } from '@/domain/model/keywordRun';
import { dotted, exactCost } from '@/utils/format';

import { originInWords } from '../components/wording';
import { runInput } from '../ideas/runRequest';
import { lacksPhrase } from '../run/runRules';
import { useFromRuns } from '../run/useRuns';

interface Props {
  run: KeywordRun;
  ticked: readonly Idea[];
  onToggle(phrase: string): void;
  onScore(ideas: Idea[]): void;
}

/** "Score 3 · 3 searches". */
export function useScoreLabel(run: KeywordRun, phrases: readonly string[]): string {
  const cost = useFromRuns((runs) => runs.costToAdd(run, phrases));
  return dotted(`Score ${phrases.length}`, exactCost(cost));
}

function OwnPhrases({ run, onScore }: Pick<Props, 'run' | 'onScore'>): ReactElement {
  const [typed, setTyped] = useState<{ text: string; error?: string }>({ text: '' });
  const { data, error } = runInput(run.locale.language).safeParse(typed.text);
  const phrases = data?.phrases.filter((phrase) => lacksPhrase(run, phrase)) ?? [];
  const label = useScoreLabel(run, phrases);

  function submit(): void {
    if (phrases.length === 0)
      return setTyped({ ...typed, error: error ? firstMessage(error) : 'That is already in the list' });
    onScore(phrases.map((phrase) => ({ phrase, origin: 'typed' })));
    setTyped({ text: '' });
  }

  return (
    <Field
      {...listFieldProps(typed.text)}
      testID="own-phrase"
      icon="create-outline"
      label="Your own phrases"
      placeholder="Add your own phrases"
      value={typed.text}
      error={typed.error}
      hint={phrases.length > 0 ? label : undefined}
      onChangeText={(text) => setTyped({ text })}
      onSubmitEditing={submit}
      beside={<Button iconOnly kind="secondary" icon="add" label="Score your phrases" onPress={submit} />}
    />
  );
}

/** The ideas that no search has been spent on, for Choose phrases and More ideas alike. */
export function IdeaList({ run, ticked, onToggle, onScore }: Props): ReactElement {
  return (
    <Column>
      <SectionLabel>Ideas, not scored yet</SectionLabel>
      {run.moreIdeas.length > 0 && (
        <Card style={{ gap: 4, paddingVertical: 8 }}>
          {run.moreIdeas.map((idea) => (
            <Touchable
              key={idea.phrase}
              testID="idea-row"
              role="checkbox"
              aria-checked={ticked.includes(idea)}
              onPress={() => onToggle(idea.phrase)}
            >
              <Row>
                <Column fill gap={0}>
                  <Text voice="smallName">{idea.phrase}</Text>
                  <Text voice="note">{originInWords(idea)}</Text>
                </Column>
                <Icon
                  name={ticked.includes(idea) ? 'checkmark-circle' : 'ellipse-outline'}
                  color={ticked.includes(idea) ? 'accentText' : 'softInk'}
                  size={26}
                />
              </Row>
            </Touchable>
          ))}
        </Card>
      )}
      <OwnPhrases run={run} onScore={onScore} />
    </Column>
  );
}
