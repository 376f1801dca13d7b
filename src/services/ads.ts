import type { ComponentType } from 'react';

export type RewardOutcome = 'completed' | 'closedEarly' | 'unavailable';

export interface Ads {
  showReward(): Promise<RewardOutcome>;
  /** For result screens only. */
  Banner: ComponentType;
  /** Mounted once above the screens, for a version that draws its rewards itself. */
  Overlay: ComponentType;
}
