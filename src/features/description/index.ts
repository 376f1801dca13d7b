import type { Tool } from '@/components/tool/types';

import { DescriptionResult } from './DescriptionResult';
import { DescriptionScreen } from './DescriptionScreen';

export const descriptionTool: Tool<'description'> = {
  id: 'description',
  name: 'Description',
  blurb: 'Hook, chapters, links',
  icon: 'document-text-outline',
  Screen: DescriptionScreen,
  Result: DescriptionResult,
};
