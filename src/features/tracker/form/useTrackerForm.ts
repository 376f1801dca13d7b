import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useIsFocused } from '@react-navigation/native';
import { hashKey, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { searchInput, videoLinkInput } from '@/domain/input/inputs';
import { type FailureKind, failureKindOf } from '@/domain/model/failure';
import type { SearchScope } from '@/domain/model/keywordRun';
import type { TrackedItem } from '@/domain/model/tracking';
import { useAppNavigation, useToolParams } from '@/navigation/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { isWithin } from '@/utils/time';

import { handedOpportunity } from './handOff';
import { SAME_ROUND_MS } from '../rankScan';
import { type Refusal, type TrackRequest, trackVideo } from '../trackVideo';

type Fields = Record<'link' | 'keyword', string>;

interface TrackerForm {
  control: Control<Fields, unknown, Fields>;
  /** What the fields mean, where they are valid. */
  videoId?: string;
  keyword?: string;
  fill(field: keyof Fields, text: string): void;
  save(): void;
  /** True until the new item is on screen. */
  isSaving: boolean;
  failure?: FailureKind;
  refusal?: Refusal;
}

/** Gives way to the new item, once this screen is in front: the creator may have changed tab meanwhile. */
function useShowAdded(item: TrackedItem | undefined): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!item || !isFocused) return;
    const isOverList = navigation.getState().routes.at(-2)?.name === 'trackerList';
    // A rank from an old page opens on the item's own screen, which has Check now.
    if (isOverList && isWithin(SAME_ROUND_MS, item.lastCheckedAt, Date.now())) navigation.goBack();
    else navigation.replace('trackerItem', { id: item.id });
  }, [item, isFocused, navigation]);
}

export function useTrackerForm(scope: SearchScope): TrackerForm {
  const dispatch = useAppDispatch();
  const params = useToolParams();
  const keyId = useAppSelector((state) => state.session.keyId);
  const [handedSource] = useState(scope.source);
  const [added, setAdded] = useState<TrackedItem>();
  useShowAdded(added);

  const keywordInput = searchInput(scope.locale.language);
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(z.object({ link: videoLinkInput, keyword: keywordInput })),
    defaultValues: { link: '', keyword: params.q ?? '' },
  });
  const typed = useWatch({ control });
  const videoId = videoLinkInput.safeParse(typed.link).data;
  const keyword = keywordInput.safeParse(typed.keyword).data;

  // An answer holds only for what was asked, and for the key that asked it.
  const question = hashKey([videoId, keyword, scope, keyId]);
  const saving = useMutation({
    mutationFn: ({ request }: { request: TrackRequest; question: string }) => dispatch(trackVideo(request)),
    onSuccess: (outcome) => typeof outcome !== 'string' && setAdded(outcome),
  });
  const answer = saving.variables?.question === question && !added ? saving : undefined;

  const submit = handleSubmit((valid) => {
    Keyboard.dismiss();
    // A score from the sample library says nothing of YouTube.
    const opportunity =
      scope.source === handedSource
        ? handedOpportunity(params, valid.keyword, scope.locale.language)
        : undefined;
    saving.mutate({
      question,
      request: { ...scope, videoId: valid.link, keyword: valid.keyword, opportunity },
    });
  });

  return {
    control,
    videoId,
    keyword,
    fill: (field, text) => setValue(field, text, { shouldValidate: true }),
    save: () => void submit(),
    isSaving: saving.isPending || added !== undefined,
    failure: answer?.error ? failureKindOf(answer.error) : undefined,
    refusal: typeof answer?.data === 'string' ? answer.data : undefined,
  };
}
