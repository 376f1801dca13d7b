import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/sheet/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { firstMessage, seedInput } from '@/domain/input/inputs';
import { hasPhrase, type Idea } from '@/domain/model/keywordRun';
import { useAppDispatch, useAppSelector, useSelectorNow } from '@/store/hooks';
import { selectSearchesLeft } from '@/store/selectors';
import type { OpenRun } from '@/store/slices/keywordRuns';

import { scoresOf } from '../scoring/assessment';
import { addIdea } from '../run/runActions';
import { ScoreRing } from './ScoreRing';
import { ORIGINS, sentenceFor } from './wording';

function IdeaLine({
  idea,
  run,
  onChoose,
}: {
  idea: Idea;
  run: OpenRun;
  onChoose(idea: Idea): void;
}): ReactElement {
  const channelSize = useAppSelector((state) => state.settings.channelSize);
  const row = run.entry.output.rows.find(({ phrase }) => phrase === idea.phrase);
  const scores = row ? scoresOf(row, channelSize) : null;
  const status = row && sentenceFor(row, scores, run.scoring.includes(idea.phrase));
  // An idea stays in its place once chosen, so that a second tap cannot land on its neighbour.
  return (
    <Touchable
      testID="idea"
      aria-label={row ? `${idea.phrase}: added. ${status}` : `Score ${idea.phrase}`}
      onPress={() => onChoose(idea)}
    >
      <Row>
        <Column fill gap={0}>
          <Text voice="smallName">{idea.phrase}</Text>
          <Text voice="note">{status ? `Added. ${status}` : ORIGINS[idea.origin]}</Text>
        </Column>
        {row ? (
          <ScoreRing scores={scores} size={36} />
        ) : (
          <Icon name="add-circle-outline" size={26} color="accentText" />
        )}
      </Row>
    </Touchable>
  );
}

export function MoreIdeasSheet({ run, onClose }: { run: OpenRun; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const left = useSelectorNow(selectSearchesLeft);
  const [typed, setTyped] = useState<{ text: string; error?: string }>({ text: '' });
  const { rows, moreIdeas, source } = run.entry.output;
  const own = rows.filter((row) => row.origin === 'typed').reverse();
  const choose = (idea: Idea): void => void dispatch(addIdea(run.entry, idea));

  function addOwn(): void {
    const { data: phrase, error } = seedInput(run.entry.output.locale.language).safeParse(typed.text);
    if (error) return setTyped({ ...typed, error: firstMessage(error) });
    if (hasPhrase(run.entry.output, phrase)) {
      return setTyped({ ...typed, error: 'That phrase is already in the list' });
    }
    choose({ phrase, origin: 'typed' });
    setTyped({ text: '' });
  }

  return (
    <Sheet
      title="More ideas"
      subtitle={
        source === 'live'
          ? `Each costs one search when you choose it. ${left} left today.`
          : 'From sample data.'
      }
      onClose={onClose}
    >
      <Field
        testID="own-phrase"
        icon="create-outline"
        label="Your own phrase"
        placeholder="Type your own phrase"
        value={typed.text}
        error={typed.error}
        onChangeText={(text) => setTyped({ text })}
        onSubmitEditing={addOwn}
        beside={<Button iconOnly icon="add" label="Score your phrase" onPress={addOwn} />}
      />
      {[...own, ...moreIdeas.filter(({ phrase }) => !own.some((row) => row.phrase === phrase))].map(
        (idea) => (
          <IdeaLine key={idea.phrase} idea={idea} run={run} onChoose={choose} />
        ),
      )}
      {moreIdeas.length === 0 && (
        <Text voice="note">
          {run.jobs > 0
            ? 'Ideas appear when the run ends.'
            : 'The videos fetched so far suggest nothing more.'}
        </Text>
      )}
    </Sheet>
  );
}
