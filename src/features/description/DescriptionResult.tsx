import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Row } from '@/components/layout';
import { AUTHOR_NOTES, ResultFrame } from '@/components/ResultFrame';
import type { ResultProps } from '@/components/tool';
import { SectionLabel, Type } from '@/components/Type';
import { groupedNumber } from '@/utils/format';
import { characterCount } from '@/utils/text';

import { DESCRIPTION_LIMIT, descriptionParts } from './writeDescription';

export function DescriptionResult({
  entry: { output },
  editButton,
}: ResultProps<'description'> & { editButton?: ReactNode }): ReactElement {
  const parts = descriptionParts(output);
  const whole = parts.map(({ text }) => text).join('\n\n');
  const length = characterCount(whole);
  const isOver = length > DESCRIPTION_LIMIT;
  const limit = groupedNumber(DESCRIPTION_LIMIT);
  return (
    <ResultFrame
      sample={false}
      copyText={whole}
      refusal={isOver ? `Over ${limit} characters — shorten the chapters or links` : undefined}
      extraButton={editButton}
    >
      <Row>
        <Type voice="note" style={{ flex: 1 }}>
          {AUTHOR_NOTES[output.author]}
        </Type>
        <Type testID="description-counter" voice="figure" color={isOver ? 'bad' : 'ink'}>
          {`${length}/${DESCRIPTION_LIMIT}`}
        </Type>
      </Row>
      {parts.map(({ name, text }) => (
        <Card key={name} style={{ gap: 4 }}>
          <SectionLabel>{name}</SectionLabel>
          <Type selectable>{text}</Type>
        </Card>
      ))}
    </ResultFrame>
  );
}
