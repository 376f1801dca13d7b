import type { ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { TagPicker } from '@/components/tool/TagPicker';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { ResultProps, Tool, ToolScreenProps } from '@/components/tool/types';
import { ToolScreen } from '@/components/tool/ToolScreen';
import { Text } from '@/components/ui/Text';
import { type ToolField, useToolField } from '@/components/tool/useToolField';
import { useToolRun } from '@/components/tool/useToolRun';
import { videoLinkInput } from '@/domain/input/inputs';
import { counted } from '@/utils/format';

import { extractTags } from './extractTags';

const PASTE_PAUSE_MS = 400;

function ExtractResult({ entry }: ResultProps<'extract'>): ReactElement {
  const { video, tags } = entry.output;
  return (
    <TagPicker
      entry={entry}
      tags={tags.map((tag) => ({ tag }))}
      summary={`${counted(tags.length, 'tag')}, in the video’s order`}
    >
      <Card>
        <Row gap={12}>
          <Thumbnail videoId={video.id} url={video.thumbnailUrl} />
          <Column fill gap={2}>
            <Text voice="smallName">{video.title}</Text>
            <Text voice="note">{video.channelTitle}</Text>
          </Column>
        </Row>
      </Card>
      {tags.length === 0 && <Notice message="This video has no public tags" />}
    </TagPicker>
  );
}

/** A bare id does not count, since any eleven letters look like one. */
function linkedVideo(text: string): string | undefined {
  return text.includes('/') ? videoLinkInput.safeParse(text).data : undefined;
}

/** A pasted link loads by itself. */
function useLoadOnPaste(field: ToolField): ToolField {
  const load = useDebouncedCallback((text: string) => {
    if (linkedVideo(text)) field.submit(text);
  }, PASTE_PAUSE_MS);
  return {
    ...field,
    onChangeText(text) {
      field.onChangeText(text);
      // Loading closes the keyboard, so an edit that leaves the same video does not load it again.
      if (load.isPending() || linkedVideo(text) !== linkedVideo(field.value)) load(text);
    },
    submit(text) {
      load.cancel();
      field.submit(text);
    },
  };
}

function ExtractScreen({ tool }: ToolScreenProps): ReactElement {
  const run = useToolRun(extractTags);
  const field = useLoadOnPaste(useToolField(videoLinkInput, run.start));
  return (
    <ToolScreen
      tool={tool}
      input={{
        field,
        icon: 'link-outline',
        verbatim: true,
        inputMode: 'url',
        label: 'Video link or ID',
        placeholder: 'Video link or ID',
        runLabel: 'Show tags',
      }}
      run={run}
      Result={ExtractResult}
      intro="Paste a link, or share a video to this app from YouTube."
      suggests="videos"
      skeleton="chips"
    />
  );
}

export const extractorTool: Tool<'extract'> = {
  id: 'extract',
  name: 'Tag Extractor',
  blurb: 'See any video’s tags',
  icon: 'scan-outline',
  Screen: ExtractScreen,
  Result: ExtractResult,
};
