import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/layout';
import { ConsentLine, ExternalLink } from '@/components/screen/legal';
import { SectionLabel, Text } from '@/components/ui/Text';
import { LINKS } from '@/config/links';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';

import { ConnectionButtons } from './ConnectionButtons';
import { DataKeyForm, saveDataKey, testDataKey } from './connections';

export function DataKeyCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { secrets } = useServices();
  const isLive = useAppSelector((state) => state.session.source) === 'live';
  const form = useForm({
    resolver: standardSchemaResolver(DataKeyForm),
    defaultValues: { key: secrets.get('dataKey') },
  });
  const hasOwnKey = !!form.formState.defaultValues?.key;
  const liveStatus = hasOwnKey
    ? 'Live data, with your key.'
    : 'Live data, with the key that came with this build.';

  async function store(key: string): Promise<void> {
    await dispatch(saveDataKey(key));
    form.reset({ key });
  }

  return (
    <Card>
      <SectionLabel>YouTube data</SectionLabel>
      <Text>{isLive ? liveStatus : 'Sample data. Add a free key to search YouTube itself.'}</Text>
      <Text voice="note">
        In Google Cloud, make a project and enable the YouTube Data API v3. Under Credentials, create an API
        key and restrict it to that API alone.
      </Text>
      <Row>
        <ExternalLink label="Open Google Cloud" url={LINKS.enableDataApi} />
      </Row>
      <FormField
        testID="data-key"
        secureTextEntry
        verbatim
        control={form.control}
        name="key"
        label="Data key"
        hint={secrets.description}
      />
      <ConnectionButtons
        what="data key"
        form={form}
        test={({ key }) => dispatch(testDataKey(key))}
        save={({ key }) => store(key)}
        remove={hasOwnKey ? () => store('') : undefined}
      />
      <ConsentLine />
    </Card>
  );
}
