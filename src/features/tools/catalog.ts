import { createElement, type ReactElement } from 'react';

import type { Tool } from '@/components/tool/types';
import type { EntryOf, ToolId } from '@/domain/model/history';
import { auditTool } from '@/features/audit';
import { descriptionTool } from '@/features/description';
import { extractorTool } from '@/features/extractor';
import { hashtagsTool } from '@/features/hashtags';
import { keywordTool } from '@/features/keywords';
import { tagsTool } from '@/features/tags';
import { titlesTool } from '@/features/titles';

/** In the order of the Tools home. */
export const TOOLS: { [Id in ToolId]: Tool<Id> } = {
  keywords: keywordTool,
  tags: tagsTool,
  extract: extractorTool,
  titles: titlesTool,
  hashtags: hashtagsTool,
  description: descriptionTool,
  audit: auditTool,
};

export function resultView<Id extends ToolId>(tool: Id, entry: EntryOf<Id>): ReactElement {
  return createElement(TOOLS[tool].Result, { entry });
}
