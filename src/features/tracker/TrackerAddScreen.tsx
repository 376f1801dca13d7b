import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/screen/failures';
import { FormField } from '@/components/ui/FormField';
import { Page, Pinned, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { StateMessage } from '@/components/ui/StateMessage';
import { RewardOffer } from '@/components/screen/RewardOffer';
import { SampleSuggestions } from '@/components/tool/SampleSuggestions';
import { Screen } from '@/components/screen/Screen';
import { SearchesLeft } from '@/components/screen/SearchesLeft';
import { Text } from '@/components/ui/Text';
import { failureKindOf } from '@/domain/model/failure';
import { searchInput, videoLinkInput } from '@/domain/input/inputs';
import { nameOf, REGIONS } from '@/domain/language/locales';
import { MAX_SLOTS } from '@/domain/model/quota';
import { MAX_SEARCHES_PER_CHECK } from '@/domain/model/tracking';
import { useAppNavigation, useSearchScope, useToolParams } from '@/navigation/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSlots, selectSlotsInWords } from '@/store/selectors';

import { type TrackRequest, trackVideo } from './trackVideo';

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
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const scope = useSearchScope();
  const keywordInput = searchInput(scope.locale.language);
  const handedKeyword = useToolParams().q;
  const { used, available } = useAppSelector(selectSlots);
  const slots = useAppSelector(selectSlotsInWords);
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(z.object({ link: videoLinkInput, keyword: keywordInput })),
    defaultValues: { link: '', keyword: handedKeyword ?? '' },
  });
  const [typedKeyword] = useDebounce(useWatch({ control, name: 'keyword' }), 300);

  const saving = useMutation({
    mutationFn: (request: TrackRequest) => dispatch(trackVideo(request)),
    onSuccess(item) {
      if (typeof item === 'string' || !navigation.isFocused()) return;
      // After a hand-off the item takes the form's place, so that Back returns to the keyword list.
      if (handedKeyword) navigation.replace('trackerItem', { id: item.id });
      else navigation.goBack();
    },
  });
  const submit = handleSubmit(({ link, keyword }) => {
    Keyboard.dismiss();
    saving.mutate({ videoId: link, keyword, ...scope });
  });
  const save = (): void => void submit();

  return (
    <Screen title="Track a video">
      {used >= available && !saving.isPending ? (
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
              hint={`Checked daily for ${nameOf(REGIONS, scope.locale.region)}. A check costs up to ${MAX_SEARCHES_PER_CHECK} searches.`}
              onSubmitEditing={save}
            />
            <SampleSuggestions
              of="videos"
              phrase={keywordInput.safeParse(typedKeyword).data}
              onPick={(link) => setValue('link', link, { shouldValidate: true })}
            />
            {typedKeyword === '' && (
              <SampleSuggestions
                of="topics"
                onPick={(topic) => setValue('keyword', topic, { shouldValidate: true })}
              />
            )}
          </Page>
          <Pinned style={{ paddingTop: 10 }}>
            {saving.error && <FailureNotice kind={failureKindOf(saving.error)} />}
            {typeof saving.data === 'string' && <Notice problem message={REFUSALS[saving.data]} />}
            <Button
              testID="tracker-save"
              label="Save and check rank"
              busy={saving.isPending}
              onPress={save}
            />
          </Pinned>
        </>
      )}
    </Screen>
  );
}
