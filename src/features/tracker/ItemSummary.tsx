import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Text } from '@/components/ui/Text';
import type { TrackedItem } from '@/domain/model/tracking';
import { dateAndTime, dotted } from '@/utils/format';

import { lastMovement, UNRANKED } from './rankChange';
import { Sparkline } from './RankChart';

export const RESULTS_VARY =
  'Ranks are from YouTube’s search, for the region shown. Viewers’ own results vary.';

function checkedLine({ source, locale, lastCheckedAt }: TrackedItem): string {
  return dotted(source === 'sample' && 'Sample', locale.region, lastCheckedAt && dateAndTime(lastCheckedAt));
}

export function spokenSummary(item: TrackedItem): string {
  const rank = item.lastRank === null ? UNRANKED : `Rank ${item.lastRank}`;
  return dotted(item.keyword, rank, lastMovement(item)?.spoken, item.videoTitle, checkedLine(item));
}

export function ItemSummary({ item }: { item: TrackedItem }): ReactElement {
  const move = lastMovement(item);
  return (
    <Column gap={8}>
      <Row gap={12}>
        <Thumbnail videoId={item.videoId} url={item.thumbnailUrl} />
        <Column fill gap={1}>
          <Text voice="name">{item.keyword}</Text>
          <Text voice="note" numberOfLines={1}>
            {item.videoTitle}
          </Text>
        </Column>
      </Row>
      <Row>
        <Row fill wrap gap={8}>
          <Text testID="tracker-rank" voice={item.lastRank === null ? 'body' : 'bigFigure'}>
            {item.lastRank === null ? UNRANKED : `#${item.lastRank}`}
          </Text>
          {move && (
            <Text voice="figure" color={move.isGain ? 'good' : 'bad'}>
              {move.mark}
            </Text>
          )}
        </Row>
        <Sparkline checks={item.checks} />
      </Row>
      <Text voice="measure">{checkedLine(item)}</Text>
    </Column>
  );
}
