import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { CardButton } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { LANGUAGES, nameOf, REGIONS } from '@/domain/language/locales';
import { PHRASE_COUNTS } from '@/domain/model/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settings';

import { CodePicker } from './CodePicker';

const MAX_SUBSCRIBERS = 1_000_000_000;

const LOCALE_PARTS = [
  { part: 'region', label: 'Region', codes: REGIONS },
  { part: 'language', label: 'Language', codes: LANGUAGES },
] as const;

export function OptionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { locale, channelSize, phraseCount } = useAppSelector((state) => state.settings);
  const [picking, setPicking] = useState<(typeof LOCALE_PARTS)[number] | null>(null);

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
    <Sheet title="Options" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <NumberField
        testID="channel-size"
        label="My channel’s subscribers"
        placeholder="Such as 850 or 12K"
        inputMode="text"
        hint="Channels up to ten times your size count as within reach. Left empty, those under 100K do. The list re-ranks at once."
        range={[0, MAX_SUBSCRIBERS]}
        value={channelSize}
        onValue={(size) => dispatch(settingsChanged({ channelSize: size }))}
        onEmpty={() => dispatch(settingsChanged({ channelSize: null }))}
      />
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
