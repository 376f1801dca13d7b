import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import { FailureNotice } from '@/components/screen/failures';
import { RewardOffer } from '@/components/screen/RewardOffer';
import { Screen } from '@/components/screen/Screen';
import { SearchesLeft } from '@/components/screen/SearchesLeft';
import { SampleSuggestions } from '@/components/tool/SampleSuggestions';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Page, Pinned, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { watchUrl } from '@/domain/input/links';
import { nameOf, REGIONS } from '@/domain/language/locales';
import { MAX_SLOTS } from '@/domain/model/quota';
import { mostSearchesPerCheck } from '@/domain/model/tracking';
import { useSearchScope } from '@/navigation/hooks';
import { useAppSelector } from '@/store/hooks';
import { selectSlots, selectSlotsInWords } from '@/store/selectors';
import { dotted, highestCost } from '@/utils/format';

import { MyVideos } from './form/MyVideos';
import { placeOn } from './rankScan';
import { useFreePage } from './form/useFreePage';
import { useTrackerForm } from './form/useTrackerForm';

const REFUSALS = {
  duplicate: 'You already track this video for this keyword.',
  noSlot: 'No slot is free. Delete an item to make room.',
};

function SlotLimit({ available }: { available: number }): ReactElement {
  const title = `All ${available} slots are in use`;
  return available < MAX_SLOTS ? (
    <RewardOffer
      reward="slot"
      title={title}
      body="Earn another slot for good, or delete an item to free one."
    />
  ) : (
    <StateMessage
      icon="lock-closed-outline"
      title={title}
      body={`${MAX_SLOTS} is the most that the Tracker holds. Delete an item to free a slot.`}
    />
  );
}

export function TrackerAddScreen(): ReactElement {
  const scope = useSearchScope();
  const { used, available } = useAppSelector(selectSlots);
  const slots = useAppSelector((state) => selectSlotsInWords(state, scope.source));
  const { control, videoId, keyword, fill, save, isSaving, failure, refusal } = useTrackerForm(scope);
  const [settledKeyword] = useDebounce(keyword, 300);
  const freePage = useFreePage(scope, keyword);
  const dailyCost = mostSearchesPerCheck(scope.source);
  const cost = placeOn(freePage, videoId) === null ? dailyCost : 0;

  return (
    <Screen title="Track a video">
      {used >= available && !isSaving ? (
        <Page>
          <SlotLimit available={available} />
        </Page>
      ) : (
        <>
          <Page gap={16}>
            <Row spread>
              <Text voice="measure">{slots}</Text>
              <SearchesLeft source={scope.source} />
            </Row>
            <FormField
              testID="tracker-link"
              verbatim
              selectTextOnFocus
              inputMode="url"
              control={control}
              name="link"
              label="Video link"
              placeholder="Paste a link or ID"
              onSubmitEditing={save}
            />
            <FormField
              testID="tracker-keyword"
              control={control}
              name="keyword"
              label="Keyword"
              placeholder="What viewers search for"
              hint={`Checked daily for ${nameOf(REGIONS, scope.locale.region)}: ${highestCost(dailyCost)} each time.`}
              onSubmitEditing={save}
            />
            <MyVideos
              source={scope.source}
              page={freePage}
              pickedId={videoId}
              onPick={(id) => fill('link', watchUrl(id))}
            />
            <SampleSuggestions of="videos" phrase={settledKeyword} onPick={(link) => fill('link', link)} />
            {!settledKeyword && <SampleSuggestions of="topics" onPick={(topic) => fill('keyword', topic)} />}
          </Page>
          <Pinned style={{ paddingTop: 10 }}>
            {failure && <FailureNotice kind={failure} />}
            {refusal && <Notice problem message={REFUSALS[refusal]} />}
            <Button
              testID="tracker-save"
              label={dotted('Save and check rank', highestCost(cost))}
              busy={isSaving}
              onPress={save}
            />
          </Pinned>
        </>
      )}
    </Screen>
  );
}
