import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { FAILURES } from '@/domain/model/failure';
import type { TrackedItem } from '@/domain/model/tracking';
import { useNow } from '@/store/hooks';
import { dateAndTime, dotted, shortDate, timeAgo } from '@/utils/format';

import { lastMovement, UNRANKED } from '../rankChange';
import { Sparkline } from './RankChart';

export const RESULTS_VARY =
  'Ranks are from YouTube’s search, for the region shown. Viewers’ own results vary.';

/** The rank, or in words why there is none. */
function standingOf({ missingAt, lastRank }: TrackedItem): number | string {
  return missingAt ? FAILURES.videoNotFound.message : (lastRank ?? UNRANKED);
}

function originLine({ source, locale, opportunity, createdAt }: TrackedItem): string {
  return dotted(
    source === 'sample' && 'Sample',
    locale.region,
    locale.language,
    opportunity !== undefined && `Opportunity ${opportunity} on ${shortDate(createdAt)}`,
  );
}

export function spokenSummary(item: TrackedItem): string {
  const standing = standingOf(item);
  const checkedAt = item.missingAt ?? item.lastCheckedAt;
  return dotted(
    item.keyword,
    typeof standing === 'number' ? `Rank ${standing}` : standing,
    lastMovement(item)?.spoken,
    item.videoTitle,
    checkedAt && dateAndTime(checkedAt),
    originLine(item),
  );
}

/** `whole` lets a long title wrap. */
export function ItemSummary({ item, whole }: { item: TrackedItem; whole?: boolean }): ReactElement {
  const now = useNow();
  const standing = standingOf(item);
  const move = lastMovement(item);
  return (
    <Column gap={8}>
      <Row gap={12}>
        <Thumbnail videoId={item.videoId} url={item.thumbnailUrl} />
        <Column fill gap={1}>
          <Text voice="name">{item.keyword}</Text>
          <Text voice="note" numberOfLines={whole ? undefined : 1}>
            {item.videoTitle}
          </Text>
        </Column>
      </Row>
      <Row>
        <Row fill wrap gap={8} style={{ rowGap: 0 }}>
          <Text testID="tracker-rank" voice={typeof standing === 'number' ? 'bigFigure' : 'body'}>
            {typeof standing === 'number' ? `#${standing}` : standing}
          </Text>
          {move && (
            <Text voice="figure" color={move.isGain ? 'good' : 'bad'}>
              {move.mark}
            </Text>
          )}
          {item.lastCheckedAt !== null && !item.missingAt && (
            <Text color="softInk">{timeAgo(item.lastCheckedAt, now)}</Text>
          )}
        </Row>
        <Sparkline checks={item.checks} />
      </Row>
      {!!item.missingAt && (
        <Text voice="note">
          It was made private or deleted. No search is spent on it until it is public again.
        </Text>
      )}
      <Text voice="measure">{originLine(item)}</Text>
    </Column>
  );
}
