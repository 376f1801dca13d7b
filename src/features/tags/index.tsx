import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TagPicker } from '@/components/tool/TagPicker';
import type { ResultProps, Tool, ToolScreenProps } from '@/components/tool/types';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { useToolField } from '@/components/tool/useToolField';
import { useToolRun } from '@/components/tool/useToolRun';
import { searchInput } from '@/domain/input/inputs';
import { useSearchScope } from '@/navigation/hooks';
import { counted } from '@/utils/format';

import { generateTags } from './generateTags';
import { FEWEST_TAGS } from './rankTags';

function shortfall(tagCount: number, videosUsed: number): string {
  if (videosUsed === 0) return 'No videos were found for this topic. Try a broader one.';
  const found = tagCount === 0 ? 'No public tags' : `Only ${counted(tagCount, 'tag')}`;
  return `${found} in the ${counted(videosUsed, 'video')} found. Try a broader topic for more.`;
}

function TagsResult({ entry }: ResultProps<'tags'>): ReactElement {
  const { tags, videosUsed } = entry.output;
  return (
    <TagPicker
      entry={entry}
      summary={`${counted(tags.length, 'tag')} from the top ${counted(videosUsed, 'video')}`}
    >
      {tags.length < FEWEST_TAGS && <Notice message={shortfall(tags.length, videosUsed)} />}
    </TagPicker>
  );
}

function TagsScreen({ tool }: ToolScreenProps): ReactElement {
  const scope = useSearchScope();
  const run = useToolRun(generateTags);
  const field = useToolField(searchInput(scope.locale.language), (phrase) => run.start({ phrase, ...scope }));
  const cost =
    scope.source === 'live'
      ? ' It costs one search, or none if the phrase was searched in the last six hours.'
      : '';
  return (
    <ToolScreen
      tool={tool}
      input={{ field, label: 'Topic', placeholder: 'Your video’s topic', runLabel: 'Generate tags' }}
      run={run}
      Result={TagsResult}
      intro={`See which tags the top ten videos for a topic use most.${cost}`}
      suggests="topics"
      skeleton="chips"
    />
  );
}

export const tagsTool: Tool<'tags'> = {
  id: 'tags',
  name: 'Tag Generator',
  blurb: 'Tags from top videos',
  icon: 'pricetags-outline',
  Screen: TagsScreen,
  Result: TagsResult,
};
