import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { SectionLabel, Text } from '@/components/ui/Text';
import type { Evidence, RankedVideo } from '@/domain/model/keywordRun';
import { watchUrl } from '@/domain/input/links';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';
import { compactCount, counted, dotted, shortAge } from '@/utils/format';

import type { Scores } from '../scoring/assessment';
import { isWithinReach } from '../scoring/opportunity';
import { bandOf, isSkewed, knownViews, meanViews, RESULT_CAP } from '../scoring/specFigures';
import { BAND_COLORS } from './wording';

interface Props {
  evidence: Evidence;
  scores: Scores;
  channelSize: number | null;
  sample: boolean;
}

function TopVideo({ video, evidence, channelSize, sample }: Props & { video: RankedVideo }): ReactElement {
  const styles = useStyles();
  const facts = dotted(
    video.views === null ? 'views hidden' : compactCount(video.views, 'view'),
    shortAge(video.publishedAt, evidence.measuredAt),
    video.subscribers === null ? 'subs unknown' : compactCount(video.subscribers, 'sub'),
  );
  const content = (
    <Row>
      <Thumbnail videoId={video.id} url={video.thumbnailUrl} />
      <Column fill gap={1}>
        <Text voice="smallName" numberOfLines={1}>
          {video.title}
        </Text>
        <Text voice="measure">
          {facts}
          {isWithinReach(video.subscribers, channelSize) && (
            <Text voice="measure" color="good">
              {channelSize === null ? ' · small' : ' · in\u00A0reach'}
            </Text>
          )}
        </Text>
      </Column>
    </Row>
  );
  // An invented video has no page on YouTube.
  if (sample) return <Column style={styles.video}>{content}</Column>;
  return (
    <Touchable
      role="link"
      testID="top-video"
      aria-label={`${video.title}, by ${video.channelTitle}. ${facts}. Opens on YouTube`}
      onPress={() => void Linking.openURL(watchUrl(video.id))}
      style={styles.video}
    >
      {content}
    </Touchable>
  );
}

function viewsInWords({ top }: Evidence): string {
  const average = meanViews(top);
  if (top.length === 0) return 'No videos were found';
  return average === null ? 'View counts are hidden' : compactCount(average, 'average view');
}

/** The figures in words, and the videos that they come from. */
export function EvidenceView(props: Props): ReactElement {
  const styles = useStyles();
  const { evidence, scores } = props;
  const { top, totalResults } = evidence;
  const band = scores.volume === null ? null : bandOf(scores.volume);
  return (
    <>
      <Row wrap gap={8} style={styles.tiles}>
        <Column gap={0} style={styles.tile}>
          <Text voice="measure">Volume</Text>
          <Text voice="bigFigure">
            {`${scores.volume ?? '–'} `}
            <Text voice="measure" color={band ? BAND_COLORS[band] : 'softInk'}>
              {band ?? 'Unknown'}
            </Text>
          </Text>
          <Text voice="note">{viewsInWords(evidence)}</Text>
        </Column>
        <Column gap={0} style={styles.tile}>
          <Text voice="measure">Competition</Text>
          <Text voice="bigFigure">{scores.competition}</Text>
          <Text voice="note">
            {totalResults >= RESULT_CAP ? '1M+ results (the cap)' : counted(totalResults, 'result')}
          </Text>
        </Column>
      </Row>
      {isSkewed(top) && (
        <Notice
          message={`One video with ${compactCount(knownViews(top)[0] ?? 0, 'view')} skews the average, so volume overstates demand.`}
        />
      )}
      {top.length > 0 && (
        <Column gap={2}>
          <SectionLabel>Who ranks now</SectionLabel>
          {top.map((video) => (
            <TopVideo key={video.id} video={video} {...props} />
          ))}
        </Column>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    padding: 11,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
  video: { paddingVertical: 3 },
}));
