import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { RewardOffer } from '@/components/screen/RewardOffer';
import type { ToolScreenProps } from '@/components/tool/types';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToolField } from '@/components/tool/useToolField';
import { useToolRun } from '@/components/tool/useToolRun';
import { failureKindOf } from '@/domain/model/failure';
import { channelLinkInput } from '@/domain/input/inputs';
import type { ChannelRef } from '@/domain/input/links';
import { FREE_AUDITS } from '@/domain/model/quota';
import { findChannel } from '@/store/findChannel';
import { useAppDispatch, useAppSelector, useSelectorNow } from '@/store/hooks';
import { selectAuditCredits, selectMyChannel } from '@/store/selectors';
import { compactCount, counted, dotted } from '@/utils/format';

import { auditChannel } from './auditChannel';
import { AuditResult } from './AuditResult';
import { useAuditAllowance, useOnReward } from './credits';

function MyChannel({ onPick }: { onPick(channel: string): void }): ReactElement | null {
  const channel = useAppSelector((state) => selectMyChannel(state, state.session.source));
  if (!channel) return null;
  return (
    <Button
      kind="secondary"
      testID="audit-my-channel"
      label={`Audit my channel: ${channel.title}`}
      onPress={() => onPick(channel.handle ?? channel.id)}
    />
  );
}

export function AuditScreen({ tool }: ToolScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const credits = useSelectorNow(selectAuditCredits);
  const allowance = useAuditAllowance();
  const run = useToolRun(auditChannel, allowance);
  // A /c/ name can only be tried as a handle, which may be someone else's.
  const guess = useMutation({ mutationFn: (ref: ChannelRef) => dispatch(findChannel(ref)) });

  const field = useToolField(channelLinkInput, (ref) => {
    guess.reset();
    if (ref.kind !== 'custom') return run.start(ref);
    run.reset();
    if (allowance.hasAnyLeft()) guess.mutate(ref);
  });

  const guessState = {
    pending: guess.isPending,
    failure: guess.error ? failureKindOf(guess.error) : undefined,
    reset: guess.reset,
  };
  // The audit that took the last credit stays on screen until another is asked for.
  const isBlocked = credits === 0 && !(run.entry || run.pending);
  useOnReward(isBlocked, () => field.value.trim() && field.submit());
  const { data: guessed, variables: guessedRef } = guess;

  return (
    <>
      <ToolScreen
        tool={tool}
        input={{
          field,
          icon: 'at-outline',
          verbatim: true,
          inputMode: 'email',
          label: 'Channel link, @handle or ID',
          placeholder: 'Channel link or @handle',
          runLabel: 'Audit channel',
        }}
        controls={
          <Text voice="measure" testID="audit-credits">{`${counted(credits, 'audit')} left today`}</Text>
        }
        shortcuts={<MyChannel onPick={field.submit} />}
        blocker={
          isBlocked && (
            <RewardOffer
              reward="audits"
              title="No audits left today"
              body={`You get ${FREE_AUDITS} more tomorrow.`}
            />
          )
        }
        run={guess.isPending || guess.isError ? guessState : run}
        Result={AuditResult}
        intro="Check a channel’s last 20 uploads against seven habits. It costs no search."
        suggests="channels"
        skeleton="rows"
      />
      {guessed && guessedRef && (
        <ConfirmSheet
          title="Is this the channel?"
          message={`${dotted(guessed.title, guessed.handle, guessed.subscribers !== null && compactCount(guessed.subscribers, 'subscriber'))}\n\nYouTube cannot look up a custom name, so this is the channel with the matching handle. No credit is used until you confirm.`}
          confirm={{ label: 'Yes, audit it', onPress: () => run.start(guessedRef) }}
          onClose={guess.reset}
        />
      )}
    </>
  );
}
