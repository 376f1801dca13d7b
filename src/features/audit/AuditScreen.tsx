import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useStore } from 'react-redux';

import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { RewardOffer } from '@/components/screen/RewardOffer';
import type { ToolScreenProps } from '@/components/tool/types';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { Text } from '@/components/ui/Text';
import { useToolField } from '@/components/tool/useToolField';
import { useToolRun } from '@/components/tool/useToolRun';
import { failureKindOf } from '@/domain/model/failure';
import { channelLinkInput } from '@/domain/input/inputs';
import type { ChannelRef } from '@/domain/input/links';
import { FREE_AUDITS, localDay } from '@/domain/model/quota';
import { useAppDispatch, useSelectorNow } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { selectAuditCredits } from '@/store/selectors';
import { auditCreditSpent } from '@/store/slices/quota';
import { compactCount, counted, dotted } from '@/utils/format';

import { auditChannel, findChannel } from './auditChannel';
import { AuditResult } from './AuditResult';

export function AuditScreen({ tool }: ToolScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const credits = useSelectorNow(selectAuditCredits);
  const [wasRefused, setRefused] = useState(false);
  const run = useToolRun(auditChannel, () => dispatch(auditCreditSpent(localDay(Date.now()))));
  // A /c/ name can only be tried as a handle, which may be someone else's.
  const guess = useMutation({ mutationFn: (ref: ChannelRef) => dispatch(findChannel(ref)) });

  const field = useToolField(channelLinkInput, (ref) => {
    const hasCredit = selectAuditCredits(store.getState(), Date.now()) > 0;
    setRefused(!hasCredit);
    guess.reset();
    if (hasCredit) (ref.kind === 'custom' ? guess.mutate : run.start)(ref);
  });

  const guessState = {
    pending: guess.isPending,
    failure: guess.error ? failureKindOf(guess.error) : undefined,
  };
  // The audit that took the last credit stays on screen until another is asked for.
  const isBlocked = credits === 0 && (wasRefused || !(run.entry || run.pending));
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
