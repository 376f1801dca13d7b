import type { ReactElement } from 'react';

import { SearchesLeft } from '@/components/screen/SearchesLeft';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TagPicker } from '@/components/tool/TagPicker';
import type { ResultProps, Tool, ToolScreenProps } from '@/components/tool/types';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { useToolField } from '@/components/tool/useToolField';
import { useToolRun } from '@/components/tool/useToolRun';
import { searchInput } from '@/domain/input/inputs';
import type { OutputOf } from '@/domain/model/history';
import type { SearchScope } from '@/domain/model/keywordRun';
import { useSearchScope } from '@/navigation/hooks';
import { useAppDispatch } from '@/store/hooks';
import { useSearchCost } from '@/store/useSearchCost';
import { counted, exactCost } from '@/utils/format';

import { AddTags } from './AddTags';
import { generateTags, reviseTags } from './generateTags';
import { FEWEST_TAGS } from './rankTags';
import { offeredTags, withOwnTags } from './tagChoices';

function shortfall({ tags, channelCounts, videosUsed }: OutputOf<'tags'>): string {
  if (videosUsed === 0) return 'No videos were found for this topic. Try a broader one.';
  // The phrase is offered whether or not a video has it.
  const count = channelCounts?.[0] === 0 ? tags.length - 1 : tags.length;
  const found = count === 0 ? 'No usable tags' : `Only ${counted(count, 'usable tag')}`;
  return `${found} in the ${counted(videosUsed, 'video')} found. Try a broader topic for more.`;
}

function TagsResult({ entry }: ResultProps<'tags'>): ReactElement {
  const dispatch = useAppDispatch();
  const { output } = entry;
  const tags = offeredTags(output);
  const origin = `From the top ${counted(output.videosUsed, 'video')}`;
  return (
    <TagPicker
      entry={entry}
      tags={tags}
      summary={`${output.selected.length} of ${counted(tags.length, 'tag')} selected`}
    >
      {output.tags.length < FEWEST_TAGS && <Notice message={shortfall(output)} />}
      <Row>
        <Column fill>
          {output.videosUsed > 0 && (
            <Text voice="note">
              {output.channelCounts ? `${origin}, with how many channels use each.` : `${origin}.`}
            </Text>
          )}
        </Column>
        <AddTags onAdd={(added) => dispatch(reviseTags(entry, (saved) => withOwnTags(saved, added)))} />
      </Row>
    </TagPicker>
  );
}

function SearchCost({ scope, phrase }: { scope: SearchScope; phrase: string }): ReactElement {
  const cost = useSearchCost(scope, phrase);
  return (
    <Row spread>
      <Text voice="measure" testID="tags-cost">{`Cost: ${exactCost(cost)}`}</Text>
      <SearchesLeft source={scope.source} />
    </Row>
  );
}

function TagsScreen({ tool }: ToolScreenProps): ReactElement {
  const scope = useSearchScope();
  const rule = searchInput(scope.locale.language);
  const run = useToolRun(generateTags);
  const field = useToolField(rule, (phrase) => run.start({ phrase, ...scope }));
  return (
    <ToolScreen
      tool={tool}
      input={{ field, label: 'Topic', placeholder: 'Your video’s topic', runLabel: 'Generate tags' }}
      controls={<SearchCost scope={scope} phrase={rule.safeParse(field.value).data ?? ''} />}
      run={run}
      Result={TagsResult}
      intro="See which tags the top ten videos for a topic use most, without their channels’ names."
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
