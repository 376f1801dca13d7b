import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { CardButton } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { LANGUAGES, nameOf, REGIONS } from '@/domain/language/locales';
import { PHRASE_COUNTS } from '@/domain/model/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settings';

import { CodePicker } from './CodePicker';
import { MyChannelFields, useChannelForm } from './MyChannelFields';

const FORMATS = [
  { value: 'long', label: 'Long videos' },
  { value: 'short', label: 'Shorts' },
] as const;

const LOCALE_PARTS = [
  { part: 'region', label: 'Region', codes: REGIONS },
  { part: 'language', label: 'Language', codes: LANGUAGES },
] as const;

export function OptionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { locale, videoFormat, phraseCount } = useAppSelector((state) => state.settings);
  const [picking, setPicking] = useState<(typeof LOCALE_PARTS)[number] | null>(null);
  const channelForm = useChannelForm();

  if (picking) {
    const pick = (code: string): void => {
      dispatch(settingsChanged({ locale: { ...locale, [picking.part]: code } }));
      setPicking(null);
    };
    return (
      <Sheet title={picking.label} onClose={() => setPicking(null)}>
        <CodePicker label={picking.part} codes={picking.codes} value={locale[picking.part]} onPick={pick} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Options"
      footer={<Button label="Done" onPress={() => channelForm.save(onClose)} />}
      onClose={onClose}
    >
      <MyChannelFields form={channelForm} />
      <Column gap={5}>
        <Text voice="control">I make</Text>
        <Segmented
          label="I make"
          options={FORMATS}
          value={videoFormat}
          onChoose={(format) => dispatch(settingsChanged({ videoFormat: format }))}
        />
      </Column>
      <Column gap={5}>
        <Text voice="control">Phrases in a run</Text>
        <Segmented
          label="Phrases in a run"
          options={PHRASE_COUNTS.map((count) => ({ value: count, label: String(count) }))}
          value={phraseCount}
          onChoose={(count) => dispatch(settingsChanged({ phraseCount: count }))}
        />
      </Column>
      {LOCALE_PARTS.map((choice) => (
        <CardButton key={choice.part} testID={`option-${choice.part}`} onPress={() => setPicking(choice)}>
          <Row>
            <Text voice="control">{choice.label}</Text>
            <Text color="softInk" style={{ flex: 1, textAlign: 'right' }}>
              {nameOf(choice.codes, locale[choice.part])}
            </Text>
            <Icon name="chevron-forward" size={16} />
          </Row>
        </CardButton>
      ))}
      <Text voice="note">
        Each phrase costs one search. The count, region and language apply from the next run.
      </Text>
    </Sheet>
  );
}
