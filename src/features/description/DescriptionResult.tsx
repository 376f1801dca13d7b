import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { AUTHOR_NOTES, ResultFrame } from '@/components/tool/ResultFrame';
import type { ResultProps } from '@/components/tool/types';
import { SectionLabel, Text } from '@/components/ui/Text';
import { entryKey } from '@/domain/model/history';
import { useMoves } from '@/navigation/hooks';
import { groupedNumber } from '@/utils/format';
import { characterCount } from '@/utils/text';

import { DESCRIPTION_LIMIT, descriptionParts } from './writeDescription';

interface Props extends ResultProps<'description'> {
  /** Returns to the form. In History there is none, so Edit opens one. */
  onEdit?(): void;
}

export function DescriptionResult({ entry, onEdit }: Props): ReactElement {
  const moves = useMoves();
  const openForm = (): void => moves.open('description', { entry: entryKey(entry) });
  const { output } = entry;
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
      extraButton={
        <Button grow kind="secondary" icon="create-outline" label="Edit" onPress={onEdit ?? openForm} />
      }
    >
      <Row>
        <Text voice="note" style={{ flex: 1 }}>
          {AUTHOR_NOTES[output.author]}
        </Text>
        <Text testID="description-counter" voice="figure" color={isOver ? 'bad' : 'ink'}>
          {`${length}/${DESCRIPTION_LIMIT}`}
        </Text>
      </Row>
      {parts.map(({ name, text }) => (
        <Card key={name} style={{ gap: 4 }}>
          <SectionLabel>{name}</SectionLabel>
          <Text selectable>{text}</Text>
        </Card>
      ))}
    </ResultFrame>
  );
}
