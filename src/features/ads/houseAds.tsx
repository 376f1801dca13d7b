import { memo, type ReactElement, useEffect, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Ads, RewardOutcome } from '@/services/ads';

import { HouseReward } from './HouseReward';
import { SEO_TIPS } from './tips';

type Finish = (outcome: RewardOutcome) => void;

const Banner = memo(function Banner(): ReactElement {
  const [tip] = useState(() => SEO_TIPS[Math.floor(Math.random() * SEO_TIPS.length)]);
  return (
    <Card testID="ad-banner" style={{ gap: 2, borderStyle: 'dashed', backgroundColor: 'transparent' }}>
      <Text voice="measure">House ad · SEO tip</Text>
      <Text voice="note">{tip}</Text>
    </Card>
  );
});

/** Ads with no vendor: the app's own tips. Given an `outcome`, every reward ends that way at once. */
export function createHouseAds(outcome?: RewardOutcome): Ads {
  let present: ((finish: Finish) => void) | undefined;

  function Overlay(): ReactElement | null {
    const [showing, setShowing] = useState<{ finish: Finish } | null>(null);
    useEffect(() => {
      present = (finish) => setShowing({ finish });
      return () => void (present = undefined);
    }, []);
    // If the screens are torn down mid-reward, whoever waits for it still gets an answer.
    useEffect(() => () => showing?.finish('closedEarly'), [showing]);

    const end: Finish = (result) => {
      showing?.finish(result);
      setShowing(null);
    };
    return showing && <HouseReward onEnd={end} />;
  }

  return {
    Banner,
    Overlay,
    showReward: () =>
      new Promise((resolve) => (outcome || !present ? resolve(outcome ?? 'unavailable') : present(resolve))),
  };
}
