import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { SampleSuggestions } from '@/components/tool/SampleSuggestions';
import { ToolInput } from '@/components/tool/ToolInput';
import type { ToolScreenProps } from '@/components/tool/types';
import { useToolField } from '@/components/tool/useToolField';
import { IconButton, TextButton } from '@/components/ui/Button';
import { listFieldProps } from '@/components/ui/Field';
import { Page, Pinned, Row } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useAppNavigation, useToolParams } from '@/navigation/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useSavedEntry } from '@/store/useSavedEntry';
import { dotted, exactCost, highestCost } from '@/utils/format';

import { CostLine } from '../components/CostLine';
import { useRunInput } from '../components/useRunInput';
import { type RunRequest, textOf } from '../ideas/runRequest';
import { Shortlist } from '../list/Shortlist';
import { refreshMyChannel } from '../options/myChannel';
import { OptionsSheet } from '../options/OptionsSheet';
import { isAtWork } from '../run/KeywordRuns';
import { useFromRuns, useRuns, useStartCost } from '../run/useRuns';
import { KeywordResult } from './KeywordResult';
import { StartingPoints } from './StartingPoints';

/** What the cost line prices until something is typed. */
const ANY_SEED: RunRequest = { mode: 'auto', phrases: [''] };

function ChooseButton({
  request,
  onPress,
}: {
  request: RunRequest;
  onPress(request: RunRequest): void;
}): ReactElement {
  const label = dotted('Choose phrases', exactCost(useStartCost(request)));
  return (
    <Row style={{ marginVertical: -8 }}>
      <TextButton testID="choose-phrases" label={label} onPress={() => onPress(request)} />
    </Row>
  );
}

function ArrowCost({ request }: { request: RunRequest }): ReactElement {
  return <Text voice="note">{dotted('The arrow chooses for you', highestCost(useStartCost(request)))}</Text>;
}

export function KeywordScreen({ tool }: ToolScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runs = useRuns();
  const [showingOptions, setShowingOptions] = useState(false);
  const [isTyping, setTyping] = useState(false);

  // The run on screen is named in the address, so that a reload finds it again without spending anything.
  const { entry: key = '' } = useToolParams();
  const saved = useSavedEntry(key);
  const entry = saved?.tool === 'keywords' ? saved : undefined;
  useEffect(() => void dispatch(refreshMyChannel()), [dispatch, key]);

  async function start(request: RunRequest): Promise<void> {
    Keyboard.dismiss();
    setTyping(false);
    navigation.setParams({ q: textOf(request), entry: await runs.start(request) });
  }

  const rule = useRunInput();
  const field = useToolField(rule, start);
  const request = rule.safeParse(field.value).data;
  // Not only a new seed starts a new run: so do new options, and the end of the six hours.
  const wouldStartAnew = useFromRuns(() => !request || runs.recentKey(request) !== key);
  const isWorking = useFromRuns(() => isAtWork(runs.state(key)));
  const isFirstVisit = useAppSelector((state) => state.recentSeeds.length === 0);
  const isComposing = !entry || wouldStartAnew || isTyping;
  const priced = isComposing && (field.value === '' ? ANY_SEED : request);
  const wouldScoreAll = !priced && entry?.output.mode === 'choose' && request;

  function pick(picked: RunRequest): void {
    field.onChangeText(textOf(picked));
    void start(picked);
  }

  const samples = <SampleSuggestions of="topics" onPick={field.submit} />;
  return (
    <Screen
      title={tool.name}
      action={
        <IconButton
          round
          testID="options"
          icon="options-outline"
          label="Options"
          onPress={() => setShowingOptions(true)}
        />
      }
    >
      <Pinned gap={6}>
        <ToolInput
          {...listFieldProps(isComposing ? field.value : '')}
          field={field}
          label="Seed keyword, or a list of phrases"
          placeholder="What is your video about?"
          runLabel="Find keywords"
          onFocus={() => setTyping(true)}
        />
        {priced && <CostLine request={priced} />}
        {wouldScoreAll && <ArrowCost request={wouldScoreAll} />}
        {priced && request?.mode === 'auto' && (
          <ChooseButton request={{ ...request, mode: 'choose' }} onPress={start} />
        )}
      </Pinned>
      {entry && (field.value !== '' || isWorking) ? (
        <KeywordResult key={entry.id} entry={entry} alternatives={samples} />
      ) : (
        <Page gap={18}>
          {isFirstVisit && (
            <StateMessage
              icon={tool.icon}
              title="Start with an idea"
              body="Get phrases that people search for, scored by their demand and by the room that they leave for your channel. Or paste a list of your own."
            />
          )}
          {samples}
          <StartingPoints onPick={pick} />
          <Shortlist />
        </Page>
      )}
      {showingOptions && <OptionsSheet onClose={() => setShowingOptions(false)} />}
    </Screen>
  );
}
