import { type ReactElement, useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Bar } from '@/components/ui/gauges';
import { Column, Page, Pinned, Row } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import type { RewardOutcome } from '@/services/ads';
import { usePalette } from '@/theme/useTheme';

import { SEO_TIPS } from './tips';

const LENGTH_SECONDS = 15;

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppHidden = (): boolean => ['background', 'inactive'].includes(AppState.currentState);

/** It plays only while the app is in view. */
export function HouseReward({ onEnd }: { onEnd(outcome: RewardOutcome): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const colors = usePalette();
  const isHidden = useSyncExternalStore(watchAppState, isAppHidden);
  const watchedMs = useRef(0);
  const [elapsed, setElapsed] = useState(0);
  const complete = useEffectEvent(() => onEnd('completed'));
  const close = (): void => onEnd('closedEarly');

  useEffect(() => {
    if (isHidden) return;
    // A monotonic clock, which changing the time of day cannot hurry.
    const start = performance.now() - watchedMs.current;
    const timer = setInterval(() => {
      watchedMs.current = performance.now() - start;
      const seconds = watchedMs.current / 1000;
      if (seconds >= LENGTH_SECONDS) complete();
      else setElapsed(Math.floor(seconds));
    }, 250);
    return () => clearInterval(timer);
  }, [isHidden]);

  const tip = Math.floor((elapsed / LENGTH_SECONDS) * SEO_TIPS.length);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Reward video" onRequestClose={close}>
      <Column
        fill
        testID="reward"
        style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom, backgroundColor: colors.page }}
      >
        <Pinned>
          <Row>
            <Text
              voice="measure"
              style={{ flex: 1 }}
            >{`House ad · reward in ${LENGTH_SECONDS - elapsed} s`}</Text>
            <IconButton round testID="reward-close" icon="close" label="Close" onPress={close} />
          </Row>
          <Bar label="Watched" share={elapsed / LENGTH_SECONDS} />
        </Pinned>
        <Page>
          <StateMessage
            icon="bulb-outline"
            title={`SEO tip ${tip + 1} of ${SEO_TIPS.length}`}
            body={SEO_TIPS[tip]}
          />
        </Page>
      </Column>
    </Modal>
  );
}
