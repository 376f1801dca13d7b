import type { Idea } from '@/domain/model/keywordRun';
import type { Pacer } from '@/utils/pacer';

import type { IndexedVideo } from './usage';

/** What each step of one hunt for ideas works from. */
export interface Mining {
  videos: readonly IndexedVideo[];
  year: number;
  pacer: Pacer;
}

export interface GradedIdea {
  idea: Idea;
  /** It is worth a search. Otherwise it is only offered. */
  isSupported: boolean;
  channelIds: string[];
}
