import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ToolId } from '@/domain/model/history';

export interface ToolParams {
  /** Fills the main field. */
  q?: string;
  /** Runs the tool too. See `Tickets`. */
  ticket?: string;
  /** Where a handed-off phrase was searched, so that its cached search serves again. */
  region?: string;
  language?: string;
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
