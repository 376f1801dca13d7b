import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { Video } from '@/domain/model/video';

interface Props {
  video: Pick<Video, 'id' | 'title' | 'thumbnailUrl'>;
  facts: string;
  trailing?: ReactNode;
  testID?: string;
}

export function VideoLine({ video, facts, trailing, testID }: Props): ReactElement {
  return (
    <Row testID={testID}>
      <Thumbnail videoId={video.id} url={video.thumbnailUrl} />
      <Column fill gap={1}>
        <Text voice="smallName" numberOfLines={2}>
          {video.title}
        </Text>
        <Text voice="measure">{facts}</Text>
      </Column>
      {trailing}
    </Row>
  );
}
