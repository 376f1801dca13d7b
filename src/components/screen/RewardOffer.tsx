import { type ReactElement, useRef, useState } from 'react';

import type { RewardOutcome } from '@/services/ads';
import { useAppDispatch } from '@/store/hooks';
import { earnReward, type Reward } from '@/store/rewards';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StateMessage } from '../ui/StateMessage';
import { useToast } from '../ui/Toast';

const WORDING: Record<Reward, { offer: string; earned: string }> = {
  audits: { offer: 'Watch video for +2 audits', earned: '2 audits added' },
  slot: { offer: 'Watch video for +1 slot', earned: '1 slot added' },
};

const MISSED: Partial<Record<RewardOutcome, string>> = {
  closedEarly: 'Watch to the end to unlock',
  unavailable: 'No video available, try later',
};

export function RewardOffer({
  reward,
  title,
  body,
}: {
  reward: Reward;
  title: string;
  body: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [missed, setMissed] = useState<string>();
  const isWatching = useRef(false);

  async function watch(): Promise<void> {
    // The second tap of a double tap comes before the video covers the button.
    if (isWatching.current) return;
    isWatching.current = true;
    setMissed(undefined);
    const outcome = await dispatch(earnReward(reward));
    isWatching.current = false;
    if (outcome === 'completed') toast({ text: WORDING[reward].earned });
    else setMissed(MISSED[outcome]);
  }

  return (
    <StateMessage icon="lock-closed-outline" title={title} body={body}>
      <Button
        testID="reward-offer"
        icon="play-outline"
        label={WORDING[reward].offer}
        onPress={() => void watch()}
      />
      {missed && <Notice problem message={missed} />}
    </StateMessage>
  );
}
