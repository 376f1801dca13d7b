import type { ComponentType } from 'react';

import type { EntryOf, ToolId } from '@/domain/model/history';

import type { IconName } from '../ui/Icon';

export interface ToolLabel {
  name: string;
  blurb: string;
  icon: IconName;
}

export interface ToolScreenProps {
  tool: ToolLabel;
}

export interface ResultProps<Id extends ToolId> {
  entry: EntryOf<Id>;
}

/** A tool, described once for the Tools home, History and navigation. Its id is its route and path. */
export interface Tool<Id extends ToolId> extends ToolLabel {
  id: Id;
  Screen: ComponentType<ToolScreenProps>;
  /** Serves both the live screen and History. */
  Result: ComponentType<ResultProps<Id>>;
  /** Takes the place of the plain tile on the Tools home. */
  HomeCard?: ComponentType<ToolScreenProps>;
}
