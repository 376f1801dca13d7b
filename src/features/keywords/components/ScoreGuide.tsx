import { type ReactElement, useState } from 'react';

import { TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Evidence } from '@/domain/model/keywordRun';
import { compactNumber } from '@/utils/format';

import {
  FAIR_FROM,
  FULL_DEMAND,
  FULL_FIT,
  GOOD_FROM,
  NO_DEMAND,
  NO_FIT,
  OPENINGS,
  opportunityOf,
  SMALL_CHANNEL,
  WITHOUT_ROOM,
} from '../scoring/opportunity';

const percent = (share: number): string => `${Math.round(share * 100)}%`;

/** The opportunity rule, worked through with this phrase's own figures. */
export function ScoreGuide({
  evidence,
  channelSize,
}: {
  evidence: Evidence;
  channelSize: number | null;
}): ReactElement {
  const [isShown, setShown] = useState(false);
  if (!isShown) {
    return (
      <Row>
        <TextButton label="How is this scored?" onPress={() => setShown(true)} />
      </Row>
    );
  }

  const { score, medianViews, relevance, demand, room, fit } = opportunityOf(evidence, channelSize);
  const reach =
    channelSize === null ? `under ${compactNumber(SMALL_CHANNEL)} subscribers` : 'up to ten times your size';
  const [d, r, f] = [demand, room, fit].map((factor) => factor.toFixed(2));
  const steps = [
    `Demand is ${d}. It runs from 0 at a median of ${NO_DEMAND} views to 1 at ${compactNumber(FULL_DEMAND)}, and here the top five’s median is ${compactNumber(medianViews)}.`,
    `Room is ${r}. Each of the five places counts ${OPENINGS.withinReach} for a channel ${reach}, ${OPENINGS.old} for a video over two years old and ${OPENINGS.untitled} for a title without the phrase; room is their average.`,
    `Fit is ${f}. The top titles and tags hold ${percent(relevance)} of the phrase’s words; ${percent(NO_FIT)} gives 0 and ${percent(FULL_FIT)} gives 1.`,
    `Opportunity is 100 × ${d} × (${WITHOUT_ROOM} + ${1 - WITHOUT_ROOM} × ${r}) × ${f}, about ${score}.`,
  ];
  return (
    <Column gap={6}>
      {(score === null ? [] : steps).map((step) => (
        <Text key={step} voice="note" color="ink">
          {step}
        </Text>
      ))}
      <Text voice="note">
        {`Opportunity weighs demand against room, and needs three visible view counts. ${GOOD_FROM} and up is good, and ${FAIR_FROM} and up is fair. It is a rule of thumb, not a prediction.`}
      </Text>
    </Column>
  );
}
