import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ToolId } from '@/domain/model/history';

/** What a hand-off brings beside its text. A link can carry these too, as any text, so readers validate them. */
export interface HandOffParams {
  /** Where the phrase was searched, so that its cached search serves again. */
  region?: string;
  language?: string;
  /** The id of the creator's own video that ranks for the phrase. */
  video?: string;
  /** The phrase's score. */
  opportunity?: number | string;
}

export interface ToolParams extends HandOffParams {
  /** Fills the main field. */
  q?: string;
  /** Runs the tool too. See `Tickets`. */
  ticket?: string;
  /** The History entry of the keyword run on screen, so that a reload finds it again. */
  entry?: string;
}

/** Screens that take a phrase or link from another screen. */
export type HandOffRoute = ToolId | 'trackerAdd';

export type StackParams = Record<HandOffRoute, ToolParams | undefined> & {
  home: undefined;
  trackerList: undefined;
  trackerItem: { id: string } | undefined;
  historyList: undefined;
  historyEntry: { entry: string } | undefined;
};

export type TabParams = Record<
  'Tools' | 'Tracker' | 'History',
  NavigatorScreenParams<StackParams> | undefined
> & {
  Settings: undefined;
};
