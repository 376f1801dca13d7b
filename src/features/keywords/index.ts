import type { Tool } from '@/components/tool/types';

import { KeywordResult } from './screens/KeywordResult';
import { KeywordScreen } from './screens/KeywordScreen';
import { SeedCard } from './screens/SeedCard';

export const keywordTool: Tool<'keywords'> = {
  id: 'keywords',
  name: 'Keyword Tool',
  blurb: 'Find phrases your channel can rank for',
  icon: 'search-outline',
  Screen: KeywordScreen,
  Result: KeywordResult,
  HomeCard: SeedCard,
};
