import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Page, Pinned } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { SampleSuggestions } from '@/components/tool/SampleSuggestions';
import { Screen } from '@/components/screen/Screen';
import type { ToolScreenProps } from '@/components/tool/types';
import { ToolInput } from '@/components/tool/ToolInput';
import { useToolField } from '@/components/tool/useToolField';
import { entryKey } from '@/domain/model/history';
import { seedInput } from '@/domain/input/inputs';
import { useAppNavigation, useToolParams } from '@/navigation/hooks';
import { useAppDispatch, useAppSelector, useSelectorNow, useServices } from '@/store/hooks';
import { useSavedEntry } from '@/store/useSavedEntry';

import { CostLine } from '../components/CostLine';
import { KeywordResult } from './KeywordResult';
import { OptionsSheet } from '../components/OptionsSheet';
import { recentRunKey } from '../run/recentRun';
import { startRun } from '../run/runActions';
import { RecentSeeds, Shortlist } from '../components/StartingPoints';

export function KeywordScreen({ tool }: ToolScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [showingOptions, setShowingOptions] = useState(false);
  const [isTyping, setTyping] = useState(false);

  // The run on screen is named in the address, so that a reload finds it again without spending anything.
  const { entry: key } = useToolParams();
  const open = useAppSelector((state) => (key ? state.keywordRuns[key]?.entry : undefined));
  const saved = useSavedEntry(open ? undefined : key);
  const entry = open ?? (saved?.tool === 'keywords' ? saved : undefined);

  const rule = seedInput(useAppSelector((state) => state.settings.locale.language));
  const field = useToolField(rule, async (seed) => {
    setTyping(false);
    const started = await dispatch(startRun(seed));
    navigation.setParams({ q: seed, entry: entryKey(started.entry) });
  });
  const services = useServices();
  const seed = rule.safeParse(field.value).data ?? '';
  // Not only a new seed starts a new run: so do new options, and the end of the six hours.
  const wouldStartAnew = useSelectorNow((state, now) => recentRunKey(state, services, seed, now) !== key);
  const isWorking = useAppSelector((state) => !!key && !!state.keywordRuns[key]?.jobs);
  const isFirstVisit = useAppSelector((state) => state.recentSeeds.length === 0);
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
          field={field}
          label="Seed keyword"
          placeholder="What is your video about?"
          runLabel="Find keywords"
          onFocus={() => setTyping(true)}
        />
        {(!entry || wouldStartAnew || isTyping) && <CostLine seed={field.value} />}
      </Pinned>
      {entry && (field.value !== '' || isWorking) ? (
        <KeywordResult key={entry.id} entry={entry} alternatives={samples} />
      ) : (
        <Page gap={18}>
          {isFirstVisit && (
            <StateMessage
              icon={tool.icon}
              title="Start with an idea"
              body="Get phrases that people search for, scored by their demand and by the room that they leave for your channel."
            />
          )}
          {samples}
          <RecentSeeds onPick={field.submit} />
          <Shortlist />
        </Page>
      )}
      {showingOptions && <OptionsSheet onClose={() => setShowingOptions(false)} />}
    </Screen>
  );
}
