import type { Tool } from '@/components/tool';

import { KeywordResult } from './KeywordResult';
import { KeywordScreen } from './KeywordScreen';
import { SeedCard } from './SeedCard';

export const keywordTool: Tool<'keywords'> = {
  id: 'keywords',
  name: 'Keyword Tool',
  blurb: 'Find phrases your channel can rank for',
  icon: 'search-outline',
  Screen: KeywordScreen,
  Result: KeywordResult,
  HomeCard: SeedCard,
};
