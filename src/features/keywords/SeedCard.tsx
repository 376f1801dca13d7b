import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import type { ToolScreenProps } from '@/components/tool';
import { Touchable } from '@/components/Touchable';
import { Type } from '@/components/Type';
import { useMoves } from '@/navigation/hooks';

import { CostLine } from './CostLine';

/** The Keyword tool's card on the Tools home, from which a run can start. */
export function SeedCard({ tool }: ToolScreenProps): ReactElement {
  const moves = useMoves();
  const [text, setText] = useState('');
  const open = (): void => moves.open('keywords', text ? { q: text } : undefined);
  return (
    <Card featured>
      <Touchable testID="open-keywords" aria-label={`${tool.name}. ${tool.blurb}`} onPress={open}>
        <Row gap={12}>
          <IconTile name={tool.icon} />
          <Column fill gap={0}>
            <Type voice="name">{tool.name}</Type>
            <Type voice="note">{tool.blurb}</Type>
          </Column>
        </Row>
      </Touchable>
      <Field
        testID="home-seed"
        icon="search-outline"
        label="What is your video about?"
        placeholder="What is your video about?"
        enterKeyHint="search"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => (text.trim() ? moves.handOff('keywords', text) : open())}
      />
      {text !== '' && <CostLine seed={text} />}
    </Card>
  );
}
