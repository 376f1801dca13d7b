import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CardButton } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SectionLabel, Text } from '@/components/ui/Text';
import { videoLinkInput } from '@/domain/input/inputs';
import { FAILURES } from '@/domain/model/failure';
import type { Channel, DataSource, SearchPage } from '@/domain/model/video';
import { useToolParams } from '@/navigation/hooks';
import { useAppSelector, useServices } from '@/store/hooks';
import { selectMyChannel } from '@/store/selectors';
import { useMyUploads } from '@/store/useMyUploads';
import { uniqueBy } from '@/utils/collections';
import { dotted, shortDate } from '@/utils/format';

import { placeOn } from '../rankScan';
import { VideoLine } from '../components/VideoLine';

const LABEL = 'Your videos';

interface Props {
  source: DataSource;
  /** The keyword's results, where they are at hand. */
  page: SearchPage | null;
  pickedId?: string;
  onPick(id: string): void;
}

function Choices({ source, channel, page, pickedId, onPick }: Props & { channel: Channel }): ReactElement {
  const { videoData } = useServices();
  const { uploads, failure } = useMyUploads(source);
  const handedId = videoLinkInput.safeParse(useToolParams().video).data;
  const handed = useQuery({
    queryKey: ['handedVideo', source, handedId],
    queryFn: handedId ? () => videoData[source].video(handedId) : skipToken,
  });
  // Both are awaited, so that no row moves under a finger.
  if (handed.isLoading || !(uploads || failure)) return <Skeleton shape="rows" />;

  const ranking = handed.data?.channelId === channel.id ? [handed.data] : [];
  const videos = uniqueBy([...ranking, ...(uploads ?? [])], ({ id }) => id);
  if (videos.length === 0 && !failure)
    return <Notice message={`${channel.title} has no public uploads. Paste a link instead.`} />;
  return (
    <>
      <Column role="radiogroup" aria-label={LABEL} gap={6}>
        {videos.map((video) => {
          const isPicked = video.id === pickedId;
          const place = placeOn(page, video.id);
          return (
            <CardButton
              key={video.id}
              testID="tracker-upload"
              role="radio"
              aria-checked={isPicked}
              onPress={() => onPick(video.id)}
            >
              <VideoLine
                video={video}
                facts={dotted(place !== null && `Ranks #${place}`, shortDate(video.publishedAt))}
                trailing={
                  isPicked ? (
                    <Icon name="checkmark-circle" color="accentText" />
                  ) : (
                    <Icon name="ellipse-outline" />
                  )
                }
              />
            </CardButton>
          );
        })}
      </Column>
      {failure && (
        <Notice message="Your latest uploads could not be loaded." detail={`${FAILURES[failure].message}.`} />
      )}
    </>
  );
}

/** The creator's video that a hand-off brought, then their latest uploads. */
export function MyVideos(props: Props): ReactElement {
  const channel = useAppSelector((state) => selectMyChannel(state, props.source));
  if (!channel)
    return (
      <Text voice="note">
        To pick from your own videos here, give your channel in the Keyword tool’s Options.
      </Text>
    );
  return (
    <Column gap={6}>
      <SectionLabel>{LABEL}</SectionLabel>
      <Choices {...props} channel={channel} />
    </Column>
  );
}
