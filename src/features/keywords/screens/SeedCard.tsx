import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Field, listFieldProps } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import type { ToolScreenProps } from '@/components/tool/types';
import { Touchable } from '@/components/ui/Touchable';
import { Text } from '@/components/ui/Text';
import { useMoves } from '@/navigation/hooks';

import { CostLine } from '../components/CostLine';
import { useRunInput } from '../components/useRunInput';

/** The Keyword tool's card on the Tools home, from which a run can start. */
export function SeedCard({ tool }: ToolScreenProps): ReactElement {
  const moves = useMoves();
  const [text, setText] = useState('');
  const request = useRunInput().safeParse(text).data;
  const open = (): void => moves.open('keywords', text ? { q: text } : undefined);
  return (
    <Card featured>
      <Touchable testID="open-keywords" aria-label={`${tool.name}. ${tool.blurb}`} onPress={open}>
        <Row gap={12}>
          <IconTile name={tool.icon} />
          <Column fill gap={0}>
            <Text voice="name">{tool.name}</Text>
            <Text voice="note">{tool.blurb}</Text>
          </Column>
        </Row>
      </Touchable>
      <Field
        {...listFieldProps(text)}
        testID="home-seed"
        icon="search-outline"
        label="What is your video about?"
        placeholder="What is your video about?"
        enterKeyHint="search"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => (text.trim() ? moves.handOff('keywords', text) : open())}
      />
      {request && <CostLine request={request} />}
    </Card>
  );
}
