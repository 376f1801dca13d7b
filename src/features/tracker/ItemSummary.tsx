import type { ReactElement } from 'react';

import { Column, Row } from '@/components/layout';
import { Thumbnail } from '@/components/Thumbnail';
import { Type } from '@/components/Type';
import type { TrackedItem } from '@/domain/tracking';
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
          <Type voice="name">{item.keyword}</Type>
          <Type voice="note" numberOfLines={1}>
            {item.videoTitle}
          </Type>
        </Column>
      </Row>
      <Row>
        <Row fill wrap gap={8}>
          <Type testID="tracker-rank" voice={item.lastRank === null ? 'body' : 'bigFigure'}>
            {item.lastRank === null ? UNRANKED : `#${item.lastRank}`}
          </Type>
          {move && (
            <Type voice="figure" color={move.isGain ? 'good' : 'bad'}>
              {move.mark}
            </Type>
          )}
        </Row>
        <Sparkline checks={item.checks} />
      </Row>
      <Type voice="measure">{checkedLine(item)}</Type>
    </Column>
  );
}
