import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Bar, Ring } from '@/components/ui/gauges';
import { Column, Row } from '@/components/ui/layout';
import { ResultFrame } from '@/components/tool/ResultFrame';
import type { ResultProps } from '@/components/tool/types';
import { SectionLabel, Text } from '@/components/ui/Text';
import { AuditMetric } from '@/domain/model/history';
import type { ColorRole } from '@/theme/palettes';
import { counted, dotted } from '@/utils/format';

const UNMEASURED = 'Not enough data';

const METRIC_NAMES: Record<AuditMetric, string> = {
  consistency: 'Consistency',
  titles: 'Titles',
  descriptions: 'Descriptions',
  tags: 'Tags',
  hashtags: 'Hashtags',
  engagement: 'Engagement',
  keywordAlignment: 'Keyword alignment',
};

function healthOf(score: number): { word: string; color: ColorRole } {
  if (score >= 70) return { word: 'Healthy', color: 'good' };
  return score >= 40 ? { word: 'Mixed', color: 'accent' } : { word: 'Weak', color: 'bad' };
}

export function AuditResult({ entry: { output, sample } }: ResultProps<'audit'>): ReactElement {
  const { channelTitle, score, uploadCount, tips } = output;
  const health = healthOf(score);
  const basis =
    uploadCount === 0
      ? 'No public uploads'
      : dotted(health.word, `From its last ${counted(uploadCount, 'upload')}`);
  const metrics = AuditMetric.options.map((metric) => ({
    name: METRIC_NAMES[metric],
    value: output.metrics[metric],
  }));
  const text = [
    `${channelTitle}: SEO score ${score}/100, as estimated by Video SEO Toolkit`,
    basis,
    ...metrics.map(({ name, value }) => `${name}: ${value ?? UNMEASURED}`),
    ...tips,
  ];
  return (
    <ResultFrame
      sample={sample}
      copyText={text.join('\n')}
      credit="Scores are this app’s estimates, not YouTube’s. The channel’s data is from YouTube."
    >
      <Card>
        <Row gap={14}>
          <Ring
            testID="audit-score"
            size={84}
            score={score}
            color={health.color}
            label={`SEO score ${score} of 100`}
          />
          <Column fill gap={2}>
            <Text voice="title">{channelTitle}</Text>
            <Text voice="note">{basis}</Text>
          </Column>
        </Row>
      </Card>
      {uploadCount > 0 && (
        <Card>
          {metrics.map(({ name, value }) => (
            <Column key={name} gap={4} testID="audit-metric">
              <Row spread>
                <Text>{name}</Text>
                <Text voice={value === null ? 'note' : 'figure'}>{value ?? UNMEASURED}</Text>
              </Row>
              {value !== null && <Bar label={name} share={value / 100} color={healthOf(value).color} />}
            </Column>
          ))}
        </Card>
      )}
      {tips.length > 0 && (
        <Card>
          <SectionLabel>What to mend first</SectionLabel>
          {tips.map((tip) => (
            <Text key={tip}>{tip}</Text>
          ))}
        </Card>
      )}
    </ResultFrame>
  );
}
