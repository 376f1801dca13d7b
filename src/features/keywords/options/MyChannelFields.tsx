import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/NumberField';
import { channelLinkInput, firstMessage } from '@/domain/input/inputs';
import type { MyChannel } from '@/domain/model/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCreators, selectMyChannel } from '@/store/selectors';
import { channelSizeTyped } from '@/store/slices/settings';
import { useMyUploads } from '@/store/useMyUploads';
import { compactCount, compactNumber } from '@/utils/format';

import { largestInReach } from '../scoring/opportunity';
import { saveMyChannel } from './myChannel';

const MAX_SUBSCRIBERS = 1_000_000_000;

interface ChannelForm {
  /** Null while the field shows the saved channel. */
  typed: string | null;
  error?: string;
  isSaving: boolean;
  type(text: string): void;
  save(onSaved?: () => void): void;
}

/** Held by the sheet, so that Done saves what was typed too. */
export function useChannelForm(): ChannelForm {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState<string | null>(null);
  const { mutate, reset, error, isPending } = useMutation({
    async mutationFn(text: string) {
      const parsed = text.trim() ? channelLinkInput.safeParse(text) : undefined;
      if (parsed?.error) throw new Error(firstMessage(parsed.error));
      await dispatch(saveMyChannel(parsed?.data ?? null));
      setTyped((now) => (now === text ? null : now));
    },
  });
  return {
    typed,
    error: error?.message,
    isSaving: isPending,
    type(text) {
      setTyped(text);
      reset();
    },
    save: (onSaved) => (typed === null ? onSaved?.() : mutate(typed, { onSuccess: () => onSaved?.() })),
  };
}

function describe({ title, subscribers }: MyChannel, hasNoUploads: boolean): string {
  const size =
    subscribers === null
      ? `${title} hides its subscriber count, so type it below.`
      : `${title} has ${compactCount(subscribers, 'subscriber')}.`;
  return hasNoUploads ? `${size} No public uploads.` : size;
}

export function MyChannelFields({ form }: { form: ChannelForm }): ReactElement {
  const dispatch = useAppDispatch();
  const source = useAppSelector((state) => state.session.source);
  const channel = useAppSelector((state) => selectMyChannel(state, source));
  const { channelSize } = useAppSelector(selectCreators)[source];
  const { uploads } = useMyUploads(source);
  const ownSize = channel?.subscribers ?? null;
  const setSize = (size: number | null): void => void dispatch(channelSizeTyped({ source, size }));
  const reach = compactNumber(largestInReach(channelSize));

  return (
    <>
      <Field
        verbatim
        testID="my-channel"
        label={source === 'live' ? 'My channel' : 'My channel (sample)'}
        placeholder={source === 'live' ? 'Link, @handle or ID' : 'Try @doorframegym'}
        enterKeyHint="done"
        value={form.typed ?? channel?.handle ?? channel?.id ?? ''}
        error={form.error}
        hint={
          channel
            ? describe(channel, uploads?.length === 0)
            : 'Shows where you rank. No sign-in, and no search.'
        }
        onChangeText={form.type}
        onSubmitEditing={() => form.save()}
        beside={
          form.typed !== null && (
            <Button label="Save" kind="secondary" busy={form.isSaving} onPress={form.save} />
          )
        }
      />
      <NumberField
        // Its text starts afresh once a channel has been saved.
        key={`${channel?.id} ${form.isSaving}`}
        testID="channel-size"
        label="My channel’s subscribers"
        placeholder={ownSize === null ? 'Such as 850 or 12K' : `${compactNumber(ownSize)}, from your channel`}
        inputMode="text"
        hint={`Within reach: channels ${channelSize === null ? `under ${reach}` : `up to ten times your size, or ${reach}`}.`}
        range={[0, MAX_SUBSCRIBERS]}
        value={channel?.setsSize && ownSize !== null ? null : channelSize}
        onValue={setSize}
        onEmpty={() => setSize(null)}
      />
    </>
  );
}
