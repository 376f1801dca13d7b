import { type ReactElement, useState } from 'react';

import { TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Evidence } from '@/domain/model/keywordRun';
import type { Creator } from '@/domain/model/settings';
import { countWhere } from '@/utils/collections';
import { compactNumber, counted } from '@/utils/format';

import * as rule from '../scoring/opportunity';

const OBSTACLES: Record<rule.Obstacle, string> = {
  tooFewVideos: 'With fewer than three videos to go by, there is no score.',
  offTopic: 'Hardly any of the videos shares a word with the phrase, so it scores 0.',
  otherFormat: 'With none of your kind there is no sign of demand or room, so it scores 0.',
  viewsHidden: 'Most of those hide their views. Demand is unknown, so there is no score.',
  sizesHidden: 'Most of those come from channels of unknown size. Room is unknown, so there is no score.',
};

function stepsFor(evidence: Evidence, creator: Creator): string[] {
  const aired = rule.airedPlaces(evidence, creator);
  const opportunity = rule.opportunityOf(aired, evidence.onTopic);
  const counting = countWhere(aired, ({ standing }) => standing !== 'otherFormat');
  const contest = `Only ${creator.videoFormat === 'long' ? 'long videos' : 'Shorts'} that have aired count, as that is what you make: here, ${counting} of the top ${evidence.top.length}.`;
  if (opportunity.obstacle) return [contest, OBSTACLES[opportunity.obstacle]];

  const { score, monthlyViews, openings } = opportunity;
  const [demand, room] = [opportunity.demand, opportunity.room].map((factor) => factor.toFixed(2));
  const [views, half] = [monthlyViews, rule.HALF_DEMAND].map(compactNumber);
  const reach = `${creator.channelSize === null ? 'under' : 'up to'} ${compactNumber(rule.largestInReach(creator.channelSize))}`;
  return [
    contest,
    `Demand is ${demand}. Their median is ${views} views a month, and demand is ${views} ÷ (${views} + ${half}).`,
    `Room is ${room}. It starts at ${rule.WITHOUT_ROOM}, and each different channel within reach (${reach} subscribers) that gets ${rule.REAL_VIEWS} views a month opens ${rule.OPENED_BY_EACH * 100}% of the rest. Here that is ${counted(openings.length, 'channel')}.`,
    `Opportunity is 100 × ${demand} × ${room}, about ${score}.`,
  ];
}

interface Props {
  evidence: Evidence;
  creator: Creator;
  onShown(): void;
}

/** The opportunity rule, worked through with this phrase's own figures. */
export function ScoreGuide({ evidence, creator, onShown }: Props): ReactElement {
  const [isShown, setShown] = useState(false);
  if (!isShown) {
    return (
      <Row>
        <TextButton label="How is this scored?" onPress={() => setShown(true)} />
      </Row>
    );
  }
  return (
    <Column gap={6} onLayout={onShown}>
      {stepsFor(evidence, creator).map((step) => (
        <Text key={step} voice="note" color="ink">
          {step}
        </Text>
      ))}
      <Text voice="note">
        {`${rule.GOOD_FROM} and up is good, and ${rule.FAIR_FROM} and up is fair. It is a rule of thumb, not a prediction.`}
      </Text>
    </Column>
  );
}
